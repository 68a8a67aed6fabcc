import type { QueryClient } from '@tanstack/react-query';
import type { SyncState } from '../../domain/schemas/sync';
import { STALE_ON } from '../api/queryCache';
import type { AlertRelay } from './alertRelay';
import type { CaseDownload } from './caseDownload';
import type { SyncContext } from './context';

/** Acts on a poll's answer: fetches what it shows to be stale, then raises the alerts. */
export function createCatchUp(
  { store, actor }: SyncContext,
  queries: QueryClient,
  download: CaseDownload,
  alerts: AlertRelay,
) {
  let applied: SyncState | undefined;

  const refetch = (key: string, isStale: boolean) =>
    queries.invalidateQueries({
      queryKey: [key],
      predicate: query => isStale || query.state.status === 'error',
    });

  async function reconcile(state: SyncState) {
    const heldBefore = Object.keys(store.getState().cases);
    await download.reconcile(state);
    if (actor.role === 'admin' || heldBefore.every(id => store.getState().cases[id])) return;
    // An alert names its site, and a list that no screen is showing would not be fetched again.
    queries.removeQueries({ queryKey: [STALE_ON.alert], type: 'inactive' });
  }

  return {
    async apply(state: SyncState): Promise<void> {
      const hasNewAlerts = state.alertsToken !== applied?.alertsToken;
      await Promise.all([
        refetch(STALE_ON.change, state.token !== applied?.token),
        refetch(STALE_ON.alert, hasNewAlerts || state.cases.length !== applied?.cases.length),
        reconcile(state),
      ]);
      void download.keepThumbnails();
      void alerts.register();
      await alerts.scheduleReminders();
      if (hasNewAlerts && state.unread > 0) await alerts.relay();
      applied = state;
    },

    /** Makes the next answer count as news. */
    reset(): void {
      applied = undefined;
    },
  };
}
