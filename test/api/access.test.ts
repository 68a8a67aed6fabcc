import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { ok } from '../support/client';
import { caseIn, openCase, readCase } from '../support/firm';
import * as input from '../support/inputs';
import { useFirm } from '../support/useFirm';

const firm = useFirm();
const { stamp } = input;

const READ = { assignee: 200, past: 404, stranger: 404, admin: 200, nobody: 401 };
const SITE = { assignee: 200, past: 409, stranger: 404, admin: 403, nobody: 401 };
const BOTH = { ...SITE, admin: 200 };
const OFFICE = { assignee: 403, past: 403, stranger: 403, admin: 200, nobody: 401 };

const ROUTES = [
  ['GET', '', READ],
  ['GET', '/checkins', READ],
  ['GET', '/items', READ],
  ['GET', '/photos', READ],
  ['GET', '/notes', READ],
  ['POST', '/checkins', SITE, input.checkIn],
  ['POST', '/items', SITE, input.reading],
  ['DELETE', '/items/ITEM?updatedAt=NOW', SITE],
  ['POST', '/photos', SITE, () => input.photoForm()],
  ['PATCH', '/photos/PHOTO', SITE, () => ({ caption: 'Stain', updatedAt: stamp() })],
  ['DELETE', '/photos/PHOTO?updatedAt=NOW', SITE],
  ['POST', '/signoff', SITE, input.signOff],
  ['POST', '/submit', SITE, () => ({})],
  ['POST', '/notes', BOTH, input.note],
  ['POST', '/findings', BOTH, () => ({ findings: 'Failed membrane', updatedAt: stamp() })],
  ['PATCH', '', OFFICE, () => ({ urgent: true, updatedAt: stamp() })],
  ['POST', '/assign', OFFICE, () => ({ assigneeId: firm.other.id })],
  ['POST', '/return', OFFICE, () => ({ comment: 'More photos' })],
  ['POST', '/close', OFFICE, (_, record) => ({ rev: record.rev })],
  ['POST', '/cancel', OFFICE, () => ({ reason: 'Called off' })],
];

describe('every case route as every kind of caller', () => {
  test.each(ROUTES)('%s /cases/:id%s', async (method, suffix, expected, body) => {
    const { admin, tech: assignee, other: past, nobody } = firm;
    const stranger = await firm.hire('technician');
    const { id } = await caseIn(expected === OFFICE ? 'submitted' : 'in_progress', admin, past);
    const record = (await ok(admin.post(`/cases/${id}/assign`, { assigneeId: assignee.id }))).case;
    const tail = suffix
      .replace('ITEM', record.items[0].id)
      .replace('PHOTO', record.photos[0].id)
      .replace('NOW', stamp());
    const call = async (caller, caseId = id) =>
      caller.send(method, `/cases/${caseId}${tail}`, await body?.(undefined, record));

    const callers = Object.entries({ nobody, stranger, past, admin, assignee });
    for (const [name, caller] of callers.filter(([each]) => expected[each] !== 200)) {
      const reply = await call(caller);
      expect([name, reply.status]).toEqual([name, expected[name]]);
      if (reply.status === 409) {
        expect(reply.body).toEqual({ code: 'case_reassigned', message: 'Case reassigned' });
      }
    }
    expect((await call(stranger)).body).toEqual((await call(stranger, randomUUID())).body);
    expect(await readCase(admin, id)).toEqual(record);

    for (const [name, caller] of callers.filter(([each]) => expected[each] === 200)) {
      const reply = await call(caller);
      expect([name, reply.status]).toEqual([name, 200]);
      if (reply.body.case) expect(await readCase(admin, id)).toEqual(reply.body.case);
    }
  });
});

test.each([
  ['GET', '/users'],
  ['POST', '/users'],
  ['PATCH', `/users/${randomUUID()}`],
  ['POST', `/users/${randomUUID()}/password-reset`],
  ['POST', '/cases'],
])('%s %s is for administrators', async (method, path) => {
  const body = method === 'GET' ? undefined : {};
  expect((await firm.nobody.send(method, path, body)).status).toBe(401);
  expect((await firm.tech.send(method, path, body)).body.code).toBe('wrong_role');
});

test('a technician lists and downloads only their own cases, whatever they ask for', async () => {
  const { admin, tech, other } = firm;
  const mine = await openCase(admin, { assigneeId: tech.id });
  const theirs = await caseIn('closed', admin, other);

  expect((await ok(tech.get('/cases'))).cases.map(row => row.id)).toEqual([mine.id]);
  const prying = await ok(tech.get(`/cases?assigneeId=${other.id}`));
  expect(prying).toMatchObject({ cases: [], counts: { assigned: 0, closed: 0 } });
  const download = await ok(tech.post('/sync/cases', { ids: [mine.id, theirs.id] }));
  expect(download.cases).toEqual([mine]);
});

test('a photo is served only to those who may read its case', async () => {
  const { admin, tech, other, nobody } = firm;
  const record = await caseIn('in_progress', admin, tech);
  const statuses = query =>
    Promise.all(
      [tech, admin, other, nobody].map(
        async caller => (await caller.get(`/photos/${record.photos[0].objectKey}${query}`)).status,
      ),
    );
  expect(await statuses('')).toEqual([200, 200, 404, 401]);
  await ok(admin.post(`/cases/${record.id}/assign`, { assigneeId: other.id }));
  expect(await statuses('?size=thumb')).toEqual([404, 200, 200, 401]);
});

test('an id from another case changes and reveals nothing', async () => {
  const { admin, tech, other } = firm;
  const theirs = await caseIn('in_progress', admin, other);
  const path = `/cases/${(await openCase(admin, { assigneeId: tech.id })).id}`;
  const [item] = theirs.items;

  const link = async itemId =>
    (await tech.post(`${path}/photos`, await input.photoForm(input.photoMeta({ itemId })))).body;
  expect(await link(item.id)).toEqual(await link(randomUUID()));
  expect((await link(item.id)).fields).toHaveProperty('itemId');

  const saved = await ok(tech.post(`${path}/items`, input.reading({ id: item.id })));
  expect(saved.case.items).toMatchObject([{ id: item.id, kind: 'reading', createdBy: tech.id }]);
  await ok(tech.delete(`${path}/items/${item.id}?updatedAt=${stamp()}`));
  await ok(tech.delete(`${path}/photos/${theirs.photos[0].id}?updatedAt=${stamp()}`));
  expect(await readCase(other, theirs.id)).toEqual(theirs);
});

test('author, status, progress and number come from the server', async () => {
  const { admin, tech, other } = firm;
  const forged = { status: 'closed', progress: 100, caseNo: 'C-1999-0001', createdBy: other.id };
  const record = await openCase(admin, { assigneeId: tech.id, ...forged });
  await ok(admin.patch(`/cases/${record.id}`, { ...forged, updatedAt: stamp() }));
  const saved = await ok(tech.post(`/cases/${record.id}/items`, input.reading(forged)));
  expect(saved.case).toMatchObject({
    status: 'assigned',
    progress: 33,
    caseNo: record.caseNo,
    createdBy: admin.id,
    items: [{ createdBy: tech.id }],
  });
  expect(record.caseNo).not.toBe(forged.caseNo);
});
