import { describe, expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '../../domain/dates';
import { getAlerts } from '../../src/api/alerts/requests';
import { KEPT_OFFLINE, STALE_ON } from '../../src/api/queryCache';
import { syncInBackground } from '../../src/runtime';
import { reading } from '../support/inputs';
import { setScene } from './scene';

const DUE = { dueDate: '2026-03-04' };

test('an alert shows once, with only its kind and case number', async () => {
  const { phone, time, id, restart } = await setScene();
  await time.until(phone.workspace.refresh());
  await restart();
  await time.pass(MINUTE);
  expect(phone.push.shown).toEqual([
    { id: expect.any(String), title: 'New case', body: 'C-2026-0001', caseId: id, silent: false },
  ]);
});

test('a backlog becomes one summary', async () => {
  const { phone, addCase, goOffline, reconnect } = await setScene();
  goOffline();
  for (let count = 0; count < 4; count += 1) await addCase('assigned');
  await reconnect();
  expect(phone.push.shown.slice(1)).toMatchObject([
    { title: expect.stringContaining('5'), caseId: null },
  ]);
});

test.each([
  [true, 'test-phone', 2],
  [false, null, 1],
])(
  'with permission %s the push token is %s, and the list fills',
  async (isAllowed, pushToken, shown) => {
    const { phone, network, time, restart, addCase } = await setScene();
    phone.push.isAllowed = isAllowed;
    await restart();
    await addCase('assigned');
    expect(network.matching(/push-token/)).toMatchObject([{ body: { pushToken } }]);
    expect(phone.push.shown).toHaveLength(shown);
    expect(phone.workspace.store.getState().link.unread).toBe(2);
    expect((await time.until(getAlerts(phone.workspace.http))).notifications).toHaveLength(2);
  },
);

test('a background fetch sends the queue and raises an alert whose case opens with no signal', async () => {
  const { phone, time, goOffline, ...scene } = await setScene();
  goOffline();
  await scene.save('saveItem', reading());
  phone.kill();
  phone.foreground.set(false);
  phone.connected.set(true);
  const added = await scene.addCase('assigned');

  await phone.launch();
  await time.until(syncInBackground(phone.device).then(phone.kill));
  goOffline();
  await phone.launch();
  expect([phone.queue.entries, await scene.actionsOnServer()]).toEqual([[], ['item_added']]);
  expect(phone.view(phone.push.shown.at(-1).caseId)).toEqual(added);
});

test('a saved alert list does not keep the address of a reassigned case', async () => {
  const { phone, time, other, settle, restart, assignTo } = await setScene();
  const { queries, http } = phone.workspace;
  const stored = () => [...phone.hardware.values.values()].join();
  const list = { queryKey: [STALE_ON.alert], queryFn: () => getAlerts(http), ...KEPT_OFFLINE };
  await time.until(queries.fetchQuery(list));
  await settle();
  await restart();
  expect(stored()).toContain('Harbour Court');
  await assignTo(other);
  await settle();
  expect(stored()).not.toContain('Harbour Court');
});

describe('reminders', () => {
  test.each([0, 3 * HOUR])('are scheduled by a phone clock that is %i ms fast', async error => {
    const { phone, clock, id, restart } = await setScene('assigned', DUE);
    clock.error = error;
    await restart();
    expect(phone.push.scheduled).toMatchObject([
      { caseId: id, silent: true, at: Date.parse('2026-03-03T00:00+08:00') + error },
      { caseId: id, silent: false, at: Date.parse('2026-03-05T09:00+08:00') + error },
    ]);
  });

  test('that the phone has shown are not shown again from the server', async () => {
    const { phone, server, time, restart } = await setScene('assigned', DUE);
    phone.kill();
    await time.pass(DAY);
    server.sweep();
    await restart();
    expect(phone.workspace.store.getState().link.unread).toBe(2);
    expect(phone.push.shown).toMatchObject([{ title: 'New case' }]);
  });

  test('end when the case is reassigned', async () => {
    const { phone, other, assignTo } = await setScene('assigned', DUE);
    await assignTo(other);
    expect(phone.push.scheduled).toEqual([]);
  });

  test('end when the case is submitted, even with no signal', async () => {
    const { phone, goOffline, save, settle } = await setScene('in_progress', DUE);
    goOffline();
    await save('submit');
    phone.foreground.set(false);
    await settle();
    expect(phone.push.scheduled).toEqual([]);
  });
});
