import { chatClientEvents } from '@contract/modules/chat/events';
import { on } from '@server/core/event-handler';
import { groupCommit } from './group-commit';
import { markPlayed, shareActivity, watchReceipts } from './presence.service';
import { sendMessage } from './send.service';

const onReceipt = (event: typeof chatClientEvents.delivered | typeof chatClientEvents.read) =>
  on(event, async ({ ctx, caller, payload: { chatId, seq } }) => {
    await groupCommit(ctx).add({ chatId, userId: caller.id, seq, isRead: event === chatClientEvents.read });
  });

export const events = [
  on(chatClientEvents.send, async ({ ctx, caller, payload, socketId }) => ({
    message: await sendMessage(ctx, caller, payload, socketId),
  })),
  onReceipt(chatClientEvents.delivered),
  onReceipt(chatClientEvents.read),
  on(chatClientEvents.played, ({ ctx, caller, payload }) => markPlayed(ctx, caller, payload.chatId, payload.seq)),
  on(chatClientEvents.activity, ({ ctx, caller, payload }) =>
    shareActivity(ctx, caller, payload.chatId, payload.activity),
  ),
  on(chatClientEvents.watch, ({ ctx, caller, payload }) => watchReceipts(ctx, caller, payload.chatId)),
];
