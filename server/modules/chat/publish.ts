import { sql } from 'kysely';
import { chatEvents } from '@contract/modules/chat/events';
import { emitTo } from '@server/core/announce';
import type { Context } from '@server/core/context';
import { uuidArray } from '@server/platform/database/conditions';
import { activeMemberIds, selectActiveMembers } from './access';
import { selectMessages, toMessage, viewKeyOf, type Viewer } from './message-view';

/** Sends the chat's messages that were written after `afterRev` to its members, as each of them sees them. */
export async function publishMessages(
  ctx: Context,
  event: typeof chatEvents.messageNew | typeof chatEvents.messageChanged,
  { chatId, afterRev, exceptSocketId }: { chatId: string; afterRev: number; exceptSocketId?: string },
): Promise<void> {
  const members = await selectActiveMembers(ctx, chatId).select(['userId', 'startSeq']).execute();
  const written = selectMessages(ctx).where('m.chatId', '=', chatId).where('m.rev', '>', afterRev).orderBy('m.rev');
  for (const stored of await written.execute()) {
    const viewersByKey = new Map<string, Viewer[]>();
    for (const member of members.filter(({ startSeq }) => startSeq < stored.seq)) {
      const key = viewKeyOf(stored, member);
      if (!viewersByKey.has(key)) viewersByKey.set(key, []);
      viewersByKey.get(key)!.push(member);
    }
    for (const viewers of viewersByKey.values()) {
      const userIds = viewers.map(({ userId }) => userId);
      emitTo(ctx, userIds, event, toMessage(stored, viewers[0]!), exceptSocketId);
    }
  }
}

export async function announceChat(ctx: Context, chatId: string): Promise<void> {
  emitTo(ctx, await activeMemberIds(ctx, chatId), chatEvents.changed, { chatId });
}

export type RaisedTicks = Record<'delivered' | 'read', [chatId: string, senderId: string, seq: number][] | null>;

export function publishTicks(ctx: Context, { delivered, read }: RaisedTicks): void {
  for (const [chatId, senderId, seq] of delivered ?? []) emitTo(ctx, [senderId], chatEvents.delivered, { chatId, seq });
  for (const [chatId, senderId, seq] of read ?? []) emitTo(ctx, [senderId], chatEvents.read, { chatId, seq });
}

/** After someone stopped counting in these locked chats: ticks that waited only for them move on. */
export async function raiseTicks(ctx: Context, chatIds: readonly string[]): Promise<void> {
  const query = sql<RaisedTicks>`select * from chat_raise_ticks(${uuidArray(chatIds)})`;
  publishTicks(ctx, (await query.execute(ctx.db)).rows[0]!);
}
