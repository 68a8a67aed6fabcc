import type { TFunction } from 'i18next';
import { hongKongDate, hongKongTime, weekdayOf, type Moment } from '../domain/dates';

export type DateStyle = 'full' | 'short' | 'weekday';

export function formatDate(t: TFunction, date: string, style: DateStyle = 'full'): string {
  const [year, month = 1, day] = date.split('-').map(Number);
  return t(`dates.${style}`, {
    year,
    day,
    month: t('dates.months').split(' ')[month - 1],
    weekday: t('dates.weekdays').split(' ')[weekdayOf(date)],
  });
}

/** Always Hong Kong time, wherever the device thinks it is. */
export const formatMoment = (t: TFunction, moment: Moment, style: DateStyle = 'full'): string =>
  t('dates.withTime', {
    date: formatDate(t, hongKongDate(moment), style),
    time: hongKongTime(moment),
  });
