import { Refusal } from '../../../domain/errors';
import { by } from '../../../domain/order';
import { problem } from '../../../domain/problems';
import {
  MAX_IMPORT_ROWS,
  type ImportColumn,
  type ImportOptions,
} from '../../../domain/schemas/spreadsheet';
import { columnLetter, type Grid, type GridRow } from '../files/grid';
import { matchHeadings, onlyCountsRows } from './headings';

/** The list within a file. */
export interface Table {
  grid: Grid;
  /** 0, with no headings, for a list that has none. */
  headingLine: number;
  headings: string[];
  hasLinesAbove: boolean;
  /** The headings are known neither by their words nor from the user. */
  isHeadingGuessed: boolean;
  columns: ImportColumn[];
  rows: GridRow[];
}

const ROWS_SEARCHED = 30;
const NEEDED_FIELD_SCORE = 100;
const STANDALONE_NUMBER = /(?<![a-z\d])\p{Nd}{2}/iu;

/** How surely a row is the headings: 0 for not at all, and most when it has both needed fields. */
function headingScore({ cells }: GridRow) {
  const fields = matchHeadings(cells).filter(field => field !== null);
  const needed = fields.filter(field => field === 'siteAddress' || field === 'dueDate');
  // Values such as "Urgent" and "Owner" are headings too, so a few alone prove nothing.
  return needed.length === 0 && fields.length < 3
    ? 0
    : NEEDED_FIELD_SCORE * needed.length + fields.length;
}

const widthOf = (row: GridRow) => row.cells.filter(Boolean).length;

function findHeading(rows: GridRow[]) {
  const scores = rows.map(headingScore);
  const score = Math.max(0, ...scores);
  if (score > 0) return { heading: rows[scores.indexOf(score)], score };
  // Unknown words may still be headings, but a row with a floor, a date or a phone is a case.
  const first = rows.find(row => widthOf(row) > 1);
  return {
    heading: first?.cells.some(cell => STANDALONE_NUMBER.test(cell)) ? undefined : first,
    score,
  };
}

/** The first sheet with both needed columns, or the separator that shows the most headings. */
async function chooseGrid(grids: Grid[]) {
  const candidates = [];
  for (const grid of grids) {
    const rows = (await grid.read(ROWS_SEARCHED)).slice(0, ROWS_SEARCHED);
    const { heading, score } = findHeading(rows);
    // Under a lone "Address" heading, commas are part of the addresses.
    const telling = heading && score > 0 ? [heading] : rows;
    const splitRows = telling.filter(row => row.cells.length > 1).length;
    const candidate = { grid, heading, score, splitRows, isEmpty: rows.length === 0 };
    if (grid.sheetName !== null && score > 2 * NEEDED_FIELD_SCORE) return candidate;
    candidates.push(candidate);
  }
  return candidates.sort(
    by(
      each => -each.score,
      each => -each.splitRows,
      each => Number(each.isEmpty),
    ),
  )[0];
}

function columnsOf(
  headings: string[],
  rows: GridRow[],
  corrections: ImportOptions['columns'] = {},
) {
  const width = rows.reduce((most, row) => Math.max(most, row.cells.length), headings.length);
  const firstValues = (index: number) => rows.slice(0, 3).map(row => row.cells[index] ?? '');
  const matched = matchHeadings(
    headings.map((heading, index) => (onlyCountsRows(heading, firstValues(index)) ? '' : heading)),
  );
  return Array.from({ length: width }, (_, index) => ({
    index,
    letter: columnLetter(index),
    heading: headings[index] ?? '',
    sample: rows.find(row => row.cells[index])?.cells[index] ?? '',
    field: (index in corrections ? corrections[index] : matched[index]) ?? null,
  })).filter(column => column.heading || column.sample);
}

export async function findTable(grids: Grid[], options: ImportOptions): Promise<Table> {
  const chosen = await chooseGrid(
    grids.filter(grid => !options.sheet || grid.sheetName === options.sheet),
  );
  if (!chosen) throw new Refusal('invalid_input', { fields: { sheet: problem('invalid') } });
  if (chosen.isEmpty && !options.sheet) throw new Refusal('empty_file');

  const { headingLine = chosen.heading?.line ?? 0 } = options;
  const all = await chosen.grid.read(headingLine + MAX_IMPORT_ROWS + 1);
  const rows = all.filter(row => row.line > headingLine);
  if (rows.length > MAX_IMPORT_ROWS) throw new Refusal('too_many_rows');
  const headings = all.find(row => row.line === headingLine)?.cells ?? [];
  return {
    grid: chosen.grid,
    headingLine,
    headings,
    hasLinesAbove: all.some(row => row.line < headingLine),
    isHeadingGuessed: chosen.score === 0 && headingLine > 0 && !options.headingLine,
    columns: columnsOf(headings, rows, options.columns),
    rows,
  };
}
