import { sql } from 'kysely';
import { createScratchDatabase } from '../../../dev/postgres';
import { connect } from '../../../server/db/connection';
import { launchServer } from '../../support/installation';

const EMPTY_EVERY_TABLE = sql`
  truncate users, case_counters, open_counts, sign_in_failures, company cascade;
  insert into company default values`;

/** The built server in a process of its own, on a throw-away database. */
export async function startProductionServer(folder) {
  const database = await createScratchDatabase();
  const settings = { DATABASE_URL: database.url, MEDIA_DIR: database.name, PORT: '0' };
  const { url, stop } = await launchServer(folder, settings);
  const db = await connect(database.url);
  return {
    url,
    now: Date.now,
    services: { db },
    empty: () => EMPTY_EVERY_TABLE.execute(db),
    stop: () => Promise.all([stop('SIGKILL'), db.destroy()]).then(database.drop),
  };
}
