import * as fs from '@dr.pogodin/react-native-fs';
import { toBase64 } from '@exodus/bytes/base64.js';
import { v4 as newId } from 'uuid';
import type { FileStore } from '../files';
import { pathOfUri, uriOfPath } from './fileUris';

const PIECE_BYTES = 512 * 1024;

const locate = (path: string) => `${fs.DocumentDirectoryPath}/${path}`;

async function unlink(absolutePath: string) {
  if (await fs.exists(absolutePath)) await fs.unlink(absolutePath);
}

/** Bytes reach the library as text. Encoding a whole ZIP of photos at once would freeze the screen. */
async function writeInPieces(absolutePath: string, bytes: Uint8Array<ArrayBuffer>) {
  await fs.writeFile(absolutePath, '');
  for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
    const piece = bytes.subarray(start, start + PIECE_BYTES);
    await fs.appendFile(absolutePath, toBase64(piece), 'base64');
  }
}

/** Fills a scratch file and then renames it, so that a kill never leaves half a file at `path`. */
async function place(path: string, fill: (scratch: string) => Promise<void>) {
  const target = locate(path);
  const scratch = `${fs.CachesDirectoryPath}/${newId()}`;
  try {
    await fill(scratch);
    await fs.mkdir(target.slice(0, target.lastIndexOf('/')));
    // iOS will not move a file onto another.
    await unlink(target);
    await fs.moveFile(scratch, target);
  } catch (error) {
    await discardTemporary(scratch);
    throw error;
  }
}

/** The system clears its temporary folders in the end, so a failure here is harmless. */
export const discardTemporary = (uri: string): Promise<void> =>
  unlink(pathOfUri(uri)).catch(() => undefined);

/** Makes a folder for another library to write in, and returns where it is today. */
export async function makeFolder(folder: string): Promise<string> {
  await fs.mkdir(locate(folder));
  return locate(folder);
}

export const files: FileStore = {
  adopt: (uri, path) => place(path, scratch => fs.copyFile(pathOfUri(uri), scratch)),
  write: (path, bytes) => place(path, scratch => writeInPieces(scratch, bytes)),
  copy: (from, to) => place(to, scratch => fs.copyFile(locate(from), scratch)),
  async sizeOf(path) {
    return (await fs.exists(locate(path))) ? (await fs.stat(locate(path))).size : null;
  },
  async list(folder) {
    const found = (await fs.exists(locate(folder))) ? await fs.readDir(locate(folder)) : [];
    return found
      .filter(entry => entry.isFile())
      .map(({ name, size, mtime }) => ({ name, size, modifiedAt: mtime?.getTime() ?? 0 }));
  },
  remove: path => unlink(locate(path)),
  uriOf: async path => uriOfPath(locate(path)),
  async appendTo(form, field, { path, name, type }) {
    form.append(field, { uri: uriOfPath(locate(path)), name, type });
  },
};
