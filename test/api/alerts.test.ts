import { describe, expect, test } from 'vitest';
import { hongKongMoment, SECOND } from '../../domain/dates';
import { sendDueReminders } from '../../server/notifications/sweep';
import { ok } from '../support/client';
import { caseIn, openCase } from '../support/firm';
import { note, reading, stamp } from '../support/inputs';
import { useFirm } from '../support/useFirm';

const firm = useFirm();

const inbox = (person, query = '') => ok(person.get(`/notifications${query}`));
const kindsFor = async person =>
  (await inbox(person)).notifications.map(alert => alert.kind).reverse();

async function sweepAt(date, time, offset = 0) {
  firm.server.setTime(hongKongMoment(date, time) + offset);
  await Promise.all([1, 2].map(() => sendDueReminders(firm.server.services)));
}

describe('reminders', () => {
  const dueDate = '2026-03-10';

  test('each is sent once, on the second, with two sweepers running', async () => {
    firm.server.setTime(hongKongMoment('2026-03-01'));
    await caseIn('assigned', firm.admin, firm.tech, { dueDate });
    for (const [moment, expected] of [
      [['2026-03-09', '00:00', -SECOND], ['assigned']],
      [
        ['2026-03-09', '00:00'],
        ['assigned', 'due_soon'],
      ],
      [
        ['2026-03-11', '09:00', -SECOND],
        ['assigned', 'due_soon'],
      ],
      [
        ['2026-03-11', '09:00'],
        ['assigned', 'due_soon', 'overdue'],
      ],
      [
        ['2026-03-20', '09:00'],
        ['assigned', 'due_soon', 'overdue'],
      ],
    ]) {
      await sweepAt(...moment);
      expect(await kindsFor(firm.tech)).toEqual(expected);
    }
    expect(await kindsFor(firm.admin)).toEqual(['overdue']);
  });

  test('after downtime only what is still true is sent, and none for finished work', async () => {
    firm.server.setTime(hongKongMoment('2026-03-01'));
    await caseIn('in_progress', firm.admin, firm.tech, { dueDate });
    await caseIn('submitted', firm.admin, firm.other, { dueDate });
    await caseIn('closed', firm.admin, firm.other, { dueDate });
    await sweepAt('2026-03-12', '03:00');
    expect(await kindsFor(firm.tech)).toEqual(['assigned', 'overdue']);
    expect(await kindsFor(firm.other)).toEqual(['assigned', 'assigned']);
  });

  test('a new date or assignee re-arms them, and going back does not', async () => {
    firm.server.setTime(hongKongMoment('2026-03-01'));
    const { id } = await caseIn('assigned', firm.admin, firm.tech, { dueDate });
    for (const date of [dueDate, '2026-03-11', dueDate]) {
      await ok(firm.admin.patch(`/cases/${id}`, { dueDate: date, updatedAt: stamp() }));
      await sweepAt(dueDate, '10:00');
    }
    expect(await kindsFor(firm.tech)).toEqual(['assigned', 'due_soon', 'due_soon']);
    await ok(firm.admin.post(`/cases/${id}/assign`, { assigneeId: firm.other.id }));
    await sweepAt(dueDate, '10:00');
    expect(await kindsFor(firm.other)).toEqual(['assigned', 'due_soon']);
    expect(await inbox(firm.tech)).toEqual({ notifications: [], unread: 0, nextCursor: null });
  });
});

test('every Return and Submit alerts, and "No access" reaches the whole office', async () => {
  const { admin, tech } = firm;
  const colleague = await firm.hire('admin');
  const path = `/cases/${(await caseIn('returned', admin, tech)).id}`;
  await ok(tech.post(`${path}/notes`, note({ kind: 'no_access', text: '' })));
  await ok(tech.post(`${path}/submit`, {}));
  await ok(admin.post(`${path}/return`, { comment: 'Again' }));
  expect(await kindsFor(tech)).toEqual(['assigned', 'returned', 'returned']);
  expect(await kindsFor(admin)).toEqual(['submitted', 'no_access', 'submitted']);
  expect(await kindsFor(colleague)).toEqual(['no_access']);
});

test('alerts page, and only their owner marks them read', async () => {
  const { admin, tech, other } = firm;
  for (let count = 0; count < 3; count += 1) await openCase(admin, { assigneeId: tech.id });
  const first = await inbox(tech, '?limit=2');
  const rest = await inbox(tech, `?limit=2&cursor=${first.nextCursor}`);
  expect([first.unread, rest.notifications.length, rest.nextCursor]).toEqual([3, 1, null]);

  const ids = first.notifications.map(alert => alert.id);
  await ok(other.post('/notifications/read', { ids }));
  expect((await inbox(tech)).unread).toBe(3);
  expect(await ok(tech.post('/notifications/read', { ids }))).toEqual({ unread: 1 });
  expect((await inbox(tech, '?unread=true')).notifications).toEqual(rest.notifications);
  expect(await ok(tech.post('/notifications/read', { all: true }))).toEqual({ unread: 0 });
});

test('a waiting poll answers when a case arrives, changes or leaves', async () => {
  const { admin, tech, other } = firm;
  async function stateAfter(person, change) {
    const poll = person.get(`/sync?since=${(await ok(person.get('/sync'))).token}`);
    await change();
    return ok(poll);
  }
  const arrived = await stateAfter(tech, () => openCase(admin, { assigneeId: tech.id }));
  expect(arrived).toMatchObject({ cases: [{ rev: 2 }], unread: 1 });
  const path = `/cases/${arrived.cases[0].id}`;

  const { token } = await ok(admin.get('/sync'));
  const signal = await stateAfter(admin, () => ok(tech.post(`${path}/items`, reading())));
  expect(signal.token).not.toBe(token);

  const left = await stateAfter(tech, () => admin.post(`${path}/assign`, { assigneeId: other.id }));
  expect(left).toMatchObject({ cases: [], unread: 0, epoch: arrived.epoch });
});
