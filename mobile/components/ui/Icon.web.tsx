import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '@/theme';
import type { IconProps } from './Icon';
import { inkOf } from './Text';

/** Only the glyph: the root has loaded the font, which the library would look for in the page for each icon. */
export function Icon({ name, size = 20, ink = 'text', color }: IconProps) {
  const theme = useTheme();
  const font = `${size}px ${Ionicons.getFontFamily()}`;
  return (
    <span aria-hidden style={{ font, color: color ?? inkOf(theme, ink), position: 'relative', userSelect: 'none' }}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </span>
  );
}
