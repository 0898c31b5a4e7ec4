import type { Chat } from '@contract/modules/chat/chat';
import { chatLimits } from '@contract/modules/chat/limits';
import type { Message } from '@contract/modules/chat/message';
import { isUnread, newerMessage, type SyncPoint } from '@contract/modules/chat/rules';

/** Up to here nothing is missing: each message that the device holds is at least this new. */
export interface Point extends SyncPoint, Pick<Chat, 'lastSeq'> {
  /** The `rev` that came with `playedRev`. Events leave it, since a missed played mark makes no gap among them. */
  fetchedRev: number;
}

/** One change to a chat, whose message is held. */
type Step = Pick<Point, 'rev' | 'lastSeq'>;

type UnreadFigure = Pick<Chat, 'seenSeq' | 'lastSeq' | 'unreadCount'>;

/** One chat as this device knows it. */
export interface Thread {
  chat: Chat;
  /** Missing until its messages were first fetched. */
  point?: Point;
  /** What has arrived beyond a gap, by rising `rev`. The point takes these steps once the gap has closed. */
  ahead: readonly Step[];
  /** By `seq`: what has arrived or been scrolled to since the app started. The rest is on disk or on the server. */
  messages: ReadonlyMap<number, Message>;
  /** Rises when the messages were thrown away, which outdates whatever was still loading. */
  generation: number;
  /** The server's last count. Later messages are counted on top of it, so none counts twice. */
  counted: UnreadFigure;
  /** Remembered because a page that is still loading may not know of it. */
  playedSeqs: readonly number[];
}

export type ThreadEvent =
  | { type: 'fetched'; chat: Chat }
  | { type: 'messages'; messages: readonly Message[] }
  | { type: 'reloaded'; messages: readonly Message[]; point: Point }
  | { type: 'reached'; point: Point }
  | { type: 'stepped'; step: Step }
  | { type: 'marks'; marks: Partial<Pick<Chat, 'deliveredSeq' | 'readSeq' | 'receivedSeq' | 'seenSeq'>> }
  | { type: 'counted'; figure: UnreadFigure }
  | { type: 'played'; seq: number };

export const pointOf = ({ startSeq, lastSeq, rev, playedRev }: Chat): Point => ({
  startSeq,
  lastSeq,
  rev,
  playedRev,
  fetchedRev: rev,
});

const figureOf = ({ seenSeq, lastSeq, unreadCount }: UnreadFigure): UnreadFigure => ({ seenSeq, lastSeq, unreadCount });

export const newThread = (chat: Chat, point?: Point): Thread => ({
  chat,
  point,
  ahead: [],
  messages: new Map(),
  generation: 0,
  counted: figureOf(chat),
  playedSeqs: [],
});

export const asPlayed = (message: Message): Message =>
  message.played === false ? { ...message, played: true } : message;

/** `target`, with each of these numbers raised to `source`'s. */
function raised<Key extends string, Target extends Record<Key, number>>(
  target: Target,
  source: Partial<Record<Key, number>>,
  keys: readonly Key[],
): Target {
  const risen = keys.filter((key) => (source[key] ?? 0) > target[key]);
  return risen.length === 0 ? target : { ...target, ...Object.fromEntries(risen.map((key) => [key, source[key]])) };
}

const marks = ['deliveredSeq', 'readSeq', 'receivedSeq', 'seenSeq'] as const;
const pointNumbers = ['rev', 'lastSeq', 'playedRev', 'fetchedRev'] as const;

function withLastMessage(chat: Chat, message: Message): Chat {
  const moved = raised(chat, { rev: message.rev, lastSeq: message.seq }, ['rev', 'lastSeq']);
  if (message.seq < chat.lastSeq) return moved;
  const stored = message.seq === chat.lastMessage?.seq ? chat.lastMessage : undefined;
  return { ...moved, lastMessage: newerMessage(stored, message), lastMessageAt: message.createdAt };
}

