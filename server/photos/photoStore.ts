/** Where photo bytes live. Keys are made by the server and hold only `[0-9a-z.-]`. */
export interface PhotoStore {
  /** Resolves only once the bytes would survive a power cut. */
  put(key: string, bytes: Buffer): Promise<void>;
  get(key: string): Promise<Buffer>;
  /** Removing a key that is not there succeeds. */
  remove(key: string): Promise<void>;
}

export const thumbnailKeyOf = (objectKey: string): string =>
  objectKey.replace(/\.jpg$/, '.thumb.jpg');
