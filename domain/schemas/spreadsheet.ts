import { z } from 'zod';
import { caseSchema } from './case';
import { caseFilterSchema } from './caseFilter';
import { calendarDate, optionalParameter } from './fields';

export const MAX_IMPORT_BYTES = 10 * 1024 * 1024;
export const MAX_UNPACKED_BYTES = 100 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 20_000;
export const MAX_IMPORT_COLUMNS = 200;

/** What a column can stand for. Each has a heading under `sheet.headings`. */
export const IMPORT_FIELDS = [
  'siteAddress',
  'dueDate',
  'reference',
  'contactName',
  'contactPhone',
  'secondContactName',
  'secondContactPhone',
  'accessNote',
  'description',
  'urgent',
  'assignee',
  'assigneeEmail',
  'nextVisitAt',
  'requiredItems',
  'status',
  'caseNo',
  'caseId',
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

/** What to offer after `not_utf8` or `wrong_encoding`. Each has a name under `sheet.encodings`. */
export const IMPORT_ENCODINGS = ['utf-8', 'big5', 'utf-16'] as const;
export type ImportEncoding = (typeof IMPORT_ENCODINGS)[number];

const encodingLabel = z.enum([...IMPORT_ENCODINGS, 'big5-hkscs', 'utf-16le', 'utf-16be']);
const importField = z.enum(IMPORT_FIELDS);

/** Strict, so that a misspelt `dryRun` is refused rather than taken as a confirmation. */
export const importQuerySchema = z.strictObject({
  dryRun: z.stringbool({ truthy: ['', '1', 'true'], falsy: ['0', 'false'] }).default(false),
  encoding: optionalParameter(z.string().toLowerCase().pipe(encodingLabel)),
});

export const importOptionsSchema = z.object({
  /** One of the reply's `sheets`. */
  sheet: z.string().optional(),
  /** The line that holds the headings, or 0 when there is none. */
  headingLine: z.int().min(0).max(MAX_IMPORT_ROWS).optional(),
  /** Corrections, by a column's `index`. Null leaves it unused. Columns of one field are joined. */
  columns: z.record(z.string().regex(/^\d+$/), importField.nullable()).optional(),
  /** For rows that have no due date. */
  defaultDueDate: calendarDate.optional(),
  /** Without it, one row with an error stops the whole import. */
  leaveOutErrors: z.boolean().optional(),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

export const SKIP_REASONS = [
  'closed',
  'known_case_no',
  'known_reference',
  'known_row',
  'repeated',
  'not_a_case',
] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

export const IMPORT_NOTICES = [
  'no_rows',
  'no_address_column',
  'headings_guessed',
  'no_due_date',
  'month_first',
  'day_first',
  'closed_rows',
  'own_numbers',
  'lines_above',
] as const;
export type ImportNotice = (typeof IMPORT_NOTICES)[number];

const importColumnSchema = z.object({
  /** Counts from 0. */
  index: z.number(),
  /** As a spreadsheet names it: A, B, C… */
  letter: z.string(),
  heading: z.string(),
  /** The column's first value. */
  sample: z.string(),
  /** Null for a column that is left unused. */
  field: importField.nullable(),
});
export type ImportColumn = z.infer<typeof importColumnSchema>;

const importedCaseSchema = caseSchema.pick({
  siteAddress: true,
  dueDate: true,
  reference: true,
  contactName: true,
  contactPhone: true,
  secondContactName: true,
  secondContactPhone: true,
  accessNote: true,
  description: true,
  urgent: true,
  nextVisitAt: true,
  requiredItems: true,
  assigneeId: true,
  assigneeName: true,
});

/** A row is skipped, has errors, or becomes a case: never two of these. */
const importRowSchema = z.object({
  /** The row's number in the spreadsheet. */
  line: z.number(),
  /** The fields as read. */
  case: importedCaseSchema.optional(),
  /** In place of `case` when a field cannot be read: the text of the row's filled cells. */
  cells: z.partialRecord(importField, z.string()).optional(),
  /** `field` is null for a fault of the whole row. */
  errors: z.array(z.object({ field: importField.nullable(), message: z.string() })),
  skip: z.object({ reason: z.enum(SKIP_REASONS), message: z.string() }).optional(),
});
export type ImportRow = z.infer<typeof importRowSchema>;

export const importReplySchema = z.object({
  /** A workbook's visible sheets, and the one that was read. Text has neither. */
  sheets: z.array(z.string()),
  sheet: z.string().nullable(),
  headingLine: z.number(),
  columns: z.array(importColumnSchema),
  rows: z.array(importRowSchema),
  /** What the preview says about the whole list, most pressing first. */
  notices: z.array(z.object({ code: z.enum(IMPORT_NOTICES), message: z.string() })),
  /** How many rows become cases, are skipped and have errors. */
  ready: z.number(),
  skipped: z.number(),
  invalid: z.number(),
  /** 0 in a dry run. */
  created: z.number(),
});
export type ImportReply = z.infer<typeof importReplySchema>;

export const SPREADSHEET_FORMATS = ['xlsx', 'csv'] as const;
export type SpreadsheetFormat = (typeof SPREADSHEET_FORMATS)[number];

export const SPREADSHEET_TYPES: Record<SpreadsheetFormat, string> = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
};

export const templateQuerySchema = z.object({
  format: z.enum(SPREADSHEET_FORMATS).default('xlsx'),
});

export const exportQuerySchema = caseFilterSchema.extend(templateQuerySchema.shape);
