import pg from 'pg';
import { onServer } from '../../dev/postgres';

/** Cuts every connection to one scratch database, and refuses new ones until `meanwhile` ends. */
export const withoutDatabase = async (url, meanwhile) => {
  const name = new URL(url).pathname.slice(1);
  const run = (statement, values?) => onServer(client => client.query(statement, values));
  const allow = yes => run(`alter database ${pg.escapeIdentifier(name)} allow_connections ${yes}`);
  await allow(false);
  try {
    await run(
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = user',
      [name],
    );
    return await meanwhile();
  } finally {
    await allow(true);
  }
};
