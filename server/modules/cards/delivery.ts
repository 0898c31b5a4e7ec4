import { sql, type SqlBool } from 'kysely';
import { cardNotices } from '@contract/modules/cards/schemas';
import { announceChange } from '@server/core/announce';
import { transact, type Context } from '@server/core/context';
import { defineJob } from '@server/core/jobs/job';
import { notify, withdrawNotifications } from '@server/core/notifications/notify';
import type { PersonChange } from '@server/core/part';
import { timestamp } from '@server/platform/clock';
import { uuidArray } from '@server/platform/database/conditions';
import { selectCompanyLetters } from './access';
import { authorIds } from './faces.queries';
import { listUnreachable } from './letters.queries';
import { addToTotals } from './totals';

/** Copies in one transaction. The embedded database has one connection, and chat must get its turn between. */
const sliceSize = 25;

/** Closes a letter whose time has come to edits and signatures, and settles who gets it. */
async function seal(ctx: Context, companyId: string, letterId: string): Promise<void> {
  const letter = await selectCompanyLetters(ctx, companyId)
    .select(['fromId', 'recipientIds'])
    .where('id', '=', letterId)
    .where('status', '=', 'scheduled')
    .where('deliverAt', '<=', timestamp(ctx.clock))
    .forUpdate()
    .executeTakeFirst();
  if (!letter) return;

  const missed = await listUnreachable(ctx, companyId, letter.recipientIds);
  const missedIds = new Set(missed.map(({ id }) => id));
  const reachedIds = letter.recipientIds.filter((id) => !missedIds.has(id));
  await ctx.db
    .updateTable('cardLetters')
    .set({ missedIds: [...missedIds], deliverAt: timestamp(ctx.clock) })
    .set(reachedIds.length > 0 ? { status: 'delivered', recipientIds: reachedIds } : { status: 'undeliverable' })
    .where('id', '=', letterId)
    .execute();

  announceChange(ctx, await authorIds(ctx, letterId), 'cards');
  await ctx.db.deleteFrom('cardSigners').where('letterId', '=', letterId).where('signedAt', 'is', null).execute();
  await withdrawNotifications(ctx, [letterId]);
  if (missed.length > 0)
    await notify(ctx, companyId, [letter.fromId], {
      module: 'cards',
      kind: cardNotices.notDelivered,
      params: { name: missed[0]!.displayName, count: missed.length },
      recordId: letterId,
    });
  if (reachedIds.length > 0) await addToTotals(ctx, [letterId]);
}

/** Gives the next recipients their copies. Returns whether any are still without. */
async function handOutSlice(ctx: Context, companyId: string, letterId: string): Promise<boolean> {
  const letter = await selectCompanyLetters(ctx, companyId)
    .select([
      'fromId',
      'deliverAt',
      'handedOut',
      sql<string>`(select display_name from users where id = from_id)`.as('senderName'),
      sql<string[]>`recipient_ids[handed_out + 1:handed_out + ${sql.lit(sliceSize)}]`.as('toIds'),
      sql<number>`cardinality(recipient_ids)`.as('total'),
    ])
    .where('id', '=', letterId)
    .where('status', '=', 'delivered')
    .forUpdate()
    .executeTakeFirst();
  if (!letter || letter.toIds.length === 0) return false;

  const { fromId, toIds, deliverAt } = letter;
  await sql`
    insert into cards (id, company_id, letter_id, from_id, to_id, sent_at)
    select case when place + ${letter.handedOut} = 1 then ${letterId}::uuid else gen_random_uuid() end,
      ${companyId}, ${letterId}, ${fromId}, to_id, ${deliverAt}
    from unnest(${uuidArray(toIds)}) with ordinality as slice (to_id, place)`.execute(ctx.db);
  const handedOut = letter.handedOut + toIds.length;
  await ctx.db.updateTable('cardLetters').set({ handedOut }).where('id', '=', letterId).execute();
  await notify(ctx, companyId, toIds, {
    module: 'cards',
    kind: cardNotices.received,
    params: { name: letter.senderName },
    recordId: letterId,
  });
  announceChange(ctx, toIds, 'cards');
  return handedOut < letter.total;
}

/** Does nothing before the letter's time, and goes on where an earlier run stopped, on whichever node. */
export async function deliverLetter(ctx: Context, companyId: string, letterId: string): Promise<void> {
  await transact(ctx, (ctx) => seal(ctx, companyId, letterId));
  while (await transact(ctx, (ctx) => handOutSlice(ctx, companyId, letterId)));
}

export const deliveryJob = defineJob<{ letterId: string }>({
  module: 'cards',
  kind: 'cards.deliver',
  run: (ctx, companyId, { letterId }) => deliverLetter(ctx, companyId, letterId),
});

/** Tells senders at once that a scheduled card's recipient has left, while there may be time to hand it over. */
export async function warnOfLeavers(ctx: Context, companyId: string, changes: PersonChange[]): Promise<void> {
  const leavers = changes.filter(({ before, after }) => before?.status === 'active' && after.status === 'deactivated');
  for (const { after: leaver } of leavers) {
    const letters = await selectCompanyLetters(ctx, companyId)
      .select(['id', 'fromId'])
      .where('status', '=', 'scheduled')
      .where(sql<SqlBool>`${leaver.id} = any(recipient_ids)`)
      .execute();
    for (const { id, fromId } of letters) {
      await notify(ctx, companyId, [fromId], {
        module: 'cards',
        kind: cardNotices.recipientLeft,
        params: { name: leaver.displayName },
        recordId: id,
      });
      announceChange(ctx, await authorIds(ctx, id), 'cards');
    }
  }
}
