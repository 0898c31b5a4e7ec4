import { mediaRoutes } from '@contract/core/media';
import type { Message } from '@contract/modules/chat/message';
import { chatRoutes, messageRoutes } from '@contract/modules/chat/routes';
import { ApiClient, type SignedInClient } from '../lib/api-client';
import { Phone, type Sent } from './phone';
import { waitFor } from './wait';

const pairsOfEachKind = 3;

interface Conversation {
  kind: 'text' | 'voice';
  sender: Phone;
  recipient: Phone;
}

/** Pairs of colleagues who talk without pause, spread over the proxies and so over both nodes. */
export class Conversations {
  private readonly all: Conversation[] = [];
  private readonly ended = new AbortController();
  private talking?: Promise<unknown>;

  async start(admin: SignedInClient, urls: string[]): Promise<void> {
    for (let index = 0; index < 2 * pairsOfEachKind; index++) {
      const add = (role: string) => admin.addPerson({ username: `${role}${index}`, displayName: `${role} ${index}` });
      const [from, to] = [await add('sender'), await add('recipient')];
      const { id } = await from.call(chatRoutes.create, { body: { memberIds: [to.id] } });
      const phoneOf = ({ token }: ApiClient) => new Phone(new ApiClient(urls[index % urls.length]!, token), id);
      this.all.push({
        kind: index < pairsOfEachKind ? 'text' : 'voice',
        sender: phoneOf(from),
        recipient: phoneOf(to),
      });
    }
    this.talking = Promise.all(this.all.map(({ kind, sender }) => sender.talk(kind, this.ended.signal)));
    // A sender that gives up also makes `flowingSince` give up, and `finish` rethrows.
    this.talking.catch(() => undefined);
  }

  /** Waits until every pair has ticked a few messages begun after `since`. */
  async flowingSince(since: number): Promise<void> {
    const isNew = ({ startedAt, tickedAt }: Sent) => startedAt > since && tickedAt;
    await waitFor('ticks to flow', () => this.all.every(({ sender }) => sender.acknowledged.filter(isNew).length >= 3));
  }

  /** The longest that any pair waited for a second tick, in seconds. */
  longestWaitSince(since: number, kind: Conversation['kind']): number {
    const waits = this.all
      .filter((conversation) => conversation.kind === kind)
      .flatMap(({ sender }) => sender.acknowledged)
      .map(({ startedAt, tickedAt = Date.now() }) => tickedAt - Math.max(startedAt, since));
    return waits.reduce((longest, wait) => Math.max(longest, wait), 0) / 1000;
  }

  /** Reads every acknowledged message and voice file as its recipient. */
  async readBack(): Promise<{ messages: number; voiceFiles: number; lost: number; doubled: number }> {
    const totals = { messages: 0, voiceFiles: 0, lost: 0, doubled: 0 };
    for (const { sender, recipient } of this.all) {
      const acknowledged = [...sender.acknowledged];
      const stored = await readChat(recipient);
      for (const sent of acknowledged) {
        const copies = stored.filter(({ clientId }) => clientId === sent.clientId);
        totals.messages++;
        if (sent.voice) totals.voiceFiles++;
        if (copies.length > 1) totals.doubled++;
        if (!copies[0] || !(await isIntact(recipient, copies[0], sent))) totals.lost++;
      }
    }
    return totals;
  }

  async finish(): Promise<void> {
    this.ended.abort();
    await this.talking;
    for (const { sender, recipient } of this.all) for (const phone of [sender, recipient]) phone.close();
  }
}

async function readChat({ api, chatId }: Phone): Promise<Message[]> {
  const messages: Message[] = [];
  for (;;) {
    const query = { afterSeq: messages.at(-1)?.seq ?? 0, limit: 200 };
    const { items } = await waitFor('messages', () => api.call(messageRoutes.list, { params: { id: chatId }, query }));
    messages.push(...items);
    if (items.length < query.limit) return messages;
  }
}

async function isIntact({ api }: Phone, message: Message, { text, voice }: Sent): Promise<boolean> {
  if (!voice) return message.text === text;
  const bytes = await waitFor('a voice file', async () => {
    const response = await api.request(mediaRoutes.read, { params: { key: message.mediaKey } });
    return response.status === 503 ? undefined : response.arrayBuffer();
  });
  return voice.equals(Buffer.from(bytes));
}
