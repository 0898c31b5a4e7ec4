import { View, type ViewStyle } from 'react-native';
import type { GradientProps } from './Gradient';

/** Expo's gradient would measure itself and render again, also whenever its screen is covered or comes back. */
export function Gradient({ colors, locations, style, ...rest }: GradientProps) {
  const stops = colors.map((color, index) => `${String(color)} ${locations ? `${100 * locations[index]!}%` : ''}`);
  return <View style={[{ backgroundImage: `linear-gradient(${stops.join()})` } as ViewStyle, style]} {...rest} />;
}
