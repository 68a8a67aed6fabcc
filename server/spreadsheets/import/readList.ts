import type { ImportOptions } from '../../../domain/schemas/spreadsheet';
import type { Database } from '../../db/connection';
import { inBatches } from '../batches';
import { gridsOfFile } from '../files/readFile';
import { assigneeFinder } from './assignees';
import { dateReaderFor, type DateReader } from './dateColumns';
import { findTable, type Table } from './findTable';
import { readRow, type ReadRow } from './readRow';

export interface ImportUpload {
  file: Buffer;
  encoding?: string;
  options: ImportOptions;
}

export interface ReadList {
  sheets: string[];
  table: Table;
  dateNotice: DateReader['notice'];
  rows: ReadRow[];
}

export async function readList(
  db: Database,
  { file, encoding, options }: ImportUpload,
): Promise<ReadList> {
  const grids = await gridsOfFile(file, encoding);
  const table = await findTable(grids, options);
  const dates = await dateReaderFor(table);
  const findAssignee = await assigneeFinder(db);
  const context = { table, dates, findAssignee, defaultDueDate: options.defaultDueDate };
  const rows: ReadRow[] = [];
  for await (const batch of inBatches(table.rows)) {
    rows.push(...batch.map(row => readRow(row, context)));
  }
  const sheets = grids.flatMap(grid => grid.sheetName ?? []);
  return { sheets, table, dateNotice: dates.notice, rows };
}
