import { sql } from 'kysely';
import { z } from 'zod';
import { tallyStatuses } from '../../domain/caseList';
import {
  CASE_STATUSES,
  caseSummarySchema,
  type CaseStatus,
  type CaseSummary,
} from '../../domain/schemas/case';
import { SEARCH_COUNT_LIMIT, type CaseListQuery } from '../../domain/schemas/caseFilter';
import { calendarDate, instant } from '../../domain/schemas/fields';
import type { CaseListReply } from '../../domain/schemas/replies';
import type { Actor } from '../../domain/schemas/user';
import type { Database } from '../db/connection';
import { parseInput, parseJsonField } from '../http/validation';
import { ASSIGNEE_COLUMNS, CASE_COLUMNS, JOIN_ASSIGNEE, selectList } from './columns';
import {
  allOf,
  assigneeConditions,
  conditionsFor,
  IS_CLOSED,
  IS_OPEN,
  VIEW_CONDITIONS,
} from './filters';

type Row = CaseSummary & { serial: number };

const SUMMARY_COLUMNS = CASE_COLUMNS.filter(column => column in caseSummarySchema.shape);
const SUMMARIES = sql.raw(`
  select ${selectList('cases', SUMMARY_COLUMNS)}, serial, ${ASSIGNEE_COLUMNS}
  from cases ${JOIN_ASSIGNEE}`);

/** Pages follow the last row's sort key, which costs the same at any depth. */
const SORTS = {
  list: {
    only: [],
    order: sql`status, not urgent, "dueDate", serial`,
    after: sql`(status, not urgent, "dueDate", serial) >`,
    keyOf: (row: Row) => [row.status, !row.urgent, row.dueDate, row.serial],
    keySchema: z.tuple([z.enum(CASE_STATUSES), z.boolean(), calendarDate, z.int()]),
  },
  last_closed: {
    only: [IS_CLOSED],
    order: sql`cases."closedAt" desc, serial desc`,
    after: sql`(cases."closedAt", serial) <`,
    keyOf: (row: Row) => [row.closedAt, row.serial],
    keySchema: z.tuple([instant, z.int()]),
  },
};

async function readPage(db: Database, actor: Actor, query: CaseListQuery, today: string) {
  const sort = SORTS[query.sort ?? 'list'];
  const conditions = [...conditionsFor(actor, query, today), ...sort.only];
  if (query.cursor) {
    const { cursor } = parseInput(z.object({ cursor: sort.keySchema }), {
      cursor: parseJsonField('cursor', Buffer.from(query.cursor, 'base64url').toString()),
    });
    conditions.push(sql`${sort.after} (${sql.join<unknown>(cursor)})`);
  }
  const { rows } = await sql<Row>`${SUMMARIES} where ${allOf(conditions)}
    order by ${sort.order} limit ${query.limit + 1}`.execute(db);
  const last = rows.length > query.limit && rows[query.limit - 1];
  return {
    cases: rows.slice(0, query.limit),
    nextCursor: last ? Buffer.from(JSON.stringify(sort.keyOf(last))).toString('base64url') : null,
  };
}

interface Tally {
  status: CaseStatus;
  count: number;
  overdue: number;
  urgent: number;
}

/** Counts every section, so the status filter is left out. */
async function readCounts(db: Database, actor: Actor, query: CaseListQuery, today: string) {
  const matches = allOf(conditionsFor(actor, { ...query, status: undefined }, today));
  const closed =
    query.q || query.view
      ? sql`select count(*) from (
          select from cases where ${IS_CLOSED} and ${matches} limit ${sql.lit(SEARCH_COUNT_LIMIT + 1)}
        ) found`
      : sql`select coalesce(sum(count), 0) from closed_counts
          where ${allOf([...assigneeConditions(actor, query)])}`;
  const { rows } = await sql<Tally>`
    select status, count(*), count(*) filter (where urgent) as urgent,
      count(*) filter (where ${VIEW_CONDITIONS.overdue(today)}) as overdue
    from cases where ${IS_OPEN} and ${matches} group by status
    union all select 'closed', (${closed}), 0, 0`.execute(db);
  const total = (flag: 'overdue' | 'urgent') => rows.reduce((sum, row) => sum + row[flag], 0);
  return {
    counts: tallyStatuses(rows),
    flagged: { overdue: total('overdue'), urgent: total('urgent') },
  };
}

export async function listCases(
  db: Database,
  actor: Actor,
  query: CaseListQuery,
  today: string,
): Promise<CaseListReply> {
  const [page, counts] = await Promise.all([
    readPage(db, actor, query, today),
    query.cursor ? undefined : readCounts(db, actor, query, today),
  ]);
  return { ...page, ...counts };
}
