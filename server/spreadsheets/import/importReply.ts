import type { TFunction } from 'i18next';
import { problem } from '../../../domain/problems';
import {
  IMPORT_NOTICES,
  type ImportNotice,
  type ImportReply,
  type ImportRow,
} from '../../../domain/schemas/spreadsheet';
import { inBatches } from '../batches';
import { describeFault, quoteOf, type RowFault } from './faults';
import type { ImportResult } from './importCases';
import { isInvalid, isReady, type ReadRow } from './readRow';

const lacksDueDate = ({ field, cause }: RowFault) =>
  field === 'dueDate' && cause === problem('required');

const APPLIES: Record<ImportNotice, (result: ImportResult) => boolean> = {
  no_rows: ({ rows }) => rows.length === 0,
  no_address_column: ({ table }) => !table.columns.some(({ field }) => field === 'siteAddress'),
  headings_guessed: ({ table }) => table.isHeadingGuessed,
  no_due_date: ({ rows }) => rows.some(row => isInvalid(row) && row.faults.some(lacksDueDate)),
  month_first: ({ dateNotice }) => dateNotice === 'month_first',
  day_first: ({ dateNotice }) => dateNotice === 'day_first',
  closed_rows: ({ rows }) => rows.some(row => row.skip?.reason === 'closed'),
  own_numbers: ({ rows }) => rows.some(row => isReady(row) && row.caseNo && !row.text.caseId),
  lines_above: ({ table }) => table.hasLinesAbove,
};

function describeRow(
  t: TFunction,
  { line, text, fields, assignee, faults, skip }: ReadRow,
): ImportRow {
  const assigned = { assigneeId: assignee?.id ?? null, assigneeName: assignee?.name ?? null };
  const asRead = fields ? { case: { ...fields, ...assigned } } : { cells: text };
  if (skip) {
    const message = t(`sheet.skips.${skip.reason}`, { text: quoteOf(skip.text ?? '') });
    return { line, ...asRead, errors: [], skip: { reason: skip.reason, message } };
  }
  const errors = faults.map(fault =>
    describeFault(t, fault, (fault.field && text[fault.field]) ?? ''),
  );
  return { line, ...asRead, errors };
}

export async function describeImport(t: TFunction, result: ImportResult): Promise<ImportReply> {
  const { grid, headingLine, columns } = result.table;
  const rows: ImportRow[] = [];
  for await (const batch of inBatches(result.rows)) {
    rows.push(...batch.map(row => describeRow(t, row)));
  }
  return {
    sheets: result.sheets,
    sheet: grid.sheetName,
    headingLine,
    columns,
    rows,
    notices: IMPORT_NOTICES.filter(code => APPLIES[code](result)).map(code => ({
      code,
      message: t(`sheet.notices.${code}`, { line: headingLine }),
    })),
    ready: result.rows.filter(isReady).length,
    skipped: result.rows.filter(row => row.skip).length,
    invalid: result.rows.filter(isInvalid).length,
    created: result.created,
  };
}
