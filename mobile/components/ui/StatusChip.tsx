import { StyleSheet } from 'react-native';
import type { IconName } from '@/lib/icon-name';
import { radius, space, useTheme, type Tone } from '@/theme';
import { Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';

export function StatusChip({ label, tone = 'neutral', icon }: { label: string; tone?: Tone; icon?: IconName }) {
  const { fill, border } = useTheme().tones[tone];
  return (
    <Row gap="xs" style={[styles.chip, { backgroundColor: fill, borderColor: border }]}>
      {icon && <Icon name={icon} size={12} ink={tone} />}
      <Text variant="chip" ink={tone} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  chip: { maxWidth: '100%', paddingHorizontal: space.sm, paddingVertical: 3, borderRadius: radius.row, borderWidth: 1 },
});
