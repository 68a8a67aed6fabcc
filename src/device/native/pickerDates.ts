import { hongKongDate, hongKongTime, MINUTE, toInstant } from '../../../domain/dates';
import type { DateControlProps } from '../controls';

type Mode = DateControlProps['mode'];

// The picker works in the phone's time zone, so a value goes in and comes out as it reads there.
const onPhoneClock = (date: string, time: string) => new Date(`${date}T${time}:00`);

/** Where the picker opens: on the value, or else on the present in Hong Kong. */
export function pickerDateFor(mode: Mode, value: string, now: number): Date {
  return mode === 'date'
    ? onPhoneClock(value || hongKongDate(now), '12:00')
    : onPhoneClock(hongKongDate(now), value || hongKongTime(now));
}

export const endOfDay = (date: string): Date => onPhoneClock(date, '23:59');

export function valueOfPickerDate(mode: Mode, picked: Date): string {
  const reading = toInstant(picked.getTime() - picked.getTimezoneOffset() * MINUTE);
  return mode === 'date' ? reading.slice(0, 10) : reading.slice(11, 16);
}
