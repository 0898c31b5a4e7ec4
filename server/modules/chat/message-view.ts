import { sql } from 'kysely';
import { chatLimits } from '@contract/modules/chat/limits';
import type { Message, Quote } from '@contract/modules/chat/message';
import type { Context } from '@server/core/context';
import type { MessageRow } from './chat.tables';

type QuoteSource = Omit<Quote, 'durationSec'> & { durationMs: number | null };

type Rare = 'deleted' | 'reactions' | 'playedBy' | 'listenedBy' | 'editedAt';

/** All that any member may come to see of a message. */
export type StoredMessage = Omit<MessageRow, Rare | 'companyId' | 'searchText' | 'playedAtRev'> &
  Partial<Pick<MessageRow, Rare>> & { source?: QuoteSource | null };

export interface Viewer {
  userId: string;
  startSeq: number;
}

const quoteSource = sql<QuoteSource | null>`case when m.reply_to_seq is not null then (
  select json_build_object('senderId', sender_id, 'kind', kind, 'text', left(text, ${sql.lit(chatLimits.quoteLength)}),
    'mediaKey', media_key, 'durationMs', details -> 'durationMs')
  from chat_messages where chat_id = m.chat_id and seq = m.reply_to_seq and not deleted and kind <> 'system') end`;

/** Checks no access: pass it what `access.ts` has allowed. */
export const selectMessages = (ctx: Context) =>
  ctx.db
    .selectFrom('chatMessages as m')
    .select([
      'm.id',
      'm.chatId',
      'm.seq',
      'm.rev',
      'm.senderId',
      'm.clientId',
      'm.createdAt',
      'm.kind',
      'm.text',
      'm.mediaKey',
      'm.replyToSeq',
      'm.details',
      'm.deleted',
      'm.reactions',
      'm.playedBy',
      'm.listenedBy',
      'm.editedAt',
      quoteSource.as('source'),
    ]);

const wholeSeconds = (durationMs: number | null | undefined) =>
  durationMs == null ? null : Math.max(1, Math.round(durationMs / 1000));

const seesQuote = ({ source, replyToSeq }: StoredMessage, viewer: Viewer): boolean =>
  Boolean(source) && replyToSeq! > viewer.startSeq;

const isPlayedFor = ({ senderId, listenedBy, playedBy }: StoredMessage, { userId }: Viewer): boolean =>
  Boolean(userId === senderId ? listenedBy?.length : playedBy?.includes(userId));

/** Viewers with the same key see the same message, so they can share one event. */
export const viewKeyOf = (stored: StoredMessage, viewer: Viewer): string =>
  `${seesQuote(stored, viewer)} ${isPlayedFor(stored, viewer)} ${stored.reactions?.[viewer.userId]}`;

function countReactions(emojiByUser: Record<string, string>, viewer: Viewer): Message['reactions'] {
  const counts = new Map<string, number>();
  for (const emoji of Object.values(emojiByUser)) counts.set(emoji, (counts.get(emoji) ?? 0) + 1);
  return [...counts]
    .map(([emoji, count]) => ({ emoji, count, mine: emoji === emojiByUser[viewer.userId] }))
    .sort((a, b) => b.count - a.count);
}

export function toMessage(stored: StoredMessage, viewer: Viewer): Message {
  const { id, chatId, seq, rev, senderId, clientId, kind, text, mediaKey, createdAt, details } = stored;
  const message: Message = {
    id,
    chatId,
    seq,
    rev,
    senderId,
    clientId,
    kind,
    text,
    mediaKey,
    durationSec: wholeSeconds(details?.durationMs),
    createdAt,
    deliveredTo: [],
    readBy: [],
    ...details,
  };
  if (stored.deleted) return { ...message, deleted: true };

  if (kind === 'voice') message.played = isPlayedFor(stored, viewer);
  if (stored.replyToSeq !== null) message.replyToSeq = stored.replyToSeq;
  if (seesQuote(stored, viewer)) {
    const { durationMs, ...quote } = stored.source!;
    message.quote = { ...quote, durationSec: wholeSeconds(durationMs) };
  }
  if (stored.reactions) message.reactions = countReactions(stored.reactions, viewer);
  if (stored.editedAt) message.editedAt = stored.editedAt;
  return message;
}
