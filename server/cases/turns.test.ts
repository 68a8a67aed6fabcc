import { setImmediate as nextTick } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { Outage } from '../outage';
import { inTurn } from './turns';

test('work waits for earlier work on its own case only', async () => {
  const done = [];
  await Promise.all([
    inTurn('a', () => nextTick().then(() => done.push('slow'))),
    inTurn('a', async () => done.push('same case')),
    inTurn('b', async () => done.push('other case')),
  ]);
  expect(done).toEqual(['other case', 'slow', 'same case']);
});

test.each([
  ['a fault', new Error('a fault'), 'fulfilled'],
  ['an outage', new Outage('database', new Error('gone')), 'rejected'],
])(
  'after %s, only an outage fails those in line, and later work runs',
  async (_, error, status) => {
    const [, next] = await Promise.allSettled([
      inTurn('a', () => Promise.reject(error)),
      inTurn('a', async () => 'next'),
    ]);
    expect(next.status).toBe(status);
    expect(await inTurn('a', async () => 'later')).toBe('later');
  },
);
