import { Pressable } from 'react-native';
import type { TappableProps } from './props';

export function PressableBox({ style, shrinks, disabled, ...rest }: TappableProps) {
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
