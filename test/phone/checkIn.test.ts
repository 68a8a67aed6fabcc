import { expect, test } from 'vitest';
import { HOUR, SECOND, toInstant } from '../../domain/dates';
import { setScene } from './scene';

const fix = (takenAt, accuracyM = 10) => ({
  status: 'recorded',
  lat: 22.3,
  lng: 114.17,
  accuracyM,
  takenAt,
});

test.each([
  [100, 120, false],
  [101, 0, true],
  [5, 121, true],
])(
  'a fix of %i m, %i s old, sent three hours later has lowAccuracy %s',
  async (accuracyM, fixAgeS, lowAccuracy) => {
    const { time, checkIn, goOffline, reconnect, onServer } = await setScene();
    const arrivedAt = toInstant(time.now());
    goOffline();
    await checkIn(fix(time.now() - fixAgeS * SECOND, accuracyM));
    await time.pass(3 * HOUR);
    await reconnect();
    expect((await onServer()).checkIns).toMatchObject([{ arrivedAt, fixAgeS, lowAccuracy }]);
  },
);

test('the time is that of Confirm, and only the entry waits for the position', async () => {
  const { phone, network, time, id, checkIn, onServer } = await setScene();
  const arrivedAt = toInstant(time.now());
  await checkIn(time.sleep(8 * SECOND).then(() => fix(time.now())));
  expect(phone.view(id).status).toBe('in_progress');
  expect(network.matching(/checkins/)).toEqual([]);
  await time.pass(8 * SECOND);
  expect((await onServer()).checkIns).toMatchObject([{ arrivedAt, lat: 22.3, fixAgeS: 0 }]);
});

test('a GPS that never answers holds the entry for 15 seconds', async () => {
  const { phone, network, time, checkIn } = await setScene();
  const confirmedAt = time.now();
  await checkIn(phone.device.location.locate());
  await time.pass(15 * SECOND);
  expect(network.matching(/checkins/)).toMatchObject([
    { at: confirmedAt + 15 * SECOND, body: { locationStatus: 'unavailable' } },
  ]);
});

test('a kill during that wait loses only the position', async () => {
  const { phone, checkIn, restart, onServer } = await setScene();
  await checkIn(phone.device.location.locate());
  await restart();
  expect((await onServer()).checkIns).toMatchObject([{ locationStatus: 'unavailable' }]);
});

test.each([
  ['with the switch off', { status: 'unavailable' }, 'unavailable'],
  ['with permission refused', Promise.resolve({ status: 'denied' }), 'denied'],
  ['for a fix with an impossible accuracy', Promise.resolve(fix(0, -1)), 'unavailable'],
])('%s no position is kept or sent', async (_, location, locationStatus) => {
  const { phone, network, checkIn, goOffline, reconnect } = await setScene();
  const payload = { id: expect.any(String), arrivedAt: expect.any(String), locationStatus };
  goOffline();
  await checkIn(location);
  expect(phone.queue.entries[0].payload).toEqual(payload);
  await reconnect();
  expect(network.matching(/checkins/).map(request => request.body)).toEqual([payload]);
});
