import { randomInt, randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

// No 0, o, 1, i or l: the password is read aloud or copied by eye.
const ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';

export function newTemporaryPassword(): string {
  const group = () =>
    Array.from({ length: 4 }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
  return [group(), group(), group()].join('-');
}

// A Chinese keyboard may type the same password in full-width letters.
const normalise = (password: string) => password.normalize('NFKC');

/** argon2id, which is the library's default, with a fresh salt. */
export const hashPassword = (password: string): Promise<string> => hash(normalise(password));

let decoyHash: Promise<string> | undefined;

/** Takes as long without a hash as with one, so that timing does not reveal who has an account. */
export async function isRightPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  decoyHash ??= hashPassword(randomUUID());
  return verify(passwordHash ?? (await decoyHash), normalise(password));
}
