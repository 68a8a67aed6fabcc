export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// Hong Kong has no daylight saving, so plain arithmetic gives the same answer on every system.
const HONG_KONG_OFFSET = 8 * HOUR;

/** Milliseconds since 1970, or an ISO 8601 instant. */
export type Moment = number | string;

export const toInstant = (moment: Moment): string => new Date(moment).toISOString();

const wallClock = (moment: Moment) => toInstant(new Date(moment).getTime() + HONG_KONG_OFFSET);

/** The Hong Kong calendar date, as `YYYY-MM-DD`. */
export const hongKongDate = (moment: Moment): string => wallClock(moment).slice(0, 10);

/** The Hong Kong time of day, as `HH:MM`. */
export const hongKongTime = (moment: Moment): string => wallClock(moment).slice(11, 16);

/** As a spreadsheet reads it: `YYYY-MM-DD HH:MM`. */
export const hongKongDateTime = (moment: Moment): string =>
  `${hongKongDate(moment)} ${hongKongTime(moment)}`;

/** The moment at which clocks in Hong Kong show this date and time. */
export const hongKongMoment = (date: string, time = '00:00'): number =>
  Date.parse(`${date}T${time}:00.000Z`) - HONG_KONG_OFFSET;

/** The instant at which this date begins in Hong Kong. */
export const midnightOf = (date: string): string => toInstant(hongKongMoment(date));

export const addDays = (date: string, days: number): string =>
  hongKongDate(hongKongMoment(date) + days * DAY);

export const daysBetween = (from: string, to: string): number =>
  (hongKongMoment(to) - hongKongMoment(from)) / DAY;

/** 0 for Monday to 6 for Sunday. */
export const weekdayOf = (date: string): number =>
  (new Date(`${date}T00:00:00.000Z`).getUTCDay() + 6) % 7;

export const mondayOf = (date: string): string => addDays(date, -weekdayOf(date));

/** When an edit counts as made: after the versions that it edits, so a slow clock cannot lose to them. */
export const momentAfter = (stamps: string[], now: number): number =>
  Math.max(now, ...stamps.map(stamp => Date.parse(stamp) + 1));
