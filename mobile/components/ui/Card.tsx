import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space } from '@/theme';
import { Glass } from './Glass';
import { Tappable } from './Tappable';

interface Props {
  children: ReactNode;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, style }: Props) {
  const card = <Glass style={[styles.card, style]}>{children}</Glass>;
  return onPress ? (
    <Tappable onPress={onPress} shrinks style={styles.target}>
      {card}
    </Tappable>
  ) : (
    card
  );
}

const styles = StyleSheet.create({ card: { padding: space.lg, gap: space.md }, target: { borderRadius: radius.card } });
