import { CompiledQuery } from 'kysely';
import { mayRead } from '../../domain/access';
import { Refusal } from '../../domain/errors';
import type { Case } from '../../domain/schemas/case';
import type { Actor } from '../../domain/schemas/user';
import type { Database } from '../db/connection';
import {
  ASSIGNEE_COLUMNS,
  CASE_COLUMNS,
  CHILD_TABLES,
  JOIN_ASSIGNEE,
  selectList,
  type ChildTable,
} from './columns';

export type StoredCase = Case & { pastAssigneeIds: string[] };

const collectionOf = ({ collection, table, columns, order }: ChildTable) => `
  (select coalesce(json_agg(child), '[]') from (
    select ${selectList(table, columns)} from ${table}
    where ${table}."caseId" = cases.id order by ${table}.${order}, ${table}.id
  ) child) as "${collection}"`;

const WHOLE_CASES = `
  select ${selectList('cases', [...CASE_COLUMNS, 'pastAssigneeIds'])}, ${ASSIGNEE_COLUMNS},
    ${CHILD_TABLES.map(collectionOf).join(',')}
  from cases ${JOIN_ASSIGNEE}`;

const ONE_CASE = `${WHOLE_CASES} where cases.id = $1`;
const SEVERAL_CASES = `${WHOLE_CASES} where cases.id = any($1)`;

const select = async (db: Database, query: string, parameter: unknown) =>
  (await db.executeQuery<StoredCase>(CompiledQuery.raw(query, [parameter]))).rows;

/** Takes the case's lock first: only a later statement sees what the last holder committed. */
export async function lockCase(trx: Database, id: string): Promise<StoredCase | undefined> {
  await trx.selectFrom('cases').select('id').where('id', '=', id).forNoKeyUpdate().execute();
  return (await select(trx, ONE_CASE, id))[0];
}

/** A case that the actor may not read is "not found", exactly like one that does not exist. */
export async function readCase(db: Database, actor: Actor, id: string): Promise<Case> {
  const [record] = await select(db, ONE_CASE, id);
  if (!record || !mayRead(record, actor)) throw new Refusal('not_found');
  return record;
}

export const readCases = async (db: Database, actor: Actor, ids: string[]): Promise<Case[]> =>
  (await select(db, SEVERAL_CASES, ids)).filter(record => mayRead(record, actor));
