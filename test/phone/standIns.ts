import { randomUUID } from 'node:crypto';

const LARGEST_READABLE_VALUE = 2 * 1024 * 1024;

/** What outlives the app's process. The Keychain also outlives the app itself. */
export const newHardware = () => ({
  values: new Map(),
  keychain: new Map(),
  files: new Map(),
  temporaryFiles: new Map(),
  appFolder: randomUUID(),
  isDiskFull: false,
  isDiskUnreadable: false,
  isKeychainLocked: false,
});

/** `access(kind)` is awaited before each 'read' or 'write', so a test can delay it or kill the app. */
export function memoryStorage(hardware, access) {
  return {
    async getAllKeys() {
      await access('read');
      return [...hardware.values.keys()];
    },
    async getMany(keys) {
      await access('read');
      const values = keys.map(key => hardware.values.get(key));
      if (hardware.isDiskUnreadable) throw new Error('Database is locked');
      if (values.some(value => value?.length > LARGEST_READABLE_VALUE)) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return Object.fromEntries(keys.map((key, index) => [key, values[index]?.toString() ?? null]));
    },
    async setMany(entries) {
      await access('write');
      if (hardware.isDiskFull) throw new Error('Database or disk is full');
      // Kept as UTF-8, as on a phone, where half a character does not survive.
      for (const [key, text] of Object.entries(entries))
        hardware.values.set(key, Buffer.from(text));
    },
    async removeMany(keys) {
      await access('write');
      for (const key of keys) hardware.values.delete(key);
    },
  };
}

export function memoryKeychain(hardware, access) {
  return {
    async get(name) {
      await access('read');
      if (hardware.isKeychainLocked) throw new Error('User interaction is not allowed');
      return hardware.keychain.get(name) ?? null;
    },
    async set(name, value) {
      await access('write');
      hardware.keychain.set(name, value);
    },
    async remove(name) {
      await access('write');
      hardware.keychain.delete(name);
    },
  };
}

export function memoryFiles(hardware, access) {
  async function write(path, bytes) {
    await access('write');
    if (!bytes) throw new Error('No such file');
    if (hardware.isDiskFull) throw new Error('No space left on device');
    hardware.files.set(path, bytes);
  }
  const under = folder => [...hardware.files.keys()].filter(path => path.startsWith(`${folder}/`));
  return {
    write,
    adopt: (uri, path) => write(path, hardware.temporaryFiles.get(uri)),
    copy: (from, to) => write(to, hardware.files.get(from)),
    sizeOf: async path => hardware.files.get(path)?.length ?? null,
    list: async folder =>
      under(folder).map((path, modifiedAt) => ({
        name: path.slice(folder.length + 1),
        size: hardware.files.get(path).length,
        modifiedAt,
      })),
    async remove(path) {
      await access('write');
      for (const each of [path, ...under(path)]) hardware.files.delete(each);
    },
    uriOf: async path => `file:///${hardware.appFolder}/${path}`,
    async appendTo(form, field, { path, name, type }) {
      form.append(field, new Blob([hardware.files.get(path)], { type }), name);
    },
  };
}

export function recordingPush() {
  const push = {
    isAllowed: true,
    shown: [],
    scheduled: [],
    register: async () => (push.isAllowed ? 'test-phone' : null),
    onMessage: () => () => undefined,
    show: async message => void (push.isAllowed && push.shown.push(message)),
    schedule: async messages => void (push.scheduled = messages),
    clear: async () => void Object.assign(push, { shown: [], scheduled: [] }),
  };
  return push;
}
