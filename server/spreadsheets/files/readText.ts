import { TextDecoder } from '@exodus/bytes/encoding.js';
import Papa from 'papaparse';
import { Refusal } from '../../../domain/errors';
import { MAX_IMPORT_COLUMNS, MAX_IMPORT_ROWS } from '../../../domain/schemas/spreadsheet';
import { withoutGuard } from './formulaGuard';
import type { Grid, GridRow } from './grid';
import { DAY_ZERO } from './serialDates';

const SEPARATORS = ['\t', ',', ';'];
const LINES_A_TURN = 2000;
/** Empty ones included. */
const MAX_LINES = 5 * MAX_IMPORT_ROWS;

function decode(bytes: Buffer, encoding: string) {
  try {
    // Node's own decoder corrupts Hong Kong's additions to Big5, such as 埗 and 邨.
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    throw new Refusal(encoding === 'utf-8' ? 'not_utf8' : 'wrong_encoding');
  }
}

/** Excel saves a row of bare separators for every formatted row, and there may be a million. */
function withoutEmptyEnd(text: string) {
  const blanks = new Set([...SEPARATORS, ' ', '\n']);
  let end = text.length;
  while (blanks.has(text.charAt(end - 1))) end -= 1;
  const lineEnd = text.indexOf('\n', end);
  return lineEnd < 0 ? text : text.slice(0, lineEnd);
}

/** In `a, "b, c"` the space would hide the quotation mark. Quoted text is matched to leave it be. */
const tightenQuotes = (text: string, separator: string) =>
  text.replace(new RegExp(`(^|${separator}) *((?:"[^"]*"){1,9999})`, 'gm'), '$1$2');

/** Other systems write ="0123" to keep a number's leading zero. */
const textOfCell = (cell: string) => withoutGuard(cell.trim().replace(/^="([^"]*)"$/, '$1'));

const split = (text: string, separator: string, limit: number) =>
  new Promise<GridRow[]>((resolve, reject) => {
    const rows: GridRow[] = [];
    let line = 0;
    Papa.parse<string[]>(tightenQuotes(text, separator), {
      delimiter: separator,
      newline: '\n',
      // Fast mode splits the whole text again after every pause.
      fastMode: false,
      step({ data, errors }, parser) {
        line += 1;
        const cells = data.slice(0, MAX_IMPORT_COLUMNS).map(textOfCell);
        if (cells.some(Boolean)) rows.push({ line, cells, hasBrokenQuote: errors.length > 0 });
        if (line > MAX_LINES) reject(new Refusal('too_many_rows'));
        if (line > MAX_LINES || rows.length >= limit) return parser.abort();
        if (line % LINES_A_TURN > 0) return;
        parser.pause();
        setImmediate(() => parser.resume());
      },
      complete: () => resolve(rows),
    });
  });

/** The text under each separator. The headings tell which is right better than counting can. */
export function gridsOfText(bytes: Buffer, encoding = 'utf-8'): Grid[] {
  const text = withoutEmptyEnd(decode(bytes, encoding).replace(/\r\n?/g, '\n'));
  return SEPARATORS.map(separator => ({
    sheetName: null,
    dayZero: DAY_ZERO,
    read: limit => split(text, separator, limit),
  }));
}
