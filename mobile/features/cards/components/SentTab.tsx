import { router } from 'expo-router';
import type { ComponentProps } from 'react';
import { letterRoutes } from '@contract/modules/cards/routes';
import type { Letter } from '@contract/modules/cards/schemas';
import { Notice, showActions, type StatusChip } from '@/components/ui';
import { useRouteList } from '@/lib/hooks/use-route';
import { refusalText } from '@/lib/i18n/error-text';
import { formatDateTime, formatWhen } from '@/lib/i18n/format';
import { commonT } from '@/lib/i18n/locales';
import { useMe, useWorkspace } from '@/lib/session/use-workspace';
import type { OutboxItem } from '@/services/outbox/outbox-item';
import { useRecipientsText } from '../hooks/use-picked';
import { useQueuedCards } from '../hooks/use-queued-cards';
import { t, useT } from '../locales';
import type { QueuedCard } from '../logic/cards-logic';
import { cardLinks } from '../navigation';
import { printable, recipientsOf } from '../wording';
import { CardFace } from './CardFace';
import { CardGrid, type TabProps } from './CardGrid';
import { CardTile } from './CardTile';

function chipOf({ status, deliverAt, openedCount, recipientCount }: Letter): ComponentProps<typeof StatusChip> {
  if (status === 'scheduled') return { tone: 'gold', icon: 'calendar-outline', label: formatDateTime(deliverAt) };
  if (status === 'undeliverable') return { tone: 'warning', icon: 'alert-circle-outline', label: t('notDelivered') };
  if (openedCount === 0) return { icon: 'mail-outline', label: t('delivered') };
  const label = recipientCount > 1 ? t('openedBy', { opened: openedCount, total: recipientCount }) : t('opened');
  return { tone: 'success', icon: 'mail-open-outline', label };
}

function LetterTile({ letter }: { letter: Letter }) {
  const t = useT();
  const name = recipientsOf(letter);
  return (
    <CardTile
      title={t('for', { name })}
      chip={chipOf(letter)}
      caption={letter.sentAt ? formatWhen(letter.sentAt) : undefined}
      onPress={() => router.push(cardLinks.sent(letter.id))}
    >
      <CardFace card={printable(letter, name)} />
    </CardTile>
  );
}

function QueuedTile({ item: { id, payload, failure } }: { item: OutboxItem<QueuedCard> }) {
  const t = useT();
  const { outbox } = useWorkspace();
  const toName = useRecipientsText(payload.input);
  const card = { ...payload.input, ...payload.look, toName, fromName: useMe().user.displayName };

  const offerActions = () =>
    showActions(
      t(failure ? 'notSent' : 'waiting'),
      [
        failure && {
          icon: 'create-outline',
          label: commonT('edit'),
          onPress: () => router.push(`/cards/new?queued=${id}`),
        },
        failure && { icon: 'refresh-outline', label: commonT('retry'), onPress: () => outbox.retry(id) },
        { icon: 'trash-outline', label: commonT('discard'), danger: true, onPress: () => outbox.discard(id) },
      ],
      () => (
        <Notice tone={failure ? 'danger' : 'accent'} text={failure ? refusalText(failure) : t('waitsForConnection')} />
      ),
    );

  return (
    <CardTile
      title={t('for', { name: toName })}
      chip={
        failure
          ? { tone: 'danger', icon: 'alert-circle-outline', label: t('notSent') }
          : { icon: 'time-outline', label: t('waiting') }
      }
      onPress={offerActions}
    >
      <CardFace card={card} />
    </CardTile>
  );
}

export function SentTab(tab: TabProps) {
  const t = useT();
  const letters = useRouteList(letterRoutes.list, { query: { box: 'written' } }, { offline: true });
  const queued = useQueuedCards().filter(({ id }) => !letters.data?.some(({ clientId }) => clientId === id));
  return (
    <CardGrid
      {...tab}
      list={{ ...letters, data: queued.length > 0 ? [...queued, ...(letters.data ?? [])] : letters.data }}
      empty={{ icon: 'paper-plane-outline', tone: 'pink', title: t('noneSent'), caption: t('noneSentHint') }}
      renderItem={(entry) => ('payload' in entry ? <QueuedTile item={entry} /> : <LetterTile letter={entry} />)}
    />
  );
}
