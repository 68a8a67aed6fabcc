import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { applyChange } from '../../domain/changes/applyChange';
import { applyToCase, assignmentTo, workOnCases } from '../../server/cases/caseWork';
import { loadCase } from '../../server/cases/readCase';
import { saveIfUncontested } from '../../server/cases/saveCase';
import { ok } from '../support/client';
import { caseIn, readCase } from '../support/firm';
import { note, reading, stamp, withKey } from '../support/inputs';
import { useFirm } from '../support/useFirm';

const firm = useFirm();

const TABLES = [
  'cases',
  'items',
  'photos',
  'history',
  'notifications',
  'deleted_files',
  'receipts',
];

const everyRow = () =>
  Promise.all(TABLES.map(table => firm.server.services.db.selectFrom(table).selectAll().execute()));

// Between them they insert, update and delete rows, raise an alert and give up a file.
const CHANGES = {
  'a new item': () => ({ op: 'saveItem', payload: reading() }),
  'an edit': ({ items }) => ({ op: 'saveItem', payload: reading({ id: items[0].id }) }),
  'a deletion': ({ photos }) => ({
    op: 'deletePhoto',
    payload: { id: photos[0].id, updatedAt: stamp() },
  }),
  Submit: () => ({ op: 'submit', payload: {} }),
};

test.each(Object.keys(CHANGES))(
  '%s made without the lock writes nothing if the case has moved or the key is used',
  async name => {
    const { admin, tech, server } = firm;
    const { db } = server.services;
    const { id } = await caseIn('in_progress', admin, tech);
    const [stale, usedKey] = [await loadCase(db, id), randomUUID()];
    await ok(tech.post(`/cases/${id}/notes`, note(), withKey(usedKey)));
    const [current, rows] = [await loadCase(db, id), await everyRow()];

    function save(before, key) {
      const context = { actor: tech, now: stamp(), newId: randomUUID };
      const outcome = applyChange(before, CHANGES[name](before), context);
      const receipt = { writer: { actor: tech, key }, operation: name };
      return saveIfUncontested(db, before, outcome, receipt);
    }
    expect(await save(stale, randomUUID())).toBe(false);
    expect(await save(stale, undefined)).toBe(false);
    expect(await save(current, usedKey)).toBe(false);
    expect(await everyRow()).toEqual(rows);
    expect(await save(current, randomUUID())).toBe(true);
    expect((await readCase(tech, id)).rev).toBe(current.rev + 1);
  },
);

test('a save that meets an unfinished reassignment waits for it, and is refused', async () => {
  const { admin, tech, other, server } = firm;
  const { id } = await caseIn('assigned', admin, tech);
  const waiters = sql`select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  let saving;
  await workOnCases(server.services, { actor: admin }, async work => {
    await applyToCase(work, id, { op: 'assign', payload: await assignmentTo(work, other.id) });
    saving = tech.post(`/cases/${id}/items`, reading(), withKey());
    await vi.waitUntil(async () => (await waiters.execute(server.services.db)).rows.length, 30_000);
  });
  expect((await saving).body.code).toBe('case_reassigned');
  expect((await readCase(other, id)).items).toEqual([]);
});

test('twenty saves to one case, each sent three times at once, all count once', async () => {
  const { admin, tech } = firm;
  const before = await caseIn('assigned', admin, tech, { requiredItems: 40 });
  const replies = await Promise.all(
    Array.from({ length: 20 }, (_, readingValue) => {
      const [item, key] = [reading({ readingValue }), withKey()];
      return [1, 2, 3].map(() => ok(tech.post(`/cases/${before.id}/items`, item, key)));
    }).flat(),
  );
  expect(replies.filter(reply => reply.replayed)).toHaveLength(40);
  const after = await readCase(tech, before.id);
  expect(after).toMatchObject({ rev: before.rev + 20, progress: 50 });
  expect(after.items).toHaveLength(20);
  expect(after.history).toHaveLength(before.history.length + 20);
});
