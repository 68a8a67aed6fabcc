import { hash } from 'node:crypto';
import { caseFieldsSchema, type CaseFields } from '../../../domain/schemas/caseInput';
import type { ImportColumn } from '../../../domain/schemas/spreadsheet';
import type { Database } from '../../db/connection';
import { inBatches } from '../batches';
import { findKnownCases, type Clues, type KnownCase } from './knownCases';
import type { ReadRow, Skip } from './readRow';
import { plainForm } from './words';

const CASE_FIELDS = caseFieldsSchema.keyof().options;

/** Stricter than a search's folding, under which Flat 1, 12/F would be Flat 11, 2/F. */
const comparable = (value: unknown) => plainForm(String(value)).toLowerCase();

const digestOf = (values: unknown[]) => hash('sha256', values.map(comparable).join('\0'), 'base64');

/** Stands for all that a row says. Empty fields are left out, so a new field changes no stored one. */
export function fingerprintOf({ fields, assignee, caseNo }: ReadRow): string {
  const said = Object.entries({ ...fields, assigneeId: assignee?.id, caseNo });
  return digestOf(said.filter(([, value]) => value).sort());
}

function cluesOf(row: ReadRow): Clues {
  const { line, caseNo, reference, fields } = row;
  if (reference || !fields) return { line, caseNo, reference };
  const { siteAddress, dueDate } = fields;
  return { line, caseNo, siteAddress, dueDate, fingerprint: fingerprintOf(row) };
}

/** Assigning or reassigning a case does not make it another job. */
const fitsAssignee = ({ assignee }: ReadRow, { assigneeId, pastAssigneeIds }: KnownCase) =>
  !assignee || !assigneeId || [assigneeId, ...pastAssigneeIds].includes(assignee.id);

function knownAs(row: ReadRow, found: KnownCase[], given: (keyof CaseFields)[]): Skip | undefined {
  const isWholeRow = (known: KnownCase) =>
    fitsAssignee(row, known) &&
    given.every(field => comparable(known[field]) === comparable(row.fields?.[field]));
  // Every firm has a C-2027-0001. An export's id tells whether it is this firm's.
  const isThisFirms = (known: KnownCase) => (row.text.caseId ?? known.id) === known.id;
  const tests: [Skip['reason'], (known: KnownCase) => boolean][] = [
    ['known_case_no', known => known.clue === 'caseNo' && isThisFirms(known)],
    ['known_reference', known => known.clue === 'reference'],
    ['known_row', known => known.clue === 'fingerprint'],
    ['known_row', known => known.clue === 'site' && isWholeRow(known)],
  ];
  for (const [reason, isMatch] of tests) {
    const match = found.find(isMatch);
    if (match) return { reason, text: match.caseNo };
  }
  return undefined;
}

/** Finds rows that repeat an earlier row of their own list. */
function repeatFinder() {
  const firstLines = new Map<string, number>();
  return (row: ReadRow): Skip | undefined => {
    if (!row.fields) return undefined;
    const job =
      row.caseNo || row.reference ? digestOf([row.caseNo, row.reference]) : fingerprintOf(row);
    const firstLine = firstLines.get(job);
    if (firstLine) return { reason: 'repeated', text: String(firstLine) };
    firstLines.set(job, row.line);
    return undefined;
  };
}

/** Gives a skip to each row that is a case already, other than one of the `ignored` cases. */
export async function skipDuplicates(
  db: Database,
  rows: ReadRow[],
  columns: ImportColumn[],
  ignored: ReadonlySet<string> = new Set(),
): Promise<ReadRow[]> {
  const given = CASE_FIELDS.filter(field => columns.some(column => column.field === field));
  const repeatOf = repeatFinder();
  const checked: ReadRow[] = [];
  for await (const batch of inBatches(rows)) {
    const found = await findKnownCases(db, batch.filter(row => !row.skip).map(cluesOf));
    for (const row of batch) {
      const own = found.filter(known => known.line === row.line && !ignored.has(known.id));
      checked.push({ ...row, skip: row.skip ?? knownAs(row, own, given) ?? repeatOf(row) });
    }
  }
  return checked;
}
