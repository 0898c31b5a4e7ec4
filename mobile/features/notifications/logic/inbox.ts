import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { moduleEvents } from '@contract/core/modules';
import {
  notificationEvents,
  notificationRoutes,
  type NotificationPreferences,
  type StoredNotification,
} from '@contract/core/notifications';
import type { BodyOf } from '@contract/kit/route';
import { pushOf } from '@/services/push/local-push';
import { topicOf } from '@/services/server-data';
import type { Workspace } from '@/services/workspace/workspace';
import { describe } from './describe';

interface InboxState {
  unread: StoredNotification[];
  /** `undefined` until this device has fetched them once. */
  preferences?: NotificationPreferences;
}

const topic = topicOf(notificationRoutes.list);

/** The person's unread stored notifications and their preferences, in step with the server and kept for offline. */
function createInbox(workspace: Workspace) {
  const { api, connection, queries, me } = workspace;
  const push = pushOf(workspace);
  const archive = workspace.storage.archive<InboxState>('data', 'core');
  const state = createStore<InboxState>(() => ({ unread: [] }));
  // Or a slow fetch would undo an event that came after it.
  const inTurn = pLimit(1);
  let waitingRefresh: Promise<void> | undefined;

  function show(changes: Partial<InboxState>): void {
    state.setState(changes);
    const unreadIds = new Set(state.getState().unread.map(({ id }) => id));
    push.counts.setState({ stored: unreadIds.size });
    push.withdraw(({ subject }) => 'storedId' in subject && !unreadIds.has(subject.storedId));
  }

  /** Raises those that are new to this device. */
  async function store(changes: Partial<InboxState>, wasMissed: boolean): Promise<void> {
    const known = new Set(state.getState().unread.map(({ id }) => id));
    show(changes);
    for (const stored of state.getState().unread.filter(({ id }) => !known.has(id))) {
      const { id, module } = stored;
      push.raise({ id, module, ...describe(stored, me.getState()), subject: { storedId: id }, wasMissed });
    }
    await archive.write(topic, state.getState());
  }

  function refresh(): Promise<void> {
    return (waitingRefresh ??= inTurn(async () => {
      waitingRefresh = undefined;
      const [{ items }, preferences] = await Promise.all([
        api.call(notificationRoutes.unread),
        api.call(notificationRoutes.preferences),
      ]);
      await store({ unread: items, preferences }, true);
    }));
  }

  // The next catch-up makes up for a failure.
  const quietly = (work: Promise<unknown>) => void work.catch(() => undefined);
  const refreshList = () => void queries.invalidateQueries({ queryKey: [topic] });

  return {
    state,
    refresh,

    /** Resolves when what is being restored or fetched has arrived. */
    settled: () => inTurn(() => undefined),

    /** Without `ids`, all but the notices about the account. */
    async markRead(ids?: string[]): Promise<void> {
      await api.call(notificationRoutes.markRead, { body: { ids } });
      refreshList();
      await refresh();
    },

    /** In turn, so that quick changes arrive in their order. */
    changePreferences: (body: BodyOf<typeof notificationRoutes.changePreferences>): Promise<void> =>
      inTurn(async () => store({ preferences: await api.call(notificationRoutes.changePreferences, { body }) }, true)),

    start(): () => void {
      quietly(inTurn(async () => show((await archive.read(topic)) ?? {})));
      const stoppers = [
        connection.on(notificationEvents.created, (created) => {
          refreshList();
          const withCreated = () => [created, ...state.getState().unread.filter(({ id }) => id !== created.id)];
          quietly(inTurn(() => store({ unread: withCreated() }, false)));
        }),
        // A change in a module can take a record out of the person's sight.
        connection.on(moduleEvents.dataChanged, (change) => {
          if (change.topic !== topic) refreshList();
          if (change.topic === topic || state.getState().unread.some(({ module }) => module === change.topic))
            quietly(refresh());
        }),
      ];
      return () => stoppers.forEach((stop) => stop());
    },
  };
}

export const inboxOf = (workspace: Workspace) => workspace.instance(createInbox);
