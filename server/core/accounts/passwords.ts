import { randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';
import { refuse } from '@contract/core/refusals';

const argon2idCost = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };
const maxWaiting = 1_000;

// More than two at once would fill the thread pool that file access shares.
const hashing = pLimit(2);

export const hashPassword = (password: string): Promise<string> =>
  hashing(() => hash(password.normalize('NFKC'), argon2idCost));

/** Without a stored hash it does the same work, so that the time does not tell who has an account. */
export async function verifyPassword(storedHash: string | undefined, password: string): Promise<boolean> {
  if (hashing.pendingCount > maxWaiting) throw refuse('too-fast');
  if (storedHash) return hashing(() => verify(storedHash, password.normalize('NFKC')));
  await hashPassword(password);
  return false;
}

// Nothing that can be misread on a printed letter.
const alphabet = 'abcdefghjkmnpqrstuvwxyz23456789';
const randomBlock = () => Array.from({ length: 4 }, () => alphabet[randomInt(alphabet.length)]).join('');

export interface IssuedPassword {
  password: string;
  passwordHash: string;
}

/** About 59 bits, such as `k7mp-2xqa-h9tw`. Call it before a transaction, not inside: hashing takes time. */
export async function issuePassword(): Promise<IssuedPassword> {
  const password = [randomBlock(), randomBlock(), randomBlock()].join('-');
  return { password, passwordHash: await hashPassword(password) };
}
