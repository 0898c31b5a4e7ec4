import { sql } from 'kysely';
import { chatEvents } from '@contract/modules/chat/events';
import { chatLimits } from '@contract/modules/chat/limits';
import { emitTo } from '@server/core/announce';
import type { Context } from '@server/core/context';
import { timestamp } from '@server/platform/clock';
import { prepared } from '@server/platform/database/prepared';
import type { StoredMessage } from './message-view';
import { publishTicks, type RaisedTicks } from './publish';

/** A checked message that has no place in its chat yet. */
export type Draft = Omit<StoredMessage, keyof Placement> & { searchText: string | null };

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
interface Answer extends RaisedTicks {
  /** `turn` counts the drafts from 1. `laterTime` is set where another node's clock was ahead. */
  stored: [turn: number, seq: number, rev: number, laterTime: string | null][] | null;
  recipients: [chatId: string, userIds: string[]][] | null;
  seen: [chatId: string, userId: string, seenSeq: number, lastSeq: number, unreadCount: number][] | null;
  watchers: [chatId: string, userId: string][] | null;
}

interface Outcome {
  answer: Answer;
  /** For each draft that was new and allowed. */
  placements: Map<Write, Placement>;
}

const callCommit = prepared((_ctx: Context, values: Record<string, unknown>) => {
  const named = Object.entries(values).map(([name, value]) => sql`${sql.ref(name)} => ${value}`);
  return sql<Answer>`select * from chat_commit(${sql.join(named)})`;
});

/** For values that need no quoting, which the driver would do for each. */
const plainList = <Item>(items: Item[], valueOf: (item: Item) => unknown): string => `{${items.map(valueOf).join()}}`;

const extrasOf = ({ mediaKey, replyToSeq, details }: Draft) =>
  details && JSON.stringify({ mediaKey, replyToSeq, details });

/** Of a message that comes twice, the first counts. */
function sortOut(writes: Write[]): { drafts: Draft[]; receipts: Receipt[] } {
  const drafts = new Map<string, Draft>();
  const receipts: Receipt[] = [];
  for (const write of writes) {
    if ('userId' in write) receipts.push(write);
    else {
      const key = write.senderId + write.clientId;
      if (!drafts.has(key)) drafts.set(key, write);
    }
  }
  return { drafts: [...drafts.values()], receipts };
}

/** Stores messages and receipts in one round trip. */
export async function store(ctx: Context, writes: Write[]): Promise<Outcome> {
  const { drafts, receipts } = sortOut(writes);
  const now = timestamp(ctx.clock);
  const rows = await callCommit(ctx, {
    now,
    mostUnread: chatLimits.unreadCount,
    draftIds: plainList(drafts, (draft) => draft.id),
    draftChats: plainList(drafts, (draft) => draft.chatId),
    draftSenders: plainList(drafts, (draft) => draft.senderId),
    draftClientIds: plainList(drafts, (draft) => draft.clientId),
    draftKinds: plainList(drafts, (draft) => draft.kind),
    draftTexts: drafts.map((draft) => draft.text),
    draftSearchTexts: drafts.map((draft) => draft.searchText),
    draftExtras: drafts.map(extrasOf),
    receiptChats: plainList(receipts, (receipt) => receipt.chatId),
    receiptUsers: plainList(receipts, (receipt) => receipt.userId),
    receiptSeqs: plainList(receipts, (receipt) => receipt.seq),
    receiptReads: plainList(receipts, (receipt) => receipt.isRead),
  });

  const answer = rows[0]!;
  const recipients = new Map(answer.recipients);
  const placements = new Map<Write, Placement>();
  for (const [turn, seq, rev, laterTime] of answer.stored ?? []) {
    const draft = drafts[turn - 1]!;
    const createdAt = laterTime ? new Date(laterTime).toISOString() : now;
    placements.set(draft, { seq, rev, createdAt, recipientIds: recipients.get(draft.chatId)! });
  }
  return { answer, placements };
}

/** Sends the events that the stored receipts cause. */
export function publishReceipts(ctx: Context, answer: Answer): void {
  publishTicks(ctx, answer);
  for (const [chatId, userId, seenSeq, lastSeq, unreadCount] of answer.seen ?? [])
    emitTo(ctx, [userId], chatEvents.seen, { chatId, seenSeq, lastSeq, unreadCount });
  for (const [chatId, userId] of answer.watchers ?? []) emitTo(ctx, [userId], chatEvents.receipts, { chatId });
}

/** A batch of the caller's own, such as inside a transaction. */
export async function commit(ctx: Context, writes: Write[]): Promise<Outcome['placements']> {
  const { answer, placements } = await store(ctx, writes);
  publishReceipts(ctx, answer);
  return placements;
}
