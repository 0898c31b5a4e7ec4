import Ionicons from '@expo/vector-icons/Ionicons';
import type { IconName } from '@/lib/icon-name';
import { useTheme } from '@/theme';
import { inkOf, type Ink } from './Text';

interface Props {
  name: IconName;
  size?: number;
  ink?: Ink;
  /** A colour from the theme, in place of `ink`. */
  color?: string;
}

/** Decoration: whatever holds it carries the spoken label. */
export function Icon({ name, size = 20, ink = 'text', color }: Props) {
  const theme = useTheme();
  return <Ionicons name={name} size={size} color={color ?? inkOf(theme, ink)} aria-hidden />;
}
