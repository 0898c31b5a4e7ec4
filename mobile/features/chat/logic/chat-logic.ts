import { moduleEvents } from '@contract/core/modules';
import { chatEvents } from '@contract/modules/chat/events';
import type { PayloadOf, ServerEvent } from '@contract/kit/event';
import type { PartLogic, Workspace } from '@/services/workspace/workspace';
import { activitiesOf } from './activity';
import { chatStoreOf } from './chat-store';
import { chatSyncOf } from './chat-sync';
import { outgoingMessage } from './outgoing';

function start(workspace: Workspace): () => void {
  const { connection, inFront } = workspace;
  const [store, sync, activities] = [chatStoreOf(workspace), chatSyncOf(workspace), activitiesOf(workspace)];
  sync.start();

  /** Events wait for the disk, and keep their order. */
  const on = <E extends ServerEvent>(event: E, handle: (payload: PayloadOf<E>) => void) =>
    connection.on(event, (payload) => void sync.restored().then(() => handle(payload)));

  /** A mark for a chat that is not here yet may be newer than the answer that is on its way. */
  const inChat = (chatId: string, event: Parameters<typeof store.dispatch>[1]) =>
    store.threadOf(chatId) ? store.dispatch(chatId, event) : sync.inBackground(sync.refresh(chatId));

  function readOpenChat(): void {
    const { openChatId } = store.state.getState();
    if (openChatId) sync.settle(openChatId);
  }

  const stoppers = [
    inFront.subscribe(readOpenChat),
    store.state.subscribe((now, before) => {
      if (now.openChatId !== before.openChatId || now.source !== before.source) readOpenChat();
    }),
    on(chatEvents.messageNew, (message) => {
      if (message.senderId) activities.note(message.chatId, message.senderId, 'none');
      sync.receive(message);
    }),
    on(chatEvents.messageChanged, sync.receive),
    on(chatEvents.delivered, ({ chatId, seq }) => inChat(chatId, { type: 'marks', marks: { deliveredSeq: seq } })),
    on(chatEvents.read, ({ chatId, seq }) => inChat(chatId, { type: 'marks', marks: { readSeq: seq } })),
    on(chatEvents.played, ({ chatId, seq }) => inChat(chatId, { type: 'played', seq })),
    on(chatEvents.seen, ({ chatId, ...figure }) => {
      sync.noteOnServer(chatId, figure);
      inChat(chatId, { type: 'counted', figure });
    }),
    on(chatEvents.changed, ({ chatId }) => sync.inBackground(sync.refresh(chatId))),
    on(chatEvents.removed, ({ chatId }) => sync.drop(chatId)),
    on(chatEvents.activity, ({ chatId, userId, activity }) => activities.note(chatId, userId, activity)),
    on(moduleEvents.dataChanged, ({ topic }) => topic === 'people' && sync.inBackground(sync.catchUp())),
  ];

  return () => {
    stoppers.forEach((stop) => stop());
    sync.stop();
    activities.forget();
  };
}

export const chatLogic = {
  id: 'chat',
  outboxKinds: [outgoingMessage],
  start,
  catchUp: (workspace) => chatSyncOf(workspace).catchUp(),
} satisfies PartLogic;
