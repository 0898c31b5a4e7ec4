import Ionicons from '@expo/vector-icons/Ionicons';
import type { IconName } from '@/lib/icon-name';
import { useTheme } from '@/theme';
import { inkOf, type Ink } from './Text';

export interface IconProps {
  name: IconName;
  size?: number;
  ink?: Ink;
  /** A colour from the theme, in place of `ink`. */
  color?: string;
}

/** Decoration: whatever holds it carries the spoken label. */
export function Icon({ name, size = 20, ink = 'text', color }: IconProps) {
  const theme = useTheme();
  return <Ionicons name={name} size={size} color={color ?? inkOf(theme, ink)} aria-hidden />;
}
