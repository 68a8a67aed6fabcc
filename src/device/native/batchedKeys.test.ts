import { expect, test } from 'vitest';
import { withBatchedKeys } from './batchedKeys';

function oldSqlite(values) {
  const bind = keys => {
    if (keys.length > 999) throw new Error('too many SQL variables');
    return keys;
  };
  return {
    getMany: async keys => Object.fromEntries(bind(keys).map(key => [key, values[key] ?? null])),
    removeMany: async keys => bind(keys).forEach(key => delete values[key]),
  };
}

test('2,500 keys are read and removed on a database that takes 999 at a time', async () => {
  const keys = Array.from({ length: 2500 }, (_, index) => `case:${index}`);
  const cases = Object.fromEntries(keys.map(key => [key, `text of ${key}`]));
  const values = { ...cases, queue: 'unsent' };
  const storage = withBatchedKeys(oldSqlite(values));

  expect(await storage.getMany([...keys, 'absent'])).toEqual({ ...cases, absent: null });
  await storage.removeMany(keys);
  expect(values).toEqual({ queue: 'unsent' });
});
