import type { Case } from './schemas/case';

export const SUBMIT_REQUIREMENTS = [
  'check_in',
  'photo',
  'inspection_date',
  'seepage_location',
] as const;
export type SubmitRequirement = (typeof SUBMIT_REQUIREMENTS)[number];

type Evidence = Pick<Case, 'checkIns' | 'photos' | 'items'>;

function isMet(requirement: SubmitRequirement, { checkIns, photos, items }: Evidence) {
  if (requirement === 'check_in') return checkIns.length > 0;
  if (requirement === 'photo') return photos.length > 0;
  return items.some(item => item.kind === requirement);
}

export const missingForSubmit = (evidence: Evidence): SubmitRequirement[] =>
  SUBMIT_REQUIREMENTS.filter(requirement => !isMet(requirement, evidence));
