import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { deflateRawSync, inflateRawSync } from 'node:zlib';
import { openChannel } from './channel';

const rollCallMs = 1_000;
const frameCharacters = 7_600;

type Frame = { from: string } & (
  | { type: 'hello'; wasCutOff: boolean }
  | { type: 'welcome'; to: string }
  | { type: 'batch'; part: string; isLast: boolean }
  | { type: 'goodbye' }
);

export interface LinkListener<Item> {
  onItem(item: Item): void;
  /** Another node may have committed something that it never announced. */
  onGap(): void;
}

export interface Link<Item> {
  publish(item: Item): void;
  broken: Promise<Error>;
  /** Sends what is waiting and takes leave, so that the others know that they have missed nothing. */
  leave(): Promise<void>;
  abandon(): Promise<void>;
}

/**
 * One stay among the nodes of a database. It resolves once all the others publish to it. One batch is in
 * flight at a time, holding whatever was waiting, and a node without peers sends none.
 */
export async function openLink<Item>(
  databaseUrl: string,
  { onItem, onGap }: LinkListener<Item>,
  wasCutOff: boolean,
): Promise<Link<Item>> {
  const from = randomUUID();
  /** By id, with the parts so far of the batch that each is sending. */
  const peers = new Map<string, string[]>();
  const heard = new Set<string>();
  const departed = new Set<string>();
  const meet = (id: string) => peers.get(id) ?? peers.set(id, []).get(id)!;

  function receive(frame: Frame): void {
    if (departed.has(frame.from)) return;
    if (frame.type === 'goodbye') {
      peers.delete(frame.from);
      heard.delete(frame.from);
      departed.add(frame.from);
    } else if (frame.type === 'hello') {
      meet(frame.from);
      heard.add(frame.from);
      if (frame.wasCutOff) onGap();
      void opening.then((channel) => channel.send({ from, type: 'welcome', to: frame.from }));
    } else if (frame.type === 'welcome') {
      if (frame.to !== from) return;
      meet(frame.from);
      heard.add(frame.from);
    } else if (heard.has(frame.from)) {
      // A greeting never stands between two parts, so a batch that began before this link is skipped whole.
      const parts = meet(frame.from);
      parts.push(frame.part);
      if (!frame.isLast) return;
      const items = JSON.parse(inflateRawSync(Buffer.from(parts.splice(0).join(''), 'base64')).toString()) as Item[];
      for (const item of items) onItem(item);
    }
  }

  const opening = openChannel<Frame>(databaseUrl, from, receive);
  const channel = await opening;

  async function callRoll(): Promise<void> {
    const expected = [...peers.keys()];
    const present = await channel.members();
    for (const id of present) if (id !== from && !departed.has(id)) meet(id);
    for (const id of departed) if (!present.includes(id)) departed.delete(id);
    const vanished = expected.filter((id) => !present.includes(id) && peers.delete(id));
    for (const id of vanished) heard.delete(id);
    if (vanished.length > 0) onGap();
  }

  const ended = new AbortController();
  async function abandon(): Promise<void> {
    ended.abort();
    await channel.close();
  }

  try {
    await channel.send({ from, type: 'hello', wasCutOff });
    for (await callRoll(); [...peers.keys()].some((id) => !heard.has(id)); await callRoll()) await sleep(20);
  } catch (error) {
    await abandon();
    throw error;
  }

  async function keepCallingRoll(): Promise<never> {
    for (;;) await sleep(rollCallMs, undefined, { signal: ended.signal }).then(callRoll);
  }

  const waiting: Item[] = [];
  let sending: Promise<void> | undefined;

  async function sendBatches(): Promise<void> {
    await new Promise(setImmediate);
    while (waiting.length > 0) {
      const batch = deflateRawSync(JSON.stringify(waiting.splice(0)), { level: 1 }).toString('base64');
      const frames: Promise<void>[] = [];
      for (let start = 0; start < batch.length; start += frameCharacters) {
        const end = start + frameCharacters;
        frames.push(channel.send({ from, type: 'batch', part: batch.slice(start, end), isLast: end >= batch.length }));
      }
      await Promise.all(frames);
    }
    sending = undefined;
  }

  return {
    broken: Promise.race([channel.broken, keepCallingRoll().catch((error: Error) => error)]),
    abandon,
    publish(item) {
      if (peers.size === 0) return;
      waiting.push(item);
      sending ??= sendBatches();
    },
    async leave() {
      await sending;
      await channel.send({ from, type: 'goodbye' });
      await abandon();
    },
  };
}
