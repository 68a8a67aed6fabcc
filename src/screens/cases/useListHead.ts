import type { CaseFilter } from '../../../domain/schemas/caseFilter';
import { useCasePages } from '../../api/cases/hooks';
import { localFailure } from '../../api/failure';
import { useIsAdmin, useIsOnline, useUserState } from '../../hooks/contexts';
import type { WorkingCases } from '../../sync/replay';
import { listHeld, type ListHead } from './sections';

/** A technician's list comes from the phone. Only older closed cases need the server. */
function useHeldHead({ view, q }: CaseFilter, today: string, working: WorkingCases) {
  const isAdmin = useIsAdmin();
  const hasSynced = useUserState(state => state.link.epoch !== null);
  const closedCount = useUserState(state => state.link.closedCount);

  if (isAdmin || (!hasSynced && working.size === 0)) return undefined;
  const held = [...working.values()].map(each => each.record);
  const head = listHeld(held, { view, q }, today);
  if (!view && !q) head.counts.closed = Math.max(head.counts.closed, closedCount);
  const hasOlder = held.filter(record => record.status === 'closed').length < closedCount;
  return { head, searchesOlder: hasOlder && Boolean(q) && !view };
}

export function useListHead(
  filter: CaseFilter,
  today: string,
  working: WorkingCases,
): { head?: ListHead; error?: unknown } {
  const isAdmin = useIsAdmin();
  const isOnline = useIsOnline();
  const held = useHeldHead(filter, today, working);
  const remote = useCasePages(filter, isAdmin || held?.searchesOlder === true);
  const { cases, counts, flagged } = remote.data?.pages[0] ?? {};

  if (isAdmin) {
    return { head: cases && counts && flagged && { cases, counts, flagged }, error: remote.error };
  }
  if (!held) return { error: isOnline ? undefined : localFailure('unreachable') };
  if (!held.searchesOlder || !counts || remote.isPlaceholderData) return held;
  return { head: { ...held.head, counts: { ...held.head.counts, closed: counts.closed } } };
}
