import { randomUUID } from 'node:crypto';
import { refuse } from '@contract/core/refusals';
import { chatEvents } from '@contract/modules/chat/events';
import { chatLimits } from '@contract/modules/chat/limits';
import type { Message, NewMessage } from '@contract/modules/chat/message';
import { refuseChat } from '@contract/modules/chat/refusals';
import { emitTo } from '@server/core/announce';
import type { Caller } from '@server/core/caller';
import { transact, type Context } from '@server/core/context';
import { attachMedia } from '@server/core/media/attachments';
import { prepareImage } from '@server/core/media/images';
import { createRateGate } from '@server/platform/rate-gate';
import { lockOwnChat, mediaKinds, openChat, type OpenChat } from './access';
import type { MessageDetails } from './chat.tables';
import { commit, type Draft } from './commit';
import { groupCommit } from './group-commit';
import { selectMessages, toMessage } from './message-view';
import { getMessage, mentionsAmongMembers } from './messages.queries';
import { readChatOptions } from './options';
import { announceChat, publishMessages } from './publish';
import { searchTextOf } from './search-index';
import { prepareVoiceClip } from './voice';

function draftOf(sender: Caller, input: NewMessage, details: MessageDetails | null): Draft {
  const text = input.kind !== 'voice' && input.text?.trim() ? input.text : null;
  return {
    id: randomUUID(),
    chatId: input.chatId,
    senderId: sender.id,
    clientId: input.clientId,
    kind: input.kind,
    text,
    searchText: text && searchTextOf(text),
    mediaKey: input.mediaKey ?? null,
    replyToSeq: input.replyToSeq ?? null,
    details,
  };
}

/** What an earlier try stored. It is answered even if the chat has closed since. */
async function findStored(ctx: Context, sender: Caller, { clientId }: NewMessage): Promise<Message | undefined> {
  const stored = await selectMessages(ctx)
    .innerJoin('chatMembers as me', (join) => join.onRef('me.chatId', '=', 'm.chatId').on('me.userId', '=', sender.id))
    .select(['me.userId', 'me.startSeq', 'me.state'])
    .where('m.senderId', '=', sender.id)
    .where('m.clientId', '=', clientId)
    .executeTakeFirst();
  if (!stored) return undefined;
  // The earlier try may have died between its commit and its events.
  await announceChat(ctx, stored.chatId);
  // Someone who has left learns nothing of what happened since.
  return toMessage(stored.state === 'active' ? stored : { ...stored, source: null, reactions: null }, stored);
}

function requireWritable({ readOnlyReason }: OpenChat): void {
  if (readOnlyReason) throw refuseChat(readOnlyReason);
}

/** The batch only says that it left a message out; this finds out why. */
async function explainLeftOut(ctx: Context, sender: Caller, input: NewMessage): Promise<Message> {
  const stored = await findStored(ctx, sender, input);
  if (stored) return stored;
  requireWritable(await openChat(ctx, sender, input.chatId));
  // The chat has opened again since, so another try will pass.
  throw refuse('server-unavailable');
}

/** Plain text looks the same to everyone and needs nothing looked up, so it shares its commit with others. */
async function sendInBatch(ctx: Context, sender: Caller, input: NewMessage, socketId: string): Promise<Message> {
  const draft = draftOf(sender, input, null);
  const placement = await groupCommit(ctx).add(draft);
  if (!placement) return explainLeftOut(ctx, sender, input);
  const message = toMessage(Object.assign(draft, placement), { userId: sender.id, startSeq: 0 });
  emitTo(ctx, placement.recipientIds, chatEvents.messageNew, message, socketId);
  return message;
}

async function prepareFile(ctx: Context, sender: Caller, input: NewMessage): Promise<MessageDetails> {
  if (!input.mediaKey) return {};
  requireWritable(await openChat(ctx, sender, input.chatId));
  const options = await readChatOptions(ctx, sender);
  if (input.kind === 'voice') {
    if (!options.voice) throw refuseChat('voice-off');
    return { durationMs: await prepareVoiceClip(ctx, sender, input.mediaKey), waveform: input.waveform ?? [] };
  }
  if (!options.photos) throw refuseChat('photos-off');
  const { width, height } = await prepareImage(ctx, sender, input.mediaKey);
  return { width, height };
}

/** A message with a file, a quote or mentions is a batch of one, in a transaction that also covers those. */
export async function sendAlone(ctx: Context, sender: Caller, input: NewMessage, socketId?: string): Promise<Message> {
  const stored = await findStored(ctx, sender, input);
  if (stored) return stored;
  const file = await prepareFile(ctx, sender, input);

  return transact(ctx, async (ctx) => {
    const { chatId, replyToSeq, mediaKey } = input;
    const chat = await lockOwnChat(ctx, sender, chatId);
    if (replyToSeq !== undefined) await getMessage(ctx, sender, chat, replyToSeq);
    const mentionIds = await mentionsAmongMembers(ctx, chatId, input.mentionIds);
    const draft = draftOf(sender, input, { ...file, mentionIds });

    const placement = (await commit(ctx, [draft])).get(draft);
    if (!placement) return explainLeftOut(ctx, sender, input);
    if (mediaKey) await attachMedia(ctx, { key: mediaKey, companyId: sender.companyId }, mediaKinds.message, draft.id);
    await publishMessages(ctx, chatEvents.messageNew, { chatId, afterRev: chat.rev, exceptSocketId: socketId });
    return getMessage(ctx, sender, chat, placement.seq);
  });
}

function createSendQueue() {
  return {
    mayPass: createRateGate(chatLimits.messagesPerSecond),
    /** By socket: its latest send that is under way, and whether that is in the group commit's queue already. */
    latest: new Map<string, { sending: Promise<unknown>; isQueued: boolean }>(),
  };
}

/** Keeps the order in which a socket sent its messages, also where a file takes a while to check. */
export async function sendMessage(ctx: Context, sender: Caller, input: NewMessage, socketId: string): Promise<Message> {
  const { mayPass, latest } = ctx.instance(createSendQueue);
  if (!mayPass(sender.id)) throw refuse('too-fast');

  const isPlain = input.kind === 'text' && input.replyToSeq === undefined && !input.mentionIds?.length;
  const send = () => (isPlain ? sendInBatch : sendAlone)(ctx, sender, input, socketId);
  const previous = latest.get(socketId);
  const mustWait = previous !== undefined && !(isPlain && previous.isQueued);
  const sending = mustWait ? previous.sending.then(send, send) : send();

  latest.set(socketId, { sending, isQueued: isPlain && !mustWait });
  try {
    return await sending;
  } finally {
    if (latest.get(socketId)?.sending === sending) latest.delete(socketId);
  }
}

export async function finishSending(ctx: Context): Promise<void> {
  await Promise.allSettled([...ctx.instance(createSendQueue).latest.values()].map(({ sending }) => sending));
  await groupCommit(ctx).drained();
}
