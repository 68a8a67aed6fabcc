import { Refusal } from '../../domain/errors';
import { problem } from '../../domain/problems';
import type { PasswordChange, User } from '../../domain/schemas/user';
import { claimReceipt, hasReceipt, type Writer } from '../db/receipts';
import type { Services } from '../services';
import { findByEmail } from '../users/accounts';
import { USER_COLUMNS } from '../users/columns';
import { hashPassword, isRightPassword } from './passwords';
import { endSessionsOf, startSession, type Session } from './sessions';
import { throttleGuess } from './throttle';

interface Guess {
  email: string;
  password: string;
  address: string;
}

async function accountFor(services: Services, guess: Guess) {
  const account = await findByEmail(services.db, guess.email);
  const isRight = await throttleGuess(services, guess, () =>
    isRightPassword(account?.passwordHash, guess.password),
  );
  return isRight ? account : undefined;
}

export async function signIn(services: Services, guess: Guess) {
  const account = await accountFor(services, guess);
  if (!account) throw new Refusal('wrong_credentials');

  return services.db.transaction().execute(async trx => {
    // Read again under a lock, so that a reset or deactivation cannot miss this session.
    const user = await trx
      .selectFrom('users')
      .select(USER_COLUMNS)
      .where('id', '=', account.id)
      .where('passwordHash', '=', account.passwordHash)
      .forShare()
      .executeTakeFirstOrThrow(() => new Refusal('wrong_credentials'));
    if (!user.active) throw new Refusal('account_disabled');
    return { ...(await startSession(trx, user.id, services.now())), user };
  });
}

async function accountToChange(
  services: Services,
  { email, mustChangePassword }: User,
  { newPassword, currentPassword }: PasswordChange,
  address: string,
) {
  const refuse = (fields: Record<string, string>) => new Refusal('invalid_input', { fields });
  if (mustChangePassword) {
    const account = await findByEmail(services.db, email);
    if (account && !(await isRightPassword(account.passwordHash, newPassword))) return account;
    throw refuse({ newPassword: problem('samePassword') });
  }
  if (currentPassword === undefined) throw refuse({ currentPassword: problem('required') });
  const account = await accountFor(services, { email, password: currentPassword, address });
  if (!account) throw refuse({ currentPassword: problem('wrongPassword') });
  return account;
}

const OPERATION = 'changePassword';

export async function changePassword(
  services: Services,
  session: Session,
  change: PasswordChange,
  { address, writer }: { address: string; writer: Writer },
): Promise<User> {
  // Looked up first: after a lost reply the "current" password is no longer current.
  if (await hasReceipt(services.db, writer, OPERATION)) return session.user;
  const account = await accountToChange(services, session.user, change, address);
  const passwordHash = await hashPassword(change.newPassword);
  return services.db.transaction().execute(async trx => {
    if (!(await claimReceipt(trx, writer, OPERATION))) {
      return { ...session.user, mustChangePassword: false };
    }
    const user = await trx
      .updateTable('users')
      .set({ passwordHash, mustChangePassword: false })
      .where('id', '=', session.user.id)
      // A reset that landed meanwhile stands.
      .where('passwordHash', '=', account.passwordHash)
      .returning(USER_COLUMNS)
      .executeTakeFirstOrThrow(() => new Refusal('session_expired'));
    await endSessionsOf(trx, user.id, services.now(), session.id);
    return user;
  });
}
