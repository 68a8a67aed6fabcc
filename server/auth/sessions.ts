import { hash, randomBytes, randomUUID } from 'node:crypto';
import DataLoader from 'dataloader';
import { DAY, HOUR, toInstant } from '../../domain/dates';
import { Refusal } from '../../domain/errors';
import { userSchema, type User } from '../../domain/schemas/user';
import type { Database } from '../db/connection';
import { queryJson } from '../db/queryJson';
import { selectList } from '../db/selectList';

const ACCESS_LIFETIME = HOUR;
const REFRESH_LIFETIME = 90 * DAY;

export interface Session {
  id: string;
  user: User;
}

const newToken = () => randomBytes(32).toString('base64url');
const hashOf = (token: string) => hash('sha256', token, 'buffer');

type SessionRow = User & { sessionId: string; hasEnded: boolean; expiresAt: string };

const selectSession = (expiring: 'sessions' | 'access_tokens') => `
  select ${selectList('users', userSchema.keyof().options)}, ${selectList(expiring, ['expiresAt'])},
    sessions.id as "sessionId", "endedAt" is not null as "hasEnded"
  from sessions join users on users.id = "userId"`;

const findByAccessHashes = queryJson<{ rows: (SessionRow | null)[] }>(`select array(
  select (select row_to_json(session) from (${selectSession('access_tokens')}
    join access_tokens on "sessionId" = sessions.id where hash = wanted) session)
  from unnest($1::bytea[]) with ordinality asked (wanted, place) order by place) as rows`);

const findByRefreshHash = queryJson<SessionRow>(
  `${selectSession('sessions')} where "refreshHash" = $1`,
);

function toLiveSession(row: SessionRow | null | undefined, now: number): Session {
  if (!row) throw new Refusal('session_expired');
  const { sessionId, hasEnded, expiresAt, ...user } = row;
  // Checked first, so that the phone can tell its user why they were signed out.
  if (!user.active) throw new Refusal('account_disabled');
  if (hasEnded || expiresAt <= toInstant(now)) throw new Refusal('session_expired');
  return { id: sessionId, user };
}

export type FindSession = (accessToken: string) => Promise<Session>;

/** Requests that arrive together share one statement. Nothing is remembered, so each is current. */
export function sessionFinder(db: Database, now: () => number): FindSession {
  const loader = new DataLoader<Buffer, SessionRow | null>(
    async hashes => (await findByAccessHashes(db, hashes))?.rows ?? [],
    { cache: false, batchScheduleFn: setImmediate },
  );
  return async token => toLiveSession(await loader.load(hashOf(token)), now());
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
  const { id } = toLiveSession(await findByRefreshHash(db, hashOf(token)), now);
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
