import { Readable, type PassThrough } from 'node:stream';
import yazl from 'yazl';
import type { OutputSheet } from './outputSheet';
import { workbookFiles } from './workbookXml';

/** Below the headings. Excel opens no longer sheet. */
export const MAX_SHEET_ROWS = 1_048_575;

/** An .xlsx file that is made as it is read, so its size costs no memory. */
export function writeWorkbook(sheets: OutputSheet[]): Readable {
  const zip = new yazl.ZipFile();
  const output = zip.outputStream as PassThrough;
  for (const [path, pieces] of Object.entries(workbookFiles(sheets))) {
    const source = Readable.from(pieces, { objectMode: false });
    // yazl passes neither a failure forward nor a hang-up back.
    source.on('error', error => output.destroy(error));
    output.on('close', () => source.destroy());
    zip.addReadStream(source, path);
  }
  zip.end();
  return output;
}
