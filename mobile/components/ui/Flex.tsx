import { View, type ViewProps, type ViewStyle } from 'react-native';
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
        { gap: gap === 'none' ? 0 : space[gap], alignItems: align, justifyContent: justify },
        grow && { flex: 1 },
        wrap && { flexWrap: 'wrap' },
        style,
      ]}
      {...rest}
    />
  );
}

export function Row({ align = 'center', style, ...rest }: Props) {
  return <Column align={align} style={[{ flexDirection: 'row' }, style]} {...rest} />;
}
