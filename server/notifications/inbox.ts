import { sql } from 'kysely';
import type { MarkRead } from '../../domain/schemas/alert';
import type { AlertListReply } from '../../domain/schemas/replies';
import type { Actor } from '../../domain/schemas/user';
import type { Database } from '../db/connection';

/** Alerts about a case that the user can no longer read stay hidden. */
const visibleTo = (db: Database, actor: Actor) =>
  db
    .selectFrom('notifications as alert')
    .leftJoin('cases', 'cases.id', 'alert.caseId')
    .where('alert.userId', '=', actor.id)
    .$if(actor.role !== 'admin', query => query.where('cases.assigneeId', '=', actor.id));

export const unreadCountQuery = (db: Database, actor: Actor) =>
  visibleTo(db, actor)
    .select(sql<number>`count(*)`.as('unread'))
    .where(sql<boolean>`not read`);

export const countUnread = (db: Database, actor: Actor): Promise<{ unread: number }> =>
  unreadCountQuery(db, actor).executeTakeFirstOrThrow();

interface InboxPage {
  limit: number;
  cursor?: number;
  unread?: boolean;
}

export async function listAlerts(
  db: Database,
  actor: Actor,
  { limit, cursor = Number.MAX_SAFE_INTEGER, unread = false }: InboxPage,
): Promise<AlertListReply> {
  const rows = await visibleTo(db, actor)
    .selectAll('alert')
    .select(['cases.caseNo', 'cases.siteAddress'])
    .$narrowType<{ caseNo: string; siteAddress: string }>()
    .where('seq', '<', cursor)
    .$if(unread, query => query.where(sql<boolean>`not read`))
    .orderBy('seq', 'desc')
    .limit(limit + 1)
    .execute();
  return {
    notifications: rows.slice(0, limit),
    nextCursor: rows.length > limit ? String(rows[limit - 1]?.seq) : null,
    ...(await countUnread(db, actor)),
  };
}

export async function markRead(db: Database, actor: Actor, which: MarkRead): Promise<void> {
  const all = db
    .updateTable('notifications')
    .set({ read: true })
    .where('userId', '=', actor.id)
    .where(sql<boolean>`not read`);
  await ('ids' in which ? all.where(sql<boolean>`id = any(${which.ids})`) : all).execute();
}
