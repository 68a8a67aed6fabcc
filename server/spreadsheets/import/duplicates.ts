import { caseFieldsSchema, type CaseFields } from '../../../domain/schemas/caseInput';
import type { ImportColumn } from '../../../domain/schemas/spreadsheet';
import type { Database } from '../../db/connection';
import { inBatches } from '../batches';
import { digestOf } from './digest';
import { casesAtSites, casesNamedBy, type CaseAtSite, type KnownCase } from './knownCases';
import { isReady, type ReadRow, type Skip } from './readRow';

/** Assigning or reassigning a case does not make it another job. */
const fitsAssignee = ({ assignee }: ReadRow, { assigneeId, pastAssigneeIds }: CaseAtSite) =>
  !assignee || !assigneeId || [assigneeId, ...pastAssigneeIds].includes(assignee.id);

/** Finds the case that agrees with a row in every column that the list has. */
function wholeRowMatcher(db: Database, columns: ImportColumn[]) {
  const compared = caseFieldsSchema
    .keyof()
    .options.filter(field => field === 'dueDate' || columns.some(column => column.field === field));
  // A whole list may share one estate's address, so each site's cases are fetched only once.
  const fetchedSites = new Set<string>();
  const casesByDigest = new Map<string, CaseAtSite[]>();
  return {
    async fetchFor(rows: ReadRow[]) {
      const sites: CaseFields[] = [];
      for (const { fields, reference } of rows.filter(isReady)) {
        const site = fields.dueDate + fields.siteAddress;
        if (reference || fetchedSites.has(site)) continue;
        fetchedSites.add(site);
        sites.push(fields);
      }
      for (const known of await casesAtSites(db, sites)) {
        const digest = digestOf(known, compared);
        casesByDigest.set(digest, [...(casesByDigest.get(digest) ?? []), known]);
      }
    },
    matchOf: (row: ReadRow) =>
      row.fields && !row.reference
        ? casesByDigest.get(digestOf(row.fields, compared))?.find(known => fitsAssignee(row, known))
        : undefined,
  };
}

/** Finds rows that repeat an earlier row of their own list. */
function repeatFinder() {
  const firstLines = new Map<string, number>();
  return ({ line, fields, caseNo, reference, fingerprint }: ReadRow): Skip | undefined => {
    if (!fields) return undefined;
    const job = caseNo || reference ? digestOf({ caseNo, reference }) : fingerprint;
    const firstLine = firstLines.get(job);
    if (firstLine) return { reason: 'repeated', text: String(firstLine) };
    firstLines.set(job, line);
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
  const wholeRows = wholeRowMatcher(db, columns);
  const repeatOf = repeatFinder();
  const skipAs = (reason: Skip['reason'], known?: KnownCase | null) =>
    known && !ignored.has(known.id) ? { reason, text: known.caseNo } : undefined;
  const checked: ReadRow[] = [];
  for await (const batch of inBatches(rows)) {
    const named = await casesNamedBy(db, batch);
    await wholeRows.fetchFor(batch.filter((_, at) => !named[at]?.byFingerprint));
    for (const [at, row] of batch.entries()) {
      const { byCaseNo, byReference, byFingerprint } = named[at] ?? {};
      // Every firm has a C-2027-0001. An export's id tells whether it is this firm's.
      const isThisFirms = !row.text.caseId || row.text.caseId === byCaseNo?.id;
      const skip =
        row.skip ??
        skipAs('known_case_no', isThisFirms ? byCaseNo : null) ??
        skipAs('known_reference', byReference) ??
        skipAs('known_row', byFingerprint ?? wholeRows.matchOf(row)) ??
        repeatOf(row);
      checked.push({ ...row, skip });
    }
  }
  return checked;
}
