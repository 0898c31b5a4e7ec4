import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import type { Message } from '@contract/modules/chat/message';
import { messageRoutes } from '@contract/modules/chat/routes';
import { useWorkspace } from '@/lib/session/use-workspace';
import { showError } from '@/lib/toast';
import { activitiesOf } from '../logic/activity';
import { chatSyncOf } from '../logic/chat-sync';
import { emptyDraft, textDraftsOf, type Draft } from '../logic/drafts';
import { loadMessages } from '../logic/history';
import { mentionIdsIn } from '../logic/mentions';
import { sendDraft } from '../logic/send-draft';
import { useThread } from './use-chats';

/** What the composer holds: the chat's draft, or in front of it, a message that is being edited. */
export function useComposing(chatId: string) {
  const workspace = useWorkspace();
  const [drafts, activities] = [textDraftsOf(workspace), activitiesOf(workspace)];
  const stored = useStore(drafts.byChat, (byChat) => byChat[chatId] ?? emptyDraft);
  const [editing, setEditing] = useState<{ message: Message; draft: Draft }>();
  const isSaving = useRef(false);
  const { replyToSeq } = stored;
  const repliedTo = useThread(chatId, ({ messages }) => messages.get(replyToSeq ?? 0));

  useEffect(() => {
    if (replyToSeq) void loadMessages(workspace, chatId, replyToSeq, replyToSeq);
  }, [workspace, chatId, replyToSeq]);
  useEffect(() => () => activities.setTyping(chatId, false), [activities, chatId]);

  async function saveEdit(message: Message, draft: Draft): Promise<void> {
    const body = { text: draft.text.trim(), mentionIds: mentionIdsIn(draft) };
    const params = { id: chatId, seq: message.seq };
    if (body.text !== message.text)
      chatSyncOf(workspace).receive(await workspace.api.call(messageRoutes.edit, { params, body }));
    setEditing(undefined);
  }

  return {
    draft: editing?.draft ?? stored,
    isEditing: editing !== undefined,
    /** The message that is being edited or answered. */
    subject: editing?.message ?? repliedTo,

    change(draft: Draft): void {
      if (editing) return setEditing({ ...editing, draft });
      drafts.set(chatId, draft);
      activities.setTyping(chatId, draft.text !== '');
    },

    reply({ seq }: Message): void {
      setEditing(undefined);
      drafts.change(chatId, { replyToSeq: seq });
    },

    edit(message: Message): void {
      const people = workspace.people.byId.getState();
      const mentions = Object.fromEntries((message.mentionIds ?? []).map((id) => [id, people[id]?.displayName ?? '']));
      setEditing({ message, draft: { text: message.text ?? '', mentions } });
    },

    dropSubject: () => (editing ? setEditing(undefined) : drafts.change(chatId, { replyToSeq: undefined })),

    submit(): void {
      if (!editing) return void sendDraft(workspace, chatId).catch(showError);
      if (isSaving.current) return;
      isSaving.current = true;
      void saveEdit(editing.message, editing.draft)
        .catch(showError)
        .finally(() => (isSaving.current = false));
    },
  };
}
