import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/lib/icon-name';
import { hasLargeText, radius, space, textScale, useTheme, type Tone } from '@/theme';
import { Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  /** Nothing shows without it, so a form can pass its `failure` as it is. */
  text: string | undefined;
  tone?: Tone;
  icon?: IconName;
  action?: ReactNode;
}

export function Notice({
  text,
  tone = 'accent',
  icon = tone === 'danger' ? 'alert-circle-outline' : 'information-circle-outline',
  action,
}: Props) {
  const { fill, border } = useTheme().tones[tone];
  if (!text) return null;
  return (
    <Row
      gap="sm"
      wrap
      justify="flex-end"
      role={tone === 'danger' ? 'alert' : undefined}
      style={{
        padding: space.md,
        borderRadius: radius.row,
        borderWidth: 1,
        backgroundColor: fill,
        borderColor: border,
      }}
    >
      {!hasLargeText && <Icon name={icon} ink={tone} />}
      <Text style={styles.words}>{text}</Text>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flexGrow: 1, flexShrink: 1, flexBasis: 120 * textScale } });
