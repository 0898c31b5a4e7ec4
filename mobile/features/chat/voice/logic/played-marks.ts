import { createStore } from 'zustand/vanilla';
import { chatClientEvents } from '@contract/modules/chat/events';
import type { Message } from '@contract/modules/chat/message';
import { mayPass } from '@/api/errors';
import type { Workspace } from '@/services/workspace/workspace';

/** Remembers what was listened to until the server has it, since that may happen offline. */
function createPlayedMarks({ storage, connection }: Workspace) {
  const shelf = storage.shelf<Pick<Message, 'chatId' | 'seq'>>('data', 'chat', 'played');
  /** By message id. It clears the dot before the server has answered. */
  const heard = createStore<Record<string, true>>(() => ({}));

  async function report(): Promise<void> {
    const marks = await shelf.entries();
    heard.setState(Object.fromEntries(marks.map(([id]) => [id, true])));
    for (const [id, mark] of marks) {
      const isSettled = await connection.ask(chatClientEvents.played, mark).then(
        () => true,
        (error) => !mayPass(error),
      );
      if (!isSettled) return;
      await shelf.remove(id);
    }
  }

  return {
    heard,
    report,
    async mark({ id, chatId, seq }: Message): Promise<void> {
      await shelf.write(id, { chatId, seq });
      await report();
    },
  };
}

export const playedMarksOf = (workspace: Workspace) => workspace.instance(createPlayedMarks);
