import { space, typeScale } from '@/theme';
import { ActionTile, Card, CountBadge, Glass, IconTile, MarkedText, Row, Section, StatusChip, Text } from '..';

export default { title: 'Surfaces' };

export const GlassStrengths = () =>
  (['low', 'middle', 'high'] as const).map((strength) => (
    <Glass key={strength} strength={strength} style={{ padding: space.lg }}>
      <Text>{strength}</Text>
    </Glass>
  ));

export const Type = () =>
  (Object.keys(typeScale) as (keyof typeof typeScale)[]).map((variant) => (
    <Text key={variant} variant={variant}>
      {variant}
    </Text>
  ));

export const CardWithSearchHit = () => (
  <Section title="Documents">
    <Card>
      <Text>
        <MarkedText text="Ferienantrag für März" query="antrag maerz" />
      </Text>
    </Card>
  </Section>
);

export const Tiles = () => (
  <Row wrap>
    <ActionTile
      icon="chatbubbles-outline"
      tone="accent"
      title="Chats"
      caption="3 unread"
      badge={3}
      onPress={() => {}}
    />
    <ActionTile icon="heart-outline" tone="pink" title="Say thank you" onPress={() => {}} />
  </Row>
);

export const Tones = () =>
  (['accent', 'success', 'warning', 'danger', 'neutral', 'pink', 'cyan', 'gold'] as const).map((tone) => (
    <Row key={tone}>
      <IconTile icon="star-outline" tone={tone} />
      <StatusChip label={tone} tone={tone} />
      <CountBadge count={120} urgent={tone === 'danger'} />
    </Row>
  ));
