import { addDays, hongKongDate, hongKongMoment, HOUR } from './dates';
import type { CaseStatus, CaseSummary } from './schemas/case';

/** Statuses in which the due date still presses. */
export const PENDING_STATUSES: readonly CaseStatus[] = [
  'draft',
  'assigned',
  'in_progress',
  'returned',
];

const DUE_SOON_DAYS = 1;
const OVERDUE_ALERT_DELAY = 9 * HOUR;

type Deadline = Pick<CaseSummary, 'status' | 'dueDate'>;

export const isPending = ({ status }: Pick<Deadline, 'status'>): boolean =>
  PENDING_STATUSES.includes(status);

export const isOverdue = (record: Deadline, today: string): boolean =>
  record.dueDate < today && isPending(record);

export const lastDueSoonDate = (today: string): string => addDays(today, DUE_SOON_DAYS);

export const isDueSoon = (record: Deadline, today: string): boolean =>
  record.dueDate >= today && record.dueDate <= lastDueSoonDate(today) && isPending(record);

/** When each timed alert falls due. */
export const reminderTimes = (dueDate: string) => ({
  due_soon: hongKongMoment(addDays(dueDate, -DUE_SOON_DAYS)),
  overdue: hongKongMoment(addDays(dueDate, 1)) + OVERDUE_ALERT_DELAY,
});

/** The inverse of `reminderTimes`: the due dates whose alerts are due, and still true, now. */
export function dueDatesToAlert(now: number) {
  const today = hongKongDate(now);
  return {
    dueSoonFrom: today,
    dueSoonTo: lastDueSoonDate(today),
    overdueBefore: hongKongDate(now - OVERDUE_ALERT_DELAY),
  };
}
