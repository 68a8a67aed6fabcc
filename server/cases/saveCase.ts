import { sql, type RawBuilder } from 'kysely';
import type { Outcome } from '../../domain/changes/applyChange';
import type { Case } from '../../domain/schemas/case';
import { searchTextOf } from '../../domain/search';
import type { Database } from '../db/connection';
import { insertAlerts } from '../notifications/insertAlerts';
import { recordDeletion } from '../photos/deletedFiles';
import { CASE_COLUMNS, CHILD_TABLES, quoted, type ChildTable } from './columns';
import type { StoredCase } from './readCase';

type Statement = RawBuilder<unknown>;

const rowsOf = (table: string, rows: readonly object[]) =>
  sql`json_populate_recordset(null::${sql.raw(table)}, ${JSON.stringify(rows)})`;

function insertRows(table: string, columns: readonly string[], rows: readonly object[]) {
  const list = quoted(columns);
  return sql`${sql.raw(`insert into ${table} (${list}) select ${list}`)} from ${rowsOf(table, rows)}`;
}

function updateRows(
  table: string,
  columns: readonly string[],
  rows: readonly object[],
  which: Statement,
) {
  const update = `update ${table} set (${quoted(columns)}) = row(${quoted(columns, 'changed.')})`;
  return sql`${sql.raw(update)} from ${rowsOf(table, rows)} changed where ${which}`;
}

/** The rules keep unchanged records as the same objects, so identity tells what to write. */
function* childStatements({ collection, table, columns }: ChildTable, before: Case, after: Case) {
  if (before[collection] === after[collection]) return;
  const gone = new Map<string, object>(before[collection].map(row => [row.id, row]));
  const added = [];
  const changed = [];
  for (const row of after[collection]) {
    if (!gone.has(row.id)) added.push(row);
    else if (gone.get(row.id) !== row) changed.push(row);
    gone.delete(row.id);
  }
  const name = sql.raw(table);
  const inCase = sql`${name}."caseId" = ${after.id}`;
  if (added.length > 0) yield insertRows(table, columns, added);
  if (changed.length > 0) {
    yield updateRows(table, columns, changed, sql`${inCase} and ${name}.id = changed.id`);
  }
  if (gone.size > 0)
    yield sql`delete from ${name} where ${inCase} and id = any(${[...gone.keys()]})`;
}

function* changeStatements(before: StoredCase, after: Case) {
  const changed: Record<string, unknown> = {};
  for (const column of CASE_COLUMNS) {
    if (before[column] !== after[column]) changed[column] = after[column];
  }
  if (before.editedAt !== after.editedAt) changed.searchText = searchTextOf(after);
  if (before.assigneeId !== null && before.assigneeId !== after.assigneeId) {
    changed.pastAssigneeIds = [...new Set([...before.pastAssigneeIds, before.assigneeId])];
  }
  yield updateRows('cases', Object.keys(changed), [changed], sql`cases.id = ${after.id}`);

  for (const table of CHILD_TABLES) yield* childStatements(table, before, after);

  const keptKeys = new Set(after.photos.map(photo => photo.objectKey));
  for (const { objectKey } of before.photos) {
    if (!keptKeys.has(objectKey)) yield recordDeletion(objectKey, after.updatedAt);
  }
}

/** One round trip, however many tables a change touches. */
async function runTogether(trx: Database, statements: Statement[]) {
  const steps = statements.map((each, index) => sql`${sql.raw(`step${index}`)} as (${each})`);
  await sql`with ${sql.join(steps)} select`.execute(trx);
}

export const saveChangedCase = (trx: Database, before: StoredCase, outcome: Outcome) =>
  runTogether(trx, [...changeStatements(before, outcome.case), ...insertAlerts([outcome])]);

export function saveNewCases(trx: Database, outcomes: Outcome[]): Promise<void> {
  const rows = outcomes.map(({ case: record }) => ({
    ...record,
    history: undefined,
    searchText: searchTextOf(record),
  }));
  const children = CHILD_TABLES.flatMap(({ collection, table, columns }) => {
    const records = outcomes.flatMap<object>(outcome => outcome.case[collection]);
    return records.length > 0 ? [insertRows(table, columns, records)] : [];
  });
  return runTogether(trx, [
    insertRows('cases', [...CASE_COLUMNS, 'searchText'], rows),
    ...children,
    ...insertAlerts(outcomes),
  ]);
}
