import { router } from 'expo-router';
import type { Person } from '@contract/core/people';
import type { Workspace } from '@/services/workspace/workspace';

export const cardLinks = {
  tab: (name: 'sent' | 'wall') => `/cards?tab=${name}`,
  received: (id: string) => `/cards/${id}`,
  sent: (id: string) => `/cards/sent/${id}`,
};

export function writeCardTo({ people }: Workspace, person: Person): void {
  void people.remember([person]);
  router.push(`/cards/new?to=${person.id}`);
}
