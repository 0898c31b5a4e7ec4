import { sql } from 'kysely';
import { refuse } from '@contract/core/refusals';
import { chatEvents, type ChatActivity } from '@contract/modules/chat/events';
import { chatLimits } from '@contract/modules/chat/limits';
import { emitTo } from '@server/core/announce';
import type { Caller } from '@server/core/caller';
import { transact, type Context } from '@server/core/context';
import { timestamp } from '@server/platform/clock';
import { createRateGate } from '@server/platform/rate-gate';
import { activeMemberIds, lockOwnChat, openChat, selectActiveMembers, updateMembers } from './access';
import { getStoredMessage } from './messages.queries';
import { readChatOptions } from './options';

const activitiesPerSecond = 10;
const createActivityGate = () => createRateGate(activitiesPerSecond);

/** Nothing is stored: who is typing matters only now. */
export async function shareActivity(
  ctx: Context,
  caller: Caller,
  chatId: string,
  activity: ChatActivity,
): Promise<void> {
  if (!ctx.instance(createActivityGate)(caller.id)) throw refuse('too-fast');
  if ((await openChat(ctx, caller, chatId)).readOnlyReason) return;
  const otherIds = (await activeMemberIds(ctx, chatId)).filter((id) => id !== caller.id);
  emitTo(ctx, otherIds, chatEvents.activity, { chatId, userId: caller.id, activity });
}

export function watchReceipts(ctx: Context, caller: Caller, chatId: string): Promise<void> {
  return transact(ctx, async (ctx) => {
    await lockOwnChat(ctx, caller, chatId);
    const watchingUntil = timestamp(ctx.clock, 2 * chatLimits.watchRepeatMs);
    await updateMembers(ctx, chatId, [caller.id]).set({ watchingUntil }).execute();
  });
}

/** Tells only the listener and the sender, so the chat's `rev`, which everyone follows, stays. */
export function markPlayed(ctx: Context, caller: Caller, chatId: string, seq: number): Promise<void> {
  return transact(ctx, async (ctx) => {
    const chat = await lockOwnChat(ctx, caller, chatId);
    const { kind, deleted, senderId, playedBy, listenedBy } = await getStoredMessage(ctx, chat, seq);
    if (kind !== 'voice' || deleted || senderId === caller.id || playedBy?.includes(caller.id)) return;

    const { readReceipts } = await readChatOptions(ctx, caller);
    await ctx.db
      .updateTable('chatMessages')
      .set({
        playedAtRev: chat.rev,
        playedBy: sql`array_append(played_by, ${caller.id}::uuid)`,
        listenedBy: readReceipts ? sql`array_append(listened_by, ${caller.id}::uuid)` : undefined,
      })
      .where('chatId', '=', chatId)
      .where('seq', '=', seq)
      .execute();

    const playedFor = readReceipts && !listenedBy ? [caller.id, senderId!] : [caller.id];
    await updateMembers(ctx, chatId, playedFor)
      .set({ playedRev: sql`played_rev + 1` })
      .execute();
    const sender = await selectActiveMembers(ctx, chatId)
      .select('watchingUntil')
      .where('userId', '=', senderId)
      .executeTakeFirst();
    emitTo(ctx, sender ? playedFor : [caller.id], chatEvents.played, { chatId, seq });
    if (readReceipts && sender?.watchingUntil && sender.watchingUntil > timestamp(ctx.clock))
      emitTo(ctx, [senderId!], chatEvents.receipts, { chatId });
  });
}
