import { Outage } from '../outage';

/** Where photo bytes live. Keys are made by the server and hold only `[0-9a-z.-]`. */
export interface PhotoStore {
  /** Takes each file's bytes by its key. Resolves only once they would survive a power cut. */
  put(files: Record<string, Buffer>): Promise<void>;
  get(key: string): Promise<Buffer>;
  /** Removing a key that is not there succeeds. */
  remove(key: string): Promise<void>;
  /** Clears what a `put` left when its process died. Only a store that can be left so has it. */
  removeUnfinished?(begunBefore: number): Promise<void>;
}

const asOutage = (error: unknown) => Promise.reject(new Outage('photo store', error));

export const reportingOutages = (store: PhotoStore): PhotoStore => ({
  ...store,
  put: files => store.put(files).catch(asOutage),
  get: key => store.get(key).catch(asOutage),
  remove: key => store.remove(key).catch(asOutage),
});

export const thumbnailKeyOf = (objectKey: string): string =>
  objectKey.replace(/\.jpg$/, '.thumb.jpg');
