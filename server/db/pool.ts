import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { Outage } from '../outage';

const MAX_PREPARED_STATEMENTS = 500;

// A lost connection, a deadlock, a full disk, a shutdown, a disk fault, a standby, an idle limit.
const PASSING_TROUBLE = /^(08|40|53|57|58|25006|25P03)/;

const isFaultOfStatement = (error: unknown) =>
  error instanceof pg.DatabaseError && !PASSING_TROUBLE.test(error.code ?? '');

function throwOutage(error: unknown): never {
  throw new Outage('database', error);
}

/**
 * The pool as Kysely uses it. It names each statement, so that a connection plans it once, and
 * tells a database that is away from a statement that is wrong.
 */
export function poolForKysely(pool: pg.Pool): PostgresPool {
  const names = new Map<string, string>();
  const nameOf = (text: string) => {
    if (!names.has(text) && names.size < MAX_PREPARED_STATEMENTS) names.set(text, `s${names.size}`);
    return names.get(text);
  };
  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect().catch(throwOutage);
      let trouble: unknown;
      async function query(text: string, values: unknown[]) {
        // Its state is unknown, so it runs nothing more. Closing it rolls its transaction back.
        if (trouble) throwOutage(trouble);
        try {
          const name = values.length > 0 ? nameOf(text) : undefined;
          return await client.query({ text, values, name });
        } catch (error) {
          if (isFaultOfStatement(error)) throw error;
          trouble = error;
          throwOutage(error);
        }
      }
      const release = (discard = false) => client.release(discard || trouble !== undefined);
      return { query, release } as unknown as PostgresPoolClient;
    },
  };
}
