import { View } from 'react-native';
import { CountBadge, Icon, Tappable, Text } from '@/components/ui';
import type { MenuEntry } from '@/lib/parts/menu-entries';
import { radius, space, themedStyles } from '@/theme';

const useNoBadge = () => 0;

export function MenuRow({ entry, isActive, onPress }: { entry: MenuEntry; isActive: boolean; onPress(): void }) {
  const styles = useStyles();
  const { icon, title, useBadge = useNoBadge } = entry;
  const count = useBadge();
  return (
    <Tappable
      role="link"
      aria-label={count > 0 ? `${title}, ${count}` : title}
      aria-current={isActive ? 'page' : undefined}
      onPress={onPress}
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
}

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
