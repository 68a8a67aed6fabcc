import { DEFAULT_MIGRATION_TABLE, Migrator, sql, type Migration } from 'kysely';
import pg from 'pg';
import { SetupError } from '../setupError';
import type { Database } from './connection';
import { MIGRATIONS } from './migrations';

const INSUFFICIENT_PRIVILEGE = '42501';

const toMigration = (statements: string): Migration => ({
  up: async db => void (await sql.raw(statements).execute(db)),
});

async function assertHoldsChinese(db: Database) {
  const { rows } = await sql`select where getdatabaseencoding() = 'UTF8'`.execute(db);
  if (rows.length > 0) return;
  throw new SetupError(
    'The database’s encoding is not UTF8. Create it with: createdb -E UTF8 -T template0 NAME',
  );
}

async function explain(db: Database, error: unknown) {
  if (error instanceof pg.DatabaseError) {
    if (error.code !== INSUFFICIENT_PRIVILEGE) return error;
    return new SetupError(`The role in DATABASE_URL must own the database: ${error.message}.`);
  }
  const { rows } = await sql<{ name: string }>`
    select name from ${sql.table(DEFAULT_MIGRATION_TABLE)}
    where name <> all(${Object.keys(MIGRATIONS)})`.execute(db);
  if (rows.length === 0) return error;
  return new SetupError(
    `The database is newer than this version of Tidemark: it has ${rows.map(row => row.name).join(', ')}. ` +
      'Run the newer version, or restore a backup from before the upgrade.',
  );
}

/** Kysely runs the pending migrations in one transaction, under an advisory lock. */
export async function migrate(db: Database): Promise<void> {
  await assertHoldsChinese(db);
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, statements]) => [name, toMigration(statements)]),
  );
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw await explain(db, error);
}
