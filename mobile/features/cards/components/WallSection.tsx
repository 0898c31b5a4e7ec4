import { router } from 'expo-router';
import { View } from 'react-native';
import { wallRoutes } from '@contract/modules/cards/routes';
import { Button, Row, Section } from '@/components/ui';
import { useRouteQuery } from '@/lib/hooks/use-route';
import { hasLargeText, textScale } from '@/theme';
import { useCardOptions } from '../hooks/use-card-options';
import { useT } from '../locales';
import { cardLinks } from '../navigation';
import { namesOf, printable } from '../wording';
import { CardFace } from './CardFace';
import { CardTile, tileInset } from './CardTile';

const shown = 2;

const openWall = () => router.navigate(cardLinks.tab('wall'));

/** The wall's newest cards, on Home. */
export function WallSection() {
  const t = useT();
  const { wall } = useCardOptions();
  const cards = useRouteQuery(wallRoutes.list, { query: { limit: shown } }, { offline: true, enabled: wall }).data
    ?.items;
  if (!wall || !cards?.length) return null;

  return (
    <Section title={t('onTheWall')} action={<Button kind="text" label={t('seeAll')} onPress={openWall} />}>
      <Row wrap gap="none" align="flex-start" style={{ marginHorizontal: -tileInset }}>
        {cards.map((card) => {
          const face = printable(card, namesOf(card.recipients, card.recipientCount));
          return (
            <View key={card.id} style={{ width: hasLargeText ? '100%' : `${100 / shown}%`, maxWidth: 220 * textScale }}>
              <CardTile
                title={t('for', { name: face.toName })}
                caption={t('from', { name: face.fromName })}
                onPress={openWall}
              >
                <CardFace card={face} />
              </CardTile>
            </View>
          );
        })}
      </Row>
    </Section>
  );
}
