import { sql } from 'kysely';
import { Refusal } from '../../domain/errors';
import type { Actor } from '../../domain/schemas/user';
import type { Database } from './connection';

/** Who is writing, and the idempotency key that the request carries. */
export interface Writer {
  actor: Actor;
  key?: string;
}

/** The statement that records a key. It returns a row unless the key was there already. */
export const insertReceipt = ({ actor, key }: Writer, operation: string, onlyIf = sql`true`) =>
  sql`insert into receipts ("userId", key, operation)
    select ${actor.id}, ${key}, ${operation} where ${onlyIf} on conflict do nothing returning key`;

/**
 * Records the key in the transaction of its effect, so a refusal leaves no receipt.
 * Returns false for a replay. A replay that races the original waits here for its verdict.
 */
export async function claimReceipt(
  trx: Database,
  { actor, key }: Writer,
  operation: string,
): Promise<boolean> {
  if (key === undefined) return true;
  const { rows } = await insertReceipt({ actor, key }, operation).execute(trx);
  if (rows.length > 0) return true;
  if (!(await hasReceipt(trx, { actor, key }, operation))) throw new Refusal('key_reused');
  return false;
}

/** Whether the key has already been used for an operation that starts with this text. */
export async function hasReceipt(
  db: Database,
  { actor, key }: Writer,
  operation: string,
): Promise<boolean> {
  if (key === undefined) return false;
  const receipt = await db
    .selectFrom('receipts')
    .select('key')
    .where(eb => eb.and({ userId: actor.id, key }))
    .where('operation', '^@', operation)
    .executeTakeFirst();
  return receipt !== undefined;
}
