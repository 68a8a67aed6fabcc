import type { KeyValueStore } from '../storage';

// Each key is a parameter of one statement, and SQLite before Android 12 takes no more than these.
const MOST_KEYS = 999;

const batchesOf = (keys: string[]) =>
  Array.from({ length: Math.ceil(keys.length / MOST_KEYS) }, (_, index) =>
    keys.slice(index * MOST_KEYS, (index + 1) * MOST_KEYS),
  );

export const withBatchedKeys = (store: KeyValueStore): KeyValueStore => ({
  getAllKeys: () => store.getAllKeys(),
  setMany: entries => store.setMany(entries),
  async getMany(keys) {
    const values: Record<string, string | null> = {};
    for (const batch of batchesOf(keys)) Object.assign(values, await store.getMany(batch));
    return values;
  },
  async removeMany(keys) {
    for (const batch of batchesOf(keys)) await store.removeMany(batch);
  },
});
