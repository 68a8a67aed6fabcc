import { useMemo, useState } from 'react';
import type { CaseStatus } from '../../../domain/schemas/case';
import type { CaseFilter } from '../../../domain/schemas/caseFilter';
import { useCasePages } from '../../api/cases/hooks';
import { localFailure } from '../../api/failure';
import { useIsAdmin, useIsOnline, useUserState, useWorkspace } from '../../hooks/contexts';
import { useLaggingUserState } from '../../hooks/useLaggingUserState';
import { isFiltered, isSectionShown, listHeld, rowsIn, type ListHead } from './sections';

const selectNothing = () => undefined;

/** A technician's list comes from the phone. Only older closed cases need the server. */
function useHeldHead({ view, q }: CaseFilter, today: string) {
  const { selectCases } = useWorkspace();
  const isAdmin = useIsAdmin();
  const working = useLaggingUserState(isAdmin ? selectNothing : selectCases);
  const hasSynced = useUserState(state => state.link.epoch !== null);
  const closedCount = useUserState(state => state.link.closedCount);

  return useMemo(() => {
    if (!working || (!hasSynced && working.size === 0)) return undefined;
    const held = [...working.values()].map(each => each.record);
    const head = listHeld(held, { view, q }, today);
    if (!view && !q) head.counts.closed = Math.max(head.counts.closed, closedCount);
    const hasOlder = held.filter(record => record.status === 'closed').length < closedCount;
    return { head, searchesOlder: hasOlder && Boolean(q) && !view };
  }, [working, hasSynced, closedCount, view, q, today]);
}

function useListHead(filter: CaseFilter, today: string): { head?: ListHead; error?: unknown } {
  const isAdmin = useIsAdmin();
  const isOnline = useIsOnline();
  const held = useHeldHead(filter, today);
  const remote = useCasePages(filter, isAdmin || held?.searchesOlder === true);
  const { cases, counts, flagged } = remote.data?.pages[0] ?? {};

  if (isAdmin) {
    return { head: cases && counts && flagged && { cases, counts, flagged }, error: remote.error };
  }
  if (!held) return { error: isOnline ? undefined : localFailure('unreachable') };
  if (!held.searchesOlder || !counts || remote.isPlaceholderData) return held;
  return { head: { ...held.head, counts: { ...held.head.counts, closed: counts.closed } } };
}

type Toggles = Partial<Record<CaseStatus, boolean>>;

/** A section pages through the server only when it is open and the head lacks some of its rows. */
function useSection(
  status: CaseStatus,
  head: ListHead | undefined,
  filter: CaseFilter,
  toggles: Toggles,
) {
  const count = head?.counts[status] ?? 0;
  const isShown = isSectionShown(status, count, filter);
  const isOpen = toggles[status] ?? (status !== 'closed' || Boolean(filter.q));
  const first = rowsIn(status, head?.cases);
  const isPaged = isShown && isOpen && first.length < count;
  const sort = status === 'closed' ? 'last_closed' : undefined;
  const pages = useCasePages({ ...filter, status, sort, counts: false }, isPaged);
  const paged =
    isPaged && !pages.isPlaceholderData && pages.data?.pages.flatMap(page => page.cases);
  const data = isOpen ? paged || first : [];
  return { key: status, count, isShown, isOpen, data, pages: isPaged ? pages : undefined };
}

export type CaseSection = ReturnType<typeof useSection>;

export function useCaseSections(filter: CaseFilter, today: string) {
  const { head, error } = useListHead(filter, today);
  // Kept apart, so that a folded section never hides what a search has found.
  const whole = useState<Toggles>({});
  const narrowed = useState<Toggles>({});
  const [toggles, setToggles] = isFiltered(filter) ? narrowed : whole;
  const shown = [
    useSection('draft', head, filter, toggles),
    useSection('assigned', head, filter, toggles),
    useSection('in_progress', head, filter, toggles),
    useSection('submitted', head, filter, toggles),
    useSection('returned', head, filter, toggles),
    useSection('closed', head, filter, toggles),
  ].filter(section => section.isShown);

  return {
    head,
    error,
    sections: shown.some(section => section.count > 0) ? shown : [],
    toggle: ({ key, isOpen }: CaseSection) => setToggles({ ...toggles, [key]: !isOpen }),
  };
}
