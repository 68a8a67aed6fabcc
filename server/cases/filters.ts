import { sql, type RawBuilder } from 'kysely';
import { addDays, midnightOf } from '../../domain/dates';
import { lastDueSoonDate, PENDING_STATUSES } from '../../domain/due';
import type { CaseFilter, CaseView } from '../../domain/schemas/caseFilter';
import type { Actor } from '../../domain/schemas/user';
import { searchWordsOf } from '../../domain/search';

export type Condition = RawBuilder<unknown>;

export const allOf = (conditions: Condition[]): RawBuilder<boolean> =>
  sql`${sql.join([sql`true`, ...conditions], sql` and `)}`;

// A range rather than <>, so that an index on the status can serve it.
export const IS_OPEN = sql`cases.status < 'closed'`;
export const IS_CLOSED = sql`cases.status = 'closed'`;
export const IS_PENDING = sql`cases.status in (${sql.join(PENDING_STATUSES.map(sql.lit))})`;

/** The SQL form of the domain's `IS_IN_VIEW`. A test holds the two together. */
export const VIEW_CONDITIONS: Record<CaseView, (today: string) => Condition> = {
  open: () => IS_OPEN,
  today: today => sql`${IS_PENDING} and (cases."dueDate" = ${today} or (
    "nextVisitAt" >= ${midnightOf(today)} and "nextVisitAt" < ${midnightOf(addDays(today, 1))}))`,
  overdue: today => sql`${IS_PENDING} and cases."dueDate" < ${today}`,
  due_soon: today =>
    sql`${IS_PENDING} and cases."dueDate" between ${today} and ${lastDueSoonDate(today)}`,
};

function* searchConditions({ q = '' }: CaseFilter) {
  // Folding removes %, _ and \, so a word holds no wildcard.
  const patterns = searchWordsOf(q).map(word => `%${word}%`);
  // Without `coalesce` the planner expects no match, and sorts every case to find a page's first.
  if (patterns.length > 0) yield sql`coalesce("searchText" like all(${patterns}), false)`;
}

export function* assigneeConditions(actor: Actor, { assigneeId }: CaseFilter) {
  if (actor.role !== 'admin') yield sql`"assigneeId" = ${actor.id}`;
  if (assigneeId) yield sql`"assigneeId" = ${assigneeId}`;
}

export function* statusConditions({ status }: CaseFilter) {
  if (status) yield sql`cases.status = ${sql.lit(status)}`;
}

/** What narrows `cases` to those that the actor may read and the filter asks for. */
export function conditionsFor(actor: Actor, filter: CaseFilter, today: string): Condition[] {
  return [
    ...assigneeConditions(actor, filter),
    ...statusConditions(filter),
    ...(filter.view ? [VIEW_CONDITIONS[filter.view](today)] : []),
    ...searchConditions(filter),
  ];
}
