import { configureStore, Tuple } from '@reduxjs/toolkit';
import { activitySlice } from './activity/slice';
import { casesSlice } from './cases/slice';
import type { Disk } from './disk';
import { linkSlice, linkStateSchema } from './link/slice';
import { loadSlice, startPersisting } from './persistence';
import { queueSlice, reviveQueue } from './queue/slice';

/** What belongs to one user of one server. */
export async function openUserStore(disk: Disk, keys: { queue: string; link: string }) {
  const [queue, link] = await Promise.all([
    loadSlice(disk, keys.queue, queueSlice.reducer, reviveQueue),
    loadSlice(disk, keys.link, linkSlice.reducer, linkStateSchema.parse),
  ]);
  const store = configureStore({
    reducer: {
      queue: queue.reducer,
      link: link.reducer,
      cases: casesSlice.reducer,
      activity: activitySlice.reducer,
    },
    middleware: () => new Tuple(),
    devTools: false,
  });
  const persistence = await startPersisting(store, [queue, link]);

  /** Resolves once the queue, as it stands, is on disk. */
  function saveQueue() {
    void persistence.flush();
    return queue.written();
  }
  return { ...store, ...persistence, saveQueue };
}

export type UserStore = Awaited<ReturnType<typeof openUserStore>>;
export type UserState = ReturnType<UserStore['getState']>;
