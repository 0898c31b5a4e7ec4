import { z } from 'zod';
import {
  idListSchema,
  idSchema,
  nameSchema,
  pageQuerySchema,
  pageSchema,
  searchTextSchema,
} from '@contract/kit/fields';
import { defineRoutes } from '@contract/kit/route';
import { chatSchema, teamChatSchema } from './chat';
import { chatLimits } from './limits';
import { emojiSchema, messageEditSchema, messageInfoSchema, messageSchema, seqTextSchema } from './message';

const memberIdsSchema = idListSchema(chatLimits.groupMembers);

export const chatRoutes = defineRoutes('chat', {
  list: {
    method: 'GET',
    path: '/chats',
    summary: 'The person’s chats, the latest message first; `members=false` leaves each group’s `memberIds` empty',
    access: 'person',
    query: pageQuerySchema.extend({ members: z.stringbool().default(true) }),
    response: pageSchema(chatSchema),
  },
  get: { method: 'GET', path: '/chats/:id', summary: 'One chat', access: 'person', response: chatSchema },
  create: {
    method: 'POST',
    path: '/chats',
    summary: 'With a `name`, a new group; without, the one direct chat with that colleague',
    access: 'person',
    body: z.object({ memberIds: memberIdsSchema, name: nameSchema.nullish() }),
    response: chatSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/chats/:id',
    summary: 'Delete a chat with a former colleague, for oneself',
    access: 'person',
  },
  setPreferences: {
    method: 'PATCH',
    path: '/chats/:id/preferences',
    summary: 'Pin or mute a chat, for oneself',
    access: 'person',
    body: z.object({ pinned: z.boolean(), muted: z.boolean() }).partial(),
    response: chatSchema,
  },
  update: {
    method: 'PATCH',
    path: '/chats/:id',
    summary: 'Change a group; `photoKey` is a `mediaKey`, or null to remove the photo',
    access: 'person',
    body: z.object({ name: nameSchema, photoKey: idSchema.nullable(), onlyAdminsWrite: z.boolean() }).partial(),
    response: chatSchema,
  },
  addMembers: {
    method: 'POST',
    path: '/chats/:id/members',
    summary: 'Add people to a group; they see messages from now on',
    access: 'person',
    body: z.object({ memberIds: memberIdsSchema }),
    response: chatSchema,
  },
  updateMember: {
    method: 'PATCH',
    path: '/chats/:id/members/:userId',
    summary: 'Make a member an admin of the group, or no longer',
    access: 'person',
    body: z.object({ isAdmin: z.boolean() }),
    response: chatSchema,
  },
  removeMember: {
    method: 'DELETE',
    path: '/chats/:id/members/:userId',
    summary: 'Remove someone else from a group',
    access: 'person',
    response: chatSchema,
  },
  leave: { method: 'POST', path: '/chats/:id/leave', summary: 'Leave a group', access: 'person' },
});

const messageParamsSchema = z.object({ id: idSchema, seq: seqTextSchema });

export const messageRoutes = defineRoutes('chat', {
  list: {
    method: 'GET',
    path: '/chats/:id/messages',
    summary: 'Messages after, before or around a `seq`, else the newest; items rise by `seq`',
    access: 'person',
    query: pageQuerySchema.extend({
      afterSeq: seqTextSchema.optional(),
      beforeSeq: seqTextSchema.optional(),
      aroundSeq: seqTextSchema.optional(),
    }),
    response: pageSchema(messageSchema),
  },
  changes: {
    method: 'GET',
    path: '/chats/:id/changes',
    summary: 'What changed after `afterRev` or was played since `playedSinceRev` (by default the same), and the chat',
    access: 'person',
    query: pageQuerySchema.extend({ afterRev: seqTextSchema.default(0), playedSinceRev: seqTextSchema.optional() }),
    response: pageSchema(messageSchema).extend({ chat: chatSchema }),
  },
  search: {
    method: 'GET',
    path: '/chats/:id/search',
    summary: 'The messages of one chat that match, the newest first',
    access: 'person',
    query: pageQuerySchema.extend({ q: searchTextSchema.min(1) }),
    response: pageSchema(messageSchema),
  },
  info: {
    method: 'GET',
    path: '/chats/:id/messages/:seq/info',
    summary: 'Who reacted; for its sender also who has read, received or listened, and who is missing',
    access: 'person',
    params: messageParamsSchema,
    response: messageInfoSchema,
  },
  edit: {
    method: 'PATCH',
    path: '/chats/:id/messages/:seq',
    summary: 'Change one’s own text or caption, soon after sending it',
    access: 'person',
    params: messageParamsSchema,
    body: messageEditSchema,
    response: messageSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/chats/:id/messages/:seq',
    summary: 'Delete one’s own message for everyone, with its file',
    access: 'person',
    params: messageParamsSchema,
    response: messageSchema,
  },
  react: {
    method: 'PUT',
    path: '/chats/:id/messages/:seq/reaction',
    summary: 'Set one’s one reaction, or remove it with null',
    access: 'person',
    params: messageParamsSchema,
    body: z.object({ emoji: emojiSchema.nullable() }),
    response: messageSchema,
  },
});

const teamChatChangesSchema = z
  .object({
    name: nameSchema,
    historyDays: z.number().int().min(0).max(chatLimits.teamHistoryDays),
    onlyAdminsWrite: z.boolean(),
    adminIds: memberIdsSchema,
  })
  .partial();

export const teamChatRoutes = defineRoutes('chat', {
  list: {
    method: 'GET',
    path: '/admin/team-chats',
    summary: 'The chats that follow a group, by name',
    access: 'admin',
    query: pageQuerySchema,
    response: pageSchema(teamChatSchema),
  },
  create: {
    method: 'POST',
    path: '/admin/team-chats',
    summary: 'Give a group its chat, by default under the group’s name',
    access: 'admin',
    body: teamChatChangesSchema.extend({ groupId: idSchema }),
    response: teamChatSchema,
  },
  update: {
    method: 'PATCH',
    path: '/admin/team-chats/:id',
    summary: 'Change a team chat; `historyDays` holds for those who join from now on',
    access: 'admin',
    body: teamChatChangesSchema,
    response: teamChatSchema,
  },
  release: {
    method: 'DELETE',
    path: '/admin/team-chats/:id',
    summary: 'Stop following the group; the chat goes on as an ordinary group that its members can leave',
    access: 'admin',
  },
});

/** The `place` of a chat hit in `GET /search`, whose `title` is the chat's. */
export const chatHitPlaceSchema = z.object({ chatId: idSchema, seq: z.number(), createdAt: z.string() });
