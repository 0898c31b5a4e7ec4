import { memo } from 'react';
import { View } from 'react-native';
import { CountBadge, Icon, Tappable, Text } from '@/components/ui';
import type { MenuEntry } from '@/lib/parts/menu-entries';
import { radius, space, themedStyles } from '@/theme';

const useNoBadge = () => 0;

interface Props extends MenuEntry {
  isActive: boolean;
  onOpen(href: string): void;
}

export const MenuRow = memo(function MenuRow({ useBadge = useNoBadge, ...row }: Props) {
  return <Link {...row} count={useBadge()} />;
});

const Link = memo(function Link({ href, icon, title, isActive, onOpen, count }: Props & { count: number }) {
  const styles = useStyles();
  return (
    <Tappable
      role="link"
      aria-label={count > 0 ? `${title}, ${count}` : title}
      aria-current={isActive ? 'page' : undefined}
      onPress={() => onOpen(href)}
      style={[styles.row, isActive && styles.activeRow]}
    >
      <View style={[styles.tile, isActive && styles.activeTile]}>
        <Icon name={icon} size={18} ink={isActive ? 'onAccent' : 'secondary'} />
      </View>
      <Text variant="button" ink={isActive ? 'text' : 'secondary'} numberOfLines={2} grow>
        {title}
      </Text>
      <CountBadge count={count} />
    </Tappable>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  row: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: 6,
    paddingRight: space.sm,
    borderRadius: 14,
  },
  activeRow: { backgroundColor: colors.strongFill },
  tile: {
    width: 34,
    height: 34,
    borderRadius: radius.tile - 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.fill,
  },
  activeTile: { backgroundColor: colors.accent },
}));
