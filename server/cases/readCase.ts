import { CompiledQuery } from 'kysely';
import { mayRead } from '../../domain/access';
import { Refusal } from '../../domain/errors';
import type { Case } from '../../domain/schemas/case';
import type { Actor } from '../../domain/schemas/user';
import type { Database } from '../db/connection';
import { queryJson } from '../db/queryJson';
import { selectList } from '../db/selectList';
import { ASSIGNEE_COLUMNS, CASE_COLUMNS, COLLECTIONS, JOIN_ASSIGNEE } from './columns';

export type StoredCase = Case & { pastAssigneeIds: string[] };

const wholeCases = (columns: readonly string[], which: string) => `
  select ${selectList('cases', columns)}, ${ASSIGNEE_COLUMNS}, ${COLLECTIONS}
  from cases ${JOIN_ASSIGNEE} where cases.id = ${which}`;

const asText = (which: string) => `
  select "assigneeId", row_to_json(whole)::text as json from (
    ${wholeCases(CASE_COLUMNS, which)}) whole`;

const ONE_CASE = asText('$1');
const SEVERAL_CASES = asText('any($1)');

export const loadCase = queryJson<StoredCase>(
  wholeCases([...CASE_COLUMNS, 'pastAssigneeIds'], '$1'),
);

export async function holdCase(trx: Database, id: string): Promise<void> {
  await trx.selectFrom('cases').select('id').where('id', '=', id).forNoKeyUpdate().execute();
}

/** Takes the case's lock first: only a later statement sees what the last holder committed. */
export async function lockCase(trx: Database, id: string): Promise<StoredCase | undefined> {
  await holdCase(trx, id);
  return loadCase(trx, id);
}

async function readVisible(db: Database, actor: Actor, query: string, which: string | string[]) {
  const { rows } = await db.executeQuery<Pick<Case, 'assigneeId'> & { json: string }>(
    CompiledQuery.raw(query, [which]),
  );
  return rows.filter(row => mayRead(row, actor)).map(row => row.json);
}

/** A case that the actor may not read is "not found", exactly like one that does not exist. */
export async function readCaseJson(db: Database, actor: Actor, id: string): Promise<string> {
  const [json] = await readVisible(db, actor, ONE_CASE, id);
  if (!json) throw new Refusal('not_found');
  return json;
}

export const readCase = async (db: Database, actor: Actor, id: string): Promise<Case> =>
  JSON.parse(await readCaseJson(db, actor, id));

export const readCasesJson = async (db: Database, actor: Actor, ids: string[]): Promise<string> =>
  `[${(await readVisible(db, actor, SEVERAL_CASES, ids)).join()}]`;
