import { parseDecimal } from '../../../domain/typedInput';
import { foldForSearch } from '../../../domain/search';
import { CellFault } from './faults';
import { foldedWords, saysNothing, spellingsOf } from './words';

/** Words stay as typed, but for spaces and accents that only look like the usual ones. */
export const readWords = (text: string): string =>
  text.replace(/[\u00A0\u202F]/g, ' ').replace(/[a-z]\p{M}+/giu, letter => letter.normalize());

/** A phone number or a reference, which a spreadsheet may have treated as a quantity. */
export function readCode(text: string): string | CellFault {
  const [, decimals, power] = /^\d\.(\d+)E\+(\d{1,2})$/i.exec(text) ?? [];
  if (decimals) {
    return decimals.length < Number(power) ? new CellFault('lostDigits') : String(Number(text));
  }
  const isQuantity = /^(\d{7,}|\d{1,3}(,\d{3}){2,})(\.0+)?$/.test(text);
  return isQuantity ? text.replace(/,|\.0+$/g, '') : text;
}

/** What is no number stays text, for the case's schema to refuse. */
export function readCount(text: string): number | string | undefined {
  if (saysNothing(text)) return undefined;
  return /^[\d.]+E[+-]?\d+$/i.test(text) ? Number(text) : (parseDecimal(text) ?? text);
}

const YES = foldedWords(`yes, y, true, t, 1, urgent, high, emergency, asap,
  是, 係, 緊急, 紧急, 急, 急件, 加急, 特急, 高`);
const NO = foldedWords(`no, n, false, f, 0, not urgent, non-urgent, normal, routine, standard,
  medium, low, 否, 不, 不是, 唔係, 不急, 不緊急, 非緊急, 普通, 一般, 正常, 中, 低`);
const TICK = /^[✓✔☑✅√]\uFE0F?$/u;

export function readYesOrNo(text: string): boolean | CellFault {
  const spellings = spellingsOf(text);
  const isYes = TICK.test(text) || spellings.some(word => YES.includes(word));
  const isNo = saysNothing(text) || spellings.some(word => NO.includes(word));
  return isYes === isNo ? new CellFault('notYesOrNo') : isYes;
}

// These may have more after them, as in "Done 3/1" or "已完成，待收款".
const CLOSED_OPENINGS =
  foldedWords(`closed, done, completed, finished, resolved, cancelled, canceled,
  case closed, job done, 已完結, 已完成, 已完工, 已結案, 已结案, 已結束, 已關閉, 已关闭, 已取消, 已解決`);
// These may not: "Complete by Friday" and "完成一半" are open.
const CLOSED_WORDS = foldedWords(
  'close, complete, cancel, 完結, 完成, 完工, 結案, 結束, 關閉, 取消',
);

const CLOSED = new RegExp(
  `^(${CLOSED_WORDS.join('|')}){1,2}$|^(${CLOSED_WORDS.join('|')})?(${CLOSED_OPENINGS.join('|')})`,
);

/** Also when the status says it in both languages, as in "完成 Done". */
export const saysClosed = (status: string): boolean => CLOSED.test(foldForSearch(status));
