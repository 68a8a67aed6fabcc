import { hash, randomBytes, randomUUID } from 'node:crypto';
import { DAY, HOUR, toInstant } from '../../domain/dates';
import { Refusal } from '../../domain/errors';
import type { User } from '../../domain/schemas/user';
import type { Database } from '../db/connection';
import { USER_COLUMNS } from '../users/columns';

const ACCESS_LIFETIME = HOUR;
const REFRESH_LIFETIME = 90 * DAY;

export interface Session {
  id: string;
  user: User;
}

const newToken = () => randomBytes(32).toString('base64url');
const hashOf = (token: string) => hash('sha256', token, 'buffer');

const selectSessions = (db: Database) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select([...USER_COLUMNS, 'sessions.id as sessionId', 'sessions.endedAt']);

type SessionRow = User & { sessionId: string; endedAt: string | null; expiresAt: string };

function toLiveSession(row: SessionRow | undefined, now: number): Session {
  if (!row) throw new Refusal('session_expired');
  const { sessionId, endedAt, expiresAt, ...user } = row;
  // Checked first, so that the phone can tell its user why they were signed out.
  if (!user.active) throw new Refusal('account_disabled');
  if (endedAt !== null || expiresAt <= toInstant(now)) throw new Refusal('session_expired');
  return { id: sessionId, user };
}

export async function sessionForAccessToken(
  db: Database,
  token: string,
  now: number,
): Promise<Session> {
  const row = await selectSessions(db)
    .innerJoin('access_tokens', 'access_tokens.sessionId', 'sessions.id')
    .select('access_tokens.expiresAt')
    .where('access_tokens.hash', '=', hashOf(token))
    .executeTakeFirst();
  return toLiveSession(row, now);
}

async function issueAccessToken(db: Database, sessionId: string, now: number) {
  const token = newToken();
  await db
    .insertInto('access_tokens')
    .values({ hash: hashOf(token), sessionId, expiresAt: toInstant(now + ACCESS_LIFETIME) })
    .execute();
  return token;
}

export async function startSession(db: Database, userId: string, now: number) {
  const id = randomUUID();
  const refreshToken = newToken();
  const expiresAt = toInstant(now + REFRESH_LIFETIME);
  await db
    .insertInto('sessions')
    .values({ id, userId, refreshHash: hashOf(refreshToken), expiresAt })
    .execute();
  return { accessToken: await issueAccessToken(db, id, now), refreshToken };
}

/** The refresh token does not rotate: a lost reply would lock its user out. */
export async function refreshSession(db: Database, token: string, now: number): Promise<string> {
  const row = await selectSessions(db)
    .select('sessions.expiresAt')
    .where('refreshHash', '=', hashOf(token))
    .executeTakeFirst();
  const { id } = toLiveSession(row, now);
  await db
    .updateTable('sessions')
    .set({ expiresAt: toInstant(now + REFRESH_LIFETIME) })
    .where('id', '=', id)
    .execute();
  return issueAccessToken(db, id, now);
}

const endLiveSessions = (db: Database, now: number) =>
  db
    .updateTable('sessions')
    .set({ endedAt: toInstant(now) })
    .where('endedAt', 'is', null);

export async function endSession(db: Database, id: string, now: number): Promise<void> {
  await endLiveSessions(db, now).where('id', '=', id).execute();
}

export async function endSessionsOf(
  db: Database,
  userId: string,
  now: number,
  keptSessionId: string | null = null,
): Promise<void> {
  await endLiveSessions(db, now)
    .where('userId', '=', userId)
    .where('id', 'is distinct from', keptSessionId)
    .execute();
}

/** An ended session stays until it would have expired, so that its phone can still be told why. */
export async function removeOldSessions(db: Database, now: number): Promise<void> {
  for (const table of ['access_tokens', 'sessions'] as const) {
    await db
      .deleteFrom(table)
      .where('expiresAt', '<', toInstant(now - DAY))
      .execute();
  }
}
