import { sql, type RawBuilder } from 'kysely';
import { caseFieldsSchema, type CaseFields } from '../../../domain/schemas/caseInput';
import { selectList } from '../../cases/columns';
import type { StoredCase } from '../../cases/readCase';
import type { Database } from '../../db/connection';

/** What a row may be recognised by. */
export interface Clues {
  line: number;
  caseNo?: string;
  reference?: string;
  fingerprint?: string;
  siteAddress?: string;
  dueDate?: string;
}

export interface KnownCase
  extends CaseFields, Pick<StoredCase, 'id' | 'caseNo' | 'assigneeId' | 'pastAssigneeIds'> {
  /** The row that led to this case, and by which clue. */
  line: number;
  clue: 'caseNo' | 'reference' | 'fingerprint' | 'site';
}

const COLUMNS = sql.raw(
  selectList('cases', [
    ...caseFieldsSchema.keyof().options,
    ...['id', 'caseNo', 'assigneeId', 'pastAssigneeIds'],
  ]),
);

const MATCHES: Record<KnownCase['clue'], RawBuilder<unknown>> = {
  caseNo: sql`cases."caseNo" = clues."caseNo"`,
  reference: sql`cases.reference <> '' and match_key(cases.reference) = match_key(clues.reference)`,
  fingerprint: sql`cases.id in (
    select "caseId" from imported_rows where imported_rows.fingerprint = clues.fingerprint)`,
  site: sql`match_key(cases."siteAddress") = match_key(clues."siteAddress")
    and cases."dueDate" = clues."dueDate"`,
};

/** The cases that each row might be, oldest first. */
export async function findKnownCases(db: Database, clues: Clues[]): Promise<KnownCase[]> {
  const searches = Object.entries(MATCHES).map(
    ([clue, matches]) =>
      sql`select ${sql.lit(clue)} as clue, serial, ${COLUMNS} from cases where ${matches}`,
  );
  const { rows } = await sql<KnownCase>`
    select clues.line, found.*
    from json_to_recordset(${JSON.stringify(clues)}) clues (line integer, "caseNo" text,
      reference text, fingerprint text, "siteAddress" text, "dueDate" date),
    lateral (${sql.join(searches, sql` union all `)}) found
    order by serial`.execute(db);
  return rows;
}
