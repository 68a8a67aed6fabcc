import { sql, type RawBuilder } from 'kysely';
import { addDays, hongKongMoment, toInstant } from '../../domain/dates';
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

const midnightOf = (date: string) => toInstant(hongKongMoment(date));

/** The SQL form of the domain's `IS_IN_VIEW`. A test holds the two together. */
export const VIEW_CONDITIONS: Record<CaseView, (today: string) => Condition> = {
  open: () => IS_OPEN,
  today: today => sql`${IS_PENDING} and (cases."dueDate" = ${today} or (
    "nextVisitAt" >= ${midnightOf(today)} and "nextVisitAt" < ${midnightOf(addDays(today, 1))}))`,
  overdue: today => sql`${IS_PENDING} and cases."dueDate" < ${today}`,
  due_soon: today =>
    sql`${IS_PENDING} and cases."dueDate" between ${today} and ${lastDueSoonDate(today)}`,
};

function pairsOf(word: string) {
  const characters = Array.from(word);
  return characters.slice(1).map((second, index) => `${characters[index]}${second}`);
}

function* searchConditions(query: string, usesIndex: boolean) {
  const words = searchWordsOf(query);
  if (words.length === 0) return;
  // Folding removes %, _ and \, so a word holds no wildcard.
  yield sql`"searchText" like all(${words.map(word => `%${word}%`)})`;
  const pairs = words.flatMap(pairsOf);
  if (usesIndex && pairs.length > 0) yield sql`pairs("searchText") @> ${pairs}`;
}

export function* assigneeConditions(actor: Actor, { assigneeId }: CaseFilter) {
  if (actor.role !== 'admin') yield sql`"assigneeId" = ${actor.id}`;
  if (assigneeId) yield sql`"assigneeId" = ${assigneeId}`;
}

/** What narrows `cases` to those that the actor may read and the filter asks for. */
export function conditionsFor(actor: Actor, filter: CaseFilter, today: string): Condition[] {
  const byAssignee = [...assigneeConditions(actor, filter)];
  return [
    ...byAssignee,
    ...(filter.status ? [sql`cases.status = ${sql.lit(filter.status)}`] : []),
    ...(filter.view ? [VIEW_CONDITIONS[filter.view](today)] : []),
    ...searchConditions(filter.q ?? '', byAssignee.length === 0),
  ];
}
