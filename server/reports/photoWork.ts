import pLimit from 'p-limit';
import type { PhotoStore } from '../photos/photoStore';

// Enough to keep Node's four worker threads busy, and few enough that a sign-in or an upload,
// which need those threads too, waits for one picture at most.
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
