import { MAX_IMPORT_COLUMNS } from '../../../domain/schemas/spreadsheet';
import { positionOf, type GridRow } from './grid';
import { textOfSerial } from './serialDates';
import type { Attributes, ScanXml } from './xmlArchive';

/** What a workbook's sheets have in common. */
interface Shared {
  dayZero: number;
  strings: string[];
  formats: string[];
}

const FORMAT_LITERALS = /"[^"]*"|\[[^\]]*\]|[\\_*]./g;
const PADDED_FORMAT = /^(?:"([^"]*)")?(0+)$/;
const EXCEL_PRECISION = 15;

/** `rPh` holds a pronunciation guide, which is no part of the cell's text. */
export const isShownText = (name: string, parent?: string): boolean =>
  name === 't' && parent !== 'rPh';

const unescapeText = (text: string) =>
  text.replace(/_x([\dA-Fa-f]{4})_/g, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));

function textOfNumber(value: number, format: string, dayZero: number) {
  if (/[dmyh]/i.test(format.replace(FORMAT_LITERALS, ''))) return textOfSerial(value, dayZero);
  // A job number is often 17 in the file and WS-0017 on the screen.
  const [, prefix = '', zeros = ''] = PADDED_FORMAT.exec(format) ?? [];
  return prefix + String(Number(value.toPrecision(EXCEL_PRECISION))).padStart(zeros.length, '0');
}

function textOfCell({ t: type = 'n', s: style = '0' }: Attributes, value: string, shared: Shared) {
  if (type === 'b') return value === '1' || value === 'true' ? 'TRUE' : 'FALSE';
  if (type === 'n') {
    return textOfNumber(Number(value), shared.formats[Number(style)] ?? '', shared.dayZero);
  }
  return unescapeText(type === 's' ? (shared.strings[Number(value)] ?? '') : value).trim();
}

/** A cell that is merged down several rows is stored once, but speaks for each of them. */
function fillMergedCells(rows: GridRow[], ranges: string[]) {
  const startingAt = new Map<number, Map<number, number>>();
  for (const [from = '', to = from] of ranges.map(range => range.split(':'))) {
    const { line, column } = positionOf(from);
    startingAt.set(line, (startingAt.get(line) ?? new Map()).set(column, positionOf(to).line));
  }
  const running = new Map<number, { text: string; lastLine: number }>();
  for (const { line, cells } of rows) {
    for (const [column, { text, lastLine }] of running) if (line <= lastLine) cells[column] = text;
    for (const [column, lastLine] of startingAt.get(line) ?? []) {
      if (cells[column]) running.set(column, { text: cells[column], lastLine });
    }
  }
}

export async function readWorksheet(
  scan: ScanXml,
  path: string,
  shared: Shared,
  limit: number,
): Promise<GridRow[]> {
  const rows: GridRow[] = [];
  const mergedRanges: string[] = [];
  let row: GridRow = { line: 0, cells: [] };
  let cell: Attributes = {};
  let column = -1;
  let value = '';
  await scan(path, {
    open(name, attributes) {
      if (name === 'row') {
        row = { line: Number(attributes.r) || row.line + 1, cells: [] };
        column = -1;
      } else if (name === 'c') {
        cell = attributes;
        column = cell.r ? positionOf(cell.r).column : column + 1;
        value = '';
      } else if (name === 'mergeCell' && attributes.ref) mergedRanges.push(attributes.ref);
    },
    close(name, text, parent) {
      if (name === 'v' || isShownText(name, parent)) value += text;
      else if (name === 'c' && value !== '' && column < MAX_IMPORT_COLUMNS) {
        row.cells[column] = textOfCell(cell, value, shared);
      } else if (name === 'row' && row.cells.some(Boolean)) rows.push(row);
    },
    hasEnough: () => rows.length >= limit,
  });
  fillMergedCells(rows, mergedRanges);
  return rows.map(({ line, cells }) => ({ line, cells: Array.from(cells, text => text ?? '') }));
}
