import type { TFunction } from 'i18next';

/** Such as "±12 m", or "±350 m · low accuracy". */
export const accuracyText = (t: TFunction, accuracyM: number | null, isLow: boolean): string =>
  [
    accuracyM !== null && t('checkIn.accuracy', { metres: Math.round(accuracyM) }),
    isLow && t('checkIn.lowAccuracy'),
  ]
    .filter(Boolean)
    .join(' · ');
