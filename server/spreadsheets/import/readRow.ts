import type { ZodError } from 'zod';
import { problemsByField } from '../../../domain/problems';
import { caseFieldsSchema, type CaseFields } from '../../../domain/schemas/caseInput';
import type { ImportField, SkipReason } from '../../../domain/schemas/spreadsheet';
import type { User } from '../../../domain/schemas/user';
import { foldForSearch } from '../../../domain/search';
import { withoutGuard } from '../files/formulaGuard';
import type { GridRow } from '../files/grid';
import type { FindAssignee } from './assignees';
import { readCode, readCount, readWords, readYesOrNo, saysClosed } from './cellValues';
import type { DateReader } from './dateColumns';
import { digestOf } from './digest';
import { CellFault, type RowFault } from './faults';
import type { Table } from './findTable';
import { textOfRow, type RowText } from './rowText';
import { foldedWords, plainForm, saysNothing } from './words';

export interface Skip {
  reason: SkipReason;
  /** What the message names: a status, a case number or a line. */
  text?: string;
}

export interface ReadRow {
  line: number;
  text: RowText;
  /** These two say which job the row is, also when it has faults. Empty when it has none. */
  caseNo: string;
  reference: string;
  /** Stands for all that the row says. */
  fingerprint: string;
  /** Missing when there are faults. */
  fields?: CaseFields;
  assignee: User | null;
  faults: RowFault[];
  skip?: Skip;
}

export type ReadyRow = ReadRow & { fields: CaseFields };

export const isReady = (row: ReadRow): row is ReadyRow => !row.skip && row.fields !== undefined;
export const isInvalid = (row: ReadRow): boolean => !row.skip && row.fields === undefined;

interface RowContext {
  table: Table;
  dates: DateReader;
  findAssignee: FindAssignee;
  defaultDueDate?: string;
}

const SPREADSHEET_ERROR = /^#(N\/A|NAME\?|(REF|VALUE|DIV\/0|NUM|NULL|SPILL|CALC)!|#{4,})$/;
const DITTO = /^(同上|〃|ditto|-do-|(same )?as above)$/i;
const TOTALS = foldedWords('total, totals, subtotal, grand total, 合計, 總計, 總數, 小計');

function readCells(text: RowText, { dates, defaultDueDate }: RowContext) {
  const cell = (field: ImportField) => text[field] ?? '';
  // Our own export holds exactly what somebody typed into a case, so it is not tidied again.
  const isExported = text.caseId !== undefined;
  const words = (field: ImportField) => (isExported ? cell(field) : readWords(cell(field)));
  const code = (typed: string) => readCode(isExported ? typed : plainForm(typed));
  const phone = (field: ImportField) =>
    saysNothing(cell(field)) ? '' : code(withoutGuard(cell(field)));
  const ownNumber = !isExported && saysNothing(cell('reference')) ? text.caseNo : undefined;
  return {
    siteAddress: words('siteAddress'),
    dueDate: dates.dueDate(cell('dueDate')) ?? defaultDueDate,
    reference: code(ownNumber ?? cell('reference')),
    contactName: words('contactName'),
    contactPhone: phone('contactPhone'),
    secondContactName: words('secondContactName'),
    secondContactPhone: phone('secondContactPhone'),
    accessNote: words('accessNote'),
    description: words('description'),
    urgent: readYesOrNo(cell('urgent')),
    // A date cell cannot tell midnight from no time at all.
    nextVisitAt: dates.visitTime(cell('nextVisitAt'), isExported ? '00:00' : undefined),
    requiredItems: readCount(cell('requiredItems')),
  } satisfies Record<keyof CaseFields, unknown>;
}

/** Text whose cells have shifted may still look like a case, with the wrong values. */
function shapeFault(row: GridRow, { grid, headings }: Table) {
  if (row.hasBrokenQuote) return new CellFault('brokenQuote');
  const canShift = grid.sheetName === null && headings.length > 0;
  if (canShift && row.cells.slice(headings.length).some(Boolean))
    return new CellFault('extraCells');
  return undefined;
}

function skipOf({ cells }: GridRow, text: RowText, table: Table): Skip | undefined {
  if (text.status && saysClosed(text.status)) return { reason: 'closed', text: text.status };
  const isHeading = cells.every((cell, index) => cell === (table.headings[index] ?? ''));
  const isTotal =
    !text.dueDate && TOTALS.includes(foldForSearch(text.siteAddress ?? cells.find(Boolean) ?? ''));
  return isHeading || isTotal ? { reason: 'not_a_case' } : undefined;
}

/** One cause a field: each of these steps knows more than the one before it. */
function faultsOf(text: RowText, values: object, refusal?: ZodError): RowFault[] {
  const causes: Record<string, RowFault['cause']> = refusal ? problemsByField(refusal) : {};
  for (const [field, value] of Object.entries(values)) {
    if (value instanceof CellFault) causes[field] = value;
  }
  for (const [field, cell] of Object.entries(text)) {
    if (SPREADSHEET_ERROR.test(cell)) causes[field] = new CellFault('cellError');
    if (DITTO.test(cell) && !text.caseId) causes[field] = new CellFault('ditto');
  }
  return Object.entries(causes).map(([field, cause]) => ({ field: field as ImportField, cause }));
}

/** Empty unless the value can stand for one job: many rows may say "N/A". */
function identifierIn(value: unknown) {
  const { data = '' } = caseFieldsSchema.shape.reference.safeParse(value);
  return saysNothing(data) || SPREADSHEET_ERROR.test(data) ? '' : data;
}

export function readRow(row: GridRow, context: RowContext): ReadRow {
  const { line } = row;
  const text = textOfRow(row, context.table.columns);
  const misshapen = shapeFault(row, context.table);
  if (misshapen) {
    const faults = [{ field: null, cause: misshapen }];
    return { line, text, caseNo: '', reference: '', fingerprint: '', assignee: null, faults };
  }

  const values = readCells(text, context);
  const parsed = caseFieldsSchema.safeParse(values);
  const found = context.findAssignee(text.assignee ?? '', text.assigneeEmail ?? '');
  const assigneeField = text.assignee ? 'assignee' : 'assigneeEmail';
  const faults = faultsOf(text, { [assigneeField]: found, ...values }, parsed.error);
  const fields = faults.length === 0 ? parsed.data : undefined;
  const assignee = found instanceof CellFault ? null : found;
  const caseNo = identifierIn(plainForm(text.caseNo ?? '').toUpperCase());
  return {
    line,
    text,
    caseNo,
    reference: identifierIn(values.reference),
    fingerprint: fields ? digestOf({ caseNo, assigneeId: assignee?.id, ...fields }) : '',
    fields,
    assignee,
    faults,
    skip: skipOf(row, text, context.table),
  };
}
