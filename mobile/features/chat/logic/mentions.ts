import type { Person } from '@contract/core/people';
import { chatLimits } from '@contract/modules/chat/limits';
import type { Draft } from './drafts';

const openMention = /(?:^|\s)@([^\s@]*)$/;

/** What follows an "@" at the end of the text, while a name is being typed. */
export const typedMentionOf = (text: string): string | undefined => openMention.exec(text.slice(-80))?.[1];

export const withMention = (draft: Draft, { id, displayName }: Pick<Person, 'id' | 'displayName'>): Draft => ({
  ...draft,
  text: `${draft.text.slice(0, draft.text.lastIndexOf('@'))}@${displayName} `,
  mentions: { ...draft.mentions, [id]: displayName },
});

/** Those whose name still stands in the text. */
export const mentionIdsIn = ({ text, mentions = {} }: Draft): string[] =>
  Object.keys(mentions)
    .filter((id) => text.includes(`@${mentions[id]}`))
    .slice(0, chatLimits.mentions);
