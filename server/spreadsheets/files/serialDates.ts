import { DAY, SECOND, toInstant } from '../../../domain/dates';

// A spreadsheet stores a date as a count of days, with no time zone. UTC stands in for "none".
export const DAY_ZERO = Date.UTC(1899, 11, 30);
export const DAY_ZERO_OF_OLD_MACS = Date.UTC(1904, 0, 1);

const LAST_SERIAL = 999_999;

/** `2027-03-01`, `2027-03-01 14:30`, or `14:30` for a time alone. */
export function textOfSerial(serial: number, dayZero: number): string {
  if (!(serial >= 0 && serial <= LAST_SERIAL)) return String(serial);
  const clock = toInstant(dayZero + Math.round((serial * DAY) / SECOND) * SECOND);
  const [date, time] = [clock.slice(0, 10), clock.slice(11, 16)];
  if (serial < 1) return time;
  return Number.isInteger(serial) ? date : `${date} ${time}`;
}

/** The inverse, for a date with or without a time. */
export function serialOfText(text: string): number {
  const [date, time = '00:00'] = text.split(' ');
  return (Date.parse(`${date}T${time}Z`) - DAY_ZERO) / DAY;
}
