import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { hongKongMoment, toInstant } from '../../domain/dates';
import { ok } from '../support/client';
import { caseIn, readCase } from '../support/firm';
import { withKey } from '../support/inputs';
import { useFirm } from '../support/useFirm';

const firm = useFirm();

test('the overview counts by Hong Kong days and weeks', async () => {
  const { server, admin, tech, other } = firm;
  const nextVisitAt = toInstant(hongKongMoment('2026-03-11'));
  server.setTime(hongKongMoment('2026-03-08', '23:59'));
  await caseIn('closed', admin, tech);
  await caseIn('assigned', admin, tech, { dueDate: '2026-03-08' });
  server.setTime(hongKongMoment('2026-03-09'));
  await caseIn('submitted', admin, tech, { dueDate: '2026-03-09' });
  await caseIn('draft', admin, tech, { dueDate: '2026-03-16' });
  const busy = await caseIn('assigned', admin, tech, { dueDate: '2026-03-10', nextVisitAt });

  const overview = await ok(admin.get('/overview'));
  expect(overview).toMatchObject({
    ...{ open: 4, overdue: 1, dueSoon: 1, toReview: 1, unassigned: 1 },
    workload: [
      { id: tech.id, open: 3, overdue: 1 },
      { id: other.id, open: 0, overdue: 0 },
    ],
    agenda: [
      { date: '2026-03-10', total: 1, rows: [{ caseId: busy.id, visitAt: null }] },
      { date: '2026-03-11', total: 1, rows: [{ caseId: busy.id, visitAt: nextVisitAt }] },
    ],
  });
  expect(overview.weeks.slice(-2)).toEqual([
    { start: '2026-03-02', opened: 2, closed: 1 },
    { start: '2026-03-09', opened: 3, closed: 0 },
  ]);
});

test('many cases are assigned all together or not at all, and once', async () => {
  const { admin, tech, other } = firm;
  const [draft, started, closed] = await Promise.all(
    ['draft', 'in_progress', 'closed'].map(status => caseIn(status, admin, tech)),
  );
  const assign = (more, key?) =>
    admin.post(
      '/cases/assign',
      { ids: [draft.id, started.id, ...more], assigneeId: other.id },
      key,
    );

  expect((await assign([closed.id])).body.code).toBe('case_closed');
  expect((await assign([randomUUID()])).status).toBe(404);
  expect(await readCase(admin, draft.id)).toEqual(draft);

  const key = withKey();
  for (const reply of [await assign([], key), await assign([], key)])
    expect(reply.body).toEqual({ assigned: 2 });
  expect((await ok(other.get('/cases'))).counts).toMatchObject({ assigned: 1, in_progress: 1 });
  expect((await ok(other.get('/notifications'))).unread).toBe(2);
});

test('neither is for technicians', async () => {
  expect((await firm.tech.get('/overview')).status).toBe(403);
  expect((await firm.tech.post('/cases/assign', {})).status).toBe(403);
});
