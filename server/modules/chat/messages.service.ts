import { sql, type Updateable } from 'kysely';
import { refuse } from '@contract/core/refusals';
import type { BodyOf } from '@contract/kit/route';
import { chatEvents } from '@contract/modules/chat/events';
import { chatLimits } from '@contract/modules/chat/limits';
import type { Message } from '@contract/modules/chat/message';
import { refuseChat } from '@contract/modules/chat/refusals';
import type { messageRoutes } from '@contract/modules/chat/routes';
import { messageRights } from '@contract/modules/chat/rules';
import { emitTo } from '@server/core/announce';
import type { Caller } from '@server/core/caller';
import { transact, type Context } from '@server/core/context';
import { detachMedia } from '@server/core/media/attachments';
import { timestamp } from '@server/platform/clock';
import type { Tables } from '@server/platform/database/tables';
import { lockOwnChat, mediaKinds, selectActiveMembers, type OpenChat } from './access';
import { toMessage } from './message-view';
import { getMessage, getStoredMessage, mentionsAmongMembers, viewerIn } from './messages.queries';
import { publishMessages } from './publish';
import { reindexMessage, searchTextOf } from './search-index';

interface Place {
  id: string;
  seq: number;
}

async function lockMessage(ctx: Context, caller: Caller, { id, seq }: Place) {
  const chat = await lockOwnChat(ctx, caller, id);
  const stored = await getStoredMessage(ctx, chat, seq);
  const message = toMessage(stored, viewerIn(chat, caller));
  return { chat, stored, message, rights: messageRights(message, chat, caller.id, ctx.clock.now()) };
}

/** Writes a message's next version. With a new text, the replies that quote it get one too. */
async function revise(
  ctx: Context,
  chat: OpenChat,
  seq: number,
  changes: Updateable<Tables['chatMessages']>,
): Promise<void> {
  const chatId = chat.id;
  let rev = chat.rev + 1;
  await ctx.db
    .updateTable('chatMessages')
    .set({ ...changes, rev })
    .where('chatId', '=', chatId)
    .where('seq', '=', seq)
    .execute();

  if (changes.text !== undefined) {
    const replies = await sql`
      update chat_messages m set rev = ${rev} + reply.turn
      from (select seq, row_number() over (order by seq) as turn
        from chat_messages where chat_id = ${chatId} and reply_to_seq = ${seq}) reply
      where m.chat_id = ${chatId} and m.seq = reply.seq`.execute(ctx.db);
    rev += Number(replies.numAffectedRows);
    await reindexMessage(ctx, chat, seq);
  }
  await ctx.db.updateTable('chats').set({ rev }).where('id', '=', chatId).execute();
  await publishMessages(ctx, chatEvents.messageChanged, { chatId, afterRev: chat.rev });
}

export function editMessage(
  ctx: Context,
  caller: Caller,
  place: Place,
  { text, mentionIds }: BodyOf<typeof messageRoutes.edit>,
): Promise<Message> {
  return transact(ctx, async (ctx) => {
    const { chat, stored, rights } = await lockMessage(ctx, caller, place);
    if (stored.senderId !== caller.id) throw refuseChat('message-not-yours');
    if (stored.deleted) throw refuseChat('message-gone');
    if (chat.readOnlyReason) throw refuseChat(chat.readOnlyReason);
    if (!rights.canEdit) throw refuseChat('message-not-editable', { minutes: chatLimits.editMinutes });

    const mentions = mentionIds && { mentionIds: await mentionsAmongMembers(ctx, chat.id, mentionIds) };
    await revise(ctx, chat, place.seq, {
      text,
      searchText: searchTextOf(text),
      details: JSON.stringify({ ...stored.details, ...mentions }),
      editedAt: timestamp(ctx.clock),
    });
    return getMessage(ctx, caller, chat, place.seq);
  });
}

const emptied = {
  deleted: true,
  text: null,
  searchText: null,
  mediaKey: null,
  replyToSeq: null,
  details: null,
  reactions: null,
  playedBy: null,
  listenedBy: null,
  playedAtRev: null,
  editedAt: null,
};

export function deleteMessage(ctx: Context, caller: Caller, place: Place): Promise<Message> {
  return transact(ctx, async (ctx) => {
    const { chat, message, rights } = await lockMessage(ctx, caller, place);
    if (message.senderId !== caller.id) throw refuseChat('message-not-yours');
    if (!rights.canDelete) return message;

    await revise(ctx, chat, place.seq, emptied);
    await detachMedia(ctx, mediaKinds.message, [message.id]);
    // A device that does not hold the message cannot tell that its badge has fallen.
    const unreadFor = await selectActiveMembers(ctx, chat.id)
      .select('userId')
      .where('seenSeq', '<', place.seq)
      .where('userId', '!=', caller.id)
      .execute();
    const userIds = unreadFor.map(({ userId }) => userId);
    emitTo(ctx, userIds, chatEvents.changed, { chatId: chat.id });
    return getMessage(ctx, caller, chat, place.seq);
  });
}

export function reactToMessage(ctx: Context, caller: Caller, place: Place, emoji: string | null): Promise<Message> {
  return transact(ctx, async (ctx) => {
    const { chat, stored, message, rights } = await lockMessage(ctx, caller, place);
    if (stored.deleted) throw refuseChat('message-gone');
    if (!rights.canReact) throw chat.closedReason ? refuseChat(chat.closedReason) : refuse('not-allowed');

    const { [caller.id]: previous = null, ...others } = stored.reactions ?? {};
    if (previous === emoji) return message;
    const reactions = emoji ? { ...others, [caller.id]: emoji } : others;
    await revise(ctx, chat, place.seq, {
      reactions: Object.keys(reactions).length > 0 ? JSON.stringify(reactions) : null,
    });
    return getMessage(ctx, caller, chat, place.seq);
  });
}
