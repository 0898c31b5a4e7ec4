import { randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

const chosenCost = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };
// An issued password is random and expires, so no guessing reaches it in time even at a fortieth of the work.
// That lets an import issue 20,000 in seconds.
const issuedCost = { memoryCost: 1024, timeCost: 1, parallelism: 1 };

// More than two at once would fill the thread pool that file access shares.
const hashing = pLimit(2);

export const hashPassword = (password: string): Promise<string> =>
  hashing(() => hash(password.normalize('NFKC'), chosenCost));

/** It always works once at each cost, so that the time tells neither who has an account nor who has used it. */
export async function verifyPassword(storedHash: string | undefined, password: string): Promise<boolean> {
  const typed = password.normalize('NFKC');
  const storedCost = storedHash && (storedHash.includes(`$m=${issuedCost.memoryCost},`) ? issuedCost : chosenCost);
  return hashing(async () => {
    for (const cost of [chosenCost, issuedCost]) if (cost !== storedCost) await hash(typed, cost);
    return storedHash !== undefined && verify(storedHash, typed);
  });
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
  return { password, passwordHash: await hashing(() => hash(password, issuedCost)) };
}

/** One after another, so that a sign-in never waits behind them. */
export async function issuePasswords(count: number): Promise<IssuedPassword[]> {
  const issued: IssuedPassword[] = [];
  while (issued.length < count) issued.push(await issuePassword());
  return issued;
}
