import pLimit from 'p-limit';
import type { PhotoStore } from '../photos/photoStore';

// Leaves some of Node's worker threads free for sign-ins and uploads.
const limit = pLimit(6);

/** Reads a stored photo and works on it in its turn, unless nobody is waiting for it by then. */
export const workOnPhoto = (
  store: PhotoStore,
  objectKey: string,
  signal: AbortSignal,
  work: (original: Buffer) => Promise<Buffer>,
): Promise<Buffer> =>
  limit(async () => {
    signal.throwIfAborted();
    return work(await store.get(objectKey));
  });
