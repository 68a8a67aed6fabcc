import { hongKongMoment, toInstant } from '../../../domain/dates';
import { inBatches } from '../batches';
import { CellFault } from './faults';
import type { Table } from './findTable';
import { textOfRow } from './rowText';
import { readTypedDate, type TypedDate } from './typedDates';
import { saysNothing } from './words';

/** Reads each date in the light of all the list's dates, so that no list is read two ways. */
export interface DateReader {
  /** What the preview should say about the order of day and month. */
  notice?: 'day_first' | 'month_first';
  dueDate(text: string): string | undefined | CellFault;
  visitTime(text: string, timeIfNone?: string): string | null | CellFault;
}

const DATE_FIELDS = ['dueDate', 'nextVisitAt'] as const;
const MONTH_FIRST_HINT = /(?<![-/.a-z])m{1,2}[-/.]d{1,2}[-/.]y|月\/日\/年/i;

const couldSwap = ({ date }: TypedDate) => Number(date.slice(8)) <= 12;

async function surveyDates({ grid, headingLine, columns, rows }: Table) {
  const dateColumns = columns.filter(({ field }) => DATE_FIELDS.some(each => each === field));
  const hasHint = dateColumns.some(column => MONTH_FIRST_HINT.test(column.heading));
  let monthFirstLine: number | undefined;
  let hasDayFirst = false;
  let hasSureDateCell = false;
  for await (const batch of inBatches(rows)) {
    for (const row of batch) {
      for (const text of Object.values(textOfRow(row, dateColumns))) {
        const typed = readTypedDate(text, grid.dayZero);
        if (typed?.form === 'monthFirst') monthFirstLine ??= row.line;
        hasDayFirst ||= typed?.form === 'dayFirst';
        hasSureDateCell ||= typed?.form === 'yearFirst' && !couldSwap(typed);
      }
    }
  }
  if (hasHint && hasDayFirst) monthFirstLine ??= headingLine;
  // Given month-first dates, Excel in Hong Kong leaves 3/25 as text but turns 3/1 into 3 January.
  const doubtsDateCells = grid.sheetName !== null && !hasSureDateCell;
  return { monthFirstLine, hasDayFirst, doubtsDateCells };
}

export async function dateReaderFor(table: Table): Promise<DateReader> {
  const { monthFirstLine, hasDayFirst, doubtsDateCells } = await surveyDates(table);
  const isInDoubt = (typed: TypedDate) =>
    typed.form === 'monthFirst' ||
    (couldSwap(typed) &&
      (typed.form === 'dayFirst' || (typed.form === 'yearFirst' && doubtsDateCells)));

  function read(text: string) {
    const typed = readTypedDate(text, table.grid.dayZero);
    if (!typed) return new CellFault('notDate');
    return monthFirstLine && isInDoubt(typed) ? new CellFault('monthFirst', monthFirstLine) : typed;
  }

  return {
    ...(hasDayFirst && { notice: 'day_first' }),
    ...(monthFirstLine && { notice: 'month_first' }),
    dueDate(text) {
      if (saysNothing(text)) return undefined;
      const typed = read(text);
      return typed instanceof CellFault ? typed : typed.date;
    },
    visitTime(text, timeIfNone) {
      if (saysNothing(text)) return null;
      const typed = read(text);
      if (typed instanceof CellFault) return typed;
      const time = typed.time ?? timeIfNone;
      return time ? toInstant(hongKongMoment(typed.date, time)) : new CellFault('noTime');
    },
  };
}
