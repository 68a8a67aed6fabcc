import { firstPhoneNumber } from '../../domain/typedInput';

/** In no language, and no longer than the shortest text that it replaces. */
export const MASK = '■■';

const DIGIT = '[0-9０-９]';
const PHONE_NUMBER = `(?<!${DIGIT})(?:${[
  `[+＋](?:[ ()-]*${DIGIT}){8,15}`,
  // No Hong Kong number starts with 20, so "2024-2025" and "20260105" stay.
  `(?:\\(?(?:00)?852\\)?[ -]*)?(?!20)[2-9２-９]${DIGIT}{3}[\\s.－-]?${DIGIT}{4}`,
  `1[3-9]\\d[ -]?\\d{4}[ -]?\\d{4}`,
].join('|')})(?!${DIGIT})`;

const LOOKS_PERSONAL = [
  '[\\w.+-]+@[\\w-]+(?:\\.[\\w-]+)+',
  '-?\\d{1,2}\\.\\d{3,}[ ,]+-?\\d{1,3}\\.\\d{3,}',
  PHONE_NUMBER,
  '\\b(?:Mr|Mrs|Ms|Miss|Madam|Dr)\\b\\.? ?[A-Z][a-zA-Z-]*(?: [A-Z][a-zA-Z-]*){0,2}',
  '\\p{sc=Han}(?:先生|小姐|太太|女士)',
];

// "陳大文 / Chan Tai Man" is written elsewhere by either half.
const NAME_PART = /\p{sc=Han}{2,}|\p{sc=Latin}[\p{sc=Latin} .'’-]*\p{sc=Latin}/gu;
const ONE_LATIN_WORD = /^\p{sc=Latin}+$/u;

function patternOfName(name: string) {
  const spelling = name.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&').replace(/[\s-]+/g, '[\\s-]*');
  const edge = (end: string | undefined) =>
    ONE_LATIN_WORD.test(end ?? '') ? '\\p{sc=Latin}' : '[]';
  return `(?<!${edge(name[0])})${spelling}(?!${edge(name.at(-1))})`;
}

const inEitherWidth = (digit: string) => `[${digit}${String.fromCharCode(0xff10 + Number(digit))}]`;

function patternsOfPhones(field: string) {
  const numbers = [firstPhoneNumber(field), ...(field.match(new RegExp(PHONE_NUMBER, 'g')) ?? [])];
  return numbers.flatMap(number => {
    const digits = number?.normalize('NFKC').match(/\d/g);
    return digits ? [digits.slice(-8).map(inEitherWidth).join('[\\s.－-]*')] : [];
  });
}

/** Finds every match before it masks any, so that one pattern never hides half of another's. */
const masking = (patterns: RegExp[]) => (text: string) => {
  const units = text.split('');
  for (const { index, 0: match } of patterns.flatMap(pattern => [...text.matchAll(pattern)])) {
    units.fill('\0', index, index + match.length);
  }
  return units.join('').replace(/\0+/g, MASK);
};

export interface Masks {
  /** For an address or a reference, where "Lee" may be a road and "2301-2302" two flats. */
  inLabel(text: string): string;
  /** For sentences: also whatever looks like a phone, an e-mail, a position or a titled name. */
  inProse(text: string): string;
}

/** Masks the names and phone numbers that a case has held, wherever else they were typed. */
export function masksFor(nameFields: string[], phoneFields: string[]): Masks {
  const names = nameFields
    .flatMap(field => [field, ...(field.match(NAME_PART) ?? [])])
    .filter(name => /\p{L}.*\p{L}/u.test(name));
  const known = (chosen: string[]) =>
    [...chosen.map(patternOfName), ...phoneFields.flatMap(patternsOfPhones)].map(
      pattern => new RegExp(pattern, 'giu'),
    );
  return {
    inLabel: masking(known(names.filter(name => !ONE_LATIN_WORD.test(name)))),
    inProse: masking([...known(names), ...LOOKS_PERSONAL.map(each => new RegExp(each, 'gu'))]),
  };
}
