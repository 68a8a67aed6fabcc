import type { QueueEntry } from '../redux/queue/entry';
import { removed, replaced, unlinked } from '../redux/queue/slice';
import type { SyncContext } from './context';
import { makesObsolete } from './order';

export const photoIdsOf = (entries: QueueEntry[]): string[] =>
  entries.flatMap(entry => (entry.op === 'addPhoto' ? entry.payload.id : []));

const itemIdsOf = (entries: QueueEntry[]) =>
  entries.flatMap(({ op, payload }) =>
    op === 'saveItem' || op === 'deleteItem' ? payload.id : [],
  );

function allEntries({ store }: SyncContext) {
  const { entries, notSent } = store.getState().queue;
  return [...entries, ...notSent];
}

/** Removes these photos' unsent files, apart from any that an entry still needs. */
export async function releasePhotos(context: SyncContext, ids: string[]): Promise<void> {
  const { device, places } = context;
  const needed = photoIdsOf(allEntries(context));
  const unneeded = ids.filter(id => !needed.includes(id));
  await Promise.allSettled(unneeded.map(id => device.files.remove(places.unsentPhoto(id))));
}

/** Removes files that a kill left behind. Even an unreadable queue keeps the photos that it names. */
export async function removeStrayPhotos({ device, disk, places }: SyncContext): Promise<void> {
  const files = await device.files.list(places.unsentFolder);
  if (files.length === 0) return;
  const stored = (await disk.read(await disk.keysUnder(places.keys.queue))).join();
  for (const { name } of files) {
    const isNamed = stored.includes(name.replace('.jpg', ''));
    if (!isNamed) await device.files.remove(`${places.unsentFolder}/${name}`);
  }
}

/** Takes entries out of the queue, and then their photos off the disk. */
export async function dropEntries(context: SyncContext, entries: QueueEntry[]): Promise<void> {
  if (entries.length === 0) return;
  context.store.dispatch(removed(entries.map(entry => entry.id)));
  const photoIds = photoIdsOf(entries);
  if (photoIds.length === 0) return;
  await context.store.flush();
  // Also if that write failed: on a full disk, removing them is what makes room for another try.
  await releasePhotos(context, photoIds);
  await context.store.flush();
}

/** Takes out the entries that any of these saved ones leaves with nothing to do. */
export function dropObsolete(context: SyncContext, saved: QueueEntry[]): Promise<void> {
  const obsolete: QueueEntry[] = [];
  for (const older of context.store.getState().queue.entries) {
    const newer = saved.find(each => makesObsolete(each, older));
    if (!newer) continue;
    obsolete.push(older);
    // In the older one's place, so that photos linked to the item go on waiting for it.
    if (older.op === 'saveItem') context.store.dispatch(replaced({ older, newer }));
  }
  return dropEntries(context, obsolete);
}

/** Leaves nothing waiting for what was discarded: a photo's edits go too, and an item's links. */
export async function discardEntries(context: SyncContext, ids: string[]): Promise<void> {
  const { store } = context;
  const all = allEntries(context);
  const chosen = all.filter(entry => ids.includes(entry.id));
  const photoIds = photoIdsOf(chosen);
  const edits = all.filter(
    ({ op, payload }) => op === 'editPhoto' && photoIds.includes(payload.id),
  );
  const heldItems = chosen.flatMap(({ caseId }) => store.getState().cases[caseId]?.items ?? []);
  const remainingItems = [
    ...heldItems.map(item => item.id),
    ...itemIdsOf(all.filter(entry => !chosen.includes(entry))),
  ];
  store.dispatch(unlinked(itemIdsOf(chosen).filter(id => !remainingItems.includes(id))));
  await dropEntries(context, [...chosen, ...edits]);
  await store.flush();
}