function withMessages(thread: Thread, incoming: readonly Message[]): Thread {
  let { chat } = thread;
  let messages: Map<number, Message> | undefined;
  for (const message of incoming) {
    const held = (messages ?? thread.messages).get(message.seq);
    const next = newerMessage(held, thread.playedSeqs.includes(message.seq) ? asPlayed(message) : message);
    // A version that is known already keeps its identity, so that its bubble does not render again.
    if (message.seq <= chat.startSeq || (held?.rev === next.rev && held.played === next.played)) continue;
    (messages ??= new Map(thread.messages)).set(next.seq, next);
    chat = withLastMessage(chat, next);
  }
  return messages ? { ...thread, chat, messages } : thread;
}

const withFigure = (thread: Thread, figure: UnreadFigure): Thread =>
  figure.seenSeq < thread.counted.seenSeq
    ? thread
    : { ...thread, counted: figureOf(figure), chat: raised(thread.chat, figure, ['seenSeq']) };

/** An answer may have been overtaken by events, so what only rises is kept. */
function withChat(thread: Thread, fetched: Chat): Thread {
  if (fetched.startSeq !== thread.chat.startSeq) return { ...newThread(fetched), generation: thread.generation + 1 };
  const { lastMessage } = thread.chat;
  const chat = raised(fetched, thread.chat, [...marks, 'rev']);
  return withFigure({ ...thread, chat: lastMessage ? withLastMessage(chat, lastMessage) : chat }, fetched);
}

function advanced(thread: Thread, from: Point, steps: readonly Step[]): Thread {
  const point = steps.reduce<Point>(
    (at, step) => (step.rev === at.rev + 1 ? raised(at, step, ['rev', 'lastSeq']) : at),
    from,
  );
  return { ...thread, point, ahead: steps.filter(({ rev }) => rev > point.rev) };
}

function recounted(thread: Thread, viewerId: string): Thread {
  const { chat, counted, messages } = thread;
  let count = Math.min(counted.unreadCount, Math.max(0, counted.lastSeq - chat.seenSeq));
  for (let seq = Math.max(counted.lastSeq, chat.seenSeq) + 1; seq <= chat.lastSeq; seq++) {
    const message = messages.get(seq);
    if (message && isUnread(message, chat, viewerId) && ++count >= chatLimits.unreadCount) break;
  }
  const unreadCount = Math.min(count, chatLimits.unreadCount);
  return unreadCount === chat.unreadCount ? thread : { ...thread, chat: { ...chat, unreadCount } };
}

function applied(thread: Thread, event: ThreadEvent): Thread {
  switch (event.type) {
    case 'fetched':
      return withChat(thread, event.chat);
    case 'messages':
      return withMessages(thread, event.messages);
    case 'reloaded':
      return withMessages(
        { ...thread, point: event.point, ahead: [], messages: new Map(), generation: thread.generation + 1 },
        event.messages,
      );
    case 'reached':
      return thread.point ? advanced(thread, raised(thread.point, event.point, pointNumbers), thread.ahead) : thread;
    case 'stepped': {
      const steps = [...thread.ahead, event.step].sort((a, b) => a.rev - b.rev);
      return thread.point ? advanced(thread, thread.point, steps) : thread;
    }
    case 'marks': {
      const chat = raised(thread.chat, event.marks, marks);
      return chat === thread.chat ? thread : { ...thread, chat };
    }
    case 'counted':
      return withFigure(thread, event.figure);
    case 'played': {
      const known = [thread.messages.get(event.seq), thread.chat.lastMessage].find((held) => held?.seq === event.seq);
      return withMessages({ ...thread, playedSeqs: [...thread.playedSeqs, event.seq] }, known ? [known] : []);
    }
  }
}

/** Pure. Events may repeat and come in any order: the result is what fetching the chat anew would give. */
export const reduceThread = (thread: Thread, event: ThreadEvent, viewerId: string): Thread =>
  recounted(applied(thread, event), viewerId);
