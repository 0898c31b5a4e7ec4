import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/lib/icon-name';
import { hasLargeText, space, type Tone } from '@/theme';
import { CountBadge } from './CountBadge';
import { Column, Row } from './Flex';
import { Glass } from './Glass';
import { IconTile } from './IconTile';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  icon: IconName;
  tone: Tone;
  title: string;
  caption?: string;
  badge?: number;
  onPress(): void;
}

const corner = 20;

/** Two fit side by side in a wrapping `Row`. */
export function ActionTile({ icon, tone, title, caption, badge = 0, onPress }: Props) {
  return (
    <Tappable
      aria-label={[title, caption, badge].filter(Boolean).join(', ')}
      onPress={onPress}
      shrinks
      style={styles.cell}
    >
      <Glass corner={corner} style={styles.tile}>
        <Row justify="space-between" align="flex-start">
          <IconTile icon={icon} tone={tone} size={36} round />
          <CountBadge count={badge} />
        </Row>
        <Column gap="none">
          <Text variant="button">{title}</Text>
          {caption && (
            <Text variant="caption" ink="secondary">
              {caption}
            </Text>
          )}
        </Column>
      </Glass>
    </Tappable>
  );
}

/** A tile for what waits for the person, shown only while something does. */
export function CountTile({
  count,
  href,
  ...tile
}: Omit<Props, 'badge' | 'onPress'> & { count: number; href: string }) {
  return count > 0 && <ActionTile {...tile} badge={count} onPress={() => router.navigate(href)} />;
}

const styles = StyleSheet.create({
  cell: { flexBasis: hasLargeText ? '100%' : '40%', flexGrow: 1, alignSelf: 'stretch', borderRadius: corner },
  tile: { flexGrow: 1, padding: space.md, gap: space.sm },
});
