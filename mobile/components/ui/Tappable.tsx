import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Tiles also shrink a little. */
  shrinks?: boolean;
}

/** Anything that can be tapped, showing that it was. */
export function Tappable({ style, shrinks, disabled, ...rest }: Props) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && { opacity: 0.75 },
        pressed && shrinks && { transform: [{ scale: 0.98 }] },
        disabled && { opacity: 0.5 },
      ]}
      {...rest}
    />
  );
}
