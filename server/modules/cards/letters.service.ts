import { sql } from 'kysely';
import { refuse } from '@contract/core/refusals';
import { cardLimits } from '@contract/modules/cards/limits';
import { refuseCard } from '@contract/modules/cards/refusals';
import { cardNotices, type LetterDetail, type LetterInput } from '@contract/modules/cards/schemas';
import { announceChange } from '@server/core/announce';
import { found, type Caller } from '@server/core/caller';
import { transact, type Context } from '@server/core/context';
import { enqueue } from '@server/core/jobs/job';
import { attachMedia, detachMedia } from '@server/core/media/attachments';
import { notify, settleNotifications, withdrawNotifications } from '@server/core/notifications/notify';
import { timestamp } from '@server/platform/clock';
import { uuidArray } from '@server/platform/database/conditions';
import { selectAuthored } from './access';
import { composeLetter } from './compose';
import { deliverLetter, deliveryJob } from './delivery';
import { artworkKind } from './designs.service';
import { authorIds } from './faces.queries';
import { getLetter } from './letters.queries';
import type { LetterRow } from './tables';

/** Edits, signatures and delivery take turns on the letter's row. */
export const lockLetter = async (ctx: Context, caller: Caller, id: string): Promise<LetterRow> =>
  found(await selectAuthored(ctx, caller).selectAll().where('letters.id', '=', id).forUpdate().executeTakeFirst());

async function lockScheduled(ctx: Context, caller: Caller, id: string): Promise<LetterRow> {
  const letter = await lockLetter(ctx, caller, id);
  if (letter.status !== 'scheduled') throw refuseCard('card-already-delivered');
  return letter;
}

export function requireSender(caller: Caller, letter: LetterRow): void {
  if (letter.fromId !== caller.id) throw refuse('not-allowed');
}

async function invite(ctx: Context, sender: Caller, letterId: string, userIds: string[]): Promise<void> {
  if (userIds.length === 0) return;
  const { rows } = await sql<{ userId: string }>`
    insert into card_signers (company_id, letter_id, user_id)
    select ${sender.companyId}, ${letterId}, unnest(${uuidArray(userIds)})
    on conflict do nothing returning user_id`.execute(ctx.db);
  if ((await authorIds(ctx, letterId)).length - 1 > cardLimits.signers)
    throw refuseCard('card-too-many-signers', { max: cardLimits.signers }).onField('signerIds');
  await notify(
    ctx,
    sender.companyId,
    rows.map(({ userId }) => userId),
    { module: 'cards', kind: cardNotices.invited, params: { name: sender.displayName }, recordId: letterId },
  );
}

/** A letter that is due goes out with its request. Its job waits this long, and finishes what a crash cut short. */
const rescueAfterMs = 10_000;

/** What follows every write of a letter. */
async function schedule(
  ctx: Context,
  sender: Caller,
  { id, artwork, deliverAt }: Pick<LetterRow, 'id' | 'artwork' | 'deliverAt'>,
  invitedIds: string[],
): Promise<void> {
  const { companyId } = sender;
  if (artwork) await attachMedia(ctx, { companyId, key: artwork.imageKey }, artworkKind, id);
  await invite(ctx, sender, id, invitedIds);
  const runAt = deliverAt > timestamp(ctx.clock) ? deliverAt : timestamp(ctx.clock, rescueAfterMs);
  await enqueue(ctx, deliveryJob, companyId, { letterId: id }, runAt);
  announceChange(ctx, await authorIds(ctx, id), 'cards');
}

const findSent = (ctx: Context, sender: Caller, clientId: string) =>
  ctx.db
    .selectFrom('cardLetters')
    .select('id')
    .where('fromId', '=', sender.id)
    .where('clientId', '=', clientId)
    .executeTakeFirst();

