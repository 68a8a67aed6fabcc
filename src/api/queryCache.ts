import { dehydrate, hydrate, QueryClient } from '@tanstack/react-query';
import { MINUTE, SECOND } from '../../domain/dates';
import type { Clock } from '../device/clock';
import type { Disk } from '../redux/disk';

/** The first part of every query key, by what makes the query stale. */
export const STALE_ON = { change: 'firm', alert: 'alerts' } as const;

/** Query options for data that should still be there after a start with no signal. */
export const KEPT_OFFLINE = { gcTime: Infinity, meta: { isKept: true } };

export async function openQueryCache(disk: Disk, key: string, clock: Clock) {
  const client = new QueryClient({
    defaultOptions: {
      // The long poll says when data is stale, and only a failed request says that we are offline.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: MINUTE },
      // A mutation can hold a password, so it is not kept once its screen has gone.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  await disk
    .read([key])
    .then(
      ([text]) =>
        text && hydrate(client, JSON.parse(text), { defaultOptions: { queries: KEPT_OFFLINE } }),
    )
    .catch(() => undefined);

  let cancelSave: (() => void) | undefined;
  function save() {
    if (!cancelSave) return;
    cancelSave();
    cancelSave = undefined;
    const kept = dehydrate(client, {
      shouldDehydrateQuery: query => query.meta?.isKept === true && query.state.data !== undefined,
    });
    for (const query of kept.queries) {
      query.state = { ...query.state, status: 'success', error: null, fetchFailureReason: null };
    }
    disk.write({ [key]: JSON.stringify(kept) }).catch(() => undefined);
  }

  const unsubscribe = client.getQueryCache().subscribe(event => {
    const isFetched = event.type === 'updated' && event.action.type === 'success';
    if ((isFetched || event.type === 'removed') && event.query.meta?.isKept) {
      cancelSave ??= clock.after(SECOND, save);
    }
  });

  return {
    client,
    save,
    close() {
      unsubscribe();
      cancelSave?.();
      client.clear();
    },
  };
}
