import pLimit, { type LimitFunction } from 'p-limit';
import type { Message, Quote } from '@contract/modules/chat/message';
import { newerMessage } from '@contract/modules/chat/rules';
import type { Workspace } from '@/services/workspace/workspace';
import { mediaRefsOf } from './message-media';
import { asPlayed, type Thread } from './thread';

type StoredChat = Pick<Thread, 'chat' | 'point'>;

interface Unwritten {
  /** The stored messages are outdated, and go first. */
  wipes: boolean;
  messages: Message[];
  playedSeqs: number[];
}

const pageSize = 100;
const pageOf = (seq: number) => Math.floor(seq / pageSize);

const contentsOf = (message: Message) => (message.quote ? [message, message.quote] : [message]);

/** What was deleted between two versions of a message: itself, or its source, which this device may not hold. */
function deletedOf(before: Message, after: Message): (Message | Quote)[] {
  if (after.deleted) return [before];
  return before.quote && !after.quote ? [before.quote] : [];
}

/**
 * Chats on disk: a small file for each chat, and its messages in pages, which may have holes. A chat's file holds
 * its sync point and is written last, so that a killed app never believes it has more than it does.
 */
export function createChatArchive({ storage, media }: Workspace, threadOf: (chatId: string) => Thread | undefined) {
  const chats = storage.archive<StoredChat>('data', 'chat');
  const pages = storage.archive<Message[]>('data', 'chat');
  const unwritten = new Map<string, Unwritten>();
  const turns = new Map<string, LimitFunction>();

  function inTurn<Result>(chatId: string, work: () => Promise<Result>): Promise<Result> {
    if (!turns.has(chatId)) turns.set(chatId, pLimit(1));
    return turns.get(chatId)!(work);
  }

  async function namesIn(folder: string): Promise<string[]> {
    const root = storage.folderOf('data', 'chat');
    const files = await storage.files.list(root + folder);
    return files.map(({ path }) => path.slice(root.length)).filter((name) => !name.endsWith('.part'));
  }

  const readPage = async (chatId: string, page: number) => (await pages.read(`messages/${chatId}/${page}`)) ?? [];
  const removeMedia = (contents: (Message | Quote)[]) => Promise.all(contents.flatMap(mediaRefsOf).map(media.remove));

  async function wipeMessages(chatId: string): Promise<void> {
    const names = await namesIn(`messages/${chatId}/`);
    for (const name of names) await removeMedia(((await pages.read(name)) ?? []).flatMap(contentsOf));
    if (names.length > 0) await pages.remove(`messages/${chatId}/`);
  }

  async function mergeIntoPage(chatId: string, page: number, { messages, playedSeqs }: Unwritten): Promise<void> {
    const stored = await readPage(chatId, page);
    const bySeq = new Map(stored.map((message) => [message.seq, message]));
    for (const message of messages)
      if (pageOf(message.seq) === page) bySeq.set(message.seq, newerMessage(bySeq.get(message.seq), message));
    await removeMedia(stored.flatMap((message) => deletedOf(message, bySeq.get(message.seq)!)));
    const merged = [...bySeq.values()].map((each) => (playedSeqs.includes(each.seq) ? asPlayed(each) : each));
    if (threadOf(chatId)) await pages.write(`messages/${chatId}/${page}`, merged);
  }

  function note(chatId: string, { wipes = false, messages = [], playedSeqs = [] }: Partial<Unwritten>): void {
    const earlier = wipes ? undefined : unwritten.get(chatId);
    unwritten.set(chatId, {
      wipes: earlier?.wipes ?? wipes,
      messages: [...(earlier?.messages ?? []), ...messages],
      playedSeqs: [...(earlier?.playedSeqs ?? []), ...playedSeqs],
    });
  }

  async function write(chatId: string): Promise<void> {
    const [due, thread] = [unwritten.get(chatId), threadOf(chatId)];
    if (!due) return;
    unwritten.delete(chatId);
    try {
      if (due.wipes) {
        await chats.remove(`chats/${chatId}`);
        await wipeMessages(chatId);
      }
      if (!thread) return;
      for (const page of new Set([...due.messages.map(({ seq }) => seq), ...due.playedSeqs].map(pageOf)))
        await mergeIntoPage(chatId, page, due);
      if (threadOf(chatId)) await chats.write(`chats/${chatId}`, { chat: thread.chat, point: thread.point });
    } catch (error) {
      // A later write must not store a point beyond these messages.
      const later = unwritten.get(chatId);
      unwritten.set(chatId, due);
      if (later) note(chatId, later);
      throw error;
    }
  }

  /** Resolves once all that was noted for this chat is on disk. Changes that come meanwhile share one write. */
  const flush = (chatId: string) => inTurn(chatId, () => write(chatId));

  return {
    flush,

    save(chatId: string, changes: Partial<Unwritten>): void {
      note(chatId, changes);
      // A full disk must not stop the chat. The next change tries again.
      flush(chatId).catch(() => undefined);
    },

    async readChats(): Promise<StoredChat[]> {
      const stored = await Promise.all((await namesIn('chats/')).map(chats.read));
      return stored.filter((each) => each !== undefined);
    },

    /** What is stored of `fromSeq` to `toSeq`. */
    readMessages: (chatId: string, fromSeq: number, toSeq: number): Promise<Message[]> =>
      inTurn(chatId, async () => {
        if (unwritten.get(chatId)?.wipes) return [];
        const numbers = Array.from({ length: pageOf(toSeq) - pageOf(fromSeq) + 1 }, (_, n) => pageOf(fromSeq) + n);
        const stored = await Promise.all(numbers.map((page) => readPage(chatId, page)));
        return stored.flat().filter(({ seq }) => seq >= fromSeq && seq <= toSeq);
      }),
  };
}
