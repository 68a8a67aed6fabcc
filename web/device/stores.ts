import type { FileStore } from '../../src/device/files';
import type { KeyValueStore, SecretStore } from '../../src/device/storage';
import type { Table } from './tables';

export const keyValueStoreOn = (table: Table<string>): KeyValueStore => ({
  getAllKeys: table.keys,
  removeMany: table.removeMany,
  setMany: entries => table.setMany(Object.entries(entries)),
  async getMany(keys) {
    const values = await table.getMany(keys);
    return Object.fromEntries(keys.map((key, index) => [key, values[index] ?? null]));
  },
});

export const secretStoreOn = (table: Table<string>): SecretStore => ({
  get: async name => (await table.getMany([name]))[0] ?? null,
  set: (name, value) => table.setMany([[name, value]]),
  remove: name => table.removeMany([name]),
});

export function fileStoreOn(table: Table<File>): FileStore {
  const uris = new Map<string, string>();
  const find = async (path: string) => (await table.getMany([path]))[0];
  const read = async (path: string) =>
    (await find(path)) ?? Promise.reject(new Error(`No ${path}`));
  const pathsIn = async (folder: string) =>
    (await table.keys()).filter(path => path.startsWith(`${folder}/`));

  function forgetUri(path: string) {
    URL.revokeObjectURL(uris.get(path) ?? '');
    uris.delete(path);
  }

  async function write(path: string, content: BlobPart) {
    await table.setMany([[path, new File([content], path.replace(/.*\//, ''))]]);
    forgetUri(path);
  }

  return {
    write,
    adopt: async (uri, path) => write(path, await (await fetch(uri)).arrayBuffer()),
    copy: async (from, to) => write(to, await read(from)),
    sizeOf: async path => (await find(path))?.size ?? null,
    async list(folder) {
      const files = await table.getMany(await pathsIn(folder));
      return files.flatMap(file =>
        file ? { name: file.name, size: file.size, modifiedAt: file.lastModified } : [],
      );
    },
    async remove(path) {
      const paths = [path, ...(await pathsIn(path))];
      await table.removeMany(paths);
      paths.forEach(forgetUri);
    },
    async uriOf(path) {
      const file = uris.has(path) ? undefined : await read(path);
      if (file && !uris.has(path)) uris.set(path, URL.createObjectURL(file));
      return uris.get(path) as string;
    },
    appendTo: async (form, field, { path, name, type }) =>
      form.append(field, new Blob([await read(path)], { type }), name),
  };
}
