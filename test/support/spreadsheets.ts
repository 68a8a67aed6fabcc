import { buffer } from 'node:stream/consumers';
import writeExcelFile from 'write-excel-file/node';
import yazl from 'yazl';
import { ok } from './client';

/** `file` is bytes, text or an array of lines. */
export function sendList(person, file, { query = '', headers = {}, ...options } = {}) {
  const form = new FormData();
  form.append('options', JSON.stringify(options));
  form.append('file', new Blob([Array.isArray(file) ? file.join('\n') : file]), 'list');
  return person.post(`/cases/import?${query}`, form, headers);
}

export const previewList = (person, file, options = {}) =>
  ok(sendList(person, file, { query: 'dryRun', ...options }));

export const importList = (person, file, options?) => ok(sendList(person, file, options));

/** What became of each row: its skip's reason, the fields at fault, or "ready". */
export const outcomesOf = reply =>
  reply.rows.map(
    row => row.skip?.reason ?? (row.errors.map(error => error.field ?? 'row').join() || 'ready'),
  );

/** A workbook from another writer than ours, given each sheet's rows by its name. */
export const workbookOf = sheets =>
  writeExcelFile(
    Object.entries(sheets).map(([sheet, data]) => ({ sheet, data, dateFormat: 'd/m/yyyy' })),
  ).toBuffer();

export function zipOf(files, options?) {
  const zip = new yazl.ZipFile();
  for (const [path, content] of Object.entries(files)) {
    zip.addBuffer(Buffer.from(content), path, options);
  }
  zip.end();
  return buffer(zip.outputStream);
}
