import pLimit from 'p-limit';
import { CASES_PER_DOWNLOAD, type SyncState } from '../../domain/schemas/sync';
import { asFailure } from '../api/failure';
import { downloadCases } from '../api/sync/requests';
import { linkUpdated } from '../redux/link/slice';
import type { CaseShelf } from './caseShelf';
import type { SyncContext } from './context';
import type { PhotoCache } from './photoCache';

/** An administrator keeps this many of the cases that they opened. */
const OPENED_CASES_KEPT = 30;

/** Brings the held cases in line with what the server says this user should hold. */
export function createCaseDownload(context: SyncContext, shelf: CaseShelf, photos: PhotoCache) {
  const { store, http, actor } = context;
  /** Each with the token of the state in which it was last fetched. */
  const onScreen = new Set<{ id: string; token?: string }>();
  // One download at a time, so that an older answer never lands after a newer one.
  const inTurn = pLimit(1);
  let thumbnailRun: Promise<void> | undefined;

  async function download(ids: string[], afterRestore = false) {
    for (let start = 0; start < ids.length; start += CASES_PER_DOWNLOAD) {
      const batch = ids.slice(start, start + CASES_PER_DOWNLOAD);
      // Whatever was held before asking is no newer than the answer, whatever its revision.
      const outdated = batch.flatMap(id => store.getState().cases[id] ?? []);
      const { cases } = await downloadCases(http, batch);
      await shelf.receive(cases, outdated);
      const refused = batch.filter(id => !cases.some(record => record.id === id));
      await shelf.forget(refused, afterRestore);
    }
  }

  async function reconcile({ token, epoch, cases: listed, closedCount }: SyncState) {
    const { cases: held, link } = store.getState();
    const afterRestore = link.epoch !== null && link.epoch !== epoch;
    const listedIds = new Set(listed.map(each => each.id));
    const watches = [...onScreen];
    const unlisted = Object.values(held).filter(
      ({ id }) => !listedIds.has(id) && !watches.some(watch => watch.id === id),
    );
    const isAdmin = actor.role === 'admin';
    const surplus = isAdmin
      ? unlisted.slice(0, -OPENED_CASES_KEPT)
      : unlisted.filter(record => record.status === 'closed' && !afterRestore);
    // The list may be a moment old, so an open case leaves only when asking for it is refused.
    const doubtful = isAdmin ? [] : unlisted.filter(record => !surplus.includes(record));
    const changed = listed.filter(({ id, rev }) => afterRestore || held[id]?.rev !== rev);

    await shelf.forget(surplus.map(record => record.id));
    const behind = watches.filter(watch => watch.token !== token && !listedIds.has(watch.id));
    const wanted = new Set([...behind, ...doubtful, ...changed].map(each => each.id));
    await download([...wanted], afterRestore);
    for (const watch of behind) watch.token = token;
    await photos.removeUnused();
    // While the disk holds a copy from before a restore, its revision must not be trusted.
    const isBehind = !(await shelf.flush()) && afterRestore;
    store.dispatch(linkUpdated({ epoch: isBehind ? link.epoch : epoch, closedCount }));
    await store.flush();
  }

  async function fetchThumbnails() {
    for (let seen; seen !== store.getState().cases;) {
      seen = store.getState().cases;
      for (const record of Object.values(seen)) {
        if (record.status === 'closed' || !store.getState().activity.isOnline) continue;
        const failures = await Promise.all(
          record.photos.map(photo =>
            photos.ensure(photo.objectKey, 'thumb').then(() => null, asFailure),
          ),
        );
        // With nowhere to keep them, more downloads would only spend the user's data.
        if (failures.some(failure => failure?.code === 'not_saved')) return;
      }
    }
  }

  return {
    reconcile: (state: SyncState) => inTurn(reconcile, state),

    /** Gets the thumbnails of a technician's open cases, for use with no signal. */
    async keepThumbnails(): Promise<void> {
      if (actor.role !== 'technician') return;
      await (thumbnailRun ??= fetchThumbnails().finally(() => (thumbnailRun = undefined)));
    },

    /** Fetches a case for a screen. A technician's held cases are already kept current. */
    async open(id: string): Promise<void> {
      if (actor.role === 'admin' || !store.getState().cases[id]) await inTurn(download, [id]);
    },

    /** Keeps a case held and current until the returned function is called. */
    watch(id: string) {
      const watch = { id };
      onScreen.add(watch);
      return () => void onScreen.delete(watch);
    },
  };
}

export type CaseDownload = ReturnType<typeof createCaseDownload>;
