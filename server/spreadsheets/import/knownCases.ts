import { sql } from 'kysely';
import { caseFieldsSchema, type CaseFields } from '../../../domain/schemas/caseInput';
import type { Condition } from '../../cases/filters';
import type { StoredCase } from '../../cases/readCase';
import type { Database } from '../../db/connection';
import { selectList } from '../../db/selectList';
import type { ReadRow } from './readRow';

export type KnownCase = Pick<StoredCase, 'id' | 'caseNo'>;

/** The oldest case that each of a row's identifiers leads to. */
export type CasesNamed = Record<'byCaseNo' | 'byReference' | 'byFingerprint', KnownCase | null>;

const oldestWhere = (condition: Condition) => sql`(
  select json_build_object('id', id, 'caseNo', "caseNo") from cases
  where ${condition} order by serial limit 1)`;

/** One entry a row, in their order. */
export async function casesNamedBy(db: Database, rows: ReadRow[]): Promise<CasesNamed[]> {
  const identifiers = (['caseNo', 'reference', 'fingerprint'] as const).map(
    identifier => sql`${rows.map(row => row[identifier])}::text[]`,
  );
  const found = await sql<CasesNamed>`select
    ${oldestWhere(sql`"caseNo" = given.number`)} as "byCaseNo",
    ${oldestWhere(sql`reference <> '' and match_key(reference) = match_key(given.ref)`)} as "byReference",
    ${oldestWhere(sql`id in (select "caseId" from imported_rows where fingerprint = given.print)`)} as "byFingerprint"
    from unnest(${sql.join(identifiers)}) with ordinality given (number, ref, print, place)
    order by place`.execute(db);
  return found.rows;
}

export type CaseAtSite = CaseFields &
  KnownCase &
  Pick<StoredCase, 'assigneeId' | 'pastAssigneeIds'>;

const AT_SITE_COLUMNS = selectList('cases', [
  ...caseFieldsSchema.keyof().options,
  ...['id', 'caseNo', 'assigneeId', 'pastAssigneeIds'],
]);

/** The cases that share their address and due date with one of these. */
export async function casesAtSites(db: Database, sites: CaseFields[]): Promise<CaseAtSite[]> {
  const { rows } = await sql<CaseAtSite>`select ${sql.raw(AT_SITE_COLUMNS)}
    from unnest(
      ${sites.map(site => site.siteAddress)}::text[], ${sites.map(site => site.dueDate)}::date[]
    ) site (address, due), lateral (
      select * from cases where match_key("siteAddress") = match_key(address) and "dueDate" = due
      order by serial
    ) cases`.execute(db);
  return rows;
}
