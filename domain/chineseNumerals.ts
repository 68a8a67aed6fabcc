const DIGITS = '零一二三四五六七八九';
const PLACES: Record<string, number> = { 十: 10, 廿: 20, 卅: 30, 百: 100, 千: 1000 };

const NUMERAL = /[零〇一二三四五六七八九十廿卅百千]+/g;

// Only before a word that counts, so that 九龍 stays a name. "一及三號" is two numbers.
const NUMERALS_AND_COUNTER = /[零〇一二三四五六七八九十廿卅百千及至]+([號樓座室期])?/g;

/** Reads both 三十九 and 一三八. */
function valueOf(numeral: string) {
  let total = 0;
  let digits = 0;
  for (const character of numeral) {
    const place = PLACES[character];
    if (place) total += (digits || 1) * place;
    digits = place ? 0 : digits * 10 + Math.max(0, DIGITS.indexOf(character));
  }
  return String(total + digits);
}

/** 永順街三十九號 becomes 永順街39號. */
export const withArabicNumerals = (address: string): string =>
  address.replace(NUMERALS_AND_COUNTER, (run, counter?: string) =>
    counter ? run.replace(NUMERAL, valueOf) : run,
  );
