import { sql } from 'kysely';
import { toInstant } from '../../domain/dates';
import { Refusal } from '../../domain/errors';
import { problem } from '../../domain/problems';
import type { Actor, NewStaff, StaffEdit, StaffMember, User } from '../../domain/schemas/user';
import { assertStaffEditAllowed } from '../../domain/staff';
import { hashPassword, newTemporaryPassword } from '../auth/passwords';
import { endSessionsOf } from '../auth/sessions';
import { IS_OPEN } from '../cases/filters';
import { violates, type Database } from '../db/connection';
import { USER_COLUMNS } from './columns';

const notFound = () => new Refusal('not_found');

function refuseDuplicate(error: unknown): never {
  if (violates(error, 'users_pkey')) throw new Refusal('already_exists');
  if (violates(error, 'users_email_key')) {
    throw new Refusal('email_taken', { fields: { email: problem('emailTaken') } });
  }
  throw error;
}

const selectStaff = (db: Database) =>
  db
    .selectFrom('users')
    .select(USER_COLUMNS)
    .select(
      sql<number>`(select count(*) from cases where "assigneeId" = users.id and ${IS_OPEN})`.as(
        'openCases',
      ),
    );

export const listStaff = (db: Database): Promise<StaffMember[]> =>
  selectStaff(db)
    .orderBy('active', 'desc')
    .orderBy(sql`lower(name) collate "C"`)
    .orderBy('id')
    .execute();

export const readStaffMember = (db: Database, id: string): Promise<StaffMember> =>
  selectStaff(db).where('id', '=', id).executeTakeFirstOrThrow(notFound);

export const findByEmail = (db: Database, email: string) =>
  db
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();

/** Holds the user's role and state steady until the transaction ends. */
export const holdUser = (trx: Database, id: string): Promise<User | undefined> =>
  trx.selectFrom('users').select(USER_COLUMNS).where('id', '=', id).forShare().executeTakeFirst();

async function temporaryCredentials() {
  const temporaryPassword = newTemporaryPassword();
  const columns = { passwordHash: await hashPassword(temporaryPassword), mustChangePassword: true };
  return { temporaryPassword, columns };
}

export async function createAccount(db: Database, staff: NewStaff, now: number) {
  const { temporaryPassword, columns } = await temporaryCredentials();
  const user = await db
    .insertInto('users')
    .values({ ...staff, ...columns, active: true, createdAt: toInstant(now) })
    .returning(USER_COLUMNS)
    .executeTakeFirstOrThrow()
    .catch(refuseDuplicate);
  return { user, temporaryPassword };
}

export async function resetPassword(trx: Database, id: string, now: number): Promise<string> {
  const { temporaryPassword, columns } = await temporaryCredentials();
  await trx
    .updateTable('users')
    .set({ ...columns, pushToken: null })
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
  await endSessionsOf(trx, id, now);
  return temporaryPassword;
}

export async function editAccount(
  trx: Database,
  actor: Actor,
  id: string,
  edit: StaffEdit,
  now: number,
): Promise<User> {
  // One staff edit at a time, or two administrators could each deactivate the other.
  await sql`select pg_advisory_xact_lock(hashtext('tidemark staff'))`.execute(trx);
  // Waits for any assignment under way, so that the open cases counted next are all of them.
  await trx.selectFrom('users').select('id').where('id', '=', id).forNoKeyUpdate().execute();

  const target = await readStaffMember(trx, id);
  const otherAdmins = await trx
    .selectFrom('users')
    .select('id')
    .where(eb => eb.and({ role: 'admin', active: true }))
    .where('id', '<>', id)
    .execute();
  assertStaffEditAllowed(target, edit, actor, otherAdmins.length);

  const deactivates = edit.active === false;
  if (deactivates) await endSessionsOf(trx, id, now);
  return trx
    .updateTable('users')
    .set({ active: target.active, ...edit, ...(deactivates && { pushToken: null }) })
    .where('id', '=', id)
    .returning(USER_COLUMNS)
    .executeTakeFirstOrThrow()
    .catch(refuseDuplicate);
}

export async function setPushToken(
  db: Database,
  id: string,
  pushToken: string | null,
): Promise<void> {
  await db.updateTable('users').set({ pushToken }).where('id', '=', id).execute();
}
