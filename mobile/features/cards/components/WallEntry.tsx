import { cardAdminRoutes, cardRoutes, letterRoutes, wallRoutes } from '@contract/modules/cards/routes';
import type { WallCard } from '@contract/modules/cards/schemas';
import { Avatar } from '@/components/people/Avatar';
import { showPerson } from '@/components/people/PersonRow';
import { Button, Card, confirm, IconButton, ListRow, Row, showActions } from '@/components/ui';
import { useRouteAction } from '@/lib/hooks/use-route';
import { formatWhen } from '@/lib/i18n/format';
import { useCommonT } from '@/lib/i18n/locales';
import { textActionsFor } from '@/lib/parts/use-parts';
import { useHasModule, useMe, useWorkspace } from '@/lib/session/use-workspace';
import { space } from '@/theme';
import { useT } from '../locales';
import { namesOf, printable } from '../wording';
import { CardFace } from './CardFace';
import { EnlargedMessage } from './EnlargedMessage';

/** The sender withdraws the offer, a recipient their consent, and an admin takes it down for good. */
function useTakeDown({ id, fromId, canTakeDown }: WallCard): (() => void) | false {
  const t = useT();
  const commonT = useCommonT();
  const { user } = useMe();
  const hasCards = useHasModule('cards');
  const offer = useRouteAction(letterRoutes.offer);
  const consent = useRouteAction(cardRoutes.consent);
  const takeDown = useRouteAction(cardAdminRoutes.takeDown);
  const params = { id };

  if (canTakeDown && hasCards)
    return () =>
      fromId === user.id
        ? offer.run({ params, body: { offered: false } })
        : consent.run({ params, body: { agreed: false } });
  const question = { title: t('takeDown'), message: t('takeDownQuestion'), confirmLabel: commonT('remove') };
  return (
    user.isAdmin &&
    (async () => (await confirm({ ...question, icon: 'eye-off-outline', danger: true })) && takeDown.run({ params }))
  );
}

export function WallEntry({ card }: { card: WallCard }) {
  const t = useT();
  const commonT = useCommonT();
  const workspace = useWorkspace();
  const hasCards = useHasModule('cards');
  const applaud = useRouteAction(wallRoutes.applaud);
  const takeDown = useTakeDown(card);
  const { id, recipients, recipientCount, hasApplauded, applauseCount } = card;
  const face = printable(card, namesOf(recipients, recipientCount));
  const title = t('for', { name: face.toName });

  return (
    <Card style={{ width: '100%', maxWidth: 440, alignSelf: 'center', padding: space.md, gap: space.sm }}>
      <ListRow
        leading={<Avatar of={recipients[0]} />}
        title={title}
        subtitle={`${t('from', { name: face.fromName })} · ${formatWhen(card.shownAt)}`}
        onPress={() => showPerson(workspace, recipients[0]!)}
        trailing={null}
        accessory={
          takeDown && (
            <IconButton
              icon="ellipsis-horizontal"
              label={commonT('more')}
              onPress={() =>
                showActions(title, [{ icon: 'eye-off-outline', label: t('takeDown'), danger: true, onPress: takeDown }])
              }
            />
          )
        }
      />
      <CardFace card={face} />
      <EnlargedMessage message={card.message} />
      <Row justify="space-between" gap="xs" wrap>
        {hasCards && (
          <Button
            kind={hasApplauded ? 'tinted' : 'outline'}
            icon={hasApplauded ? 'heart' : 'heart-outline'}
            label={[t(hasApplauded ? 'applauded' : 'applaud'), applauseCount || ''].filter(Boolean).join(' · ')}
            onPress={() => applaud.run({ params: { id }, body: { applauded: !hasApplauded } })}
          />
        )}
        {textActionsFor(workspace, card.message, card.fromId).map((action) => (
          <Button key={action.label} kind="text" {...action} />
        ))}
      </Row>
    </Card>
  );
}
