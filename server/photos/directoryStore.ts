import { randomUUID } from 'node:crypto';
import * as fs from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { reasonFor } from '../outage';
import { SetupError } from '../setupError';
import { reportingOutages, type PhotoStore } from './photoStore';

/** 256 subfolders keep each one small enough to list and back up. */
export const pathIn = (root: string, key: string): string => join(root, key.slice(0, 2), key);

/** A new name in a folder is on disk only once the folder itself is flushed. */
async function flushFolder(path: string) {
  const folder = await fs.open(path, 'r');
  await folder.sync().finally(() => folder.close());
}

export async function openDirectoryStore(root: string): Promise<PhotoStore> {
  // Made only here. Should the disk be unmounted, writes fail and do not land beneath it.
  const incoming = join(root, 'incoming');
  try {
    await fs.mkdir(incoming, { recursive: true, mode: 0o700 });
    await Promise.all([root, incoming].map(path => fs.access(path, fs.constants.W_OK)));
  } catch (error) {
    throw new SetupError(`MEDIA_DIR must be a folder that can be written: ${reasonFor(error)}.`);
  }

  // A folder that another upload has just made may not be on disk yet.
  const flushed = new Set<string>();
  async function ensureFolder(folder: string) {
    const isNew = await fs.mkdir(folder, { recursive: true, mode: 0o700 });
    if (isNew || !flushed.has(folder)) await flushFolder(root);
    flushed.add(folder);
  }

  async function moveIn([key, bytes]: [string, Buffer]) {
    const path = pathIn(root, key);
    const partial = join(incoming, `${randomUUID()}.part`);
    try {
      await fs.writeFile(partial, bytes, { flush: true });
      await ensureFolder(dirname(path));
      await fs.rename(partial, path);
    } catch (error) {
      await fs.rm(partial, { force: true });
      throw error;
    }
    return dirname(path);
  }

  return reportingOutages({
    async put(files) {
      const folders = await Promise.all(Object.entries(files).map(moveIn));
      await Promise.all([...new Set(folders)].map(flushFolder));
    },
    get: key => fs.readFile(pathIn(root, key)),
    async remove(key) {
      // On an unmounted disk every file would seem to be gone already.
      await fs.access(incoming);
      await fs.rm(pathIn(root, key), { force: true });
    },
    async removeUnfinished(begunBefore) {
      const names = (await fs.readdir(incoming)).filter(name => name.endsWith('.part'));
      for (const path of names.map(name => join(incoming, name))) {
        const file = await fs.stat(path).catch(() => undefined);
        if (file && file.mtimeMs < begunBefore) await fs.rm(path, { force: true });
      }
    },
  });
}
