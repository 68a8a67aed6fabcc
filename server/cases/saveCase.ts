import { sql, type RawBuilder } from 'kysely';
import type { Outcome } from '../../domain/changes/applyChange';
import type { Case } from '../../domain/schemas/case';
import { searchTextOf } from '../../domain/search';
import type { Database } from '../db/connection';
import { insertReceipt, type Writer } from '../db/receipts';
import { quoted } from '../db/selectList';
import { insertAlerts } from '../notifications/insertAlerts';
import { recordDeletion } from '../photos/deletedFiles';
import { CASE_COLUMNS, CHILD_TABLES, type ChildTable } from './columns';
import type { Condition } from './filters';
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
function* childStatements(
  { collection, table, columns }: ChildTable,
  before: Case,
  after: Case,
  onlyIf: Condition,
) {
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
  const inCase = sql`${name}."caseId" = ${after.id} and ${onlyIf}`;
  if (added.length > 0) yield sql`${insertRows(table, columns, added)} where ${onlyIf}`;
  if (changed.length > 0) {
    yield updateRows(table, columns, changed, sql`${inCase} and ${name}.id = changed.id`);
  }
  if (gone.size > 0)
    yield sql`delete from ${name} where ${inCase} and id = any(${[...gone.keys()]})`;
}

function* changeStatements(before: StoredCase, outcome: Outcome, onlyIf: Condition) {
  const after = outcome.case;
  const changed: Record<string, unknown> = {};
  for (const column of CASE_COLUMNS) {
    if (before[column] !== after[column]) changed[column] = after[column];
  }
  if (before.editedAt !== after.editedAt) changed.searchText = searchTextOf(after);
  if (before.assigneeId !== null && before.assigneeId !== after.assigneeId) {
    changed.pastAssigneeIds = [...new Set([...before.pastAssigneeIds, before.assigneeId])];
  }
  yield updateRows(
    'cases',
    Object.keys(changed),
    [changed],
    sql`cases.id = ${after.id} and ${onlyIf}`,
  );

  for (const table of CHILD_TABLES) yield* childStatements(table, before, after, onlyIf);

  const keptKeys = new Set(after.photos.map(photo => photo.objectKey));
  for (const { objectKey } of before.photos) {
    if (!keptKeys.has(objectKey)) yield recordDeletion(objectKey, after.updatedAt, onlyIf);
  }
  yield* insertAlerts([outcome], onlyIf);
}

const asSteps = (statements: Statement[]) =>
  statements.map((each, index) => sql`${sql.raw(`step${index}`)} as (${each})`);

/** One round trip, however many tables a change touches. */
async function runTogether(trx: Database, statements: Statement[]) {
  await sql`with ${sql.join(asSteps(statements))} select`.execute(trx);
}

/** For a case that the transaction has locked. */
export const saveChangedCase = (trx: Database, before: StoredCase, outcome: Outcome) =>
  runTogether(trx, [...changeStatements(before, outcome, sql`true`)]);

/**
 * For a case that was read without its lock. One statement saves the change with its receipt, or
 * nothing at all if the case has moved on, is locked, or the key has been used. Says which.
 */
export async function saveIfUncontested(
  db: Database,
  before: StoredCase,
  outcome: Outcome,
  { writer, operation }: { writer: Writer; operation: string },
): Promise<boolean> {
  const steps = [
    sql`unmoved as (select from cases where id = ${before.id} and rev = ${before.rev}
      for no key update skip locked)`,
    writer.key === undefined
      ? sql`claimed as (table unmoved)`
      : sql`claimed as (${insertReceipt(writer, operation, sql`exists (table unmoved)`)})`,
    ...asSteps([...changeStatements(before, outcome, sql`exists (table claimed)`)]),
  ];
  const { rows } = await sql`with ${sql.join(steps)} select from claimed`.execute(db);
  return rows.length > 0;
}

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
