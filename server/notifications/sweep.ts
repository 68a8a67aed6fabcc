import { sql } from 'kysely';
import { toInstant } from '../../domain/dates';
import { dueDatesToAlert } from '../../domain/due';
import { IS_PENDING } from '../cases/filters';
import type { Services } from '../services';

/** Writes the reminders that are true now. A unique index keeps each to once, across processes. */
export async function sendDueReminders({ db, feed, now }: Services): Promise<void> {
  const { dueSoonFrom, dueSoonTo, overdueBefore } = dueDatesToAlert(now());
  const { rows } = await sql<{ userId: string }>`
    insert into notifications ("caseId", "userId", kind, "dueDate", "sentAt")
    select cases.id, due."userId", due.kind, cases."dueDate", ${toInstant(now())}::timestamptz
    from cases, lateral (values
      ('due_soon', "assigneeId", "dueDate" >= ${dueSoonFrom}),
      ('overdue', "assigneeId", "dueDate" < ${overdueBefore}),
      ('overdue', "createdBy", "dueDate" < ${overdueBefore})
    ) due (kind, "userId", applies)
    where ${IS_PENDING} and cases."dueDate" <= ${dueSoonTo}
      and due.applies and due."userId" is not null
      and not exists (
        select from notifications sent where (sent."caseId", sent."userId", sent.kind, sent."dueDate")
          = (cases.id, due."userId", due.kind, cases."dueDate"))
    order by 1, 2, 3
    on conflict do nothing
    returning "userId"`.execute(db);
  feed.announce(rows.map(row => row.userId));
}
