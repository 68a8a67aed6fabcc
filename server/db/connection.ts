import { userInfo } from 'node:os';
import { Kysely, PostgresDialect, type PostgresPool, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { SECOND, toInstant } from '../../domain/dates';
import { SetupError } from '../config';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;

const POOL_SIZE = 10;
const MAX_PREPARED_STATEMENTS = 500;

// pg looks only at $USER, which services and containers often lack; psql asks the system.
pg.defaults.user ??= userInfo().username;

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.DATE, String);
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, toInstant);

export const clientOptions = (connectionString: string): pg.ClientConfig => ({
  connectionString,
  types,
  application_name: 'tidemark',
  connectionTimeoutMillis: 5 * SECOND,
  keepAlive: true,
});

export function unreachable(connectionString: string, error: unknown): SetupError {
  const { message, code } = error as NodeJS.ErrnoException;
  const { host, port, user } = new pg.Client(connectionString);
  return new SetupError(
    `Cannot use PostgreSQL at ${host}:${port} as "${user}": ${message || code}. ` +
      'Start it, or set DATABASE_URL to postgres://user:password@host:port/database.',
  );
}

/** Names each statement, so that a connection plans it once. Kysely alone prepares none. */
function withPreparedStatements(pool: pg.Pool): PostgresPool {
  const names = new Map<string, string>();
  const nameOf = (text: string) => {
    if (!names.has(text) && names.size < MAX_PREPARED_STATEMENTS) names.set(text, `s${names.size}`);
    return names.get(text);
  };
  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]) =>
        client.query({ text, values, name: values.length > 0 ? nameOf(text) : undefined });
      return { query, release: () => client.release() } as unknown as PostgresPoolClient;
    },
  };
}

export async function connect(connectionString: string): Promise<Database> {
  const pool = new pg.Pool({ ...clientOptions(connectionString), max: POOL_SIZE });
  // A cut connection fails its own query and leaves the pool. Unheard, it would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', client => client.on('error', () => undefined));
  await pool.query('select').catch(error => Promise.reject(unreachable(connectionString, error)));
  return new Kysely({ dialect: new PostgresDialect({ pool: withPreparedStatements(pool) }) });
}

export const violates = (error: unknown, constraint: string): boolean =>
  error instanceof pg.DatabaseError && error.constraint === constraint;