async function storeLetter(ctx: Context, sender: Caller, clientId: string, input: LetterInput): Promise<string> {
  const earlier = await findSent(ctx, sender, clientId);
  if (earlier) return earlier.id;
  const { columns, invitedIds } = await composeLetter(ctx, sender, input);
  return transact(ctx, async (ctx) => {
    const letter = await ctx.db
      .insertInto('cardLetters')
      .values({ ...columns, companyId: sender.companyId, fromId: sender.id, clientId, status: 'scheduled' })
      .onConflict((conflict) => conflict.constraint('card_letters_sent_once').doNothing())
      .returning(['id', 'artwork', 'deliverAt'])
      .executeTakeFirst();
    if (letter) await schedule(ctx, sender, letter, invitedIds);
    return (letter ?? found(await findSent(ctx, sender, clientId))).id;
  });
}

export async function sendLetter(
  ctx: Context,
  sender: Caller,
  { clientId, ...input }: LetterInput & { clientId: string },
): Promise<LetterDetail> {
  const id = await storeLetter(ctx, sender, clientId, input);
  await deliverLetter(ctx, sender.companyId, id);
  return getLetter(ctx, sender, id);
}

export async function updateLetter(
  ctx: Context,
  sender: Caller,
  id: string,
  input: LetterInput,
): Promise<LetterDetail> {
  await transact(ctx, async (ctx) => {
    const before = await lockScheduled(ctx, sender, id);
    requireSender(sender, before);
    const { columns, invitedIds } = await composeLetter(ctx, sender, input, before);
    const letter = await ctx.db
      .updateTable('cardLetters')
      .set(columns)
      .where('id', '=', id)
      .returning(['id', 'artwork', 'deliverAt'])
      .executeTakeFirstOrThrow();
    await detachMedia(ctx, artworkKind, [id], letter.artwork ? [letter.artwork.imageKey] : []);
    await schedule(ctx, sender, letter, invitedIds);
  });
  await deliverLetter(ctx, sender.companyId, id);
  return getLetter(ctx, sender, id);
}

export function cancelLetter(ctx: Context, sender: Caller, id: string): Promise<void> {
  return transact(ctx, async (ctx) => {
    const letter = await lockLetter(ctx, sender, id);
    requireSender(sender, letter);
    if (letter.status === 'delivered') throw refuseCard('card-already-delivered');
    announceChange(ctx, await authorIds(ctx, id), 'cards');
    await ctx.db.deleteFrom('cardSigners').where('letterId', '=', id).execute();
    await ctx.db
      .updateTable('cardLetters')
      .set({ status: 'cancelled', message: '', searchText: '', artwork: null })
      .set({ chosen: sql`default`, toGroups: sql`default`, recipientIds: [], missedIds: [] })
      .where('id', '=', id)
      .execute();
    await detachMedia(ctx, artworkKind, [id]);
    await withdrawNotifications(ctx, [id]);
  });
}

async function writeSignature(ctx: Context, letterId: string, userId: string, note: string | null): Promise<void> {
  const written = await ctx.db
    .updateTable('cardSigners')
    .set({
      note: note ?? '',
      signedAt: note === null ? null : sql`coalesce(signed_at, ${timestamp(ctx.clock)})`,
    })
    .where('letterId', '=', letterId)
    .where('userId', '=', userId)
    .returning('userId')
    .executeTakeFirst();
  if (!written) throw refuse('not-allowed');
  announceChange(ctx, await authorIds(ctx, letterId), 'cards');
}

export function signLetter(ctx: Context, signer: Caller, id: string, note: string): Promise<LetterDetail> {
  return transact(ctx, async (ctx) => {
    await lockScheduled(ctx, signer, id);
    await writeSignature(ctx, id, signer.id, note);
    await settleNotifications(ctx, signer.id, id);
    return getLetter(ctx, signer, id);
  });
}

export function removeSignature(ctx: Context, caller: Caller, id: string, signerId: string): Promise<void> {
  return transact(ctx, async (ctx) => {
    const letter = await lockScheduled(ctx, caller, id);
    if (signerId !== caller.id) requireSender(caller, letter);
    await writeSignature(ctx, id, signerId, null);
  });
}
