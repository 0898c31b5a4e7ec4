import { chatLimits } from '@contract/modules/chat/limits';
import { isTextTooLong } from '@contract/modules/chat/message';
import { refuseChat } from '@contract/modules/chat/refusals';
import type { LocalFile } from '@/api/local-file';
import type { Workspace } from '@/services/workspace/workspace';
import { activitiesOf } from './activity';
import { emptyDraft, textDraftsOf } from './drafts';
import { mentionIdsIn } from './mentions';
import { queueMessage, type Outgoing } from './outgoing';

/** Empties the draft at once, so a double tap finds nothing to send. If queueing fails, the text is back. */
export async function sendDraft(workspace: Workspace, chatId: string): Promise<void> {
  const drafts = textDraftsOf(workspace);
  const draft = drafts.of(chatId);
  const text = draft.text.trim();
  if (!text) return;
  if (isTextTooLong(text)) throw refuseChat('message-too-long', { max: chatLimits.textLength });

  const { replyToSeq } = draft;
  const queued = queueMessage(workspace, { chatId, kind: 'text', text, replyToSeq, mentionIds: mentionIdsIn(draft) });
  drafts.set(chatId, emptyDraft);
  activitiesOf(workspace).setTyping(chatId, false);
  await queued.catch((error) => {
    drafts.set(chatId, { ...draft, text: draft.text + drafts.of(chatId).text });
    throw error;
  });
}

/** Queues a photo or a clip. It answers the message that the draft was going to answer. */
export async function sendFile(workspace: Workspace, outgoing: Outgoing, file: LocalFile): Promise<void> {
  const drafts = textDraftsOf(workspace);
  await queueMessage(workspace, { ...outgoing, replyToSeq: drafts.of(outgoing.chatId).replyToSeq }, file);
  drafts.change(outgoing.chatId, { replyToSeq: undefined });
}
