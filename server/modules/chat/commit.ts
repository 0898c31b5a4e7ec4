import { CompiledQuery } from 'kysely';
import { chatEvents } from '@contract/modules/chat/events';
import { chatLimits } from '@contract/modules/chat/limits';
import { emitTo } from '@server/core/announce';
import type { Context } from '@server/core/context';
import { timestamp } from '@server/platform/clock';
import type { StoredMessage } from './message-view';
import { publishTicks, type RaisedTicks } from './publish';

/** A checked message that has no place in its chat yet. */
export type Draft = Omit<StoredMessage, 'seq' | 'rev'> & { searchText: string | null };

export interface Receipt {
  chatId: string;
  userId: string;
  seq: number;
  isRead: boolean;
}

export type Write = Draft | Receipt;

export interface Placement extends Pick<StoredMessage, 'seq' | 'rev' | 'createdAt'> {
  recipientIds: string[];
}

/** Rows are arrays, which the database builds faster than objects. An empty list is `null`. */
interface Outcome {
  stored: [id: string, seq: number, rev: number, createdAt: string][] | null;
  recipients: [chatId: string, userIds: string[]][] | null;
  seen: [chatId: string, userId: string, seenSeq: number, lastSeq: number, unreadCount: number][] | null;
  ticks: RaisedTicks;
  watchers: [chatId: string, userId: string][] | null;
}

const isDraft = (write: Write): write is Draft => 'clientId' in write;
const jsonOrNull = (items: unknown[]) => (items.length > 0 ? JSON.stringify(items) : null);

/** Stores messages and receipts in one round trip. */
export async function store(ctx: Context, writes: Write[]): Promise<Outcome> {
  const { rows } = await ctx.db.executeQuery<{ outcome: Outcome }>(
    CompiledQuery.raw('select chat_commit($1, $2, $3, $4, $5) as outcome', [
      `{${[...new Set(writes.map(({ chatId }) => chatId))].join()}}`,
      jsonOrNull(writes.filter(isDraft)),
      jsonOrNull(writes.filter((write) => !isDraft(write))),
      timestamp(ctx.clock),
      chatLimits.unreadCount,
    ]),
  );
  return rows[0]!.outcome;
}

/**
 * Sends the events that the stored receipts cause. Answers in the order of `writes`, with a placement for each
 * draft that was new and allowed.
 */
export function publishOutcome(ctx: Context, writes: Write[], outcome: Outcome): (Placement | undefined)[] {
  const { stored, recipients, seen, ticks, watchers } = outcome;
  publishTicks(ctx, ticks);
  for (const [chatId, userId, seenSeq, lastSeq, unreadCount] of seen ?? [])
    emitTo(ctx, [userId], chatEvents.seen, { chatId, seenSeq, lastSeq, unreadCount });
  for (const [chatId, userId] of watchers ?? []) emitTo(ctx, [userId], chatEvents.receipts, { chatId });

  const recipientsByChat = new Map(recipients);
  const storedById = new Map(stored?.map((row) => [row[0], row]));
  return writes.map((write) => {
    const row = isDraft(write) ? storedById.get(write.id) : undefined;
    if (!row) return undefined;
    const [, seq, rev, createdAt] = row;
    return {
      seq,
      rev,
      createdAt: new Date(createdAt).toISOString(),
      recipientIds: recipientsByChat.get(write.chatId)!,
    };
  });
}

/** A batch of the caller's own, such as inside a transaction. */
export const commit = async (ctx: Context, writes: Write[]): Promise<(Placement | undefined)[]> =>
  publishOutcome(ctx, writes, await store(ctx, writes));
