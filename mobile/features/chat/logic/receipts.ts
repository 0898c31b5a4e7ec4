import { chatClientEvents } from '@contract/modules/chat/events';
import type { Chat } from '@contract/modules/chat/chat';
import type { Workspace } from '@/services/workspace/workspace';
import { chatStoreOf } from './chat-store';
import { oneAtATime } from './one-at-a-time';

type Marks = Pick<Chat, 'receivedSeq' | 'seenSeq'>;

/** Tells the server what this device has stored and shown, wherever that is more than the server knows. */
export function createReceipts(workspace: Workspace) {
  const { connection, inFront } = workspace;
  const store = chatStoreOf(workspace);
  const onServer = new Map<string, Marks>();

  function noteOnServer(chatId: string, { receivedSeq = 0, seenSeq = 0 }: Partial<Marks>): void {
    const known = onServer.get(chatId);
    onServer.set(chatId, {
      receivedSeq: Math.max(known?.receivedSeq ?? 0, receivedSeq, seenSeq),
      seenSeq: Math.max(known?.seenSeq ?? 0, seenSeq),
    });
  }

  const report = oneAtATime(async (chatId) => {
    const thread = store.threadOf(chatId);
    await store.flush(chatId);
    const known = onServer.get(chatId);
    if (!thread?.point || !known) return;
    const [seenSeq, receivedSeq] = [thread.chat.seenSeq, thread.point.lastSeq];
    if (seenSeq > known.seenSeq) {
      await connection.ask(chatClientEvents.read, { chatId, seq: seenSeq });
      noteOnServer(chatId, { seenSeq });
    }
    if (receivedSeq > onServer.get(chatId)!.receivedSeq) {
      await connection.ask(chatClientEvents.delivered, { chatId, seq: receivedSeq });
      noteOnServer(chatId, { receivedSeq });
    }
    store.dispatch(chatId, { type: 'marks', marks: { receivedSeq } });
  });

  return {
    noteOnServer,

    /** Reading offline clears the badge at once; the server hears of it with the next catch-up. */
    settle(chatId: string): Promise<void> {
      const seenSeq = store.threadOf(chatId)?.point?.lastSeq;
      if (store.state.getState().openChatId === chatId && inFront.getState())
        store.dispatch(chatId, { type: 'marks', marks: { seenSeq } });
      return report(chatId);
    },
  };
}
