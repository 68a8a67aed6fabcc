import { withArabicNumerals } from './chineseNumerals';
import type { CaseFields } from './schemas/caseInput';

// Pairs that Hong Kong addresses write either way. The first folds to the second.
const VARIANT_PAIRS =
  '邨村 啓啟 厦廈 茘荔 峯峰 臺台 裏裡 栢柏 綫線 滙匯 衞衛 羣群 麪麵 鷄雞 温溫 恆恒 舖鋪 窰窯 双雙 户戶 悦悅 敍敘 鰂鯽 埗埔';

const VARIANTS = new Map(VARIANT_PAIRS.split(' ').map(pair => [pair.charAt(0), pair.charAt(1)]));
const VARIANT = new RegExp(`[${[...VARIANTS.keys()].join('')}]`, 'g');

// Private-use characters stay: older systems encode Hong Kong characters there.
const IGNORED = /[^\p{L}\p{N}\p{Co}]/gu;

/** Drops what people type differently: width, case, accents, spaces, punctuation and variants. */
export const foldForSearch = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED, '')
    .replace(VARIANT, variant => VARIANTS.get(variant) ?? variant);

const SEARCHED_FIELDS = [
  'caseNo',
  'siteAddress',
  'reference',
  'contactName',
  'contactPhone',
  'secondContactName',
  'secondContactPhone',
] as const;

type Searchable = Pick<CaseFields & { caseNo: string }, (typeof SEARCHED_FIELDS)[number]>;

/** The text that a case is found by. A space keeps a word from matching across two fields. */
export const searchTextOf = (record: Searchable): string =>
  SEARCHED_FIELDS.map(field => foldForSearch(record[field]))
    .filter(Boolean)
    // Both forms, so that a number is still found while only half of it has been typed.
    .flatMap(text => [...new Set([text, withArabicNumerals(text)])])
    .join(' ');

const COUNTRY_CODE = /^\s*(\(?\+852\)?|\(852\))(?=[\s-]*\d)|^\s*852(?=[\s-]*\d{4}[\s-]*\d{4}\s*$)/;

/** No search text holds punctuation, so this word matches nothing. */
const UNMATCHABLE = '--';

/** The words that must all appear, in any order. A blank query has none. */
export function searchWordsOf(query: string): string[] {
  const typed = query.normalize('NFKC').replace(COUNTRY_CODE, '');
  const words = new Set(
    typed
      .split(/[\s,、;]+/)
      .map(foldForSearch)
      .map(withArabicNumerals),
  );
  words.delete('');
  return words.size === 0 && typed.trim() !== '' ? [UNMATCHABLE] : [...words];
}

export const hasEveryWord = (searchText: string, words: readonly string[]): boolean =>
  words.every(word => searchText.includes(word));
