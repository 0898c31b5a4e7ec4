import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';
import type { Me } from '@contract/core/accounts';
import type { ModuleId } from '@contract/module-ids';
import type { Api } from '@/api/create-api';
import type { Connection } from '../connection';
import type { MediaCache } from '../media-cache';
import type { Outbox } from '../outbox/outbox';
import type { OutboxItem } from '../outbox/outbox-item';
import type { PeopleCache } from '../people-cache';
import type { createServerData } from '../server-data';
import type { PersonStorage } from '../storage/person-storage';

/** Everything that one signed-in person has on one device. It holds no React, so tests open several in Node. */
export interface Workspace {
  userId: string;
  me: StoreApi<Me>;
  /** Whether the app is in front. */
  inFront: StoreApi<boolean>;
  api: Api;
  connection: Connection;
  storage: PersonStorage;
  media: MediaCache;
  outbox: Outbox;
  people: PeopleCache;
  queries: QueryClient;
  persister: ReturnType<typeof createServerData>['persister'];
  /** This workspace's one instance of something, such as a module's store. */
  instance<Thing>(create: (workspace: Workspace) => Thing): Thing;
  /** Fetches all that was missed. It runs by itself after each connect. */
  catchUp(): Promise<void>;
  close(): void;
}

export interface OutboxKind<Payload = unknown> {
  module: ModuleId;
  kind: string;
  /** Must be safe to repeat: pass `item.id` as the `clientId`. */
  send(workspace: Workspace, item: OutboxItem<Payload>): Promise<void>;
  /** The person's own words, to show and copy when the item cannot be sent because its module is gone. */
  describe(payload: Payload): string;
}

/** The side of a part that needs no React. It runs only while its module is on for the person. */
export interface PartLogic {
  /** `null` for what is always on. */
  id: ModuleId | null;
  outboxKinds?: OutboxKind[];
  /** Subscribes to events. The returned function unsubscribes and forgets what the part holds in memory. */
  start?(workspace: Workspace): () => void;
  /** Runs after each connect, and when the module comes on. If it rejects, it is run again. */
  catchUp?(workspace: Workspace): Promise<void>;
}
