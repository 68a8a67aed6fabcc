import { useState } from 'react';
import type { CaseStatus } from '../../../domain/schemas/case';
import type { CaseFilter } from '../../../domain/schemas/caseFilter';
import { useCasePages } from '../../api/cases/hooks';
import { isFiltered, isSectionShown, rowsIn, type ListHead } from './sections';

type Toggles = Partial<Record<CaseStatus, boolean>>;

interface ListState {
  head?: ListHead;
  filter: CaseFilter;
  toggles: Toggles;
  isTyping: boolean;
}

/** A section pages through the server only when it is open and the head lacks some of its rows. */
function useSection(status: CaseStatus, { head, filter, toggles, isTyping }: ListState) {
  const count = head?.counts[status] ?? 0;
  const isShown = isSectionShown(status, count, filter);
  const isOpen = toggles[status] ?? (status !== 'closed' || Boolean(filter.q));
  const first = rowsIn(status, head?.cases);
  const isPaged = isShown && isOpen && first.length < count;
  // A key costs one request, for the head. The sections' own wait for a pause.
  const fetches = isPaged && !isTyping;
  const sort = status === 'closed' ? 'last_closed' : undefined;
  const pages = useCasePages({ ...(fetches && filter), status, sort, counts: false }, fetches);
  const paged =
    fetches && !pages.isPlaceholderData && pages.data?.pages.flatMap(page => page.cases);
  const cases = isOpen ? paged || first : [];
  return { status, count, isShown, isOpen, isPaged, cases, pages: fetches ? pages : undefined };
}

export type CaseSection = ReturnType<typeof useSection>;

export function useCaseSections(head: ListHead | undefined, filter: CaseFilter, isTyping: boolean) {
  // Kept apart, so that a folded section never hides what a search has found.
  const whole = useState<Toggles>({});
  const narrowed = useState<Toggles>({});
  const [toggles, setToggles] = isFiltered(filter) ? narrowed : whole;
  const list = { head, filter, toggles, isTyping };
  const shown = [
    useSection('draft', list),
    useSection('assigned', list),
    useSection('in_progress', list),
    useSection('submitted', list),
    useSection('returned', list),
    useSection('closed', list),
  ].filter(section => section.isShown);

  return {
    sections: shown.some(section => section.count > 0) ? shown : [],
    setOpen: (status: CaseStatus, isOpen: boolean) => setToggles({ ...toggles, [status]: isOpen }),
  };
}
