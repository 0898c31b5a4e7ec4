import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { Person } from '@contract/core/people';
import type { LetterInput } from '@contract/modules/cards/schemas';
import { useAudienceText } from '@/components/people/AudienceField';
import { useWorkspace } from '@/lib/session/use-workspace';
import { namesOf } from '../wording';

/** Those of these people who are known on this device; the others follow. */
export function usePickedPeople(ids: string[]): Person[] {
  const { people } = useWorkspace();
  useEffect(() => void people.load(ids), [people, ids]);
  const byId = useStore(people.byId);
  return ids.flatMap((id) => byId[id] ?? []);
}

/** Whom a card that is not on the server yet is for. */
export function useRecipientsText({ toIds, toGroupIds }: Pick<LetterInput, 'toIds' | 'toGroupIds'>): string {
  return [useAudienceText(toGroupIds, ''), namesOf(usePickedPeople(toIds))].filter(Boolean).join(', ');
}
