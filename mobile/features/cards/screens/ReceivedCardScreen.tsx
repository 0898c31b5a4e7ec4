import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef } from 'react';
import type { View } from 'react-native';
import { cardRoutes } from '@contract/modules/cards/routes';
import type { AppreciationCard } from '@contract/modules/cards/schemas';
import { goBack, ScrollScreen } from '@/components/layout';
import { showPerson } from '@/components/people/PersonRow';
import {
  Button,
  ButtonRow,
  confirm,
  IconButton,
  ListRow,
  Notice,
  RowGroup,
  Section,
  showActions,
  SwitchRow,
} from '@/components/ui';
import { useRouteAction, useRouteQuery } from '@/lib/hooks/use-route';
import { formatDateTime } from '@/lib/i18n/format';
import { useCommonT } from '@/lib/i18n/locales';
import { useWorkspace } from '@/lib/session/use-workspace';
import { CardDisplay } from '../components/CardDisplay';
import { LoadedScreen } from '../components/LoadedScreen';
import { askForNote } from '../components/NoteDialog';
import { NoteList } from '../components/NoteList';
import { useCardOptions } from '../hooks/use-card-options';
import { useKeepsakeActions } from '../hooks/use-keepsake-actions';
import { useReceivedCards } from '../hooks/use-waiting';
import { useT } from '../locales';
import { markOpened, replaceReceivedCard } from '../logic/received-cards';
import { printable } from '../wording';

function Thanks({ card }: { card: AppreciationCard }) {
  const t = useT();
  const commonT = useCommonT();
  const workspace = useWorkspace();
  const thank = useRouteAction(cardRoutes.thank);
  const params = { id: card.id };
  const show = (changed: AppreciationCard) => replaceReceivedCard(workspace, changed);

  const writeLine = () =>
    askForNote({
      icon: 'heart',
      title: t('sayThanks'),
      message: card.signatureCount > 0 ? t('thanksGoToAll') : undefined,
      label: t('yourLine'),
      confirmLabel: commonT('send'),
      initial: card.thanks ?? '',
      save: (text) => thank.mutateAsync({ params, body: { text } }).then(show),
    });

  if (card.thanks !== null)
    return (
      <RowGroup>
        <ListRow
          icon="heart"
          tone="pink"
          title={t('youThanked')}
          subtitle={card.thanks || t('writeALine')}
          onPress={writeLine}
        />
      </RowGroup>
    );
  if (card.from.status !== 'active' && card.signatureCount === 0) return null;
  return (
    <ButtonRow>
      <Button
        grow
        icon="heart"
        label={t('sayThanks')}
        busy={thank.isPending}
        onPress={() => thank.run({ params, body: {} }, show)}
      />
      <Button grow kind="tinted" label={t('writeALine')} onPress={writeLine} />
    </ButtonRow>
  );
}

function ReceivedCard({ card }: { card: AppreciationCard }) {
  const t = useT();
  const commonT = useCommonT();
  const workspace = useWorkspace();
  const { wall } = useCardOptions();
  const consent = useRouteAction(cardRoutes.consent);
  const report = useRouteAction(cardRoutes.report);
  const remove = useRouteAction(cardRoutes.remove);
  const view = useRef<View>(null);
  const face = printable(card, card.to.displayName);
  const keepsakeActions = useKeepsakeActions(face, card.signatures, view);
  const params = { id: card.id };
  const show = (changed: AppreciationCard) => replaceReceivedCard(workspace, changed);

  useEffect(() => {
    if (!card.readAt) markOpened(workspace, card);
  }, [workspace, card]);

  const askToReport = () =>
    askForNote({
      icon: 'flag-outline',
      title: t('reportCard'),
      message: t('reportHint'),
      label: t('reason'),
      confirmLabel: t('report'),
      save: (reason) => report.mutateAsync({ params, body: { reason } }).then(show),
    });

  async function askToRemove() {
    const question = { title: t('removeCard'), message: t('removeCardQuestion'), confirmLabel: commonT('remove') };
    if (await confirm({ ...question, icon: 'trash-outline', danger: true })) remove.run({ params }, goBack);
  }

  const title = t('from', { name: face.fromName });
  const offerActions = () =>
    showActions(title, [
      !card.isReported && { icon: 'flag-outline', label: t('reportCard'), onPress: askToReport },
      { icon: 'trash-outline', label: t('removeCard'), danger: true, onPress: askToRemove },
    ]);

  return (
    <ScrollScreen
      title={title}
      subtitle={formatDateTime(card.sentAt)}
      onTitlePress={() => showPerson(workspace, card.from)}
      actions={<IconButton kind="glass" icon="ellipsis-horizontal" label={commonT('more')} onPress={offerActions} />}
    >
      <Notice tone="warning" icon="flag-outline" text={card.isReported ? t('reported') : undefined} />
      <CardDisplay ref={view} card={face} authorId={card.fromId} isSealed={!card.readAt} />
      <Thanks card={card} />
      {card.signatures.length > 0 && (
        <Section title={t('fromAllOfUs')}>
          <NoteList notes={card.signatures} />
        </Section>
      )}
      <RowGroup>
        {wall && (card.wall === 'offered' || card.wall === 'shown') && (
          <SwitchRow
            icon="images-outline"
            tone="cyan"
            title={t('showOnWall')}
            subtitle={t('showOnWallHint', { name: card.from.displayName })}
            value={card.wall === 'shown'}
            onChange={(agreed) => consent.run({ params, body: { agreed } }, show)}
          />
        )}
        {keepsakeActions.map(({ label, ...action }) => (
          <ListRow key={label} title={label} trailing={null} {...action} />
        ))}
      </RowGroup>
    </ScrollScreen>
  );
}

export function ReceivedCardScreen() {
  const t = useT();
  const { id } = useLocalSearchParams<{ id: string }>();
  const received = useReceivedCards();
  const kept = received.data?.find((card) => card.id === id || card.letterId === id);
  // For a card that has only just arrived, and for the reason why one is not there.
  const fetched = useRouteQuery(cardRoutes.get, { params: { id } }, { enabled: !kept && !received.isPending });
  return (
    <LoadedScreen title={t('title')} query={kept ? { ...received, data: kept } : fetched}>
      {(card) => <ReceivedCard key={card.id} card={card} />}
    </LoadedScreen>
  );
}
