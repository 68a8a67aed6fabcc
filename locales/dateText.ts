import type { TFunction } from 'i18next';
import { daysBetween, hongKongDate, hongKongTime, weekdayOf, type Moment } from '../domain/dates';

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

const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

/** "Today" and its neighbours by name, and other dates with a year only when it is not this one. */
export function formatDay(t: TFunction, date: string, today: string): string {
  const near = NEAR_DAYS[daysBetween(today, date) + 1];
  if (near) return t(`dates.${near}`);
  return formatDate(t, date, date.slice(0, 4) === today.slice(0, 4) ? 'weekday' : 'full');
}

export const formatDayAndTime = (t: TFunction, moment: Moment, today: string): string =>
  t('dates.withTime', {
    date: formatDay(t, hongKongDate(moment), today),
    time: hongKongTime(moment),
  });
