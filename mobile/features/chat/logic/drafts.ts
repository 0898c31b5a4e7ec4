import { createStore } from 'zustand/vanilla';
import type { Workspace } from '@/services/workspace/workspace';
import { oneAtATime } from './one-at-a-time';

/** As stored on the device. Later releases must still read it. */
export interface Draft {
  text: string;
  replyToSeq?: number;
  /** Names by user id, of those who were picked with "@". */
  mentions?: Record<string, string>;
}

export const emptyDraft: Draft = { text: '' };

function createDrafts({ storage }: Workspace) {
  const shelf = storage.shelf<Draft>('unsent', 'chat', 'drafts');
  const byChat = createStore<Record<string, Draft | undefined>>(() => ({}));
  void shelf.entries().then((stored) => byChat.setState((typed) => ({ ...Object.fromEntries(stored), ...typed })));

  const of = (chatId: string): Draft => byChat.getState()[chatId] ?? emptyDraft;

  const store = oneAtATime((chatId) => {
    const draft = of(chatId);
    return draft.text || draft.replyToSeq ? shelf.write(chatId, draft) : shelf.remove(chatId);
  });

  function set(chatId: string, draft: Draft): void {
    byChat.setState({ [chatId]: draft });
    // On a full disk the draft still lasts as long as the app runs.
    store(chatId).catch(() => undefined);
  }

  return {
    byChat,
    of,
    set,
    change: (chatId: string, changes: Partial<Draft>) => set(chatId, { ...of(chatId), ...changes }),
  };
}

export const textDraftsOf = (workspace: Workspace) => workspace.instance(createDrafts);
