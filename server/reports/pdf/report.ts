import type { TFunction } from 'i18next';
import type { Case } from '../../../domain/schemas/case';
import type { Language } from '../../../locales';
import type { Letterhead } from '../../company/details';
import { asOneLine } from '../text/wrap';
import type { PrintedPhoto } from './printPhotos';

/** Everything that one PDF is made from. */
export interface Report {
  record: Case;
  letterhead: Letterhead;
  photos: PrintedPhoto[];
  language: Language;
  t: TFunction;
  madeAt: number;
}

/** What is written across every page. A closed case has nothing. */
export function stampOf({ status, cancelReason }: Case): 'draft' | 'cancelled' | undefined {
  if (cancelReason !== null) return 'cancelled';
  return status === 'closed' ? undefined : 'draft';
}

/** The firm's names, the one in the report's language first. */
export function companyNamesOf({ letterhead: { nameEn, nameZh }, language }: Report): string[] {
  return (language === 'en' ? [nameEn, nameZh] : [nameZh, nameEn]).map(asOneLine).filter(Boolean);
}
