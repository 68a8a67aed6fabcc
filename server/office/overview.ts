import { sql } from 'kysely';
import { addDays, midnightOf, mondayOf } from '../../domain/dates';
import {
  AGENDA_DAYS,
  AGENDA_ROWS_PER_DAY,
  OVERVIEW_WEEKS,
  type Overview,
} from '../../domain/schemas/office';
import { JOIN_ASSIGNEE } from '../cases/columns';
import { IS_CLOSED, IS_OPEN, IS_PENDING, VIEW_CONDITIONS } from '../cases/filters';
import type { Database } from '../db/connection';

/** Consecutive runs of Hong Kong days, as the table `period (start, since, until)`. */
function periods(first: string, days: number, count: number) {
  const rows = Array.from({ length: count }, (_, index) => {
    const start = addDays(first, index * days);
    const [since, until] = [start, addDays(start, days)].map(midnightOf);
    return { start, since, until };
  });
  return sql`json_to_recordset(${JSON.stringify(rows)})
    period (start date, since timestamptz, until timestamptz)`;
}

const workload = (today: string) => sql`
  select coalesce(json_agg(load order by open desc, name collate "C"), '[]') from (
    select id, name, active, coalesce(open, 0) as open, coalesce(overdue, 0) as overdue
    from users left join (
      select "assigneeId" as id, count(*) as open,
        count(*) filter (where ${VIEW_CONDITIONS.overdue(today)}) as overdue
      from cases where ${IS_OPEN} group by 1
    ) held using (id)
    where role = 'technician' and (active or open > 0)
  ) load`;

const agenda = (today: string) => sql`
  select coalesce(json_agg(day order by date), '[]') from (
    select start as date, count(*) as total,
      json_agg(event order by place) filter (where place <= ${sql.lit(AGENDA_ROWS_PER_DAY)}) as rows
    from (
      select period.start, cases.id as "caseId", "caseNo", "siteAddress", users.name as "assigneeName",
        iso(kind.at) as "visitAt",
        row_number() over (partition by period.start order by kind.at, not urgent, serial) as place
      from cases ${sql.raw(JOIN_ASSIGNEE)}, ${periods(today, 1, AGENDA_DAYS)}, lateral (values
        ("nextVisitAt", "nextVisitAt" >= since and "nextVisitAt" < until),
        (null, "dueDate" = period.start)
      ) kind (at, falls)
      where ${IS_PENDING} and kind.falls
        and ("dueDate" = period.start or "nextVisitAt" between since and until)
    ) event group by start
  ) day`;

const weeks = (today: string) => sql`
  select json_agg(week order by start) from (
    select start,
      (select count(*) from cases where "createdAt" >= since and "createdAt" < until) as opened,
      (select count(*) from cases
        where ${IS_CLOSED} and "closedAt" >= since and "closedAt" < until) as closed
    from ${periods(addDays(mondayOf(today), -7 * (OVERVIEW_WEEKS - 1)), 7, OVERVIEW_WEEKS)}
  ) week`;

export async function readOverview(db: Database, today: string): Promise<Overview> {
  const { rows } = await sql<Overview>`select
      count(*) as open,
      count(*) filter (where ${VIEW_CONDITIONS.overdue(today)}) as overdue,
      count(*) filter (where ${VIEW_CONDITIONS.due_soon(today)}) as "dueSoon",
      count(*) filter (where status = 'submitted') as "toReview",
      count(*) filter (where status = 'draft') as unassigned,
      (${workload(today)}) as workload, (${agenda(today)}) as agenda, (${weeks(today)}) as weeks
    from cases where ${IS_OPEN}`.execute(db);
  return rows[0] as Overview;
}
