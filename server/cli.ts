import { randomUUID } from 'node:crypto';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { Refusal } from '../domain/errors';
import { calendarDate, email } from '../domain/schemas/fields';
import { newStaffSchema } from '../domain/schemas/user';
import { readDatabaseUrl } from './config';
import { connect, type Database } from './db/connection';
import { migrate } from './db/migrate';
import { describeRefusal } from './http/errorReplies';
import { parseInput } from './http/validation';
import { eraseOldCases } from './retention/erase';
import { runCommand } from './runCommand';
import { SetupError } from './setupError';
import { createAccount, findByEmail, resetPassword } from './users/accounts';

const USAGE = `Usage: npm run -s cli -- <command>

  create-admin --name NAME --email EMAIL
  reset-password --email EMAIL
  erase --closed-before YYYY-MM-DD [--confirm]`;

const OPTIONS = {
  name: { type: 'string' },
  email: { type: 'string' },
  'closed-before': { type: 'string' },
  confirm: { type: 'boolean' },
} as const;

const eraseSchema = z.object({
  'closed-before': calendarDate,
  confirm: z.boolean().default(false),
});

/** Yields the lines to print. */
type Command = (db: Database, options: unknown) => AsyncIterable<string>;

const COMMANDS: Record<string, Command> = {
  async *'create-admin'(db, options) {
    const fields = parseInput(newStaffSchema.omit({ id: true, role: true }), options);
    const staff = { ...fields, id: randomUUID(), role: 'admin' } as const;
    const { temporaryPassword } = await createAccount(db, staff, Date.now());
    yield `Created ${fields.email}. Sign in with this temporary password:\n${temporaryPassword}`;
  },

  async *'reset-password'(db, options) {
    const address = parseInput(z.object({ email }), options).email;
    const user = await findByEmail(db, address);
    if (!user) throw new SetupError(`No account has the e-mail ${address}.`);
    const password = await db.transaction().execute(trx => resetPassword(trx, user.id, Date.now()));
    yield `Reset ${address}. Sign in with this temporary password:\n${password}`;
  },

  erase(db, options) {
    const { 'closed-before': date, confirm } = parseInput(eraseSchema, options);
    return eraseOldCases(db, date, confirm);
  },
};

runCommand(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    strict: false,
    options: OPTIONS,
  });
  const name = positionals.join(' ');
  const command = Object.hasOwn(COMMANDS, name) && COMMANDS[name];
  if (!command) throw new SetupError(USAGE);

  const db = await connect(readDatabaseUrl(process.env));
  try {
    await migrate(db);
    for await (const line of command(db, values)) console.log(line);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const { message, fields = {} } = describeRefusal(error, 'en');
    const lines = Object.entries(fields).map(([field, problem]) => `--${field}: ${problem}.`);
    throw new SetupError(lines.join('\n') || message);
  } finally {
    await db.destroy();
  }
});
