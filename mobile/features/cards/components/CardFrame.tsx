import { View, type ViewProps } from 'react-native';
import { radius, useTheme } from '@/theme';
import { cardSize } from '../designs/svg';

const cardRatio = cardSize.width / cardSize.height;

/** A card's shape, as wide as its parent. */
export function CardFrame({ style, ...rest }: ViewProps) {
  const { colors } = useTheme();
  const paper = {
    backgroundColor: colors.fill,
    boxShadow: `0 0 0 1px ${colors.fill}, 0 4px 14px ${colors.strongFill}`,
  };
  return (
    <View
      style={[{ width: '100%', aspectRatio: cardRatio, borderRadius: radius.tile, overflow: 'hidden' }, paper, style]}
      {...rest}
    />
  );
}
