import { sql } from 'kysely';
import type { Person } from '@contract/core/people';
import type { Signature } from '@contract/modules/cards/schemas';
import type { Context } from '@server/core/context';
import { lookUpPeople, personColumns } from '@server/core/people/people.queries';
import { isAnyOf } from '@server/platform/database/conditions';

/** How many people a list entry names before "and n more". */
export const namedPeople = 3;

/** With `from`, what it takes to draw a card. The query must name its letters `letters`. */
export const faceColumns = [
  'letters.design',
  'letters.occasion',
  'letters.artwork',
  'letters.message',
  'letters.value',
  'letters.fromId',
  sql<number>`(select count(signed_at) from card_signers where letter_id = letters.id)`.as('signatureCount'),
] as const;

/** Loads everyone that a page of rows names, in one query. */
export async function loadPeople(ctx: Context, companyId: string, ids: string[]): Promise<(id: string) => Person> {
  const people = new Map((await lookUpPeople(ctx, companyId, [...new Set(ids)])).map((person) => [person.id, person]));
  return (id) => people.get(id)!;
}

type Signer = Signature & { letterId: string; hasSigned: boolean };

/** Everyone invited to sign: first those who have, in the order in which they did. */
export async function listSigners(ctx: Context, letterIds: string[]): Promise<Signer[]> {
  const rows = await ctx.db
    .selectFrom('cardSigners')
    .innerJoin('users', 'users.id', 'cardSigners.userId')
    .select([...personColumns, 'letterId', 'note', 'signedAt'])
    .where(isAnyOf('letterId', letterIds))
    .orderBy('signedAt')
    .orderBy('users.displayName')
    .execute();
  return rows.map(({ letterId, note, signedAt, ...person }) => ({
    letterId,
    person,
    note,
    hasSigned: signedAt !== null,
  }));
}

/** The sender, and everyone invited to sign. */
export async function authorIds(ctx: Context, letterId: string): Promise<string[]> {
  const rows = await ctx.db
    .selectFrom('cardLetters')
    .select('fromId as id')
    .where('id', '=', letterId)
    .unionAll(ctx.db.selectFrom('cardSigners').select('userId as id').where('letterId', '=', letterId))
    .execute();
  return rows.map(({ id }) => id);
}
