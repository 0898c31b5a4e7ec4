import pLimit from 'p-limit';
import { Refusal } from '@contract/kit/refusal';
import { limits } from '@contract/limits';
import type { Chat } from '@contract/modules/chat/chat';
import type { Message } from '@contract/modules/chat/message';
import { chatRoutes, messageRoutes } from '@contract/modules/chat/routes';
import { catchUpOf } from '@contract/modules/chat/rules';
import { mayPass } from '@/api/errors';
import { nextTurn } from '@/services/next-turn';
import type { Workspace } from '@/services/workspace/workspace';
import { chatStoreOf } from './chat-store';
import { oneAtATime } from './one-at-a-time';
import { createReceipts } from './receipts';
import { pointOf, type Point, type ThreadEvent } from './thread';

const chatsAtOnce = 4;
const retryMs = 2_000;

/** Keeps the store in step with the server, by the routine that `contract/modules/chat/events.ts` describes. */
function createChatSync(workspace: Workspace) {
  const { api, connection } = workspace;
  const store = chatStoreOf(workspace);
  const receipts = createReceipts(workspace);
  /** Requests are numbered, so that a slow answer cannot undo what came after it. */
  let clock = 0;
  let startedAt = Infinity;
  const fetchedAt = new Map<string, number>();
  /** By chat: the highest `rev` that arrived with a gap before it. */
  const awaitedRevs = new Map<string, number>();
  let restored = Promise.resolve();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const hasReached = (chatId: string, rev: number) => (store.threadOf(chatId)?.point?.rev ?? 0) >= rev;
  const isLatest = (chatId: string, askedAt: number) => askedAt > startedAt && askedAt >= (fetchedAt.get(chatId) ?? 0);

  /** Failures need no word to the person: the next connect catches up, and while connected, a retry does. */
  function inBackground(work: Promise<unknown>): void {
    work.catch((error) => {
      if (!mayPass(error) || retryTimer || startedAt === Infinity) return;
      retryTimer = setTimeout(() => {
        retryTimer = undefined;
        if (connection.status.getState() === 'online') inBackground(catchUp());
      }, retryMs);
    });
  }

  const settle = (chatId: string) => inBackground(receipts.settle(chatId));

  function take(chat: Chat, askedAt: number, ...events: ThreadEvent[]): void {
    if (isLatest(chat.id, askedAt)) {
      fetchedAt.set(chat.id, askedAt);
      receipts.noteOnServer(chat.id, chat);
      events.unshift({ type: 'fetched', chat });
    } else if (store.threadOf(chat.id)?.chat.startSeq !== chat.startSeq) return;
    store.dispatch(chat.id, ...events);
  }

  function drop(chatId: string, askedAt = ++clock): void {
    if (!isLatest(chatId, askedAt)) return;
    fetchedAt.set(chatId, askedAt);
    store.drop(chatId);
  }

  async function reload(chat: Chat, askedAt: number): Promise<void> {
    const isEmpty = chat.lastSeq === chat.startSeq;
    const messages = isEmpty ? [] : (await api.call(messageRoutes.list, { params: { id: chat.id } })).items;
    take(chat, askedAt, { type: 'reloaded', messages, point: pointOf(chat) });
  }

  async function fetchChanges(chatId: string, point: Point, askedAt: number): Promise<void> {
    const messages: Message[] = [];
    let reached: Point | undefined;
    for (let cursor: string | undefined; ;) {
      const query = { afterRev: point.rev, playedSinceRev: point.fetchedRev, limit: limits.pageSize, cursor };
      const { items, nextCursor, chat } = await api.call(messageRoutes.changes, { params: { id: chatId }, query });
      if (catchUpOf(point, chat) === 'reload') return reload(chat, askedAt);
      messages.push(...items);
      // The first page's, since a clip that is played meanwhile may lie behind the cursor.
      reached ??= pointOf(chat);
      if (!nextCursor) return take(chat, askedAt, { type: 'messages', messages }, { type: 'reached', point: reached });
      cursor = nextCursor;
    }
  }

  /** Fetches one chat and all that happened in it, or drops it if the person is no longer part of it. */
  const refresh = oneAtATime(async (chatId) => {
    await restored;
    const askedAt = ++clock;
    const point = store.threadOf(chatId)?.point;
    try {
      if (point) await fetchChanges(chatId, point, askedAt);
      else await reload(await api.call(chatRoutes.get, { params: { id: chatId } }), askedAt);
    } catch (error) {
      if (error instanceof Refusal && error.status === 404) return drop(chatId, askedAt);
      throw error;
    }
    settle(chatId);
  });

  async function fetchList(): Promise<{ chats: Chat[]; isOnePage: boolean }> {
    const chats: Chat[] = [];
    // Large groups' members would be most of the answer, at every reconnect.
    const members = Object.keys(store.state.getState().threads).length === 0;
    for (let cursor: string | undefined; ;) {
      const query = { members, limit: limits.pageSize, cursor };
      const { items, nextCursor } = await api.call(chatRoutes.list, { query });
      chats.push(...items);
      if (!nextCursor) return { chats, isOnePage: !cursor };
      cursor = nextCursor;
    }
  }

  function withHeldMembers(chat: Chat): Chat {
    if (chat.memberIds.length > 0) return chat;
    const { memberIds = [], membersVersion = 0 } = store.threadOf(chat.id)?.chat ?? {};
    return { ...chat, memberIds, membersVersion };
  }

  function isBehind(chat: Chat): boolean {
    const held = store.threadOf(chat.id);
    return !held || held.chat.membersVersion < chat.membersVersion || catchUpOf(held.point, chat) !== 'none';
  }

  async function catchUp(): Promise<void> {
    await restored;
    const askedAt = ++clock;
    const { chats, isOnePage } = await fetchList();
    if (askedAt < startedAt) return;

    const missing = new Set(Object.keys(store.state.getState().threads));
    const behind: string[] = [];
    for (const chat of chats) {
      missing.delete(chat.id);
      take(withHeldMembers(chat), askedAt);
      if (isBehind(chat)) behind.push(chat.id);
      else settle(chat.id);
    }
    if (isOnePage) missing.forEach((chatId) => drop(chatId, askedAt));
    else behind.push(...missing);
    store.state.setState({ source: 'server' });

    const { openChatId } = store.state.getState();
    const inTurn = pLimit(chatsAtOnce);
    await Promise.all(behind.map((chatId) => (chatId === openChatId ? refresh(chatId) : inTurn(refresh, chatId))));
  }

  /** A gap may close by itself: an acknowledgement comes just after the events of its batch, or a fetch is under way. */
  const closeGap = oneAtATime(async (chatId) => {
    await nextTurn();
    if (!hasReached(chatId, awaitedRevs.get(chatId)!)) await refresh(chatId);
  });

  /** Takes a message from an event, an acknowledgement or an action's answer. */
  function receive(message: Message): void {
    const { chatId, rev, seq } = message;
    store.dispatch(chatId, { type: 'messages', messages: [message] }, { type: 'stepped', step: { rev, lastSeq: seq } });
    if (hasReached(chatId, rev)) return settle(chatId);
    awaitedRevs.set(chatId, Math.max(rev, awaitedRevs.get(chatId) ?? 0));
    inBackground(closeGap(chatId));
  }

  return {
    catchUp,
    refresh,
    receive,
    drop,
    settle,
    inBackground,
    noteOnServer: receipts.noteOnServer,
    restored: () => restored,

    /** Runs a request that answers with a chat, and shows the result at once. */
    async change(request: () => Promise<Chat>): Promise<Chat> {
      await restored;
      const askedAt = ++clock;
      const chat = await request();
      take(chat, askedAt);
      inBackground(refresh(chat.id));
      return chat;
    },

    start(): void {
      const ownStart = (startedAt = ++clock);
      restored = store.restore(() => startedAt === ownStart);
    },

    stop(): void {
      startedAt = Infinity;
      clearTimeout(retryTimer);
      retryTimer = undefined;
      store.forget();
    },
  };
}

export const chatSyncOf = (workspace: Workspace) => workspace.instance(createChatSync);
