import { writeReplySchema, type WriteReply } from '../../domain/schemas/replies';
import { changeCall } from '../api/cases/requests';
import type { Call } from '../api/exchange';
import { localFailure } from '../api/failure';
import { downloadCases } from '../api/sync/requests';
import type { QueueEntry } from '../redux/queue/entry';
import type { CaseShelf } from './caseShelf';
import type { SyncContext } from './context';
import type { PhotoCache } from './photoCache';
import { dropEntries } from './removal';

// Anyone's `{}` would pass the plain schema, and an entry leaves only on our own server's word.
const verdictSchema = writeReplySchema.refine(reply => reply.case ?? reply.replayed);

type Control = Pick<Call, 'signal' | 'onUploadProgress'>;

export type Deliver = (entry: QueueEntry, control: Control) => Promise<void>;

/** Sends one entry and, once the server has it, stores the reply and removes the entry. */
export function createDelivery(
  context: SyncContext,
  shelf: CaseShelf,
  photos: PhotoCache,
): Deliver {
  const { device, places, http } = context;

  /** An entry can outlive its uploaded photo if the disk was too full for the shorter queue. */
  async function findUploaded(caseId: string, photoId: string): Promise<WriteReply> {
    const [record] = (await downloadCases(http, [caseId])).cases;
    const known = record ? [...record.photos, ...record.tombstones] : [];
    if (!known.some(({ id }) => id === photoId)) throw localFailure('file_missing');
    return { case: record };
  }

  async function send(entry: QueueEntry, control: Control) {
    const call = { ...changeCall(entry.caseId, entry.op, entry.payload, entry.id), ...control };
    if (entry.op !== 'addPhoto') return http.request(call, verdictSchema);

    const path = places.unsentPhoto(entry.payload.id);
    // To the phone's networking a missing file looks like a lost connection.
    if (!(await device.files.sizeOf(path))) return findUploaded(entry.caseId, entry.payload.id);
    const data = new FormData();
    data.append('meta', JSON.stringify({ ...entry.payload, file: undefined }));
    await device.files.appendTo(data, 'file', { path, name: 'photo.jpg', type: 'image/jpeg' });
    return http.request({ ...call, data }, verdictSchema);
  }

  return async (entry, control) => {
    const reply = await send(entry, control);
    if (reply.case) await shelf.update(reply.case);
    if (reply.case && reply.objectKey && entry.op === 'addPhoto') {
      await photos.keepUploaded(entry.payload.id, reply.objectKey).catch(() => undefined);
    }
    await dropEntries(context, [entry]);
  };
}
