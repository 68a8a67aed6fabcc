import type { QueryClient } from '@tanstack/react-query';
import type { SyncState } from '../../domain/schemas/sync';
import { STALE_ON } from '../api/queryCache';
import type { AlertRelay } from './alertRelay';
import type { CaseDownload } from './caseDownload';

/** Acts on a poll's answer: fetches what it shows to be stale, then raises the alerts. */
export function createCatchUp(queries: QueryClient, download: CaseDownload, alerts: AlertRelay) {
  let applied: SyncState | undefined;

  const refetch = (key: string, isStale: boolean) =>
    queries.invalidateQueries({
      queryKey: [key],
      predicate: query => isStale || query.state.status === 'error',
    });

  return {
    async apply(state: SyncState): Promise<void> {
      const hasNewAlerts = state.alertsToken !== applied?.alertsToken;
      await Promise.all([
        refetch(STALE_ON.change, state.token !== applied?.token),
        refetch(STALE_ON.alert, hasNewAlerts || state.cases.length !== applied?.cases.length),
        download.reconcile(state),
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
