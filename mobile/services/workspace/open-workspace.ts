import { createStore } from 'zustand/vanilla';
import { accountEvents, accountRoutes, type Me } from '@contract/core/accounts';
import { moduleEvents } from '@contract/core/modules';
import type { Refusal } from '@contract/kit/refusal';
import { createApi } from '@/api/create-api';
import { createConnection } from '../connection';
import { createMediaCache } from '../media-cache';
import { createOutbox } from '../outbox/outbox';
import { createPeopleCache } from '../people-cache';
import { createServerData } from '../server-data';
import { openPersonStorage, type DeviceStorage } from '../storage/person-storage';
import { createRunningParts } from './running-parts';
import type { PartLogic, Workspace } from './workspace';

interface WorkspaceOptions {
  serverUrl: string;
  token: string;
  /** As last fetched, so that the app opens offline. */
  me: Me;
  device: DeviceStorage;
  parts: PartLogic[];
  timing?: { timeoutMs: number; retryMs: number };
  onSessionEnded(refusal: Refusal): void;
  /** The server went back to a backup. The workspace has closed and forgotten what it had fetched: open a new one. */
  onRestored(me: Me): void;
}

/** Core topics whose answers also show what another topic changes. */
const alsoAffected: Record<string, string[]> = { people: ['users', 'groups'], groups: ['users'] };

export async function openWorkspace(options: WorkspaceOptions): Promise<Workspace> {
  const { serverUrl, token, parts, onSessionEnded: onEnded, timing = { timeoutMs: 10_000, retryMs: 500 } } = options;
  const me = createStore(() => options.me);
  const storage = openPersonStorage(options.device, options.me.user.id);
  const api = createApi(serverUrl, { token, onEnded });
  const connection = createConnection({ serverUrl, token, onEnded, ...timing });
  const media = createMediaCache(api, storage);
  const people = createPeopleCache(api, storage);
  const { queries, persister, noteGap } = createServerData(storage, connection);
  const outboxKinds = parts.flatMap((part) => part.outboxKinds ?? []);
  const outbox = createOutbox({
    storage,
    media,
    ...timing,
    send: (item) =>
      outboxKinds.find(({ module, kind }) => module === item.module && kind === item.kind)!.send(workspace, item),
  });

  const instances = new Map<unknown, unknown>();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let latestCatchUp = 0;
  let isClosed = false;

  async function catchUp(): Promise<void> {
    const turn = ++latestCatchUp;
    const outdateQueries = noteGap();
    const fresh = await api.call(accountRoutes.me);
    if (isClosed || turn !== latestCatchUp) return;
    if (fresh.dataEpoch !== me.getState().dataEpoch) {
      workspace.close();
      await storage.forgetFetched();
      return options.onRestored(fresh);
    }
    me.setState(fresh, true);
    running.follow();
    outdateQueries();
    await Promise.all([running.catchUp(), running.forgetHidden(), people.refresh()]);
  }

  function catchUpUntilDone(): void {
    clearTimeout(retryTimer);
    catchUp().catch(() => {
      if (!isClosed && connection.status.getState() === 'online')
        retryTimer = setTimeout(catchUpUntilDone, timing.retryMs * 4);
    });
  }

  const workspace: Workspace = {
    userId: options.me.user.id,
    inFront: createStore<boolean>(() => true),
    me,
    api,
    connection,
    storage,
    media,
    outbox,
    people,
    queries,
    persister,
    catchUp,
    instance<Thing>(create: (workspace: Workspace) => Thing) {
      if (!instances.has(create)) instances.set(create, create(workspace));
      return instances.get(create) as Thing;
    },
    close() {
      isClosed = true;
      clearTimeout(retryTimer);
      running.stopAll();
      outbox.close();
      connection.close();
      storage.close();
      queries.clear();
    },
  };
  const running = createRunningParts(workspace, parts);

  connection.on(accountEvents.ready, () => {
    catchUpUntilDone();
    void outbox.resume();
  });
  connection.on(moduleEvents.changed, catchUpUntilDone);
  connection.on(moduleEvents.dataChanged, ({ topic }) => {
    for (const name of [topic, ...(alsoAffected[topic] ?? [])]) void queries.invalidateQueries({ queryKey: [name] });
    if (topic === 'people') void people.refresh();
  });

  await Promise.all([outbox.reload(), people.restore()]);
  running.follow();
  connection.wake();
  return workspace;
}
