import { sql } from 'kysely';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { createScratchDatabase } from '../../dev/postgres';
import { scripts } from '../../package.json';
import { clientFor, ok } from '../support/client';
import { caseIn, openCase, PASSWORD, readCase } from '../support/firm';
import { dayFromToday, newCase, photoForm } from '../support/inputs';
import { buildInstallation, launch, launchServer, SERVER_COMMAND } from '../support/installation';
import { beginRequest } from '../support/partialRequest';
import { useFirm } from '../support/useFirm';

const firm = useFirm();
let installation;
beforeAll(async () => {
  installation = await buildInstallation();
});
afterAll(() => installation.remove());

const NPM_START = ['npm', '--silent', '--no-update-notifier', 'start'];

const cli = (DATABASE_URL, ...args) =>
  launch(installation.folder, [...scripts.cli.split(' '), ...args], { DATABASE_URL }).ended;

function settingsOfFirm() {
  const { DATABASE_URL, MEDIA_DIR } = firm.server.settings;
  return { DATABASE_URL, MEDIA_DIR, PORT: '0' };
}

async function serve(settings = settingsOfFirm(), command?) {
  const server = await launchServer(installation.folder, settings, command);
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

test('a new installation has no account until the operator makes one, and can reset it', async () => {
  const { url: DATABASE_URL, drop } = await createScratchDatabase();
  onTestFinished(drop);
  const { url } = await serve({ DATABASE_URL, MEDIA_DIR: 'photos', PORT: '0' }, NPM_START);
  const email = 'ada@firm.test';
  const signInWith = ({ lines }) =>
    ok(clientFor(url).post('/auth/login', { email, password: lines.at(-1) }));

  const created = await cli(DATABASE_URL, 'create-admin', '--name', 'Ada', '--email', email);
  const admin = clientFor(url, (await signInWith(created)).accessToken);
  await ok(admin.post('/auth/password', { newPassword: PASSWORD }));
  expect((await ok(admin.get('/users'))).users).toMatchObject([{ email, role: 'admin' }]);
  expect((await ok(admin.get('/cases'))).cases).toEqual([]);

  const reset = await cli(DATABASE_URL, 'reset-password', '--email', email);
  expect((await admin.get('/users')).status).toBe(401);
  expect((await signInWith(reset)).user.mustChangePassword).toBe(true);
});

test('erase wants a real date, and changes nothing until it is confirmed', async () => {
  const { id, caseNo } = await caseIn('closed', firm.admin, firm.tech, { contactName: 'Mrs Lee' });
  const erase = (...args) =>
    cli(settingsOfFirm().DATABASE_URL, 'erase', '--closed-before', ...args);
  expect(await erase('2026-02-30', '--confirm')).toEqual({
    code: 1,
    lines: [expect.stringMatching(/^--closed-before: /)],
  });
  expect((await erase(dayFromToday(2))).lines[0]).toContain(caseNo);
  expect((await readCase(firm.admin, id)).contactName).toBe('Mrs Lee');
  expect((await erase(dayFromToday(2), '--confirm')).code).toBe(0);
  expect((await readCase(firm.admin, id)).contactName).toBe('');
});

test('a port that is taken ends the start with one plain line', async () => {
  const settings = { ...settingsOfFirm(), PORT: new URL(firm.server.url).port };
  expect(await launch(installation.folder, SERVER_COMMAND, settings).ended).toEqual({
    code: 1,
    lines: [expect.stringMatching(/^Cannot listen on .* Change HOST or PORT\.$/)],
  });
});

test('SIGTERM answers a waiting poll, finishes an upload under way and then exits', async () => {
  const { admin, tech } = firm;
  const { url, stop } = await serve();
  const { id } = await openCase(admin, { assigneeId: tech.id });
  const phone = clientFor(url, tech.accessToken);
  const { token } = await ok(phone.get('/sync'));
  const poll = await beginRequest(`${url}/sync?since=${token}`, tech.accessToken);
  poll.outgoing.end();
  const upload = await beginRequest(
    `${url}/cases/${id}/photos`,
    tech.accessToken,
    await photoForm(),
  );

  const ended = stop('SIGTERM');
  expect(await poll.reply).toMatchObject({ status: 200, body: { token } });
  upload.outgoing.end(upload.body);
  const { objectKey } = await ok(upload.reply);
  expect((await ended).code).toBe(0);
  expect((await tech.get(`/photos/${objectKey}`)).status).toBe(200);
});

test('log lines are JSON with the request’s id, and hold no token, password or contact', async () => {
  const { url, stop } = await serve();
  const { email } = firm.admin;
  const session = await ok(clientFor(url).post('/auth/login', { email, password: PASSWORD }));
  const admin = clientFor(url, session.accessToken);
  for (const path of ['/cases?q=Cheung', '/cases/Cheung', '/Cheung', '/%zzCheung'])
    await admin.get(path);
  // PostgreSQL quotes the row in the first error's detail, and the value in the second's message.
  const failures = [];
  for (const check of [`"contactName" = ''`, `"contactName"::int = 0`]) {
    const { db } = firm.server.services;
    await sql.raw(`alter table cases add constraint fails check (${check}) not valid`).execute(db);
    failures.push(await admin.post('/cases', newCase({ contactName: 'Cheung\n    at Cheung' })));
    await sql`alter table cases drop constraint fails`.execute(db);
  }

  const { lines } = await stop();
  for (const secret of ['Cheung', email, PASSWORD, session.accessToken, session.refreshToken]) {
    expect(lines.join('\n')).not.toContain(secret);
  }
  const entries = lines.map(line => JSON.parse(line));
  const about = ({ headers }) =>
    entries.filter(entry => entry.reqId === headers.get('x-request-id'));
  const request = { status: 500, req: { method: 'POST', route: '/cases', userId: firm.admin.id } };
  expect(failures.map(about)).toMatchObject([
    [{ err: { code: '23514', constraint: 'fails' } }, request],
    [{ err: { code: '22P02', stack: expect.stringContaining(' at ') } }, request],
  ]);
});
