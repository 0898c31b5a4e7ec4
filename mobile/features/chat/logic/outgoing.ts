import { chatClientEvents } from '@contract/modules/chat/events';
import type { Message, NewMessage } from '@contract/modules/chat/message';
import type { LocalFile } from '@/api/local-file';
import type { OutboxItem } from '@/services/outbox/outbox-item';
import type { OutboxKind, Workspace } from '@/services/workspace/workspace';
import { chatStoreOf } from './chat-store';
import { chatSyncOf } from './chat-sync';
import { mediaRefsOf } from './message-media';
import { contentPreviewOf } from './preview';

/** As stored in the outbox, so later releases must still read it. Duration and size only draw the queued bubble. */
export type Outgoing = Pick<NewMessage, 'chatId' | 'kind' | 'waveform' | 'replyToSeq' | 'mentionIds'> &
  Pick<Message, 'durationMs' | 'width' | 'height'> & { text?: string };

export type QueuedMessage = OutboxItem<Outgoing>;

export const outgoingMessage: OutboxKind<Outgoing> = {
  module: 'chat',
  kind: 'message',
  describe: (outgoing) => outgoing.text || contentPreviewOf(outgoing),

  async send(workspace, item) {
    const { chatId, kind, text, waveform, replyToSeq = 0, mentionIds } = item.payload;
    const startSeq = chatStoreOf(workspace).threadOf(chatId)?.chat.startSeq ?? 0;
    const { message } = await workspace.connection.ask(chatClientEvents.send, {
      ...{ chatId, kind, text, waveform, mentionIds },
      // Someone who has joined anew since writing this no longer sees its source, and could never send it.
      replyToSeq: replyToSeq > startSeq ? replyToSeq : undefined,
      clientId: item.id,
      mediaKey: item.mediaKey,
    });
    const fileUri = item.file && (await workspace.outbox.fileUriOf(item));
    // The server has the message, so a full disk is no reason to fail.
    if (fileUri) await Promise.allSettled(mediaRefsOf(message).map((ref) => workspace.media.adopt(ref, fileUri)));
    const sync = chatSyncOf(workspace);
    await sync.restored();
    sync.receive(message);
    await Promise.allSettled([chatStoreOf(workspace).flush(chatId)]);
  },
};

/** Resolves to its `clientId` once the message is on disk. If it rejects, nothing was queued. */
export const queueMessage = (workspace: Workspace, outgoing: Outgoing, file?: LocalFile): Promise<string> =>
  workspace.outbox.add(outgoingMessage, { lane: outgoing.chatId, payload: outgoing, file });

/** What waits to go out in one chat, in order. */
export const queuedIn = (items: OutboxItem[], chatId: string): QueuedMessage[] =>
  items.filter((item): item is QueuedMessage => item.lane === `chat/${chatId}`);
