/**
 * How a device stays in step. For each chat it keeps a `SyncPoint`: how far its stored messages are complete.
 *
 * Catch up with everything on `session:ready`, on `modules:changed`, and on `data:changed` for `people`:
 * 1. Fetch every page of `GET /chats`. Drop the chats that are missing (beyond one page, only after
 *    `GET /chats/:id` answers 404, since a new message moves a chat between pages).
 * 2. For each, `catchUpOf(point, chat)` says what to do:
 *    - `reload`: drop its messages and fetch the newest page. The `chat` from before that fetch is the new point.
 *    - `changes`: fetch every page of `GET /chats/:id/changes?afterRev=`. The first page's `chat` is the new point.
 *      `playedSinceRev` is the `rev` of the point before events moved it, since they show no gap in played marks.
 * 3. Once that is stored, emit `message:delivered` with the chat's `lastSeq`.
 *
 * Live, each step of a chat's `rev` is one `message:new`, `message:changed` or send acknowledgement:
 * - Store the message with `newerMessage`; match a queued one by `senderId` and `clientId`.
 * - If its `rev` is the point's plus one, move the point, and for a new message emit `message:delivered`.
 * - If it is higher still, or the chat is unknown, do steps 2 and 3 for that chat. Such gaps are normal.
 *   What arrives meanwhile moves the point afterwards, or a busy chat would be fetched again and again.
 *
 * Receipts and marks are safe to repeat and only rise, so keep the higher value wherever it comes from.
 */
import { z } from 'zod';
import { defineClientEvents, defineServerEvents } from '@contract/kit/event';
import { idSchema } from '@contract/kit/fields';
import { messageSchema, newMessageSchema, seqSchema } from './message';

const inChatSchema = z.object({ chatId: idSchema });
const markSchema = inChatSchema.extend({ seq: seqSchema });

const activitySchema = z.enum(['typing', 'recording', 'none']);
export type ChatActivity = z.infer<typeof activitySchema>;

/** What a device emits. Each is acknowledged if it asks to be. */
export const chatClientEvents = defineClientEvents('chat', {
  send: {
    name: 'message:send',
    summary: 'Store a message, once for each `clientId`. This socket gets the acknowledgement and no `message:new`',
    payload: newMessageSchema,
    reply: z.object({ message: messageSchema }),
  },
  delivered: {
    name: 'message:delivered',
    summary: 'This person has everything up to `seq`',
    payload: markSchema,
  },
  read: {
    name: 'message:read',
    summary: 'This person has seen everything up to `seq`. Send it also with read receipts off: it clears the badge',
    payload: markSchema,
  },
  played: {
    name: 'message:played',
    summary: 'This person has listened to the voice message at `seq`',
    payload: markSchema,
  },
  activity: {
    name: 'chat:activity',
    summary: 'This person is typing or recording, or has stopped',
    payload: inChatSchema.extend({ activity: activitySchema }),
  },
  watch: {
    name: 'chat:watch',
    summary: 'Message info is open: send `chat:receipts` to this person for a while',
    payload: inChatSchema,
  },
});

/** What a device receives. */
export const chatEvents = defineServerEvents({
  messageNew: { name: 'message:new', summary: 'A new message or system line', payload: messageSchema },
  messageChanged: {
    name: 'message:changed',
    summary: 'A message was edited, deleted or reacted to, or the source of its quote changed',
    payload: messageSchema,
  },
  delivered: {
    name: 'message:delivered',
    summary: 'Everyone has your messages up to `seq`: the chat’s new `deliveredSeq`',
    payload: markSchema,
  },
  read: {
    name: 'message:read',
    summary: 'Everyone has read your messages up to `seq`: the chat’s new `readSeq`',
    payload: markSchema,
  },
  played: {
    name: 'message:played',
    summary: 'The voice message at `seq` is now `played` for you',
    payload: markSchema,
  },
  seen: {
    name: 'chat:seen',
    summary: 'You read on one of your devices. `unreadCount` counts the messages up to `lastSeq`',
    payload: inChatSchema.extend({ seenSeq: z.number(), lastSeq: z.number(), unreadCount: z.number() }),
  },
  changed: {
    name: 'chat:changed',
    summary: 'A chat is new, or its details, members, rights or unread count changed: fetch it and catch up with it',
    payload: inChatSchema,
  },
  removed: {
    name: 'chat:removed',
    summary: 'You left, were removed from or deleted this chat: drop it',
    payload: inChatSchema,
  },
  activity: {
    name: 'chat:activity',
    summary: 'Someone is typing or recording, or has stopped. Their next message also ends it',
    payload: inChatSchema.extend({ userId: idSchema, activity: activitySchema }),
  },
  receipts: {
    name: 'chat:receipts',
    summary: 'A receipt arrived in a chat that you watch: fetch the message info again',
    payload: inChatSchema,
  },
});
