import { QueryObserver } from '@tanstack/react-query';
import { cardRoutes } from '@contract/modules/cards/routes';
import type { Face, LetterInput } from '@contract/modules/cards/schemas';
import { queryKeyOf } from '@/services/server-data';
import type { OutboxKind, PartLogic } from '@/services/workspace/workspace';
import { receivedCardsQuery } from './received-cards';

/** As stored in the outbox. `look` lets it be drawn while it waits. */
export interface QueuedCard {
  input: LetterInput;
  look: Pick<Face, 'occasion' | 'artwork'>;
}

export const queuedCard: OutboxKind<QueuedCard> = {
  module: 'cards',
  kind: 'card',
  async send({ api, queries }, { id, payload }) {
    await api.call(cardRoutes.send, { body: { ...payload.input, clientId: id } });
    // Before it leaves the outbox, so that the Sent tab is never without it.
    await queries.invalidateQueries({ queryKey: ['cards'] });
  },
  describe: ({ input }) => input.message,
};

export const cardsLogic: PartLogic = {
  id: 'cards',
  outboxKinds: [queuedCard],
  // An observer keeps the cards fresh on the device while no screen shows them.
  start: (workspace) => new QueryObserver(workspace.queries, receivedCardsQuery(workspace)).subscribe(() => {}),
  // So that a first card can be written offline.
  catchUp: ({ queries, api, persister }) =>
    queries.prefetchQuery({
      queryKey: queryKeyOf(cardRoutes.designs),
      queryFn: () => api.call(cardRoutes.designs),
      persister,
    }),
};
