/** A row that holds something. Every cell is trimmed text, whatever kind of file it came from. */
export interface GridRow {
  /** Counts from 1, as a spreadsheet does. */
  line: number;
  cells: string[];
  hasBrokenQuote?: boolean;
}

/** One way to see a file as rows: a workbook's sheet, or text split at one kind of separator. */
export interface Grid {
  /** Null for text. */
  sheetName: string | null;
  /** The moment that the file's serial dates count from. */
  dayZero: number;
  /** Stops soon after `limit` rows, so a list that is too long is never read whole. */
  read(limit: number): Promise<GridRow[]>;
}

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** A for 0, Z for 25, AA for 26. */
export const columnLetter = (index: number): string =>
  index < 0 ? '' : columnLetter(Math.floor(index / 26) - 1) + ALPHABET.charAt(index % 26);

/** Reads a cell's address, such as B12. */
export function positionOf(address: string): { column: number; line: number } {
  const digitsAt = address.search(/\d/);
  let column = 0;
  for (const letter of address.slice(0, digitsAt)) {
    column = column * 26 + ALPHABET.indexOf(letter) + 1;
  }
  return { column: column - 1, line: Number(address.slice(digitsAt)) };
}
