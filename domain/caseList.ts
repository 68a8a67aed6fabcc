import { hongKongDate } from './dates';
import { isDueSoon, isOverdue, isPending } from './due';
import { by } from './order';
import { CASE_STATUSES, type CaseStatus, type CaseSummary } from './schemas/case';
import type { CaseView } from './schemas/caseFilter';

export const formatCaseNo = (year: number, serial: number): string =>
  `C-${year}-${String(serial).padStart(4, '0')}`;

/** A case's number as one integer, so that 9999 comes before 10000. The database keeps the same. */
export const serialOf = ({ caseNo }: Pick<CaseSummary, 'caseNo'>): number =>
  Number(caseNo.slice(2, 6)) * 1e9 + Number(caseNo.slice(7));

/** By section, then urgent first, then due date, then number. */
export const inListOrder = by<CaseSummary>(
  row => CASE_STATUSES.indexOf(row.status),
  row => (row.urgent ? 0 : 1),
  row => row.dueDate,
  serialOf,
);

export const IS_IN_VIEW: Record<CaseView, (row: CaseSummary, today: string) => boolean> = {
  open: row => row.status !== 'closed',
  today: (row, today) =>
    isPending(row) &&
    (row.dueDate === today ||
      (row.nextVisitAt !== null && hongKongDate(row.nextVisitAt) === today)),
  overdue: isOverdue,
  due_soon: isDueSoon,
};

export type StatusCounts = Record<CaseStatus, number>;

export function tallyStatuses(
  rows: Iterable<{ status: CaseStatus; count?: number }>,
): StatusCounts {
  const counts = Object.fromEntries(CASE_STATUSES.map(status => [status, 0])) as StatusCounts;
  for (const { status, count = 1 } of rows) counts[status] += count;
  return counts;
}
