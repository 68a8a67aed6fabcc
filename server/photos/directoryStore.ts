import { randomUUID } from 'node:crypto';
import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { PhotoStore } from './photoStore';

/** A new name in a folder is on disk only once the folder itself is flushed. */
async function flushFolder(path: string) {
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}

export async function openDirectoryStore(root: string): Promise<PhotoStore> {
  await mkdir(root, { recursive: true, mode: 0o700 });
  // 256 subfolders keep each one small enough to list and back up.
  const pathOf = (key: string) => join(root, key.slice(0, 2), key);

  return {
    async put(key, bytes) {
      const path = pathOf(key);
      if (await mkdir(dirname(path), { recursive: true })) await flushFolder(root);
      const partial = `${path}.${randomUUID()}.part`;
      try {
        await writeFile(partial, bytes, { flush: true });
        await rename(partial, path);
      } catch (error) {
        await rm(partial, { force: true });
        throw error;
      }
      await flushFolder(dirname(path));
    },
    get: key => readFile(pathOf(key)),
    remove: key => rm(pathOf(key), { force: true }),
  };
}
