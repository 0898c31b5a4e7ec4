import { router, useLocalSearchParams } from 'expo-router';
import { useRef } from 'react';
import type { View } from 'react-native';
import { letterRoutes } from '@contract/modules/cards/routes';
import type { LetterDetail } from '@contract/modules/cards/schemas';
import { goBack, ScrollScreen } from '@/components/layout';
import { Button, confirm, ListRow, Notice, RowGroup, SwitchRow } from '@/components/ui';
import { useRouteAction, useRouteQuery } from '@/lib/hooks/use-route';
import { formatDateTime } from '@/lib/i18n/format';
import { useCommonT } from '@/lib/i18n/locales';
import { useWorkspace } from '@/lib/session/use-workspace';
import { CardDisplay } from '../components/CardDisplay';
import { LetterCopies, LetterSignatures } from '../components/LetterProgress';
import { LoadedScreen } from '../components/LoadedScreen';
import { askForNote } from '../components/NoteDialog';
import { useCardOptions } from '../hooks/use-card-options';
import { useKeepsakeActions } from '../hooks/use-keepsake-actions';
import { useT } from '../locales';
import { namesOf, printable, recipientsOf } from '../wording';

function SignButton({ letter }: { letter: LetterDetail }) {
  const t = useT();
  const { userId } = useWorkspace();
  const sign = useRouteAction(letterRoutes.sign);
  const own = letter.signatures.find(({ person }) => person.id === userId);
  const ask = () =>
    askForNote({
      icon: 'create-outline',
      title: t('for', { name: recipientsOf(letter) }),
      message: t('groupCardHint'),
      label: t('note'),
      confirmLabel: t('sign'),
      initial: own?.note,
      save: (note) => sign.mutateAsync({ params: { id: letter.id }, body: { note } }),
    });
  return (
    <Button
      kind={own ? 'tinted' : 'accent'}
      icon="create-outline"
      label={t(own ? 'changeNote' : 'signCard')}
      onPress={ask}
    />
  );
}

function SentCard({ letter }: { letter: LetterDetail }) {
  const t = useT();
  const commonT = useCommonT();
  const options = useCardOptions();
  const offer = useRouteAction(letterRoutes.offer);
  const cancel = useRouteAction(letterRoutes.cancel);
  const view = useRef<View>(null);
  const face = printable(letter, recipientsOf(letter));
  const keepsakeActions = useKeepsakeActions(face, letter.signatures, view);
  const { id, status, unreachable, wall } = letter;
  const params = { id };
  const time = formatDateTime(letter.deliverAt);
  const subtitles = { scheduled: t('deliveryOn', { time }), delivered: time, undeliverable: t('notDelivered') };

  async function askToCancel() {
    const question = { title: t('cancelCard'), message: t('cancelCardQuestion'), confirmLabel: commonT('delete') };
    if (await confirm({ ...question, icon: 'trash-outline', danger: true })) cancel.run({ params }, goBack);
  }

  return (
    <ScrollScreen title={t('for', { name: face.toName })} subtitle={subtitles[status]}>
      {unreachable.length > 0 && (
        <Notice tone="warning" text={t('unreachable', { names: namesOf(unreachable, unreachable.length, 5) })} />
      )}
      <CardDisplay ref={view} card={face} authorId={letter.fromId} />
      {letter.canSign && <SignButton letter={letter} />}
      {letter.canEdit && (
        <Button
          kind="tinted"
          icon="create-outline"
          label={t('editCard')}
          onPress={() => router.push(`/cards/edit/${id}`)}
        />
      )}
      {status === 'delivered' && <LetterCopies letter={letter} />}
      <LetterSignatures letter={letter} />
      {wall === 'taken-down' && <Notice text={t('refusal.card-taken-down')} />}
      <RowGroup>
        {options.wall && letter.canOfferToWall && (
          <SwitchRow
            icon="images-outline"
            tone="cyan"
            title={t('offerToWall')}
            subtitle={t(wall === 'shown' ? 'onTheWall' : 'offerToWallHint')}
            value={wall !== 'private'}
            onChange={(offered) => offer.run({ params, body: { offered } })}
          />
        )}
        {keepsakeActions.map(({ label, ...action }) => (
          <ListRow key={label} title={label} trailing={null} {...action} />
        ))}
        {letter.canCancel && (
          <ListRow icon="trash-outline" tone="danger" title={t('cancelCard')} trailing={null} onPress={askToCancel} />
        )}
      </RowGroup>
    </ScrollScreen>
  );
}

/** A card as those see it who wrote it or are asked to sign. */
export function SentCardScreen() {
  const t = useT();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <LoadedScreen title={t('title')} query={useRouteQuery(letterRoutes.get, { params: { id } }, { offline: true })}>
      {(letter) => <SentCard letter={letter} />}
    </LoadedScreen>
  );
}
