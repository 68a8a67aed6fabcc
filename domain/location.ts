const WORST_GOOD_ACCURACY_M = 100;
const OLDEST_GOOD_FIX_S = 120;

interface FixQuality {
  accuracyM?: number | null;
  fixAgeS?: number | null;
}

export const isLowAccuracy = ({ accuracyM, fixAgeS }: FixQuality): boolean =>
  (accuracyM ?? 0) > WORST_GOOD_ACCURACY_M || (fixAgeS ?? 0) > OLDEST_GOOD_FIX_S;
