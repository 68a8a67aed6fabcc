import { randomUUID } from 'node:crypto';
import { DAY, HOUR, toInstant } from '../../domain/dates';
import { Refusal } from '../../domain/errors';
import { problem } from '../../domain/problems';
import { passwordChangeSchema, signInSchema, userSchema } from '../../domain/schemas/user';

const LIFETIME = { access: HOUR, refresh: 90 * DAY };

function issueToken({ tables, clock }, kind, session, token = randomUUID()) {
  tables.tokens.set(token, { kind, session, expiresAt: clock.now() + LIFETIME[kind] });
  return token;
}

function startSession(services, userId) {
  const session = { userId, isEnded: false };
  return {
    accessToken: issueToken(services, 'access', session),
    refreshToken: issueToken(services, 'refresh', session),
  };
}

export function sessionFor({ tables, clock }, kind, token) {
  const issued = tables.tokens.get(token);
  if (issued?.kind !== kind) throw new Refusal('session_expired');
  const user = tables.users.get(issued.session.userId);
  if (!user.active) throw new Refusal('account_disabled');
  if (issued.session.isEnded || issued.expiresAt <= clock.now()) {
    throw new Refusal('session_expired');
  }
  return { session: issued.session, user: userSchema.parse(user) };
}

export function endSessionsOf(tables, userId, kept?) {
  for (const { session } of tables.tokens.values()) {
    if (session.userId === userId && session !== kept) session.isEnded = true;
  }
}

export function assertAdmin({ role }) {
  if (role !== 'admin') throw new Refusal('wrong_role');
}

export function addUser(services, fields) {
  const id = fields.id ?? randomUUID();
  const user = {
    id,
    name: `${fields.role} ${services.tables.users.size}`,
    email: `${id}@firm.test`,
    phone: '',
    active: true,
    mustChangePassword: false,
    createdAt: toInstant(services.clock.now()),
    ...fields,
  };
  services.tables.users.set(id, user);
  return { ...user, ...startSession(services, id) };
}

export const publicRoutes = services => ({
  'POST /auth/login'({ body }) {
    const { email, password } = signInSchema.parse(body);
    const user = [...services.tables.users.values()].find(each => each.email === email);
    if (user?.password !== password) throw new Refusal('wrong_credentials');
    if (!user.active) throw new Refusal('account_disabled');
    return { ...startSession(services, user.id), user: userSchema.parse(user) };
  },

  'POST /auth/refresh'({ body: { refreshToken } }) {
    const { session } = sessionFor(services, 'refresh', refreshToken);
    issueToken(services, 'refresh', session, refreshToken);
    return { accessToken: issueToken(services, 'access', session) };
  },
});

export const accountRoutes = ({ tables }) => ({
  'POST /auth/logout'({ session }) {
    session.isEnded = true;
  },

  'PUT /auth/push-token': ({ user }) => ({ user }),

  'POST /auth/password'({ user, session, body }) {
    const { newPassword, currentPassword } = passwordChangeSchema.parse(body);
    const account = tables.users.get(user.id);
    if (!account.mustChangePassword && currentPassword !== account.password) {
      throw new Refusal('invalid_input', { fields: { currentPassword: problem('wrongPassword') } });
    }
    Object.assign(account, { password: newPassword, mustChangePassword: false });
    endSessionsOf(tables, user.id, session);
    return { user: userSchema.parse(account) };
  },
});
