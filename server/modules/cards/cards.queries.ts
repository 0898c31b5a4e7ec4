import { sql, type InferResult } from 'kysely';
import type { Page, PageQuery } from '@contract/kit/fields';
import type { AppreciationCard, WallState } from '@contract/modules/cards/schemas';
import { found, type Caller } from '@server/core/caller';
import type { Context } from '@server/core/context';
import { paginate } from '@server/platform/database/paginate';
import { selectReceived, selectSent } from './access';
import { faceColumns, listSigners, loadPeople } from './faces.queries';

const withCardColumns = (cards: ReturnType<typeof selectReceived>) =>
  cards
    .select(faceColumns)
    .select([
      'cards.id',
      'cards.letterId',
      'cards.toId',
      'cards.sentAt',
      'cards.readAt',
      'cards.thanks',
      'cards.reportedAt',
    ])
    .select(sql<WallState>`case when cards.agreed_at is null then letters.wall else 'shown' end`.as('wall'));

async function toCards(
  ctx: Context,
  caller: Caller,
  rows: InferResult<ReturnType<typeof withCardColumns>>,
): Promise<AppreciationCard[]> {
  const person = await loadPeople(
    ctx,
    caller.companyId,
    rows.flatMap(({ fromId, toId }) => [fromId, toId]),
  );
  const signedIds = rows.flatMap((row) => (row.toId === caller.id && row.signatureCount > 0 ? [row.letterId] : []));
  const signatures = signedIds.length > 0 ? await listSigners(ctx, signedIds) : [];
  return rows.map((row) => ({
    ...row,
    from: person(row.fromId),
    to: person(row.toId),
    signatures: signatures.filter(({ letterId }) => letterId === row.letterId),
    isReported: row.toId === caller.id && row.reportedAt !== null,
  }));
}

export async function listCards(
  ctx: Context,
  caller: Caller,
  { box, ...query }: PageQuery & { box: 'received' | 'sent' },
): Promise<Page<AppreciationCard>> {
  const cards = withCardColumns((box === 'sent' ? selectSent : selectReceived)(ctx, caller));
  const page = await paginate(cards, { by: ['cards.sentAt', 'cards.id'], direction: 'desc' }, query);
  return { ...page, items: await toCards(ctx, caller, page.items) };
}

/** One notification serves all recipients of a letter, so a letter's id leads each to their own copy. */
export const selectOwnCopy = (ctx: Context, caller: Caller, id: string) =>
  selectReceived(ctx, caller).where((eb) => eb.or([eb('cards.id', '=', id), eb('cards.letterId', '=', id)]));

export async function getReceivedCard(ctx: Context, caller: Caller, id: string): Promise<AppreciationCard> {
  const [card] = await toCards(ctx, caller, await withCardColumns(selectOwnCopy(ctx, caller, id)).execute());
  return found(card);
}
