import { useState, type ReactNode } from 'react';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useCommonT } from '@/lib/i18n/locales';
import { radius, space, themedStyles } from '@/theme';
import { Icon, Tappable, Text } from '../ui';

const actionWidth = 96;

/** Rows are transparent, so the button slides in beside the row and does not lie under it. */
function DeleteAction({ shift, isOpen, onPress }: { shift: SharedValue<number>; isOpen: boolean; onPress(): void }) {
  const t = useCommonT();
  const styles = useStyles();
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateX: shift.value + actionWidth }] }));
  return (
    <Animated.View style={[styles.slot, sliding]}>
      {isOpen && (
        <Tappable aria-label={t('delete')} onPress={onPress} style={styles.action}>
          <Icon name="trash" ink="onAccent" />
          <Text variant="caption" ink="onAccent" bold>
            {t('delete')}
          </Text>
        </Tappable>
      )}
    </Animated.View>
  );
}

/** `children` learns whether the row is swiped, since a browser ends a drag with a click. */
export function SwipeToDelete({ onDelete, children }: { onDelete(): void; children(isSwiped: boolean): ReactNode }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <Swipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setOpen(true)}
      onSwipeableClose={() => setOpen(false)}
      renderRightActions={(_progress, shift) => <DeleteAction shift={shift} isOpen={isOpen} onPress={onDelete} />}
    >
      {children(isOpen)}
    </Swipeable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  slot: { width: actionWidth, paddingLeft: space.md, paddingVertical: space.xs },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.row,
    backgroundColor: colors.badge,
  },
}));
