import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Log } from '../log';
import { openLink, type Link, type LinkListener } from './link';

const retryMs = 500;

export interface Cluster<Item> {
  publish(item: Item): void;
  isLinked(): boolean;
  leave(): Promise<void>;
}

/** Keeps a link to the other nodes of a database. `onGap` also runs when this node's own link breaks. */
export async function joinCluster<Item>(
  databaseUrl: string,
  log: Log,
  listener: LinkListener<Item>,
): Promise<Cluster<Item>> {
  let link: Link<Item> | undefined = await openLink(databaseUrl, listener, false);
  const leaving = new AbortController();
  const left = once(leaving.signal, 'abort').then(() => undefined);

  async function stayLinked(): Promise<void> {
    while (link) {
      const err = await Promise.race([link.broken, left]);
      if (!err) return link.leave();
      log.warn({ err }, 'link to the database lost');
      const abandoned = link.abandon();
      link = undefined;
      listener.onGap();
      await abandoned;
      while (!link && !leaving.signal.aborted) {
        link = await openLink(databaseUrl, listener, true).catch(() => sleep(retryMs, undefined));
      }
      if (link) log.info('link to the database restored');
    }
  }
  const running = stayLinked();

  return {
    publish: (item) => link?.publish(item),
    isLinked: () => link !== undefined,
    leave() {
      leaving.abort();
      return running;
    },
  };
}
