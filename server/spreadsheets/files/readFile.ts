import { Refusal } from '../../../domain/errors';
import type { Grid } from './grid';
import { gridsOfText } from './readText';
import { gridsOfWorkbook } from './readWorkbook';

const ZIP_SIGNATURE = '504b0304';
// Excel wraps both an .xls file and an encrypted .xlsx file in this container.
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

/** Goes by content: a file's name and type are whatever the system that sent it made of them. */
export async function gridsOfFile(bytes: Buffer, encoding?: string): Promise<Grid[]> {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE_SIGNATURE) throw new Refusal('old_workbook');
  return signature === ZIP_SIGNATURE ? gridsOfWorkbook(bytes) : gridsOfText(bytes, encoding);
}
