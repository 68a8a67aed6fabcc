import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { DAY, HOUR, SECOND } from '../../domain/dates';
import { clientFor, ok } from '../support/client';
import { caseIn, openCase, PASSWORD, readCase, withNewSession } from '../support/firm';
import { newCase, reading, withKey } from '../support/inputs';
import { useFirm } from '../support/useFirm';

const firm = useFirm();

const signIn = (email, password = PASSWORD) => firm.nobody.post('/auth/login', { email, password });
const refresh = ({ refreshToken }) => firm.nobody.post('/auth/refresh', { refreshToken });
const holding = ({ accessToken }) => clientFor(firm.server.url, accessToken);
const edit = (person, fields, as = firm.admin) => as.patch(`/users/${person.id}`, fields);

const newStaff = (fields = {}) => ({
  id: randomUUID(),
  name: '陳大文',
  email: `${randomUUID()}@firm.test`,
  phone: '9123 4567',
  role: 'technician',
  ...fields,
});

describe('signing in', () => {
  test('there is no way to sign up', async () => {
    for (const path of ['/auth/signup', '/auth/register', '/setup']) {
      expect((await firm.nobody.post(path, newStaff())).status).toBe(404);
    }
  });

  test('the e-mail is trimmed and compared without case', async () => {
    const { user } = await ok(signIn(`  ${firm.tech.email.toUpperCase()} `));
    expect(user).toMatchObject({ id: firm.tech.id, role: 'technician', mustChangePassword: false });
    expect(user).not.toHaveProperty('passwordHash');
  });

  test('an unknown e-mail looks like a wrong password', async () => {
    const wrong = await signIn(firm.tech.email, 'not the password');
    expect(wrong.status).toBe(401);
    expect((await signIn('nobody@firm.test')).body).toEqual(wrong.body);
  });

  test('failures are slowed, even when sent at once, and never lock the account', async () => {
    const start = Date.now();
    firm.server.setTime(start);
    const guesses = await Promise.all(
      Array.from({ length: 12 }, (_, index) => signIn(firm.tech.email, `guess ${index}`)),
    );
    expect(guesses.filter(reply => reply.status === 401)).toHaveLength(5);
    expect((await signIn(firm.tech.email)).status).toBe(429);
    expect((await signIn(firm.other.email)).status).toBe(200);
    firm.server.setTime(start + SECOND);
    expect((await signIn(firm.tech.email)).status).toBe(200);
  });
});

describe('sessions', () => {
  test('access lasts an hour, and refresh slides 90 days without rotating', async () => {
    const start = Date.now();
    firm.server.setTime(start + HOUR);
    expect((await firm.tech.get('/cases')).status).toBe(401);

    for (const days of [89, 178]) {
      firm.server.setTime(start + days * DAY);
      await ok(refresh(firm.tech));
      expect((await holding(await ok(refresh(firm.tech))).get('/cases')).status).toBe(200);
    }
    firm.server.setTime(start + 268 * DAY);
    expect((await refresh(firm.tech)).status).toBe(401);
  });

  test('tokens that are looked up together each get their own verdict', async () => {
    const { admin, tech, other, server } = firm;
    await ok(edit(other, { active: false }));
    const verdicts = [tech, { accessToken: 'unknown' }, admin, other, tech].map(({ accessToken }) =>
      server.services.findSession(accessToken).then(
        session => session.user.id,
        refusal => refusal.code,
      ),
    );
    expect(await Promise.all(verdicts)).toEqual([
      tech.id,
      'session_expired',
      admin.id,
      'account_disabled',
      tech.id,
    ]);
  });

  test('signing out ends that session alone and forgets the push token', async () => {
    const second = await withNewSession(firm.server, firm.tech);
    const pushToken = async () => {
      const users = firm.server.services.db.selectFrom('users').select('pushToken');
      return (await users.where('id', '=', firm.tech.id).executeTakeFirst()).pushToken;
    };
    await ok(firm.tech.send('PUT', '/auth/push-token', { pushToken: 'phone-1' }));
    expect(await pushToken()).toBe('phone-1');

    expect((await firm.tech.post('/auth/logout')).status).toBe(204);
    expect((await firm.tech.get('/cases')).status).toBe(401);
    expect((await refresh(firm.tech)).status).toBe(401);
    expect((await second.get('/cases')).status).toBe(200);
    expect(await pushToken()).toBeNull();
  });

  test('deactivation refuses the next request and a waiting poll, and nothing revives', async () => {
    const { tech } = firm;
    const poll = tech.get(`/sync?since=${(await ok(tech.get('/sync'))).token}`);
    await ok(edit(tech, { active: false }));

    const disabled = {
      status: 403,
      body: { code: 'account_disabled', message: 'Account disabled' },
    };
    expect(await poll).toMatchObject(disabled);
    expect(await refresh(tech)).toMatchObject(disabled);
    expect(await signIn(tech.email)).toMatchObject(disabled);
    expect((await signIn(tech.email, 'wrong password')).status).toBe(401);
    firm.server.setTime(Date.now() + 2 * HOUR);
    expect(await tech.get('/cases')).toMatchObject(disabled);

    firm.server.setTime();
    await ok(edit(tech, { active: true }));
    expect((await tech.get('/cases')).status).toBe(401);
    expect((await signIn(tech.email)).status).toBe(200);
  });
});

