import { StyleSheet } from 'react-native';
import type { IconName } from '@/lib/icon-name';
import { space, type Tone } from '@/theme';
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

/** Two fit side by side in a wrapping `Row`. */
export function ActionTile({ icon, tone, title, caption, badge = 0, onPress }: Props) {
  return (
    <Tappable onPress={onPress} shrinks style={styles.cell}>
      <Glass corner={20} style={styles.tile}>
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

const styles = StyleSheet.create({
  cell: { flexBasis: '40%', flexGrow: 1, alignSelf: 'stretch' },
  tile: { flexGrow: 1, padding: space.md, gap: space.sm },
});
