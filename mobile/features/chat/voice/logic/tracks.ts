import type { Message } from '@contract/modules/chat/message';
import type { Workspace } from '@/services/workspace/workspace';
import { chatStoreOf } from '../../logic/chat-store';
import { mediaRefsOf } from '../../logic/message-media';
import type { QueuedMessage } from '../../logic/outgoing';
import { playedMarksOf } from './played-marks';
import type { Track } from './player';

// The same for a queued clip and the message that it becomes, so that it plays on while it is sent.
const trackIdOf = (senderId: string, clientId: string) => `${senderId}/${clientId}`;

export function trackOfMessage(workspace: Workspace, message: Message): Track {
  const { chatId, seq, clientId, durationMs = 0 } = message;
  const senderId = message.senderId!;
  return {
    id: trackIdOf(senderId, clientId),
    durationMs,
    origin: { chatId, senderId, seq },
    open: () => workspace.media.open(mediaRefsOf(message)[0]!),
    onHeard() {
      if (senderId !== workspace.userId && !message.played) void playedMarksOf(workspace).mark(message);
    },
    next() {
      const following = chatStoreOf(workspace)
        .threadOf(chatId)
        ?.messages.get(seq + 1);
      return following?.kind === 'voice' && !following.deleted ? trackOfMessage(workspace, following) : undefined;
    },
  };
}

export const trackOfQueued = ({ userId, outbox }: Workspace, item: QueuedMessage): Track => ({
  id: trackIdOf(userId, item.id),
  durationMs: item.payload.durationMs ?? 0,
  origin: { chatId: item.payload.chatId, senderId: userId },
  async open() {
    const uri = await outbox.fileUriOf(item);
    if (!uri) throw new Error('The queued clip is gone');
    return uri;
  },
});
