import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { Person } from '@contract/core/people';
import { cardRoutes } from '@contract/modules/cards/routes';
import type { LetterInput } from '@contract/modules/cards/schemas';
import { goBack } from '@/components/layout';
import { useRouteQuery } from '@/lib/hooks/use-route';
import { formatDateTime } from '@/lib/i18n/format';
import { useIsOffline, useWorkspace } from '@/lib/session/use-workspace';
import { showToast } from '@/lib/toast';
import { newId } from '@/services/new-id';
import type { OutboxItem } from '@/services/outbox/outbox-item';
import { Composer } from '../components/Composer';
import { LoadedScreen } from '../components/LoadedScreen';
import { useQueuedCards } from '../hooks/use-queued-cards';
import { useT } from '../locales';
import { queuedCard, type QueuedCard } from '../logic/cards-logic';
import { cardLinks } from '../navigation';

const blank: Omit<LetterInput, 'toIds' | 'design'> = {
  toGroupIds: [],
  message: '',
  value: null,
  deliverAt: null,
  signerIds: [],
  signerGroupIds: [],
  offerToWall: false,
};

/** The picker does not list someone who cannot be reached, so the writer could not take them out. */
function withoutUnreachable(
  { payload: { input }, failure }: OutboxItem<QueuedCard>,
  people: Record<string, Person>,
): LetterInput {
  const stays = (id: string) =>
    failure?.code !== 'person-unreachable' || people[id]?.displayName !== failure.params?.name;
  return { ...input, toIds: input.toIds.filter(stays), signerIds: input.signerIds.filter(stays) };
}

/** `to` is the first recipient. `queued` is a card that the server refused, to be written anew. */
export function NewCardScreen() {
  const t = useT();
  const { to, queued } = useLocalSearchParams<{ to?: string; queued?: string }>();
  const { outbox, people } = useWorkspace();
  const isOffline = useIsOffline();
  const [id] = useState(newId);
  const refused = useQueuedCards().find((item) => item.id === queued && item.failure);

  function leave({ deliverAt }: LetterInput) {
    const done = deliverAt ? t('deliveryOn', { time: formatDateTime(deliverAt) }) : t('onItsWay');
    showToast({ text: isOffline ? t('waitsForConnection') : done, icon: 'paper-plane', tone: 'success' });
    // Whoever started from a person goes back to where they were.
    if (to) goBack();
    else router.dismissTo(cardLinks.tab('sent'));
  }

  return (
    <LoadedScreen title={t('newCard')} query={useRouteQuery(cardRoutes.designs, {}, { offline: true })}>
      {(catalogue) => (
        <Composer
          title={t('newCard')}
          catalogue={catalogue}
          initial={
            refused
              ? withoutUnreachable(refused, people.byId.getState())
              : { ...blank, toIds: to ? [to] : [], design: catalogue.items[0]!.id }
          }
          save={async (input, { occasion, artwork }) => {
            await outbox.add(queuedCard, { id, lane: 'all', payload: { input, look: { occasion, artwork } } });
            if (refused) await outbox.discard(refused.id);
          }}
          onSaved={leave}
        />
      )}
    </LoadedScreen>
  );
}
