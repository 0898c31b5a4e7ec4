import type { Chat } from './chat';
import { chatLimits } from './limits';
import type { Message } from './message';

export type Tick = 'sent' | 'delivered' | 'read';

/** The ticks of one's own stored message. */
export function tickOf({ seq }: Pick<Message, 'seq'>, marks: Pick<Chat, 'deliveredSeq' | 'readSeq'>): Tick {
  if (seq <= marks.readSeq) return 'read';
  return seq <= marks.deliveredSeq ? 'delivered' : 'sent';
}

/** System lines, own messages and deleted ones are never unread. */
export const isUnread = (message: Message, { seenSeq }: Pick<Chat, 'seenSeq'>, viewerId: string): boolean =>
  message.seq > seenSeq && message.senderId !== null && message.senderId !== viewerId && !message.deleted;

/** Of two versions of one message, the one to keep. */
export function newerMessage(stored: Message | undefined, incoming: Message): Message {
  if (!stored) return incoming;
  const newer = incoming.rev >= stored.rev ? incoming : stored;
  return newer.played === false && (stored.played || incoming.played) ? { ...newer, played: true } : newer;
}

export type SyncPoint = Pick<Chat, 'startSeq' | 'rev' | 'playedRev'>;

// Beyond this, the newest page is quicker to fetch than all that happened.
const longestCatchUp = 1_000;

export function catchUpOf(point: SyncPoint | undefined, chat: SyncPoint): 'none' | 'changes' | 'reload' {
  if (!point || point.startSeq !== chat.startSeq || chat.rev - point.rev > longestCatchUp) return 'reload';
  return chat.rev > point.rev || chat.playedRev > point.playedRev ? 'changes' : 'none';
}

/** What a viewer may do with a message. It depends on the time, so both ends work it out, with this one rule. */
export function messageRights(message: Message, chat: Pick<Chat, 'readOnlyReason'>, viewerId: string, now: Date) {
  const hasContent = message.kind !== 'system' && !message.deleted;
  const isOwn = hasContent && message.senderId === viewerId;
  const isOpen = chat.readOnlyReason === null;
  const isRecent = now.getTime() - Date.parse(message.createdAt) <= chatLimits.editMinutes * 60_000;
  return {
    canReply: hasContent && isOpen,
    canReact: hasContent && (isOpen || chat.readOnlyReason === 'only-admins-write'),
    canEdit: isOwn && isOpen && isRecent && message.kind !== 'voice',
    canDelete: isOwn,
  };
}
