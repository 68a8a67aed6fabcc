import { posix } from 'node:path';
import type { Grid } from './grid';
import { isShownText, readWorksheet } from './readWorksheet';
import { DAY_ZERO, DAY_ZERO_OF_OLD_MACS } from './serialDates';
import { openXmlArchive, type ScanXml } from './xmlArchive';

// The numbered formats that show a date or a time, Chinese Excel's own among them.
const BUILT_IN_DATE_FORMAT = /^(1[4-9]|2[0-27-9]|3[0-6]|4[5-7]|5[0-8])$/;

async function readParts(scan: ScanXml) {
  const parts: { id?: string; kind: string; path: string }[] = [];
  await scan('/xl/_rels/workbook.xml.rels', {
    open(_name, { Id: id, Type = '', Target }) {
      if (Target)
        parts.push({ id, kind: posix.basename(Type), path: posix.resolve('/xl', Target) });
    },
  });
  return parts;
}

async function readContents(scan: ScanXml) {
  const sheets: { sheetName: string; partId?: string }[] = [];
  let dayZero = DAY_ZERO;
  await scan('/xl/workbook.xml', {
    open(name, attributes) {
      const { date1904, name: sheetName = '', state = 'visible' } = attributes;
      if (date1904 === '1' || date1904 === 'true') dayZero = DAY_ZERO_OF_OLD_MACS;
      if (name !== 'sheet' || state !== 'visible') return;
      const partId = Object.entries(attributes).find(([key]) => key.endsWith(':id'))?.[1];
      sheets.push({ sheetName, partId });
    },
  });
  return { sheets, dayZero };
}

async function readSharedStrings(scan: ScanXml, path: string) {
  const strings: string[] = [];
  let runs = '';
  await scan(path, {
    close(name, text, parent) {
      if (isShownText(name, parent)) runs += text;
      if (name !== 'si') return;
      strings.push(runs);
      runs = '';
    },
  });
  return strings;
}

/** The number format of each cell style. */
async function readFormats(scan: ScanXml, path: string) {
  const custom = new Map<string, string>();
  const formats: string[] = [];
  await scan(path, {
    open(_name, { numFmtId: id = '', formatCode = '' }, parent) {
      if (parent === 'numFmts') custom.set(id, formatCode);
      if (parent !== 'cellXfs') return;
      formats.push(custom.get(id) ?? (BUILT_IN_DATE_FORMAT.test(id) ? 'd/m/yyyy' : ''));
    },
  });
  return formats;
}

/** An .xlsx file's visible sheets. Each is streamed, so none is ever in memory as a whole. */
export async function gridsOfWorkbook(bytes: Buffer): Promise<Grid[]> {
  const scan = await openXmlArchive(bytes);
  const parts = await readParts(scan);
  const { sheets, dayZero } = await readContents(scan);
  const readIfPresent = (kind: string, read: typeof readFormats) => {
    const part = parts.find(each => each.kind === kind);
    return part ? read(scan, part.path) : [];
  };
  const shared = {
    dayZero,
    strings: await readIfPresent('sharedStrings', readSharedStrings),
    formats: await readIfPresent('styles', readFormats),
  };
  return sheets.map(({ sheetName, partId }) => ({
    sheetName,
    dayZero,
    read: limit =>
      readWorksheet(scan, parts.find(part => part.id === partId)?.path ?? '', shared, limit),
  }));
}
