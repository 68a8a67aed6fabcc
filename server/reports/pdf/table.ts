import { wrap, type TextStyle } from '../text/wrap';
import { mayBreakAfter } from './blocks';
import { drawLines, drawRule } from './draw';
import type { Block } from './flow';
import { BODY, INK, TYPE } from './theme';

export interface Column {
  title: string;
  /** Columns without one share what is left. */
  width?: number;
  align?: 'left' | 'right';
}

/** Each text starts a new line of the cell. */
export type Cell = string | { text: string; style: TextStyle }[];

const LEADING = 13;
const PADDING = { x: 8, y: 5 };
/** A row of more lines than this may continue on the next page. */
const LINES_KEPT_WHOLE = 8;

export const strong = (text: string) => [{ text, style: TYPE.strongCell }];

function place(columns: Column[]) {
  const taken = columns.reduce((sum, { width = 0 }) => sum + width, 0);
  const share = (BODY.width - taken) / columns.filter(({ width }) => !width).length;
  let edge = BODY.left;
  return columns.map(({ width = share, align }) => {
    const x = align === 'right' ? edge + width - PADDING.x : edge + PADDING.x;
    edge += width;
    return { x, align, room: width - 2 * PADDING.x };
  });
}

type Places = ReturnType<typeof place>;

function setCells(places: Places, row: Cell[]) {
  const cells = places.map((spot, index) => {
    const cell = row[index] ?? '';
    const parts = typeof cell === 'string' ? [{ text: cell, style: TYPE.cell }] : cell;
    return { ...spot, lines: parts.flatMap(({ text, style }) => wrap(text, style, spot.room)) };
  });
  return { cells, lineCount: Math.max(1, ...cells.map(cell => cell.lines.length)) };
}

function headerOf(places: Places, columns: Column[]): Block {
  const style = { ...TYPE.label, color: INK.brand };
  const titles = columns.map(({ title }) => [{ text: title, style }]);
  const { cells, lineCount } = setCells(places, titles);
  const height = lineCount * 11 + 2 * PADDING.y;
  return {
    height,
    keepWithNext: true,
    draw(doc, top) {
      doc.roundedRect(BODY.left, top, BODY.width, height, 4).fill(INK.tint);
      for (const { lines, x, align } of cells) drawLines(doc, lines, x, top + PADDING.y, 11, align);
    },
  };
}

/** One block for each line of the row, so that even a row taller than a page is printed whole. */
function rowOf(places: Places, row: Cell[], header: Block, mayEndPage: boolean): Block[] {
  const { cells, lineCount } = setCells(places, row);
  return Array.from({ length: lineCount }, (_, index) => {
    const isLast = index === lineCount - 1;
    const above = index === 0 ? PADDING.y : 0;
    const height = above + LEADING + (isLast ? PADDING.y : 0);
    const maySplitHere = lineCount > LINES_KEPT_WHOLE && mayBreakAfter(index, lineCount);
    return {
      height,
      keepWithNext: !(isLast ? mayEndPage : maySplitHere),
      continuation: [header],
      draw(doc, top) {
        for (const { lines, x, align } of cells) {
          drawLines(doc, lines.slice(index, index + 1), x, top + above, LEADING, align);
        }
        if (isLast) drawRule(doc, top + height);
      },
    };
  });
}

/** A table whose header repeats on every page. An empty column, like an empty table, is left out. */
export function* table(allColumns: Column[], rows: Cell[][], spaceBefore = 0): Generator<Block> {
  if (rows.length === 0) return;
  const isFilled = allColumns.map((_, index) => rows.some(row => row[index]?.length));
  const filled = <Value>(values: Value[]) => values.filter((_, index) => isFilled[index]);
  const columns = filled(allColumns);
  const places = place(columns);
  const header = headerOf(places, columns);
  yield { ...header, spaceBefore };
  for (const [index, row] of rows.entries()) {
    yield* rowOf(places, filled(row), header, mayBreakAfter(index, rows.length));
  }
}
