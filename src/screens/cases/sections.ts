import {
  inListOrder,
  IS_IN_VIEW,
  tallyStatuses,
  type StatusCounts,
} from '../../../domain/caseList';
import { isOverdue } from '../../../domain/due';
import { by } from '../../../domain/order';
import type { Case, CaseStatus, CaseSummary } from '../../../domain/schemas/case';
import type { CaseFilter } from '../../../domain/schemas/caseFilter';
import { hasEveryWord, searchTextOf, searchWordsOf } from '../../../domain/search';

/** The first cases that match a filter, and the totals of all that do. */
export interface ListHead {
  cases: CaseSummary[];
  counts: StatusCounts;
  flagged: { overdue: number; urgent: number };
}

export const NO_FILTER = {
  status: undefined,
  view: undefined,
  q: undefined,
  assigneeId: undefined,
};

export const isFiltered = ({ status, view, q, assigneeId }: CaseFilter): boolean =>
  Boolean(status || view || q || assigneeId);

const searchTexts = new WeakMap<Case, string>();

function cachedSearchText(record: Case) {
  const text = searchTexts.get(record) ?? searchTextOf(record);
  searchTexts.set(record, text);
  return text;
}

/** What the server's list would say, worked out from the cases on the phone. */
export function listHeld(held: Case[], { view, q = '' }: CaseFilter, today: string): ListHead {
  const words = searchWordsOf(q);
  const cases = held
    .filter(record => !view || IS_IN_VIEW[view](record, today))
    .filter(record => words.length === 0 || hasEveryWord(cachedSearchText(record), words))
    .sort(inListOrder);
  return {
    cases,
    counts: tallyStatuses(cases),
    flagged: {
      overdue: cases.filter(record => isOverdue(record, today)).length,
      urgent: cases.filter(record => record.urgent && record.status !== 'closed').length,
    },
  };
}

export function rowsIn(status: CaseStatus, cases: CaseSummary[] = []): CaseSummary[] {
  const rows = cases.filter(row => row.status === status);
  return status === 'closed' ? rows.sort(by(row => row.closedAt ?? '')).reverse() : rows;
}

/** The five sections always show, drafts when there are any, and under a filter only what matches. */
export function isSectionShown(status: CaseStatus, count: number, filter: CaseFilter): boolean {
  if (filter.status && filter.status !== status) return false;
  return count > 0 || (status !== 'draft' && !isFiltered(filter));
}
