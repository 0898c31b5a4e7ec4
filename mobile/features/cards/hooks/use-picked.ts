import type { LetterInput } from '@contract/modules/cards/schemas';
import { useAudienceText } from '@/components/people/AudienceField';
import { usePickedPeople } from '@/components/people/PeopleField';
import { namesOf } from '../wording';

/** Whom a card that is not on the server yet is for. */
export function useRecipientsText({ toIds, toGroupIds }: Pick<LetterInput, 'toIds' | 'toGroupIds'>): string {
  return [useAudienceText(toGroupIds, ''), namesOf(usePickedPeople(toIds))].filter(Boolean).join(', ');
}
