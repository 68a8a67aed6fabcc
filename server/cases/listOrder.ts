import { sql } from 'kysely';
import { z } from 'zod';
import { serialOf } from '../../domain/caseList';
import { CASE_STATUSES, type CaseSummary } from '../../domain/schemas/case';
import type { CaseListQuery } from '../../domain/schemas/caseFilter';
import { calendarDate, instant } from '../../domain/schemas/fields';
import { parseInput, parseJsonField } from '../http/validation';
import { IS_CLOSED, type Condition } from './filters';

export const LIST_ORDER = sql`status, not urgent, "dueDate", serial`;
export const SORT_COLUMNS = sql`status, urgent, "dueDate", "closedAt", serial`;

/** Pages follow the last row's sort key, which costs the same at any depth. */
const SORTS = {
  list: {
    only: [],
    order: LIST_ORDER,
    after: sql`(${LIST_ORDER}) >`,
    keyOf: (row: CaseSummary) => [row.status, !row.urgent, row.dueDate, serialOf(row)],
    schema: z.object({
      cursor: z.tuple([z.enum(CASE_STATUSES), z.boolean(), calendarDate, z.int()]),
    }),
  },
  last_closed: {
    only: [IS_CLOSED],
    order: sql`cases."closedAt" desc, serial desc`,
    after: sql`(cases."closedAt", serial) <`,
    keyOf: (row: CaseSummary) => [row.closedAt, serialOf(row)],
    schema: z.object({ cursor: z.tuple([instant, z.int()]) }),
  },
};

/** The list's order, the conditions for rows from its cursor on, and the cursor that follows a row. */
export function orderFor({ sort = 'list', cursor }: CaseListQuery) {
  const { only, order, after, keyOf, schema } = SORTS[sort];
  const conditions: Condition[] = [...only];
  if (cursor) {
    const key = parseJsonField('cursor', Buffer.from(cursor, 'base64url').toString());
    conditions.push(
      sql`${after} (${sql.join<unknown>(parseInput(schema, { cursor: key }).cursor)})`,
    );
  }
  const cursorAfter = (row: CaseSummary) =>
    Buffer.from(JSON.stringify(keyOf(row))).toString('base64url');
  return { order, conditions, cursorAfter };
}
