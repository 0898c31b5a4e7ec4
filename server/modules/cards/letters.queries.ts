import { sql, type InferResult, type SqlBool } from 'kysely';
import type { Person } from '@contract/core/people';
import type { Page, PageQuery } from '@contract/kit/fields';
import type { AppreciationCard, Letter, LetterDetail } from '@contract/modules/cards/schemas';
import { found, type Caller } from '@server/core/caller';
import type { Context } from '@server/core/context';
import { lookUpPeople, personColumns, selectPeople } from '@server/core/people/people.queries';
import { isAnyOf } from '@server/platform/database/conditions';
import { mapPage, paginate } from '@server/platform/database/paginate';
import { selectAuthored } from './access';
import { faceColumns, listSigners, loadPeople, namedPeople } from './faces.queries';

const selectLetters = (ctx: Context, caller: Caller) =>
  selectAuthored(ctx, caller)
    .select(faceColumns)
    .select(['letters.id', 'letters.deliverAt', 'letters.toGroups', 'letters.openedCount', 'letters.wall'])
    .select([
      'letters.clientId',
      'letters.shownAt',
      sql<Letter['status']>`letters.status`.as('status'),
      sql<string[]>`letters.recipient_ids[1:${sql.lit(namedPeople)}]`.as('namedIds'),
      sql<number>`jsonb_array_length(letters.chosen -> 'toIds')`.as('pickedCount'),
      sql<number>`cardinality(letters.recipient_ids)`.as('recipientCount'),
      sql<number>`(select count(*) from card_signers where letter_id = letters.id)`.as('invitedCount'),
      sql<string | null>`(select read_at from cards where id = letters.id)`.as('readAt'),
    ]);
type Row = InferResult<ReturnType<typeof selectLetters>>[number];

const peopleIn = (row: Row) => [row.fromId, ...row.namedIds];

function toLetter(row: Row, caller: Caller, person: (id: string) => Person): Letter {
  const isSender = row.fromId === caller.id;
  return {
    ...row,
    from: person(row.fromId),
    toId: row.namedIds[0]!,
    recipients: row.namedIds.map(person),
    sentAt: row.status === 'delivered' ? row.deliverAt : null,
    wall: row.shownAt ? 'shown' : row.wall,
    canEdit: isSender && row.status === 'scheduled',
    canCancel: isSender && row.status !== 'delivered',
    canSign: !isSender && row.status === 'scheduled',
    canOfferToWall: isSender && row.status !== 'undeliverable' && row.wall !== 'taken-down',
  };
}

export async function listLetters(
  ctx: Context,
  caller: Caller,
  { box, ...query }: PageQuery & { box: 'written' | 'to-sign' },
): Promise<Page<Letter>> {
  const isUnsigned = sql<SqlBool>`exists (select from card_signers where letter_id = letters.id and user_id = ${caller.id} and signed_at is null)`;
  const page = await paginate(
    selectLetters(ctx, caller).where((eb) => (box === 'to-sign' ? isUnsigned : eb.not(isUnsigned))),
    { by: ['letters.deliverAt', 'letters.id'], direction: box === 'to-sign' ? 'asc' : 'desc' },
    query,
  );
  const person = await loadPeople(ctx, caller.companyId, page.items.flatMap(peopleIn));
  return mapPage(page, (row) => toLetter(row, caller, person));
}

/** Those of these people who have left or do not have the module. */
export const listUnreachable = (ctx: Context, companyId: string, ids: string[]): Promise<Person[]> =>
  selectPeople(ctx, companyId)
    .select(personColumns)
    .where(isAnyOf('users.id', ids))
    .where(sql<SqlBool>`not 'cards' = any(users.modules)`)
    .execute();

export async function getLetter(ctx: Context, caller: Caller, id: string): Promise<LetterDetail> {
  const { companyId } = caller;
  const row = found(
    await selectLetters(ctx, caller)
      .select(['letters.missedIds', 'letters.chosen'])
      .select(sql<string[] | null>`case when status = 'scheduled' then recipient_ids end`.as('waitingIds'))
      .where('letters.id', '=', id)
      .executeTakeFirst(),
  );
  const { toIds, signerIds, signerGroups } = row.chosen;
  const chosenIds = row.waitingIds ? [...toIds, ...signerIds] : [];
  const person = await loadPeople(ctx, companyId, [...peopleIn(row), ...chosenIds]);
  const letter = toLetter(row, caller, person);
  const signers = await listSigners(ctx, [id]);
  return {
    ...letter,
    signatures: signers.filter(({ hasSigned }) => hasSigned),
    awaited: signers.flatMap((signer) => (letter.canEdit && !signer.hasSigned ? [signer.person] : [])),
    unreachable: await (row.waitingIds
      ? listUnreachable(ctx, companyId, row.waitingIds)
      : lookUpPeople(ctx, companyId, row.missedIds)),
    chosen: letter.canEdit ? { to: toIds.map(person), signers: signerIds.map(person), signerGroups } : null,
  };
}

export async function listCopies(
  ctx: Context,
  caller: Caller,
  letterId: string,
  query: PageQuery,
): Promise<Page<Pick<AppreciationCard, 'id' | 'to' | 'readAt' | 'thanks'>>> {
  found(await selectAuthored(ctx, caller).select('letters.id').where('letters.id', '=', letterId).executeTakeFirst());
  const copies = ctx.db.selectFrom('cards').select(['id', 'toId', 'readAt', 'thanks']).where('letterId', '=', letterId);
  const progress = sql`((thanks is not null)::int + (read_at is not null)::int)`;
  const page = await paginate(copies, { by: [progress, 'id'], direction: 'desc' }, query);
  const person = await loadPeople(
    ctx,
    caller.companyId,
    page.items.map(({ toId }) => toId),
  );
  return mapPage(page, (copy) => ({ ...copy, to: person(copy.toId) }));
}
