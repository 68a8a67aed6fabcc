import { hash } from 'node:crypto';
import { sql } from 'kysely';
import { DAY, toInstant } from '../../domain/dates';
import { Refusal } from '../../domain/errors';
import type { Services } from '../services';

const FREE_FAILURES = 5;
const LONGEST_WAIT_S = 60;

/**
 * Slows password guesses for one e-mail from one address: after five failures each further try
 * waits twice as long, up to a minute. Nobody can lock another person out.
 */
export async function throttleGuess(
  { db, now }: Services,
  guesser: { email: string; address: string },
  isRight: () => Promise<boolean>,
): Promise<boolean> {
  const key = hash('sha256', `${guesser.email} ${guesser.address}`, 'buffer');
  const assertNotWaiting = async () => {
    const waiting = await db
      .selectFrom('sign_in_failures')
      .select('key')
      .where('key', '=', key)
      .where('retryAt', '>', toInstant(now()))
      .where('failures', '>=', FREE_FAILURES)
      .executeTakeFirst();
    if (waiting) throw new Refusal('too_many_requests');
  };

  await assertNotWaiting();
  // Both outcomes look at the wait again, so guesses sent all at once learn nothing more.
  if (await isRight()) {
    await assertNotWaiting();
    await db.deleteFrom('sign_in_failures').where('key', '=', key).execute();
    return true;
  }
  const { rows } = await sql`
    insert into sign_in_failures as past values (${key}, 1, ${toInstant(now())})
    on conflict (key) do update set
      failures = past.failures + 1,
      "retryAt" = excluded."retryAt" + interval '1 second' *
        least(${LONGEST_WAIT_S}::int, 2 ^ least(past.failures + 1 - ${FREE_FAILURES}, 10))
    where past.failures < ${FREE_FAILURES} or past."retryAt" <= excluded."retryAt"
    returning key`.execute(db);
  if (rows.length === 0) throw new Refusal('too_many_requests');
  return false;
}

export async function forgetOldFailures({ db, now }: Services): Promise<void> {
  await db
    .deleteFrom('sign_in_failures')
    .where('retryAt', '<', toInstant(now() - DAY))
    .execute();
}
