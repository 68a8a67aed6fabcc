import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { hongKongMoment } from '../../domain/dates';
import { eraseOldCases } from '../../server/retention/erase';
import { ok } from '../support/client';
import { caseIn, readCase } from '../support/firm';
import * as input from '../support/inputs';
import { useFirm } from '../support/useFirm';

const firm = useFirm();

async function erase(closedBefore, isConfirmed = true) {
  const lines = [];
  for await (const line of eraseOldCases(firm.server.services.db, closedBefore, isConfirmed)) {
    lines.push(line);
  }
  return lines;
}

async function everythingStored() {
  const { db } = firm.server.services;
  const tables = await db.introspection.getTables();
  const rowsOf = ({ name }) => sql`select * from ${sql.table(name)}`.execute(db);
  return JSON.stringify((await Promise.all(tables.map(rowsOf))).map(result => result.rows));
}

const CONTACTS =
  /Cheung|Siu ?Ming|Tsang|歐陽|Signer|Neighbour|9123 ?4567|5555 ?6666|6987 ?6543|22\.3193|0\.123456/gi;

/** Puts a contact in every place that can hold one, and overwrites each so that history has it too. */
async function closeCaseFullOfContacts() {
  const { admin, tech } = firm;
  const { id, photos } = await caseIn('submitted', admin, tech, {
    siteAddress: '8 Test Road, c/o Cheung Siu Ming',
    reference: 'WO-91234567',
    contactName: 'Cheung Siu Ming',
    contactPhone: '9123 4567',
    secondContactName: '歐陽美玲',
    secondContactPhone: '5555 6666',
    accessNote: 'Key with Neighbour',
    description: 'Damp ceiling, says Cheung Siu Ming',
  });
  const path = `/cases/${id}`;
  const item = input.reading({ readingLabel: '歐陽美玲 room', note: 'Ring 6987 6543' });
  const said = 'Mr Tsang (69876543) and Signer Two agree';
  const annotations = [{ type: 'text', x: 0, y: 0, value: 'Neighbour', color: 'red' }];
  const strokes = [[[0.123456, 0.5]]];
  await ok(admin.post(`${path}/return`, { comment: 'Ask the Neighbour' }));
  for (const [person, method, route, body] of [
    [admin, 'PATCH', '', { contactName: 'Tsang Ka Ho', contactPhone: '', accessNote: 'Neighbour' }],
    [admin, 'PATCH', '', { description: 'Damp ceiling. Cheung Siu Ming moved out' }],
    [
      tech,
      'POST',
      '/checkins',
      input.checkIn({ locationStatus: 'recorded', lat: 22.3193, lng: 1 }),
    ],
    [tech, 'POST', '/items', item],
    [tech, 'POST', '/items', { ...item, readingValue: 31 }],
    [tech, 'POST', '/items', input.seepageLocation({ seepageLocation: said })],
    [tech, 'POST', '/notes', input.note({ text: 'The Neighbour has a dog' })],
    [tech, 'POST', '/findings', { findings: said, recommendations: said }],
    [tech, 'POST', '/findings', { findings: `The drain leaks. ${said}` }],
    [tech, 'PATCH', `/photos/${photos[0].id}`, { annotations, caption: 'Neighbour' }],
    [tech, 'PATCH', `/photos/${photos[0].id}`, { annotations: [], caption: 'Door' }],
    [tech, 'POST', '/signoff', input.signOff({ name: 'Signer One', strokes })],
    [tech, 'POST', '/signoff', input.signOff({ name: 'Signer Two', strokes })],
    [tech, 'POST', '/submit', {}],
  ]) {
    await ok(person.send(method, path + route, { ...body, updatedAt: input.stamp() }));
  }
  return (await ok(admin.post(`${path}/cancel`, { reason: 'The Neighbour paid' }))).case;
}

test('no table keeps a contact, a position or a signature, and the technical record stays', async () => {
  const { admin, tech } = firm;
  const before = await closeCaseFullOfContacts();
  const { counts } = await ok(admin.get('/cases'));
  expect(await everythingStored()).toMatch(CONTACTS);

  await erase(input.dayFromToday(2));
  expect((await everythingStored()).match(CONTACTS)).toBeNull();
  const after = await readCase(admin, before.id);
  expect(after).toMatchObject({
    status: 'closed',
    closedAt: before.closedAt,
    cancelReason: '■■',
    siteAddress: '8 Test Road, c/o ■■',
    findings: 'The drain leaks. ■■ (■■) and ■■ agree',
    signOff: null,
    photos: [],
  });
  expect(after.items.map(item => item.readingValue)).toContain(31);
  expect(after.history.slice(0, -1)).toMatchObject(
    before.history.map(({ detail, ...line }) => line),
  );
  expect(after.history.at(-1)).toMatchObject({ action: 'erased', actorId: null });

  const { objectKey } = before.photos[0];
  expect((await admin.get(`/photos/${objectKey}`)).status).toBe(404);
  const deleted = firm.server.services.db.selectFrom('deleted_files').select('objectKey');
  expect(await deleted.execute()).toContainEqual({ objectKey });
  expect((await ok(admin.get('/cases'))).counts).toEqual(counts);
  expect((await ok(tech.get('/cases?q=test road'))).cases).toMatchObject([{ id: before.id }]);
  expect((await ok(tech.get('/sync'))).cases).toEqual([{ id: before.id, rev: before.rev + 1 }]);
});

test('it takes only cases closed before that Hong Kong day, only when confirmed, and once', async () => {
  const { admin, tech, server } = firm;
  const midnight = hongKongMoment('2026-03-01');
  const made = [];
  for (const [status, moment] of [
    ['closed', midnight - 1],
    ['submitted', midnight - 1],
    ['closed', midnight],
  ]) {
    server.setTime(moment);
    made.push(await caseIn(status, admin, tech, { contactName: 'Mrs Lee' }));
  }
  const stored = () => Promise.all(made.map(({ id }) => readCase(admin, id)));

  expect(await erase('2026-03-01', false)).toEqual([
    `${made[0].caseNo}  closed 2026-02-28  1 photo`,
    expect.stringMatching(/^Would erase .* 1 photo from 1 case .* --confirm/),
  ]);
  expect(await stored()).toEqual(made);

  await Promise.all([erase('2026-03-01'), erase('2026-03-01')]);
  const [old, ...others] = await stored();
  expect(old).toMatchObject({ contactName: '', rev: made[0].rev + 1 });
  expect(others).toEqual(made.slice(1));
  expect(await erase('2026-03-01')).toEqual([expect.stringContaining('from 0 cases')]);
});

test('an imported case loses the hash of its row', async () => {
  const { admin, server } = firm;
  const form = new FormData();
  form.append(
    'file',
    new Blob(['Address,Due date,Phone\n9 Test Road,2026-03-01,91234567']),
    'a.csv',
  );
  await ok(admin.post('/cases/import', form));
  const importedRows = async () =>
    (await sql`select "caseId" from imported_rows`.execute(server.services.db)).rows;
  const [{ caseId }] = await importedRows();
  await ok(admin.post(`/cases/${caseId}/cancel`, { reason: 'Called off' }));
  await erase(input.dayFromToday(2));
  expect(await importedRows()).toEqual([]);
});
