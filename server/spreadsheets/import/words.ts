import { foldForSearch } from '../../../domain/search';

/** A vocabulary, written as a comma-separated list. */
export const foldedWords = (list: string): string[] => list.split(',').map(foldForSearch);

const BRACKETED = /[(（[【][^)）\]】]*[)）\]】]/g;
const LONGEST_LABEL = 100;
const ONE_LANGUAGE = /\p{sc=Han}[\p{sc=Han}\d]*|\P{sc=Han}+/gu;

function halvesOf(text: string) {
  const runs = text.match(ONE_LANGUAGE) ?? [];
  return runs.length === 2 ? runs : [];
}

/** What a label may be known as, closest first: whole, without brackets, and each language alone. */
export function spellingsOf(label: string): string[] {
  if (label.length > LONGEST_LABEL) return [];
  const whole = foldForSearch(label);
  const bare = foldForSearch(label.replace(BRACKETED, ''));
  return [...new Set([whole, bare, ...halvesOf(bare), ...halvesOf(whole)])].filter(Boolean);
}

const PLACEHOLDERS = new Set(
  foldedWords(
    'n/a, nil, none, null, tbc, tbd, tba, unassigned, 無, 沒有, 不適用, 待定, 未定, 未指派',
  ),
);

/** Empty, or what people type in a cell that has nothing to say. */
export const saysNothing = (text: string): boolean =>
  /^[\p{Pd}\s/／?？]*$/u.test(text) || PLACEHOLDERS.has(foldForSearch(text));

/** Plain digits, letters and dashes, without the unseen marks that come with a copied number. */
export const plainForm = (text: string): string =>
  text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[\p{Pd}−]/gu, '-')
    .replace(/[^\S\n]+/g, ' ')
    .trim();
