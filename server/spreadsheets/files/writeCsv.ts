import { Readable } from 'node:stream';
import Papa from 'papaparse';
import { NEEDS_GUARD } from './formulaGuard';
import type { OutputRow, OutputSheet } from './outputSheet';

const linesOf = (rows: OutputRow[]) => `${Papa.unparse(rows, { escapeFormulae: NEEDS_GUARD })}\r\n`;

async function* textOf({ columns, pages }: OutputSheet) {
  // Without the mark, Excel reads the file in the system's own encoding and garbles its Chinese.
  yield Papa.BYTE_ORDER_MARK + linesOf([columns.map(column => column.heading)]);
  for await (const rows of pages) yield linesOf(rows);
}

export const writeCsv = (sheet: OutputSheet): Readable =>
  Readable.from(textOf(sheet), { objectMode: false });
