import type { Person } from '@contract/core/people';
import { chatLimits } from '@contract/modules/chat/limits';
import type { Draft } from './drafts';

/** Up to two words, since colleagues share first names. */
const openMention = /(?:^|\s)@((?:[^\s@]+ )?[^\s@]*)$/;

/** What stands between an "@" and the cursor, while a name is being typed. */
export const typedMentionOf = (text: string, cursor: number): string | undefined =>
  openMention.exec(text.slice(0, cursor).slice(-80))?.[1];

/** Completes the name that is being typed, and says where typing goes on. */
export function withMention(
  draft: Draft,
  cursor: number,
  { id, displayName }: Pick<Person, 'id' | 'displayName'>,
): { draft: Draft; cursor: number } {
  const head = `${draft.text.slice(0, draft.text.lastIndexOf('@', cursor - 1))}@${displayName} `;
  const text = head + draft.text.slice(cursor).replace(/^ /, '');
  return { draft: { ...draft, text, mentions: { ...draft.mentions, [id]: displayName } }, cursor: head.length };
}

/** Those whose name still stands in the text. */
export const mentionIdsIn = ({ text, mentions = {} }: Draft): string[] =>
  Object.keys(mentions)
    .filter((id) => text.includes(`@${mentions[id]}`))
    .slice(0, chatLimits.mentions);
