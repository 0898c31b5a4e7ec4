import { z } from 'zod';
import { personSchema } from '@contract/core/people';
import { idSchema, timeSchema } from '@contract/kit/fields';
import { messageSchema } from './message';

/** As one viewer sees it, with all that its row in the list needs. */
export const chatSchema = z.object({
  id: idSchema,
  type: z.enum(['direct', 'group']),
  name: z.string().nullable(),
  /** The group's name and photo, or the counterpart's. */
  title: z.string(),
  photoKey: idSchema.nullable(),
  counterpart: personSchema.nullable(),
  /** With the viewer. A group lists those who are active and have chat, too many to check each one's form. */
  memberIds: z.array(z.string().meta({ format: 'uuid' })),
  /** Rises when `memberIds` changes. */
  membersVersion: z.number(),
  adminIds: z.array(idSchema),
  hiddenFor: z.array(idSchema),
  /** Set for a team chat, whose members follow this group. */
  teamGroupId: idSchema.nullable(),
  onlyAdminsWrite: z.boolean(),

  /** `null` until someone writes. A list may leave such a direct chat out. */
  lastMessage: messageSchema.nullable(),
  lastMessageAt: timeSchema,
  /** The viewer sees exactly the messages with `startSeq < seq <= lastSeq`. */
  startSeq: z.number(),
  lastSeq: z.number(),
  rev: z.number(),
  /** Rises with each `message:played` for this viewer, which `rev` does not. */
  playedRev: z.number(),

  /** The viewer's own messages up to here have two ticks, or two coloured ones. Both only rise. */
  deliveredSeq: z.number(),
  readSeq: z.number(),
  /** What the viewer has acknowledged on any device: `message:delivered` is due while `lastSeq` is above it. */
  receivedSeq: z.number(),
  /** Private, and only rises. The unread divider goes after it. */
  seenSeq: z.number(),
  unreadCount: z.number(),
  pinned: z.boolean(),
  muted: z.boolean(),

  /** Why the composer is closed, as the code of the refusal that a send would get; `null` while it is open. */
  readOnlyReason: z.enum(['former-colleague', 'colleague-without-chat', 'only-admins-write']).nullable(),
  canDelete: z.boolean(),
  canLeave: z.boolean(),
  /** Name, photo, who writes, and who is an admin. */
  canManage: z.boolean(),
  canChangeMembers: z.boolean(),
});
export type Chat = z.infer<typeof chatSchema>;

/** What a company's admin sees of a team chat: its set-up, and nothing that is said in it. */
export const teamChatSchema = z.object({
  id: idSchema,
  groupId: idSchema,
  groupName: z.string(),
  name: z.string(),
  /** How many days back a newcomer sees. */
  historyDays: z.number(),
  onlyAdminsWrite: z.boolean(),
  adminIds: z.array(idSchema),
  memberCount: z.number(),
});
export type TeamChat = z.infer<typeof teamChatSchema>;