describe('passwords', () => {
  test('a temporary password opens nothing until it is changed', async () => {
    const { user, temporaryPassword } = await ok(firm.admin.post('/users', newStaff()));
    expect(user).toMatchObject({ active: true, mustChangePassword: true });
    const [phone, tablet] = await Promise.all(
      [1, 2].map(async () => holding(await ok(signIn(user.email, temporaryPassword)))),
    );
    const setTo = newPassword => phone.post('/auth/password', { newPassword });

    expect((await phone.get('/cases')).body.code).toBe('password_change_required');
    expect((await setTo('1234567')).body.fields).toEqual({
      newPassword: 'Use at least 8 characters',
    });
    expect((await setTo(temporaryPassword)).status).toBe(400);
    expect((await ok(setTo('12345678'))).user.mustChangePassword).toBe(false);
    expect((await phone.get('/cases')).status).toBe(200);
    expect((await tablet.get('/cases')).status).toBe(401);
    expect((await signIn(user.email, temporaryPassword)).status).toBe(401);
  });

  test('a later change needs the current password, and a wrong one keeps the session', async () => {
    const change = currentPassword =>
      firm.tech.post('/auth/password', { newPassword: 'another password', currentPassword });
    expect((await change(undefined)).body.fields).toHaveProperty('currentPassword');
    expect((await change('wrong')).status).toBe(400);
    await ok(change(PASSWORD));
    expect((await signIn(firm.tech.email, 'another password')).status).toBe(200);
  });

  test('a password change whose reply was lost can be sent again', async () => {
    const request = ['/auth/password', { newPassword: 'my new one', currentPassword: PASSWORD }];
    const key = withKey();
    await ok(firm.tech.post(...request, key));
    expect((await firm.tech.post(...request, key)).status).toBe(200);
    expect((await firm.tech.post(...request, withKey())).status).toBe(400);
  });

  test('a reset ends every session', async () => {
    const { temporaryPassword } = await ok(
      firm.admin.post(`/users/${firm.tech.id}/password-reset`),
    );
    expect((await firm.tech.get('/cases')).status).toBe(401);
    expect((await signIn(firm.tech.email)).status).toBe(401);
    const { user } = await ok(signIn(firm.tech.email, temporaryPassword));
    expect(user.mustChangePassword).toBe(true);
  });
});

describe('staff', () => {
  test('a resent request makes one user and does not show the password again', async () => {
    const [staff, key] = [newStaff(), withKey()];
    const first = await ok(firm.admin.post('/users', staff, key));
    expect(await ok(firm.admin.post('/users', staff, key))).toEqual({
      user: first.user,
      temporaryPassword: null,
    });
    const { users } = await ok(firm.admin.get('/users'));
    expect(users.filter(user => user.email === staff.email)).toHaveLength(1);
  });

  test('an e-mail is used once', async () => {
    const email = firm.tech.email.toUpperCase();
    const taken = { status: 409, body: { fields: { email: 'Another account uses this e-mail' } } };
    expect(await firm.admin.post('/users', newStaff({ email }))).toMatchObject(taken);
    expect(await edit(firm.other, { email })).toMatchObject(taken);
  });

  test('deactivating yourself is refused by a rule, and you stay signed in', async () => {
    expect(await edit(firm.admin, { active: false })).toMatchObject({
      status: 409,
      body: { code: 'own_account' },
    });
    expect((await firm.admin.get('/users')).status).toBe(200);
  });

  test('two administrators cannot remove each other', async () => {
    const { db } = firm.server.services;
    for (let round = 0; round < 20; round += 1) {
      await db.updateTable('users').set({ active: false }).where('role', '=', 'admin').execute();
      const [first, second] = [await firm.hire('admin'), await firm.hire('admin')];
      const removal = round % 2 ? { active: false } : { role: 'technician' };
      await Promise.all([edit(first, removal, second), edit(second, removal, first)]);
      const admins = db.selectFrom('users').select('id').where('role', '=', 'admin');
      expect(await admins.where('active', '=', true).execute()).toHaveLength(1);
    }
  });

  test('a deactivated technician keeps their cases and gets no more', async () => {
    const { admin, tech } = firm;
    const { id } = await openCase(admin, { assigneeId: tech.id });
    await ok(edit(tech, { active: false }));
    expect(await readCase(admin, id)).toMatchObject({ assigneeId: tech.id, assigneeActive: false });
    const { users } = await ok(admin.get('/users'));
    expect(users.find(user => user.id === tech.id).openCases).toBe(1);

    for (const assigneeId of [tech.id, admin.id, randomUUID()]) {
      const { body } = await admin.post('/cases', newCase({ assigneeId }));
      expect(body.fields).toEqual({ assigneeId: 'Choose an active technician' });
    }
  });

  test('promotion waits for open cases, and then queued work gets 409, never 403', async () => {
    const { admin, tech, other } = firm;
    const open = await openCase(admin, { assigneeId: tech.id });
    const closed = await caseIn('closed', admin, tech);
    expect((await edit(tech, { role: 'admin' })).body.code).toBe('has_open_cases');

    await ok(admin.post(`/cases/${open.id}/assign`, { assigneeId: other.id }));
    await ok(edit(tech, { role: 'admin' }));
    for (const { id } of [open, closed]) {
      expect((await tech.post(`/cases/${id}/items`, reading())).body.code).toBe('case_reassigned');
    }
  });

  test('a promotion and an assignment that race never both succeed', async () => {
    for (let round = 0; round < 10; round += 1) {
      const tech = await firm.hire('technician');
      const replies = await Promise.all([
        firm.admin.post('/cases', newCase({ assigneeId: tech.id })),
        edit(tech, { role: 'admin' }),
      ]);
      expect(replies.map(reply => reply.status).sort()).toEqual([200, 409]);
    }
  });
});
