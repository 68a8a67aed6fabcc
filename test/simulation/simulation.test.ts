import { expect, test } from 'vitest';
import { memoryBackend, realBackendInControlledTime } from '../memoryServer/backends';
import { startTestServer } from '../support/server';
import { runSchedule } from './schedule';

const SEEDS = Array.from({ length: 200 }, (_, index) => index + 1);

test.each(SEEDS)('schedule %i loses, doubles and leaks nothing', async seed => {
  await expect(runSchedule(seed, memoryBackend)).resolves.not.toHaveLength(0);
});

test('a seed repeats its schedule to the millisecond', async () => {
  const events = await runSchedule(1, memoryBackend);
  expect(await runSchedule(1, memoryBackend)).toEqual(events);
  expect(await runSchedule(2, memoryBackend)).not.toEqual(events);
});

test('a schedule also runs on the real server', async ({ onTestFinished }) => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  const events = await runSchedule(1, time => realBackendInControlledTime(server, time));
  expect(events).toContainEqual(expect.objectContaining({ what: 'saved change' }));
});

async function firstFailureWith(sendThrough) {
  for (const seed of SEEDS) {
    await runSchedule(seed, time => {
      const backend = memoryBackend(time);
      return { ...backend, send: (...request) => sendThrough(backend.send, ...request) };
    });
  }
}

test('it fails when receipts are taken out', async () => {
  const withoutKey = (send, method, path, body, { authorization }) =>
    send(method, path, body, { authorization });
  await expect(firstFailureWith(withoutKey)).rejects.toThrow('Arrived twice');
});

test('it fails when the server accepts a note and keeps nothing', async () => {
  const droppingNotes = (send, method, path, ...rest) =>
    path.endsWith('/notes')
      ? send('GET', path.replace('/notes', ''), ...rest)
      : send(method, path, ...rest);
  await expect(firstFailureWith(droppingNotes)).rejects.toThrow('Lost: addNote');
});
