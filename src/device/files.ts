export interface StoredFile {
  name: string;
  size: number;
  modifiedAt: number;
}

/** The app's own lasting folder. Paths are relative to it, because the system may move it. */
export interface FileStore {
  /** Copies a camera's or picker's temporary file in. Like `write` and `copy`, it makes folders and overwrites. */
  adopt(temporaryUri: string, path: string): Promise<void>;
  /** A file is either absent or whole, even if the app is killed midway. */
  write(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  copy(from: string, to: string): Promise<void>;
  /** In bytes, or null if there is no such file. */
  sizeOf(path: string): Promise<number | null>;
  /** A folder that does not exist is empty. */
  list(folder: string): Promise<StoredFile[]>;
  /** Removes a file or a whole folder, and succeeds if there is none. */
  remove(path: string): Promise<void>;
  /** An address that `Image` and the share sheet can open. Never store it. */
  uriOf(path: string): Promise<string>;
  appendTo(form: FormData, field: string, file: NamedFile): Promise<void>;
}

export interface NamedFile {
  path: string;
  name: string;
  type: string;
}
