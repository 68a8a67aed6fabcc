import { hongKongDateTime } from '../../../domain/dates';
import { unitOf } from '../../../domain/readings';
import { TEXT, type Language } from '../../../locales';
import type { CellKind, OutputRow, OutputSheet } from '../files/outputSheet';
import type { ExportedCase, ExportedReading } from './exportRows';

function wordsIn(language: Language) {
  const { sheet, cases } = TEXT[language];
  return { ...sheet, statuses: { ...cases.status, cancelled: cases.cancelled } };
}

type Words = ReturnType<typeof wordsIn>;
type Heading = keyof Words['headings'];
type Pages<Row> = AsyncIterable<Row[]> | Iterable<Row[]>;

type Column<Row> = [
  heading: Heading,
  kind: CellKind,
  width: number,
  valueOf: (row: Row, words: Words) => OutputRow[number],
];

const onTheClock = (instant: string | null) => instant && hongKongDateTime(instant);

const statusOf = ({ status, cancelReason }: ExportedCase, words: Words) =>
  words.statuses[cancelReason === null ? status : 'cancelled'];

const TYPED_COLUMNS: Column<ExportedCase>[] = [
  ['reference', 'text', 16, row => row.reference],
  ['siteAddress', 'text', 50, row => row.siteAddress],
  ['dueDate', 'date', 12, row => row.dueDate],
  ['urgent', 'text', 10, (row, words) => (row.urgent ? words.yes : words.no)],
  ['assignee', 'text', 18, row => row.assigneeName],
  ['contactName', 'text', 18, row => row.contactName],
  ['contactPhone', 'text', 18, row => row.contactPhone],
  ['description', 'text', 50, row => row.description],
  ['secondContactName', 'text', 22, row => row.secondContactName],
  ['secondContactPhone', 'text', 22, row => row.secondContactPhone],
  ['accessNote', 'text', 30, row => row.accessNote],
  ['nextVisitAt', 'dateTime', 17, row => onTheClock(row.nextVisitAt)],
  ['requiredItems', 'number', 17, row => row.requiredItems],
];

const CASE_SHEET: Column<ExportedCase>[] = [
  ['caseNo', 'text', 15, row => row.caseNo],
  ['status', 'text', 12, statusOf],
  ...TYPED_COLUMNS,
  ['progress', 'number', 15, row => row.progress],
  ['findings', 'text', 50, row => row.findings],
  ['recommendations', 'text', 50, row => row.recommendations],
  ['createdAt', 'dateTime', 17, row => onTheClock(row.createdAt)],
  ['closedAt', 'dateTime', 17, row => onTheClock(row.closedAt)],
  ['assigneeEmail', 'text', 28, row => row.assigneeEmail],
  ['caseId', 'text', 38, row => row.id],
];

const READING_SHEET: Column<ExportedReading>[] = [
  ['caseNo', 'text', 15, row => row.caseNo],
  ['reference', 'text', 16, row => row.reference],
  ['siteAddress', 'text', 50, row => row.siteAddress],
  ['recordedAt', 'dateTime', 17, row => onTheClock(row.recordedAt)],
  ['readingLabel', 'text', 28, row => row.readingLabel],
  [
    'readingType',
    'text',
    20,
    (row, words) => row.readingType && words.readingTypes[row.readingType],
  ],
  ['readingQualifier', 'text', 12, row => row.readingQualifier],
  ['readingValue', 'number', 10, row => row.readingValue],
  ['readingUnit', 'text', 8, unitOf],
  ['note', 'text', 40, row => row.note],
  ['recordedBy', 'text', 18, row => row.recordedBy],
];

const GUIDE_SHEET: Column<keyof Words['guide']>[] = [
  ['column', 'text', 18, (field, words) => words.headings[field]],
  ['advice', 'text', 80, (field, words) => words.guide[field]],
];

const sheetOf =
  <Row>(name: keyof Words['names'], columns: Column<Row>[]) =>
  (language: Language, pages: Pages<Row>): OutputSheet => {
    const words = wordsIn(language);
    async function* cellsOf() {
      for await (const rows of pages) {
        yield rows.map(row => columns.map(([, , , valueOf]) => valueOf(row, words)));
      }
    }
    return {
      name: words.names[name],
      columns: columns.map(([key, kind, width]) => ({ heading: words.headings[key], kind, width })),
      pages: cellsOf(),
    };
  };

export const caseSheet = sheetOf('cases', CASE_SHEET);
export const readingSheet = sheetOf('readings', READING_SHEET);

/** The advice has a sheet of its own, because an example row would get imported. */
export const templateSheets = (language: Language): [OutputSheet, OutputSheet] => [
  sheetOf('cases', TYPED_COLUMNS)(language, []),
  sheetOf('guide', GUIDE_SHEET)(language, [
    Object.keys(TEXT[language].sheet.guide) as (keyof Words['guide'])[],
  ]),
];
