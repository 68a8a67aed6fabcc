import { writeReplySchema, type WriteReply } from '../../domain/schemas/replies';
import { changeCall } from '../api/cases/requests';
import type { Call } from '../api/exchange';
import { localFailure } from '../api/failure';
import { sendingProgressed } from '../redux/activity/slice';
import type { QueueEntry } from '../redux/queue/entry';
import { removed } from '../redux/queue/slice';
import type { CaseShelf } from './caseShelf';
import type { SyncContext } from './context';
import type { PhotoCache } from './photoCache';

// Anyone's `{}` would pass the plain schema, and an entry leaves only on our own server's word.
const verdictSchema = writeReplySchema.refine(reply => reply.case ?? reply.replayed);

/** Takes entries out of the queue. Their photos go only once the shorter queue is on disk. */
export async function dropEntries(
  { store, device, places }: SyncContext,
  entries: QueueEntry[],
): Promise<void> {
  if (entries.length === 0) return;
  store.dispatch(removed(entries.map(entry => entry.id)));
  const photoIds = entries.flatMap(entry => (entry.op === 'addPhoto' ? entry.payload.id : []));
  if (photoIds.length === 0) return;
  await store
    .saveQueue()
    .then(() => Promise.all(photoIds.map(id => device.files.remove(places.unsentPhoto(id)))))
    .catch(() => undefined);
}

export type Deliver = (entry: QueueEntry) => Promise<void>;

/** Sends one entry and, once the server has it, stores the reply and removes the entry. */
export function createDelivery(
  context: SyncContext,
  shelf: CaseShelf,
  photos: PhotoCache,
): Deliver {
  const { device, places, store, http } = context;

  async function callFor(entry: QueueEntry): Promise<Call> {
    const call = changeCall(entry.caseId, entry.op, entry.payload, entry.id);
    if (entry.op !== 'addPhoto') return call;

    const path = places.unsentPhoto(entry.payload.id);
    // To the phone's networking a missing file looks like a lost connection.
    if (!(await device.files.sizeOf(path))) throw localFailure('file_missing');
    const data = new FormData();
    data.append('meta', JSON.stringify({ ...entry.payload, file: undefined }));
    await device.files.appendTo(data, 'file', { path, name: 'photo.jpg', type: 'image/jpeg' });
    const onUploadProgress = (fraction: number) =>
      store.dispatch(sendingProgressed({ id: entry.id, fraction }));
    return { ...call, data, onUploadProgress };
  }

  async function keep(entry: QueueEntry, reply: WriteReply) {
    if (!reply.case) return;
    if (entry.op === 'addPhoto' && reply.objectKey) {
      await photos.keepUploaded(entry.payload.id, reply.objectKey).catch(() => undefined);
    }
    await shelf.update(reply.case);
  }

  return async entry => {
    await keep(entry, await http.request(await callFor(entry), verdictSchema));
    await dropEntries(context, [entry]);
  };
}
