import { hash } from 'node:crypto';
import { sql } from 'kysely';
import { toInstant } from '../../domain/dates';
import { RECENT_CLOSED_CASES, type SyncState } from '../../domain/schemas/sync';
import type { User } from '../../domain/schemas/user';
import { allOf, assigneeConditions, IS_CLOSED, IS_OPEN } from '../cases/filters';
import { unreadCountQuery } from '../notifications/inbox';
import type { Services } from '../services';
import { EPOCH } from './epoch';

// Revisions only rise, so their sum moves with every commit, in whatever order they land.
const OFFICE_SIGNAL = sql`concat_ws(' ',
  (select sum(rev) from cases where ${IS_OPEN}),
  (select sum(hashtext((id, name, email, phone, role, active)::text)) from users))`;

const casesHeldBy = (userId: string) => sql`(
  select coalesce(json_agg(held order by id), '[]') from (
    select id, rev from cases where "assigneeId" = ${userId} and ${IS_OPEN}
    union all (
      select id, rev from cases where "assigneeId" = ${userId} and ${IS_CLOSED}
      order by "closedAt" desc, serial desc limit ${sql.lit(RECENT_CLOSED_CASES)})
  ) held)`;

type Row = Omit<SyncState, 'token' | 'serverTime' | 'user' | 'alertsToken'> & { lastAlert: number };

export async function readSyncState({ db, now }: Services, user: User): Promise<SyncState> {
  const isAdmin = user.role === 'admin';
  const { rows } = await sql<Row>`select
    ${EPOCH} as epoch,
    ${isAdmin ? sql`'[]'::json` : casesHeldBy(user.id)} as cases,
    ${isAdmin ? OFFICE_SIGNAL : sql`null`} as signal,
    (select coalesce(sum(count), 0) from closed_counts
      where ${allOf([...assigneeConditions(user, {})])}) as "closedCount",
    ${unreadCountQuery(db, user)} as unread,
    (select max(seq) from notifications where "userId" = ${user.id}) as "lastAlert"`.execute(db);
  const row = rows[0] as Row;
  return {
    ...row,
    user,
    alertsToken: `${row.lastAlert} ${row.unread}`,
    token: hash('sha1', JSON.stringify([row, user]), 'base64url'),
    serverTime: toInstant(now()),
  };
}
