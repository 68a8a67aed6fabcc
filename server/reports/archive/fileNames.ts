import type { TFunction } from 'i18next';
import { hongKongDate } from '../../../domain/dates';
import { contentOfItem, type NumberedPhoto } from '../photoIndex';

export type Copy = 'unmarked' | 'marked';

// At four bytes each, this keeps a name within every file system's 255.
const MAX_SUBJECT_CHARACTERS = 40;

/** Only letters and digits pass, so no text can leave the folder or upset a file system. */
const asWords = (text: string) =>
  [...(text.normalize('NFKC').match(/[\p{L}\p{N}]+/gu) ?? []).join('-')]
    .slice(0, MAX_SUBJECT_CHARACTERS)
    .join('')
    .replace(/-$/, '');

/** Such as `marked/C-2027-0153_04_2027-01-05_Bathroom-ceiling_marked.jpg`. */
export function pathOfCopy(t: TFunction, caseNo: string, photo: NumberedPhoto, copy: Copy): string {
  const { number, takenAt, caption, item } = photo;
  const parts = [
    caseNo,
    String(number).padStart(2, '0'),
    hongKongDate(takenAt),
    asWords(caption) || (item && asWords(item.readingLabel ?? contentOfItem(t, item))),
    copy === 'marked' && copy,
  ];
  return `${copy}/${parts.filter(Boolean).join('_')}.jpg`;
}
