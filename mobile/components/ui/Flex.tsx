import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { space } from '@/theme';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that is left. */
  grow?: boolean;
  wrap?: boolean;
}

export function Column({ gap = 'md', align, justify, grow, wrap, style, ...rest }: Props) {
  return (
    <View
      style={[
        gap !== 'none' && gaps[gap],
        align && { alignItems: align },
        justify && { justifyContent: justify },
        grow && { flex: 1 },
        wrap && { flexWrap: 'wrap' },
        style,
      ]}
      {...rest}
    />
  );
}

export function Row({ style, ...rest }: Props) {
  return <Column style={[styles.row, !rest.align && styles.centered, style]} {...rest} />;
}

const gaps = StyleSheet.create(Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])));
const styles = StyleSheet.create({ row: { flexDirection: 'row' }, centered: { alignItems: 'center' } });
