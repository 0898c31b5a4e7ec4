import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, useTheme } from '@/theme';
import { Text } from './Text';

interface Props {
  count: number;
  /** Red in place of the accent. */
  urgent?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function CountBadge({ count, urgent, style }: Props) {
  const { colors } = useTheme();
  if (count <= 0) return null;
  return (
    <View style={[styles.badge, { backgroundColor: urgent ? colors.badge : colors.accent }, style]}>
      <Text variant="chip" ink="onAccent" bold maxFontSizeMultiplier={1.4}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 6,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
