import { CompiledQuery } from 'kysely';
import type { Database } from './connection';

/**
 * For the busiest statements. Their text is built once, and a row arrives as one JSON value,
 * which the driver reads much faster than it does many columns. Instants need `iso()`.
 */
export function queryJson<Row>(query: string) {
  const text = `select row_to_json(found) as row from (${query}) found`;
  return async (db: Database, ...values: unknown[]): Promise<Row | undefined> =>
    (await db.executeQuery<{ row: Row }>(CompiledQuery.raw(text, values))).rows[0]?.row;
}
