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

function flexOf(isRow: boolean) {
  return function Flex({ gap = 'md', align, justify, grow, wrap, style, ...rest }: Props) {
    return (
      <View
        style={[
          isRow && styles.row,
          gap !== 'none' && gaps[gap],
          align && { alignItems: align },
          justify && { justifyContent: justify },
          grow && styles.grow,
          wrap && styles.wrap,
          style,
        ]}
        {...rest}
      />
    );
  };
}

export const Column = flexOf(false);
export const Row = flexOf(true);

const gaps = StyleSheet.create(Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])));
const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
});
