import { sql } from 'kysely';
import { z } from 'zod';
import type { Page } from '@contract/kit/fields';
import type { QueryOf, ResponseOf } from '@contract/kit/route';
import { chatLimits } from '@contract/modules/chat/limits';
import { seqSchema, type Message, type MessageInfo } from '@contract/modules/chat/message';
import type { messageRoutes } from '@contract/modules/chat/routes';
import { found, type Caller } from '@server/core/caller';
import type { Context } from '@server/core/context';
import { isAnyOf } from '@server/platform/database/conditions';
import { decodeCursor, encodeCursor, paginate } from '@server/platform/database/paginate';
import { openChat, selectActiveMembers, type OpenChat } from './access';
import { getChat } from './chats.queries';
import { selectMessages, toMessage, type StoredMessage } from './message-view';

type ChatWindow = Pick<OpenChat, 'id' | 'type' | 'startSeq'>;

export const selectVisibleMessages = (ctx: Context, chat: ChatWindow) =>
  selectMessages(ctx).where('m.chatId', '=', chat.id).where('m.seq', '>', chat.startSeq);

export const getStoredMessage = async (ctx: Context, chat: ChatWindow, seq: number): Promise<StoredMessage> =>
  found(await selectVisibleMessages(ctx, chat).where('m.seq', '=', seq).executeTakeFirst());

export const viewerIn = (chat: ChatWindow, caller: Caller) => ({ userId: caller.id, startSeq: chat.startSeq });

export const getMessage = async (ctx: Context, caller: Caller, chat: ChatWindow, seq: number): Promise<Message> =>
  toMessage(await getStoredMessage(ctx, chat, seq), viewerIn(chat, caller));

/** Someone may have left while the message was queued, which is no reason to refuse it. */
export async function mentionsAmongMembers(ctx: Context, chatId: string, ids: string[] = []) {
  if (ids.length === 0) return undefined;
  const members = await selectActiveMembers(ctx, chatId).select('userId').where(isAnyOf('userId', ids)).execute();
  const mentioned = ids.filter((id) => members.some(({ userId }) => userId === id));
  return mentioned.length > 0 ? mentioned : undefined;
}

const selectMarks = (ctx: Context, chatId: string) =>
  ctx.db
    .selectFrom('chatMembers')
    .select(['userId', 'state', 'startSeq', 'joinedSeq', 'deliveredSeq', 'readSeq'])
    .where('chatId', '=', chatId);
type Marks = Awaited<ReturnType<ReturnType<typeof selectMarks>['execute']>>;

const addresseesOf = ({ seq, senderId }: StoredMessage, members: Marks): Marks =>
  members.filter(({ userId, startSeq }) => senderId !== null && userId !== senderId && startSeq < seq);

function receiptsOf(message: StoredMessage, members: Marks): Pick<Message, 'deliveredTo' | 'readBy'> {
  const addressees = addresseesOf(message, members);
  const reaching = (mark: 'deliveredSeq' | 'readSeq') =>
    addressees.filter((member) => member[mark] >= message.seq).map(({ userId }) => userId);
  return { deliveredTo: reaching('deliveredSeq'), readBy: reaching('readSeq') };
}

async function withReceipts(ctx: Context, caller: Caller, chat: ChatWindow, rows: StoredMessage[]): Promise<Message[]> {
  const most = chatLimits.membersWithListedReceipts;
  const hasReceipts = ({ senderId }: StoredMessage) => chat.type === 'direct' || senderId === caller.id;
  const marks = selectMarks(ctx, chat.id).orderBy('userId');
  const members = rows.some(hasReceipts) ? await marks.limit(most + 1).execute() : [];
  return rows.map((stored) => {
    const message = toMessage(stored, viewerIn(chat, caller));
    return members.length <= most && hasReceipts(stored)
      ? Object.assign(message, receiptsOf(stored, members))
      : message;
  });
}

const positionSchema = z.object({ afterSeq: seqSchema, beforeSeq: seqSchema, aroundSeq: seqSchema }).partial();

/** `seq` has no gaps, so a page is a range of it. The cursor goes on in the direction that was asked for. */
export async function listMessages(
  ctx: Context,
  caller: Caller,
  chatId: string,
  { limit, cursor, ...asked }: QueryOf<typeof messageRoutes.list>,
): Promise<Page<Message>> {
  const chat = await openChat(ctx, caller, chatId);
  const { afterSeq, beforeSeq, aroundSeq } = cursor ? decodeCursor(cursor, positionSchema) : asked;
  const lowest = Math.min(chat.lastSeq, Math.max(chat.startSeq, afterSeq ?? 0));
  const highest = Math.min(chat.lastSeq, (beforeSeq ?? Infinity) - 1);

  const isForward = afterSeq !== undefined;
  const aroundStart = aroundSeq === undefined ? highest : aroundSeq - Math.ceil(limit / 2);
  const end = Math.min(highest, (isForward ? lowest : Math.max(lowest, aroundStart)) + limit);
  const start = Math.max(lowest, end - limit);

  const range = selectMessages(ctx).where('m.chatId', '=', chatId).where('m.seq', '>', start).where('m.seq', '<=', end);
  const next = isForward ? end < highest && { afterSeq: end, beforeSeq } : start > lowest && { beforeSeq: start + 1 };
  return {
    items: await withReceipts(ctx, caller, chat, await range.orderBy('m.seq').execute()),
    nextCursor: next ? encodeCursor(next) : null,
  };
}

/** The chat is read first, so the messages are at least as new as the `rev` that the device goes on from. */
export async function listChanges(
  ctx: Context,
  caller: Caller,
  chatId: string,
  { afterRev, playedSinceRev = afterRev, ...query }: QueryOf<typeof messageRoutes.changes>,
): Promise<ResponseOf<typeof messageRoutes.changes>> {
  const chat = await getChat(ctx, caller, chatId);
  // Playing a clip does not raise the chat's rev, so one played at `playedSinceRev` may be news too.
  const changed = selectVisibleMessages(ctx, chat).where(
    sql<boolean>`(m.rev > ${afterRev} or m.played_at_rev >= ${playedSinceRev}
      and (${caller.id} = any(m.played_by) or m.sender_id = ${caller.id} and m.listened_by is not null))`,
  );
  const { items, nextCursor } = await paginate(changed, { by: ['m.rev'], direction: 'asc' }, query);
  return { items: await withReceipts(ctx, caller, chat, items), nextCursor, chat };
}

export async function getMessageInfo(ctx: Context, caller: Caller, chatId: string, seq: number): Promise<MessageInfo> {
  const message = await getStoredMessage(ctx, await openChat(ctx, caller, chatId), seq);
  const members = message.senderId === caller.id ? await selectMarks(ctx, chatId).orderBy('userId').execute() : [];
  const listeners = new Set(message.listenedBy);
  return {
    ...receiptsOf(message, members),
    recipients: addresseesOf(message, members)
      .filter(({ deliveredSeq, state, joinedSeq }) => deliveredSeq >= seq || (state === 'active' && joinedSeq < seq))
      .map(({ userId, deliveredSeq, readSeq }) => ({
        userId,
        state: readSeq >= seq ? 'read' : deliveredSeq >= seq ? 'delivered' : 'missing',
        listened: listeners.has(userId),
      })),
    reactions: Object.entries(message.reactions ?? {}).map(([userId, emoji]) => ({ userId, emoji })),
  };
}
