import type { ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';
import type { IconName } from '@/lib/icon-name';
import { hasLargeText, linesFor, radius, space, type Tone } from '@/theme';
import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface ListRowProps extends Pick<
  PressableProps,
  'role' | 'aria-checked' | 'aria-label' | 'disabled' | 'onLongPress'
> {
  /** Text, or a `MarkedText`. */
  title: ReactNode;
  subtitle?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon, such as an avatar. Large text moves it above the title, and leaves an icon out. */
  leading?: ReactNode;
  /** Shown inside the tappable area, in place of the chevron. */
  trailing?: ReactNode;
  /** A button of its own beside the row. */
  accessory?: ReactNode;
  /** Below the subtitle, such as chips. */
  children?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  accessory,
  children,
  onPress,
  ...tappable
}: ListRowProps) {
  const content = (
    <>
      {!hasLargeText && (leading ?? (icon && <IconTile icon={icon} tone={tone} />))}
      <Column gap="none" grow>
        {hasLargeText && leading}
        <Text
          variant="rowTitle"
          ink={tone === 'danger' ? 'danger' : 'text'}
          numberOfLines={linesFor(3)}
          style={styles.title}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text ink="secondary" numberOfLines={linesFor(5)}>
            {subtitle}
          </Text>
        )}
        {children && (
          <Row gap="xs" wrap style={styles.extras}>
            {children}
          </Row>
        )}
      </Column>
      {trailing === undefined
        ? onPress && !accessory && <Icon name="chevron-forward" size={16} ink="secondary" />
        : trailing}
    </>
  );
  return (
    <Row gap="xs">
      {onPress ? (
        <Tappable onPress={onPress} style={styles.row} {...tappable}>
          {content}
        </Tappable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {accessory}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.row,
    // A list would cut off a focus ring around the row.
    outlineOffset: -1,
  },
  // A name in Arabic or Hebrew stays above its subtitle.
  title: { textAlign: 'left' },
  extras: { marginTop: space.xs },
});
