import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row, StatusChip, Tappable, Text } from '@/components/ui';
import { linesFor, space } from '@/theme';

interface Props {
  /** A `CardFace` or a `SealedEnvelope`. */
  children: ReactNode;
  title: string;
  caption?: string;
  chip?: ComponentProps<typeof StatusChip>;
  onPress(): void;
}

/** One cell of a grid of cards. It brings half the gap on each side. */
export function CardTile({ children, title, caption, chip, onPress }: Props) {
  return (
    <Tappable
      aria-label={[title, chip?.label, caption].filter(Boolean).join(', ')}
      onPress={onPress}
      shrinks
      style={styles.tile}
    >
      <View aria-hidden>{children}</View>
      <Column gap="xs">
        <Text variant="button" numberOfLines={linesFor(1)}>
          {title}
        </Text>
        <Row gap="xs" wrap style={styles.status}>
          {chip && <StatusChip {...chip} />}
          {caption && (
            <Text variant="caption" ink="secondary">
              {caption}
            </Text>
          )}
        </Row>
      </Column>
    </Tappable>
  );
}

export const tileInset = space.md / 2;

const styles = StyleSheet.create({
  tile: { paddingHorizontal: tileInset, paddingBottom: space.lg, gap: space.sm },
  status: { minHeight: 22, columnGap: space.sm },
});
