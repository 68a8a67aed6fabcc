import { Migrator, sql, type Migration } from 'kysely';
import type { Database } from './connection';
import { MIGRATIONS } from './migrations';

const toMigration = (statements: string): Migration => ({
  up: async db => void (await sql.raw(statements).execute(db)),
});

/** Kysely runs the pending migrations in one transaction, under an advisory lock. */
export async function migrate(db: Database): Promise<void> {
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, statements]) => [name, toMigration(statements)]),
  );
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
