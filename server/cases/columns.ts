import { caseSchema, caseSummarySchema } from '../../domain/schemas/case';
import { checkInSchema } from '../../domain/schemas/checkIn';
import { historyEntrySchema } from '../../domain/schemas/history';
import { itemSchema } from '../../domain/schemas/item';
import { noteSchema } from '../../domain/schemas/note';
import { photoSchema } from '../../domain/schemas/photo';
import { selectList } from '../db/selectList';
import type { CaseCollection, Tables } from '../db/tables';

export interface ChildTable {
  collection: CaseCollection;
  table: keyof Tables;
  columns: readonly string[];
  /** The order that the rules keep the collection in. */
  order: string;
}

const child = (
  collection: CaseCollection,
  table: keyof Tables,
  schema: { shape: object },
  order: string,
): ChildTable => ({ collection, table, columns: Object.keys(schema.shape), order });

export const CHILD_TABLES = [
  child('checkIns', 'check_ins', checkInSchema, '"arrivedAt"'),
  child('items', 'items', itemSchema, '"recordedAt"'),
  child('photos', 'photos', photoSchema, '"takenAt"'),
  child('notes', 'notes', noteSchema, '"createdAt"'),
  child('history', 'history', historyEntrySchema, 'seq'),
];

/** The fields of a case that are columns of `cases`. */
export const CASE_COLUMNS = caseSchema
  .keyof()
  .exclude([
    'checkIns',
    'items',
    'photos',
    'notes',
    'history',
    'assigneeName',
    'assigneeActive',
  ]).options;

export const SUMMARY_COLUMNS = CASE_COLUMNS.filter(column => column in caseSummarySchema.shape);

export const ASSIGNEE_COLUMNS = 'users.name as "assigneeName", users.active as "assigneeActive"';
export const JOIN_ASSIGNEE = 'left join users on users.id = cases."assigneeId"';

/** A select list of a case's children, each collection as a JSON array. */
export const COLLECTIONS = CHILD_TABLES.map(
  ({ collection, table, columns, order }) => `
    (select coalesce(json_agg(child), '[]') from (
      select ${selectList(table, columns)} from ${table}
      where ${table}."caseId" = cases.id order by ${table}.${order}, ${table}.id
    ) child) as "${collection}"`,
).join(',');
