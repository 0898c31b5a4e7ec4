import { sql, type InferResult } from 'kysely';
import type { Page, PageQuery } from '@contract/kit/fields';
import { refuseCard } from '@contract/modules/cards/refusals';
import type { LetterDetail, WallCard } from '@contract/modules/cards/schemas';
import { announceChange } from '@server/core/announce';
import { recordAction } from '@server/core/audit/audit';
import { found, type Caller } from '@server/core/caller';
import { transact, type Context } from '@server/core/context';
import { audienceIds } from '@server/core/people/people.queries';
import { timestamp } from '@server/platform/clock';
import { paginate } from '@server/platform/database/paginate';
import { readCardOptions, selectCompanyLetters, selectOnWall } from './access';
import { authorIds, faceColumns, loadPeople, namedPeople } from './faces.queries';
import { getLetter } from './letters.queries';
import { lockLetter, requireSender } from './letters.service';
import type { LetterRow } from './tables';

export async function requireWall(ctx: Context, companyId: string): Promise<void> {
  if (!(await readCardOptions(ctx, companyId)).wall) throw refuseCard('card-wall-off');
}

const agreed = sql`from cards where letter_id = letters.id and agreed_at is not null`;
const applause = sql`from card_applause where letter_id = letters.id`;

/** A letter shows once, naming only the recipients who agreed. The signers' notes stay private. */
const selectWallCards = (ctx: Context, caller: Caller) =>
  selectOnWall(ctx, caller)
    .select(faceColumns)
    .select([
      'letters.id',
      sql<string>`letters.shown_at`.as('shownAt'),
      sql<string[]>`array(select to_id ${agreed} order by agreed_at limit ${sql.lit(namedPeople)})`.as('namedIds'),
      sql<number>`(select count(*) ${agreed})`.as('recipientCount'),
      sql<boolean>`letters.from_id = ${caller.id} or exists (select ${agreed} and to_id = ${caller.id})`.as(
        'canTakeDown',
      ),
      sql<number>`(select count(*) ${applause})`.as('applauseCount'),
      // Without `offset 0`, the planner may read all applause to find the caller's.
      sql<boolean>`exists (select ${applause} and user_id = ${caller.id} offset 0)`.as('hasApplauded'),
    ]);

async function toWallCards(
  ctx: Context,
  companyId: string,
  rows: InferResult<ReturnType<typeof selectWallCards>>,
): Promise<WallCard[]> {
  const person = await loadPeople(
    ctx,
    companyId,
    rows.flatMap((row) => [row.fromId, ...row.namedIds]),
  );
  return rows.map((row) => ({ ...row, from: person(row.fromId), recipients: row.namedIds.map(person) }));
}

export async function listWall(ctx: Context, caller: Caller, query: PageQuery): Promise<Page<WallCard>> {
  await requireWall(ctx, caller.companyId);
  const order = { by: ['letters.shownAt', 'letters.id'], direction: 'desc' as const };
  const page = await paginate(selectWallCards(ctx, caller), order, query);
  return { ...page, items: await toWallCards(ctx, caller.companyId, page.items) };
}

export async function applaud(ctx: Context, caller: Caller, letterId: string, applauded: boolean): Promise<WallCard> {
  const { companyId, id: userId } = caller;
  await requireWall(ctx, companyId);
  const read = async () =>
    found(await selectWallCards(ctx, caller).where('letters.id', '=', letterId).executeTakeFirst());
  const { fromId, namedIds } = await read();
  await (
    applauded
      ? ctx.db
          .insertInto('cardApplause')
          .values({ companyId, letterId, userId })
          .onConflict((conflict) => conflict.doNothing())
      : ctx.db.deleteFrom('cardApplause').where('letterId', '=', letterId).where('userId', '=', userId)
  ).execute();
  // Not to the whole company: every clap would make every open app fetch.
  announceChange(ctx, [fromId, ...namedIds], 'cards');
  return (await toWallCards(ctx, companyId, [await read()]))[0]!;
}

/** Shows or hides a locked letter after its recipients' consent has changed. */
export async function refreshWall(ctx: Context, companyId: string, letterId: string): Promise<void> {
  const { shownAt, recipientIds } = await selectCompanyLetters(ctx, companyId)
    .select(['shownAt', 'recipientIds'])
    .where('id', '=', letterId)
    .executeTakeFirstOrThrow();
  const after = await ctx.db
    .updateTable('cardLetters as letters')
    .set({ shownAt: sql`case when exists (select ${agreed}) then coalesce(shown_at, ${timestamp(ctx.clock)}) end` })
    .where('id', '=', letterId)
    .returning(['shownAt', 'status'])
    .executeTakeFirstOrThrow();
  const concerned =
    shownAt || after.shownAt
      ? await audienceIds(ctx, companyId, 'cards', [])
      : [...(await authorIds(ctx, letterId)), ...(after.status === 'delivered' ? recipientIds : [])];
  announceChange(ctx, concerned, 'cards');
}

/** Ending an offer ends every consent with it, so a new offer has to be agreed to anew. */
export async function setWallState(
  ctx: Context,
  companyId: string,
  letterId: string,
  wall: LetterRow['wall'],
): Promise<void> {
  await ctx.db.updateTable('cardLetters').set({ wall }).where('id', '=', letterId).execute();
  if (wall !== 'offered')
    await ctx.db
      .updateTable('cards')
      .set({ agreedAt: null })
      .where('letterId', '=', letterId)
      .where('agreedAt', 'is not', null)
      .execute();
  await refreshWall(ctx, companyId, letterId);
}

export function offerToWall(ctx: Context, sender: Caller, id: string, offered: boolean): Promise<LetterDetail> {
  return transact(ctx, async (ctx) => {
    const letter = await lockLetter(ctx, sender, id);
    requireSender(sender, letter);
    if (letter.wall === 'taken-down') throw refuseCard('card-taken-down');
    if (offered) await requireWall(ctx, sender.companyId);
    await setWallState(ctx, sender.companyId, id, offered ? 'offered' : 'private');
    return getLetter(ctx, sender, id);
  });
}

export function takeDown(ctx: Context, admin: Caller, id: string): Promise<void> {
  return transact(ctx, async (ctx) => {
    const { fromId } = found(
      await selectOnWall(ctx, admin).select('fromId').where('id', '=', id).forUpdate().executeTakeFirst(),
    );
    await setWallState(ctx, admin.companyId, id, 'taken-down');
    const person = await loadPeople(ctx, admin.companyId, [fromId]);
    await recordAction(ctx, admin, 'cards.taken-down', person(fromId).displayName);
  });
}
