import type { ImportColumn, ImportField } from '../../../domain/schemas/spreadsheet';
import type { GridRow } from '../files/grid';

/** The text of a row's filled cells, by field. */
export type RowText = Partial<Record<ImportField, string>>;

/** What goes between columns of one field, such as a flat and its building. */
const JOINERS: Partial<Record<ImportField, string>> = {
  contactPhone: ' / ',
  secondContactPhone: ' / ',
  accessNote: '\n',
  description: '\n',
};

export function textOfRow({ cells }: GridRow, columns: ImportColumn[]): RowText {
  const text: RowText = {};
  for (const { index, field } of columns) {
    const cell = cells[index];
    if (!field || !cell) continue;
    text[field] = text[field] ? text[field] + (JOINERS[field] ?? ' ') + cell : cell;
  }
  return text;
}
