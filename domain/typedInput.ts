const DASHES = /[‐-―−]/g;
const DECIMAL = /^[+-]?(\d+(\.\d*)?|\.\d+)$/;

/** Chinese keyboards type full-width digits and several kinds of dash. */
const toPlainForm = (text: string) => text.normalize('NFKC').replace(DASHES, '-').trim();

export const countCharacters = (text: string): number => Array.from(text).length;

/** A decimal number as a person types it, or null. Stricter than `Number`, which takes "0x10". */
export function parseDecimal(text: string): number | null {
  const plain = toPlainForm(text).replace('。', '.');
  return DECIMAL.test(plain) ? Number(plain) + 0 : null;
}

const PHONE_RUN = /\+?\d[\d\s().-]*\d/g;
const HONG_KONG_NUMBER = /^(\+852|00852)\d{8}|^852\d{8}(?=$|\d{8}$|852\d{8}$)|^\d{8}(?=(\d{8})*$)/;
const SHORTEST_PHONE = 7;

/** The first number in a phone field that may hold spaces, names, +852 or a second number. */
export function firstPhoneNumber(field: string): string | null {
  const number = toPlainForm(field)
    .match(PHONE_RUN)
    ?.map(run => run.replace(/[^\d+]/g, ''))
    .find(digits => digits.length >= SHORTEST_PHONE);
  return number === undefined ? null : (HONG_KONG_NUMBER.exec(number)?.[0] ?? number);
}
