import { hash } from 'node:crypto';
import { cp, readFile } from 'node:fs/promises';
import pg from 'pg';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createScratchDatabase } from '../../dev/postgres';
import { hasChangedSinceSignOff } from '../../domain/signOff';
import frozenCases from '../fixtures/server-1.0/cases.json';
import { clientFor, ok } from '../support/client';
import { openCase, PASSWORD, readCase } from '../support/firm';
import { reading, withKey } from '../support/inputs';
import { startTestServer } from '../support/server';

// What version 1.0 stored and answered. When this test fails, add a migration: the files never change.
const FROZEN = 'test/fixtures/server-1.0';
const returned = frozenCases.find(record => record.status === 'returned');

let database, server, admin, technician;

async function signIn(email) {
  const session = await ok(
    clientFor(server.url).post('/auth/login', { email, password: PASSWORD }),
  );
  return clientFor(server.url, session.accessToken);
}

beforeAll(async () => {
  database = await createScratchDatabase();
  const client = new pg.Client(database.url);
  await client.connect();
  await client.query(await readFile(`${FROZEN}/database.sql`, 'utf8')).finally(() => client.end());
  server = await startTestServer({ DATABASE_URL: database.url });
  await cp(`${FROZEN}/photos`, server.settings.MEDIA_DIR, { recursive: true });
  server.setTime(returned.updatedAt);
  [admin, technician] = await Promise.all(['ada@firm.test', 'keung@firm.test'].map(signIn));
});
afterAll(async () => {
  await server?.stop();
  await database.drop();
});

test.each(frozenCases)('$caseNo reads as it did, with its photos', async frozen => {
  const record = await readCase(admin, frozen.id);
  expect(record).toMatchObject(frozen);
  expect(hasChangedSinceSignOff(record)).toBe(false);
  for (const { objectKey, sha256 } of frozen.photos) {
    expect(hash('sha256', await ok(admin.get(`/photos/${objectKey}`)))).toBe(sha256);
    await ok(admin.get(`/photos/${objectKey}?size=thumb`));
  }
});

test('its search, counts, staff, company and alerts are whole', async () => {
  expect((await ok(admin.get('/cases?q=太古'))).cases).toMatchObject([{ id: returned.id }]);
  expect((await ok(admin.get('/cases'))).counts).toMatchObject({
    draft: 1,
    returned: 1,
    closed: 2,
  });
  expect((await ok(admin.get('/users'))).users.map(user => user.active)).toEqual([
    true,
    true,
    false,
  ]);
  expect((await ok(admin.get('/company'))).company.nameZh).toBe('海港維修');
  expect((await ok(technician.get('/notifications'))).notifications[0].kind).toBe('overdue');
});

test('work goes on: an old write is not repeated, and new ones follow on', async () => {
  const { key } = await server.services.db.selectFrom('receipts').select('key').executeTakeFirst();
  const path = `/cases/${returned.id}`;
  expect((await ok(technician.post(`${path}/submit`, {}, withKey(key)))).case.rev).toBe(
    returned.rev,
  );
  expect((await ok(technician.post(`${path}/items`, reading()))).case.status).toBe('in_progress');
  expect((await openCase(admin)).caseNo).toBe('C-2027-0005');
});
