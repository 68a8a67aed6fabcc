import { hongKongDateTime } from '../../../domain/dates';
import { calendarDate } from '../../../domain/schemas/fields';
import { textOfSerial } from '../files/serialDates';
import { plainForm } from './words';

export interface TypedDate {
  date: string;
  /** `HH:MM` in Hong Kong. */
  time?: string;
  /** `monthFirst` only when the text can mean nothing else. */
  form: 'yearFirst' | 'dayFirst' | 'monthFirst' | 'namedMonth';
}

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

const GAP = ' ?[-/.] ?';
const DAY = '(?<day>\\d{1,2})';
const MONTH = '(?<month>\\d{1,2})';
const YEAR = '(?<year>\\d{4}|\\d{2})';
const FULL_YEAR = '(?<year>\\d{4})';
const MONTH_NAME = '(?<month>[a-z]{3,9})';
const NTH_DAY = `${DAY}(?:st|nd|rd|th)?`;

const form = (name: TypedDate['form'], pattern: string) =>
  [name, new RegExp(`^${pattern}(?<rest>.*)$`)] as const;

// What follows a date may not start with more of its last number, or make that number an hour.
const END = '(?![\\d:])';

const FORMS = [
  form('yearFirst', `${FULL_YEAR}${GAP}${MONTH}${GAP}${DAY}${END}`),
  form('dayFirst', `${DAY}${GAP}${MONTH}${GAP}${YEAR}${END}`),
  form('monthFirst', `${MONTH}${GAP}${DAY}${GAP}${YEAR}${END}`),
  form('namedMonth', `${YEAR} ?年 ?${MONTH} ?月 ?${DAY}(?: ?[日號号]|${END})`),
  form('namedMonth', `${DAY}${GAP}${MONTH}月${GAP}${YEAR}${END}`),
  form('namedMonth', `${NTH_DAY}[-/. ]*${MONTH_NAME}[-/., ]*${YEAR}${END}`),
  form('namedMonth', `${MONTH_NAME}[-/. ]*${NTH_DAY}[-/., ]+${FULL_YEAR}${END}`),
  form('yearFirst', `${FULL_YEAR}(?<month>\\d{2})(?<day>\\d{2})${END}`),
];

const WEEKDAY =
  /\(?(\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*|(星期|週|周)[一二三四五六日天])\)?,?|\([一二三四五六日]\)/;
const TIME =
  /^(?<before>上午|下午|晚上)? ?(?<hour>\d{1,2})(?:[:時點](?<minute>[0-5]\d)?分?(?::\d\d(?:\.\d+)?)?|(?= ?[ap]m)) ?(?<after>[ap]m|上午|下午)?$/;
const ZONED_INSTANT = /^\d{4}-\d\d-\d\d[t ][\d:.]+(z|[+-]\d\d:?\d\d)$/;
// 2015 to 2036. Outside that, five digits could as well be a date with no separators: 50327.
const SERIAL = /^4[2-9]\d{3}(\.\d+)?$/;
const LONGEST_DATE = 60;

const twoDigits = (value: string | number) => String(value).padStart(2, '0');

function readTime(text: string) {
  const { before, hour, minute = '00', after = before } = TIME.exec(text)?.groups ?? {};
  const hours = Number(hour);
  if (!(hours <= 23)) return undefined;
  const isMorning = after === 'am' || after === '上午';
  return `${twoDigits(after && hours <= 12 ? (hours % 12) + (isMorning ? 0 : 12) : hours)}:${minute}`;
}

function toDate({ year = '', month = '', day = '' }: Record<string, string>) {
  const monthNumber = Number(month) || MONTHS.findIndex(name => name.startsWith(month)) + 1;
  return `${year.padStart(4, '20')}-${twoDigits(monthNumber)}-${twoDigits(day)}`;
}

const isRealDate = (date: string) => calendarDate.safeParse(date).success;

/** Spells out the two forms that programs write: a count of days, and an instant with its zone. */
function spelledOut(text: string, dayZero: number) {
  if (SERIAL.test(text)) return textOfSerial(Number(text), dayZero);
  const moment = ZONED_INSTANT.test(text) && isRealDate(text.slice(0, 10)) && Date.parse(text);
  return moment ? hongKongDateTime(moment) : text;
}

/** A date, and perhaps a time, as a person or a spreadsheet wrote it. */
export function readTypedDate(typed: string, dayZero: number): TypedDate | undefined {
  if (typed.length > LONGEST_DATE) return undefined;
  const text = plainForm(typed).toLowerCase().replace(WEEKDAY, '').replace(/\s+/g, ' ').trim();
  const spelled = spelledOut(text, dayZero);
  for (const [name, pattern] of FORMS) {
    const parts = pattern.exec(spelled)?.groups;
    if (!parts || !isRealDate(toDate(parts))) continue;
    const rest = parts.rest?.replace(/^[t,. ]+/, '');
    const time = rest ? readTime(rest) : undefined;
    return rest && !time ? undefined : { date: toDate(parts), time, form: name };
  }
  return undefined;
}
