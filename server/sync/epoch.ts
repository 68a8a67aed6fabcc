import { sql } from 'kysely';

// Restoring a dump makes the tables anew, and a recovery or failover starts a new timeline.
export const EPOCH = sql<string>`md5(concat_ws(' ',
  (pg_control_system()).system_identifier,
  (pg_control_checkpoint()).timeline_id,
  'cases'::regclass::oid))`;
