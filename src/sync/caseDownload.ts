import pLimit from 'p-limit';
import { CASES_PER_DOWNLOAD, type SyncState } from '../../domain/schemas/sync';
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
  const onScreen: string[] = [];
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

  async function reconcile({ epoch, cases: listed, closedCount }: SyncState) {
    const { cases: held, link } = store.getState();
    const afterRestore = link.epoch !== null && link.epoch !== epoch;
    const listedIds = new Set(listed.map(each => each.id));
    const unlisted = Object.values(held).filter(
      ({ id }) => !listedIds.has(id) && !onScreen.includes(id),
    );
    const isAdmin = actor.role === 'admin';
    const surplus = isAdmin
      ? unlisted.slice(0, -OPENED_CASES_KEPT)
      : unlisted.filter(record => record.status === 'closed' && !afterRestore);
    // The list may be a moment old, so an open case leaves only when asking for it is refused.
    const doubtful = isAdmin ? [] : unlisted.filter(record => !surplus.includes(record));
    const changed = listed.filter(({ id, rev }) => afterRestore || held[id]?.rev !== rev);

    await shelf.forget(surplus.map(record => record.id));
    const wanted = [
      ...onScreen.filter(id => !listedIds.has(id)),
      ...[...doubtful, ...changed].map(each => each.id),
    ];
    await download([...new Set(wanted)], afterRestore);
    store.dispatch(linkUpdated({ epoch, closedCount }));
  }

  async function fetchThumbnails() {
    for (let seen; seen !== store.getState().cases;) {
      seen = store.getState().cases;
      for (const record of Object.values(seen)) {
        if (record.status === 'closed' || !store.getState().activity.isOnline) continue;
        await Promise.allSettled(
          record.photos.map(photo => photos.ensure(photo.objectKey, 'thumb')),
        );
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
      onScreen.push(id);
      return () => void onScreen.splice(onScreen.indexOf(id), 1);
    },
  };
}
