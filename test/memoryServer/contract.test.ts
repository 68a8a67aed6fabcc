import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { HOUR } from '../../domain/dates';
import { caseSchema } from '../../domain/schemas/case';
import { alertListReplySchema, caseListReplySchema } from '../../domain/schemas/replies';
import { syncStateSchema } from '../../domain/schemas/sync';
import { systemClock } from '../../src/device/clock';
import { ok } from '../support/client';
import { caseIn, openCase, PASSWORD, readCase } from '../support/firm';
import * as input from '../support/inputs';
import { startTestServer } from '../support/server';
import { memoryBackend, realBackend } from './backends';

const SERVERS = {
  'the in-memory server'() {
    let frozenAt;
    const backend = memoryBackend({ ...systemClock, now: () => frozenAt ?? Date.now() });
    return { ...backend, setTime: moment => (frozenAt = moment) };
  },
  async 'the real server'() {
    const server = await startTestServer();
    return { ...server, ...realBackend(server) };
  },
};

const verdictOf = async request => {
  const { status, body } = await request;
  return `${status} ${body.code}`;
};

describe.each(Object.keys(SERVERS))('%s', name => {
  let server, admin, tech, other;
  beforeAll(async () => void (server = await SERVERS[name]()));
  afterAll(() => server.stop?.());
  beforeEach(async () => {
    server.setTime();
    const roles = ['admin', 'technician', 'technician'];
    [admin, tech, other] = await Promise.all(roles.map(role => server.hire(role)));
  });

  const signIn = (email, password) => server.send('POST', '/auth/login', { email, password });
  const refresh = ({ refreshToken }) => server.send('POST', '/auth/refresh', { refreshToken });
  const bearer = ({ accessToken }) => ({ authorization: `Bearer ${accessToken}` });
  const pathIn = async status => `/cases/${(await caseIn(status, admin, tech)).id}`;
  const inbox = async person => alertListReplySchema.parse(await ok(person.get('/notifications')));

  test('a token lasts an hour, is refreshed, and ends with its session', async () => {
    expect(await verdictOf(server.send('GET', '/sync'))).toBe('401 session_expired');
    expect(await verdictOf(signIn(tech.email, 'a guess'))).toBe('401 wrong_credentials');
    server.setTime(Date.now() + HOUR);
    expect(await verdictOf(tech.get('/sync'))).toBe('401 session_expired');
    const headers = bearer(await ok(refresh(tech)));
    expect((await tech.post('/auth/logout', {}, headers)).status).toBe(204);
    expect(await verdictOf(refresh(tech))).toBe('401 session_expired');
  });

  test('new staff are made once, and must first set a password', async () => {
    const id = randomUUID();
    const staff = { id, name: 'Ka Ming', email: `${id}@firm.test`, role: 'technician' };
    const request = ['/users', staff, input.withKey()];
    expect(await verdictOf(tech.post(...request))).toBe('403 wrong_role');
    const { temporaryPassword } = await ok(admin.post(...request));
    expect(await ok(admin.post(...request))).toMatchObject({ temporaryPassword: null });
    const { users } = await ok(admin.get('/users'));
    expect(users.filter(user => user.id === id)).toMatchObject([{ ...staff, openCases: 0 }]);

    const headers = bearer(await ok(signIn(staff.email, temporaryPassword)));
    const sync = () => server.send('GET', '/sync', undefined, headers);
    expect(await verdictOf(sync())).toBe('409 password_change_required');
    await ok(server.send('POST', '/auth/password', { newPassword: PASSWORD }, headers));
    expect((await ok(sync())).user).toMatchObject({ id, mustChangePassword: false });
  });

  test('deactivation gives 403, and reactivation revives no session', async () => {
    const setActive = ({ id }, active) => admin.patch(`/users/${id}`, { active });
    expect(await verdictOf(setActive(admin, false))).toBe('409 own_account');
    const poll = tech.get(`/sync?since=${(await ok(tech.get('/sync'))).token}`);
    await ok(setActive(tech, false));
    for (const request of [poll, refresh(tech), signIn(tech.email, PASSWORD)]) {
      expect(await verdictOf(request)).toBe('403 account_disabled');
    }
    await ok(setActive(tech, true));
    expect(await verdictOf(tech.get('/sync'))).toBe('401 session_expired');
  });

  test('a stranger gets 404, and a past assignee 409 for a write', async () => {
    const { id, photos } = await caseIn('in_progress', admin, tech);
    const attempts = async person =>
      Promise.all(
        [
          person.get(`/cases/${id}`),
          person.get(`/cases/${id}/items`),
          person.get(`/photos/${photos[0].objectKey}`),
          person.post(`/cases/${id}/items`, input.reading()),
          person.post(`/cases/${id}/photos`, await input.photoForm()),
        ].map(verdictOf),
      );
    const [unknown, reassigned] = ['404 not_found', '409 case_reassigned'];
    expect(await attempts(other)).toEqual(Array(5).fill(unknown));
    const assignment = [`/cases/${id}/assign`, { assigneeId: other.id }];
    expect(await verdictOf(tech.post(...assignment))).toBe('403 wrong_role');
    await ok(admin.post(...assignment));
    expect(await attempts(tech)).toEqual([unknown, unknown, unknown, reassigned, reassigned]);
    expect(await ok(tech.post('/sync/cases', { ids: [id] }))).toEqual({ cases: [] });
    expect(await inbox(tech)).toMatchObject({ notifications: [], unread: 0 });
  });

  test('a visit runs from assignment to closing, after which writes are refused', async () => {
    const record = caseSchema.parse(await caseIn('closed', admin, tech));
    expect(record).toMatchObject({ status: 'closed', progress: 67, rev: 8 });
    expect(record.history.map(line => line.action).join(' ')).toBe(
      'created assigned checked_in photo_added item_added item_added submitted closed',
    );
    const late = tech.post(`/cases/${record.id}/notes`, input.note());
    expect(await verdictOf(late)).toBe('409 case_closed');
  });

  test('the list holds only the caller’s cases, urgent first', async () => {
    const plain = await openCase(admin, { assigneeId: tech.id });
    const urgent = await openCase(admin, { assigneeId: tech.id, urgent: true });
    await openCase(admin, { assigneeId: other.id });
    expect(caseListReplySchema.parse(await ok(tech.get('/cases')))).toMatchObject({
      cases: [{ id: urgent.id }, { id: plain.id }],
      counts: { assigned: 2 },
    });
  });

  test('a refusal names its fields or what is missing, and leaves no receipt', async () => {
    const [path, key] = [await pathIn('assigned'), input.withKey()];
    const post = (route, body) => tech.post(`${path}/${route}`, body, key);
    expect(await post('items', input.reading({ readingLabel: '' }))).toMatchObject({
      status: 400,
      body: { fields: { readingLabel: 'This is required' } },
    });
    expect((await post('submit', {})).body.missing).toContain('photo');
    await ok(post('items', input.reading()));
    expect(await verdictOf(post('items', input.reading()))).toBe('422 key_reused');
  });

  test('a replay takes no effect, and succeeds without the case after reassignment', async () => {
    const path = await pathIn('in_progress');
    const request = [`${path}/submit`, {}, input.withKey()];
    await ok(tech.post(...request));
    const returned = await ok(admin.post(`${path}/return`, { comment: 'Add a reading' }));
    expect(await ok(tech.post(...request))).toEqual({ ...returned, replayed: true });
    await ok(admin.post(`${path}/assign`, { assigneeId: other.id }));
    expect(await ok(tech.post(...request))).toEqual({ replayed: true });
  });

  test('a photo is served as sent, loses its link with its item, and can be deleted', async () => {
    const [path, item] = [await pathIn('assigned'), input.reading()];
    const meta = input.photoMeta({ itemId: item.id });
    const bytes = await input.picture().jpeg().toBuffer();
    const upload = async () => tech.post(`${path}/photos`, await input.photoForm(meta, bytes));
    const remove = route => ok(tech.delete(`${path}/${route}?updatedAt=${input.stamp()}`));
    expect(await verdictOf(upload())).toBe('400 invalid_input');
    await ok(tech.post(`${path}/items`, item));
    const { objectKey } = await ok(upload());
    expect(await ok(tech.get(`/photos/${objectKey}`))).toEqual(bytes);
    expect((await remove(`items/${item.id}`)).case.photos).toMatchObject([{ itemId: null }]);
    await remove(`photos/${meta.id}`);
    expect(await verdictOf(tech.get(`/photos/${objectKey}`))).toBe('404 not_found');
  });

  test('a poll waits for a change of the caller’s own', async () => {
    const poll = tech.get(`/sync?since=${(await ok(tech.get('/sync'))).token}`);
    await openCase(admin, { assigneeId: other.id });
    const { id, rev } = await openCase(admin, { assigneeId: tech.id });
    expect(syncStateSchema.parse(await ok(poll))).toMatchObject({
      cases: [{ id, rev }],
      unread: 1,
    });
    const { cases } = await ok(tech.post('/sync/cases', { ids: [id] }));
    expect(cases).toEqual([await readCase(admin, id)]);
  });

  test('alerts come once each, and can be marked read', async () => {
    await caseIn('returned', admin, tech, { dueDate: input.dayFromToday(-3) });
    await server.sweep();
    await server.sweep();
    const kindsFor = async person =>
      (await inbox(person)).notifications.map(alert => alert.kind).sort();
    expect(await kindsFor(tech)).toEqual(['assigned', 'overdue', 'returned']);
    expect(await kindsFor(admin)).toEqual(['overdue', 'submitted']);
    expect(await ok(tech.post('/notifications/read', { all: true }))).toEqual({ unread: 0 });
  });
});
