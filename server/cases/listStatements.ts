import { sql, type RawBuilder } from 'kysely';
import type { CaseStatus, CaseSummary } from '../../domain/schemas/case';
import { SEARCH_COUNT_LIMIT } from '../../domain/schemas/caseFilter';
import { MAX_PAGE_SIZE } from '../../domain/schemas/paging';
import { selectList } from '../db/selectList';
import { ASSIGNEE_COLUMNS, JOIN_ASSIGNEE, SUMMARY_COLUMNS } from './columns';
import { IS_CLOSED, IS_OPEN, type Condition } from './filters';
import { SORT_COLUMNS } from './listOrder';

type Fragment = RawBuilder<unknown>;

export interface ListRequest {
  /** Without the status filter, because every section is counted. */
  matches: Condition;
  onPage: Condition;
  order: Fragment;
  pageSize: number;
  today: string;
}

export interface Listing {
  /** The page, as JSON. */
  cases: string;
  /** The page's last case, if more follow. */
  continuesAfter: CaseSummary | null;
  open?: { status: CaseStatus; count: number; pastDue: number; urgent: number }[];
  closed?: number;
}

const SUMMARY = sql.raw(`(select row_to_json(summary) from (
  select ${selectList('cases', SUMMARY_COLUMNS)}, ${ASSIGNEE_COLUMNS}) summary)`);
const WITH_ASSIGNEE = sql.raw(JOIN_ASSIGNEE);
const CLOSED_FOUND = sql`(table closed_found)`;
const COUNT_LIMIT = sql.lit(SEARCH_COUNT_LIMIT);

const PAGE = sql`'[' || array_to_string(summaries[:size], ',') || ']' as cases,
  case when cardinality(summaries) > size then summaries[size] end as "continuesAfter"`;

/**
 * What `PAGE` reads. It is given one case more than a page, which tells whether another follows.
 * Without the offset, the array would be built again for each mention of it.
 */
const summariesOf = (cases: Fragment, { order, pageSize }: ListRequest) =>
  sql`(select ${pageSize}::integer as size, array(
    select ${SUMMARY} from (${cases}) cases ${WITH_ASSIGNEE} order by ${order}
  ) as summaries offset 0) page`;

/** Each row of `open` stands for `count` cases. */
const talliesOf = (open: Fragment, { today }: ListRequest) =>
  sql`(select coalesce(json_agg(tally), '[]') from (
    select status, sum(count) as count, coalesce(sum(count) filter (where urgent), 0) as urgent,
      coalesce(sum(count) filter (where "dueDate" < ${today}), 0) as "pastDue"
    from ${open} group by status) tally) as open`;

const oneByOne = (cases: Fragment) => sql`(select *, 1 as count from ${cases}) counted`;

// The planner cannot see the page's size, and needs a limit to choose the index that is in order.
const walkInOrder = ({ matches, onPage, order, pageSize }: ListRequest) =>
  sql`select * from (
    select * from cases where ${matches} and ${onPage}
    order by ${order} limit ${sql.lit(MAX_PAGE_SIZE + 1)}) cases limit ${pageSize + 1}`;

export const selectPage = (request: ListRequest) =>
  sql<Listing>`select ${PAGE} from ${summariesOf(walkInOrder(request), request)}`;

/** Which of the counts that are kept up can stand in for counting. */
interface Scope {
  isWholeFirm: boolean;
  whoseClosed: Condition;
}

export const selectPageAndCounts = (request: ListRequest, { isWholeFirm, whoseClosed }: Scope) =>
  sql<Listing>`select ${PAGE},
      ${talliesOf(isWholeFirm ? sql`open_counts` : oneByOne(sql`cases where ${IS_OPEN} and ${request.matches}`), request)},
      (select coalesce(sum(count), 0) from closed_counts where ${whoseClosed}) as closed
    from ${summariesOf(walkInOrder(request), request)}`;

/**
 * Collects the matches through the search indexes, then counts and sorts them. Closed matches that
 * are too many to collect are so common that a walk in order soon meets enough to fill the page.
 */
export function selectSearch(request: ListRequest, piecesQuery: string) {
  const { matches, onPage, order, pageSize } = request;
  const isIndexed = piecesQuery
    ? sql`pieces("searchText", "assigneeId") @@ ${piecesQuery}::tsquery`
    : sql`true`;
  const matching = sql`select id, ${SORT_COLUMNS} from cases where ${matches} and ${isIndexed}`;
  const walk = walkInOrder({
    ...request,
    onPage: sql`${onPage} and ${IS_CLOSED} and ${CLOSED_FOUND} > ${COUNT_LIMIT}`,
  });
  const page = sql`select * from cases where id = any(array(
    select id from (
      table open
      union all select * from closed where ${CLOSED_FOUND} <= ${COUNT_LIMIT}
      union all (select id, ${SORT_COLUMNS} from (${walk}) cases
        limit greatest(0, ${pageSize + 1} - (select count(*) from open cases where ${onPage})))
    ) cases where ${onPage} order by ${order} limit ${pageSize + 1}))`;
  return sql<Listing>`
    with open as (${matching} and ${IS_OPEN}),
      closed as (${matching} and ${IS_CLOSED} limit ${COUNT_LIMIT} + 1),
      closed_found as (select count(*) from closed)
    select ${PAGE}, ${talliesOf(oneByOne(sql`open`), request)}, ${CLOSED_FOUND} as closed
    from ${summariesOf(page, request)}`;
}
