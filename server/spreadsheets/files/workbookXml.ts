import { escapeUTF8 } from 'entities/escape';
import { columnLetter } from './grid';
import type { CellKind, OutputColumn, OutputRow, OutputSheet } from './outputSheet';
import { serialOfText } from './serialDates';

const DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const SPREADSHEET = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const PACKAGE = 'http://schemas.openxmlformats.org/package/2006';
const RELATIONSHIP = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const CONTENT_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

/** Positions in `cellXfs` below. */
const STYLE_OF = { number: 0, text: 1, date: 2, dateTime: 3, heading: 4 };

const cellStyle = (format: number, font = 0) =>
  `<xf numFmtId="${format}" fontId="${font}" fillId="0" borderId="0" xfId="0" applyNumberFormat="1" applyFont="1"/>`;

const STYLES = `<styleSheet xmlns="${SPREADSHEET}">
<numFmts count="2"><numFmt numFmtId="164" formatCode="yyyy\\-mm\\-dd"/><numFmt numFmtId="165" formatCode="yyyy\\-mm\\-dd\\ hh:mm"/></numFmts>
<fonts count="2"><font><sz val="11"/><name val="Calibri"/></font><font><b/><sz val="11"/><name val="Calibri"/></font></fonts>
<fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs count="5">${cellStyle(0)}${cellStyle(49)}${cellStyle(164)}${cellStyle(165)}${cellStyle(49, 1)}</cellXfs>
<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;

const FROZEN_HEADINGS =
  '<sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>';

const each = <Item>(items: readonly Item[], toXml: (item: Item, index: number) => string) =>
  items.map(toXml).join('');

// Excel reads _x0041_ as the letter A, unless its first underscore is escaped in the same way.
const escapeText = (text: string) => escapeUTF8(text).replace(/_(?=x[\dA-Fa-f]{4}_)/g, '_x005F_');

/** Text is always an inline string, which no spreadsheet runs as a formula. */
function cellXml(value: OutputRow[number], kind: CellKind | 'heading', address: string) {
  if (value === null || value === '') return '';
  const start = `<c r="${address}" s="${STYLE_OF[kind]}"`;
  if (typeof value === 'number') return `${start}><v>${value}</v></c>`;
  if (kind === 'date' || kind === 'dateTime') return `${start}><v>${serialOfText(value)}</v></c>`;
  return `${start} t="inlineStr"><is><t>${escapeText(value)}</t></is></c>`;
}

const rowXml = (row: OutputRow, kinds: (CellKind | 'heading')[], line: number) =>
  `<row r="${line}">${each(kinds, (kind, at) => cellXml(row[at] ?? null, kind, columnLetter(at) + line))}</row>`;

const columnXml = ({ width, kind }: OutputColumn, at: number) =>
  `<col min="${at + 1}" max="${at + 1}" width="${width}" style="${STYLE_OF[kind]}" customWidth="1"/>`;

async function* worksheetXml({ columns, pages }: OutputSheet) {
  const kinds = columns.map(column => column.kind);
  const headings = columns.map(column => column.heading);
  let line = 1;
  yield `${DECLARATION}<worksheet xmlns="${SPREADSHEET}">${FROZEN_HEADINGS}`;
  yield `<cols>${each(columns, columnXml)}</cols><sheetData>`;
  yield rowXml(headings, Array(columns.length).fill('heading'), line);
  for await (const rows of pages) yield each(rows, row => rowXml(row, kinds, ++line));
  yield `</sheetData><autoFilter ref="A1:${columnLetter(columns.length - 1)}${line}"/></worksheet>`;
}

interface Part {
  path: string;
  kind: string;
}

const relationshipsXml = (parts: Part[]) => `<Relationships xmlns="${PACKAGE}/relationships">
${each(parts, ({ path, kind }, at) => `<Relationship Id="rId${at + 1}" Type="${RELATIONSHIP}/${kind}" Target="${path}"/>`)}
</Relationships>`;

const contentTypesXml = (parts: Part[]) => `<Types xmlns="${PACKAGE}/content-types">
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
<Default Extension="xml" ContentType="application/xml"/>
${each(parts, ({ path, kind }) => `<Override PartName="/xl/${path}" ContentType="${CONTENT_TYPE}.${kind}+xml"/>`)}
</Types>`;

const sheetEntryXml = ({ name }: OutputSheet, at: number) =>
  `<sheet name="${escapeText(name)}" sheetId="${at + 1}" r:id="rId${at + 1}"/>`;

type XmlPieces = Iterable<string> | AsyncIterable<string>;

/** The files of an .xlsx archive, by path. */
export function workbookFiles(sheets: OutputSheet[]): Record<string, XmlPieces> {
  const pathOf = (at: number) => `worksheets/sheet${at + 1}.xml`;
  const parts = [
    ...sheets.map((_, at) => ({ path: pathOf(at), kind: 'worksheet' })),
    { path: 'styles.xml', kind: 'styles' },
  ];
  const contentTypes = contentTypesXml([{ path: 'workbook.xml', kind: 'sheet.main' }, ...parts]);
  const root = relationshipsXml([{ path: 'xl/workbook.xml', kind: 'officeDocument' }]);
  const workbook = `<workbook xmlns="${SPREADSHEET}" xmlns:r="${RELATIONSHIP}">
<bookViews><workbookView/></bookViews><sheets>${each(sheets, sheetEntryXml)}</sheets></workbook>`;
  return {
    '[Content_Types].xml': [DECLARATION, contentTypes],
    '_rels/.rels': [DECLARATION, root],
    'xl/workbook.xml': [DECLARATION, workbook],
    'xl/_rels/workbook.xml.rels': [DECLARATION, relationshipsXml(parts)],
    'xl/styles.xml': [DECLARATION, STYLES],
    ...Object.fromEntries(sheets.map((sheet, at) => [`xl/${pathOf(at)}`, worksheetXml(sheet)])),
  };
}
