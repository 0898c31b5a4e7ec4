import { sql } from 'kysely';
import type { Page, PageQuery } from '@contract/kit/fields';
import type { AppreciationCard, ReceivedCard, WallState } from '@contract/modules/cards/schemas';
import { found, type Caller } from '@server/core/caller';
import type { Context } from '@server/core/context';
import { mapPage, paginate } from '@server/platform/database/paginate';
import { selectReceived, selectSent } from './access';
import { faceColumns, listSigners, loadPeople } from './faces.queries';

const cardColumns = [
  ...faceColumns,
  'cards.id',
  'cards.letterId',
  'cards.toId',
  'cards.sentAt',
  'cards.readAt',
  'cards.thanks',
  sql<WallState>`case when cards.agreed_at is null then letters.wall else 'shown' end`.as('wall'),
] as const;

export async function listCards(
  ctx: Context,
  caller: Caller,
  { box, ...query }: PageQuery & { box: 'received' | 'sent' },
): Promise<Page<AppreciationCard>> {
  const cards = (box === 'sent' ? selectSent : selectReceived)(ctx, caller).select(cardColumns);
  const page = await paginate(cards, { by: ['cards.sentAt', 'cards.id'], direction: 'desc' }, query);
  const person = await loadPeople(
    ctx,
    caller.companyId,
    page.items.flatMap(({ fromId, toId }) => [fromId, toId]),
  );
  return mapPage(page, (card) => ({ ...card, from: person(card.fromId), to: person(card.toId) }));
}

/** One notification serves all recipients of a letter, so a letter's id leads each to their own copy. */
export const selectOwnCopy = (ctx: Context, caller: Caller, id: string) =>
  selectReceived(ctx, caller).where((eb) => eb.or([eb('cards.id', '=', id), eb('cards.letterId', '=', id)]));

export async function getReceivedCard(ctx: Context, caller: Caller, id: string): Promise<ReceivedCard> {
  const card = found(
    await selectOwnCopy(ctx, caller, id).select(cardColumns).select('cards.reportedAt').executeTakeFirst(),
  );
  const person = await loadPeople(ctx, caller.companyId, [card.fromId, card.toId]);
  return {
    ...card,
    from: person(card.fromId),
    to: person(card.toId),
    signatures: await listSigners(ctx, [card.letterId]),
    isReported: card.reportedAt !== null,
  };
}

export async function countWaiting(ctx: Context, caller: Caller): Promise<{ unopened: number; toSign: number }> {
  const count = ctx.db.fn.countAll<number>().as('count');
  const unopened = selectReceived(ctx, caller).where('cards.readAt', 'is', null).select(count);
  const toSign = ctx.db
    .selectFrom('cardSigners')
    .where('userId', '=', caller.id)
    .where('signedAt', 'is', null)
    .select(count);
  return ctx.db
    .selectNoFrom([sql<number>`${unopened}`.as('unopened'), sql<number>`${toSign}`.as('toSign')])
    .executeTakeFirstOrThrow();
}
