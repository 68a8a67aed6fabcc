import { sql } from 'kysely';
import type { Case } from '../../../domain/schemas/case';
import type { ReportItem } from '../../../domain/schemas/item';
import { ASSIGNEE_COLUMNS, CASE_COLUMNS, JOIN_ASSIGNEE } from '../../cases/columns';
import { allOf, type Condition } from '../../cases/filters';
import { LIST_ORDER } from '../../cases/listOrder';
import type { Database } from '../../db/connection';
import { selectList } from '../../db/selectList';
import type { CaseCollection } from '../../db/tables';
import { inBatches } from '../batches';

const UNEXPORTED = ['signOff', 'editedAt', 'tombstones'] as const;

export type ExportedCase = Omit<Case, CaseCollection | (typeof UNEXPORTED)[number]> & {
  assigneeEmail: string | null;
};

export type ExportedReading = ReportItem &
  Pick<Case, 'caseNo' | 'reference' | 'siteAddress'> & { recordedBy: string };

const EXPORTED_COLUMNS = CASE_COLUMNS.filter(column => !UNEXPORTED.some(each => each === column));
const CASE_FIELDS = sql.raw(`${selectList('cases', EXPORTED_COLUMNS)}, ${ASSIGNEE_COLUMNS}`);

/**
 * Fixes an export's cases and their order at its start. A case that changes section during the
 * download is then neither lost nor repeated, and a slow client holds no database connection.
 */
export async function idsInListOrder(db: Database, conditions: Condition[]): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`select id from cases where ${allOf(conditions)}
    order by ${LIST_ORDER}`.execute(db);
  return rows.map(row => row.id);
}

export async function countReadings(db: Database, conditions: Condition[]): Promise<number> {
  const { rows } = await sql<{ count: number }>`select count(*) from items where kind = 'reading'
    and "caseId" in (select id from cases where ${allOf(conditions)})`.execute(db);
  return rows[0]?.count ?? 0;
}

const casesOf = (ids: string[]) =>
  sql`unnest(${ids}::uuid[]) with ordinality page (id, place) join cases on cases.id = page.id`;

export async function* casePages(db: Database, ids: string[]): AsyncGenerator<ExportedCase[]> {
  for await (const page of inBatches(ids)) {
    const { rows } = await sql<ExportedCase>`select ${CASE_FIELDS}, email as "assigneeEmail"
      from ${casesOf(page)} ${sql.raw(JOIN_ASSIGNEE)} order by place`.execute(db);
    yield rows;
  }
}

export async function* readingPages(
  db: Database,
  ids: string[],
): AsyncGenerator<ExportedReading[]> {
  for await (const page of inBatches(ids)) {
    const { rows } = await sql<ExportedReading>`
      select items.*, "caseNo", reference, "siteAddress", users.name as "recordedBy"
      from ${casesOf(page)}
      join items on items."caseId" = cases.id and items.kind = 'reading'
      join users on users.id = items."createdBy"
      order by place, "recordedAt", items.id`.execute(db);
    yield rows;
  }
}
