import { useRef } from 'react';
import { Animated, Platform, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Glass, Icon } from '@/components/ui';
import { radius, space, touchTarget, useTheme } from '@/theme';
import { useT } from '../locales';
import type { Recorder } from '../logic/recorder';

interface Props {
  recorder: Recorder;
  isHeld: boolean;
  /** How far the finger has slid, to the left and upwards. */
  slide: Animated.ValueXY;
}

export const cancelDistance = 110;
const lockDistance = 70;

/** Hold to record, slide left to cancel, slide up to lock. A keyboard or a screen reader starts it locked. */
export function MicrophoneButton({ recorder: { dispatch }, isHeld, slide }: Props) {
  const t = useT();
  const { colors } = useTheme();
  const origin = useRef({ pageX: 0, pageY: 0 });

  function press({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    origin.current = { pageX, pageY };
    slide.setValue({ x: 0, y: 0 });
    dispatch({ type: 'press' });
    // Keeps Android's native views, such as the drawer, from taking the slide.
    return true;
  }

  function move({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    if (!isHeld) return;
    const [left, up] = [origin.current.pageX - pageX, origin.current.pageY - pageY];
    slide.setValue(left > up ? { x: -Math.max(0, left), y: 0 } : { x: 0, y: -Math.max(0, up) });
    if (left >= cancelDistance) dispatch({ type: 'cancel' });
    else if (up >= lockDistance) dispatch({ type: 'lock' });
  }

  const startLocked = () => dispatch({ type: 'start-locked' });
  const withoutTouch = Platform.select<object>({
    web: {
      onClick: ({ detail }: MouseEvent) => detail === 0 && startLocked(),
      onContextMenu: (event: MouseEvent) => event.preventDefault(),
    },
    default: { accessible: true, accessibilityActions: [{ name: 'activate' }], onAccessibilityAction: startLocked },
  });

  return (
    <View
      role="button"
      aria-label={t('record')}
      {...withoutTouch}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={press}
      onResponderMove={move}
      onResponderRelease={() => dispatch({ type: 'release' })}
      onResponderTerminate={() => dispatch({ type: 'slip' })}
      style={[styles.button, Platform.OS === 'web' && webTouch]}
    >
      {isHeld && (
        <Glass strength="high" floating corner={touchTarget / 2} style={styles.lock}>
          <Icon name="lock-open-outline" size={18} />
          <Icon name="chevron-up" size={16} ink="secondary" />
        </Glass>
      )}
      <Animated.View
        style={[
          styles.disc,
          { backgroundColor: colors.accent },
          isHeld && { transform: [...slide.getTranslateTransform(), { scale: 1.35 }] },
        ]}
      >
        <Icon name="mic" size={22} ink="onAccent" />
      </Animated.View>
    </View>
  );
}

const webTouch: object = { touchAction: 'none', userSelect: 'none', WebkitTouchCallout: 'none', cursor: 'pointer' };

const styles = StyleSheet.create({
  button: { width: touchTarget, height: touchTarget, borderRadius: radius.pill },
  disc: { flex: 1, borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  lock: {
    position: 'absolute',
    bottom: touchTarget + space.xl,
    width: touchTarget,
    paddingVertical: space.md,
    gap: space.sm,
    alignItems: 'center',
    pointerEvents: 'none',
  },
});
