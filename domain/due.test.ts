import { afterEach, expect, test, vi } from 'vitest';
import { hongKongDate, mondayOf, SECOND } from './dates';
import { dueDatesToAlert, isDueSoon, isOverdue, reminderTimes } from './due';

afterEach(() => vi.unstubAllEnvs());

test.each(['UTC', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
  'a case turns overdue at midnight in Hong Kong, under TZ=%s',
  zone => {
    vi.stubEnv('TZ', zone);
    const record = { status: 'assigned', dueDate: '2027-03-01' };
    expect(isOverdue(record, hongKongDate('2027-03-01T15:59:59Z'))).toBe(false);
    expect(isOverdue(record, hongKongDate('2027-03-01T16:00:00Z'))).toBe(true);
    expect(mondayOf('2027-01-03')).toBe('2026-12-28');
  },
);

test('submitted and closed cases are neither overdue nor due soon', () => {
  for (const status of ['submitted', 'closed']) {
    expect(isOverdue({ status, dueDate: '2027-03-01' }, '2027-04-01')).toBe(false);
    expect(isDueSoon({ status, dueDate: '2027-03-01' }, '2027-03-01')).toBe(false);
  }
});

test('the times that a phone schedules are those at which the server alerts', () => {
  const dueDate = '2027-03-01';
  const times = reminderTimes(dueDate);
  expect(times).toEqual({
    due_soon: Date.parse('2027-02-28T00:00:00+08:00'),
    overdue: Date.parse('2027-03-02T09:00:00+08:00'),
  });
  expect(dueDatesToAlert(times.due_soon - SECOND).dueSoonTo < dueDate).toBe(true);
  expect(dueDatesToAlert(times.due_soon).dueSoonTo).toBe(dueDate);
  expect(dueDatesToAlert(times.overdue - SECOND).overdueBefore).toBe(dueDate);
  expect(dueDatesToAlert(times.overdue).overdueBefore > dueDate).toBe(true);
});
