import { useMemo, useState, type ReactNode } from 'react';
import { Animated, PanResponder, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '@/components/ui';
import { fadeMs } from '@/theme';

const startDistance = 16;
const replyDistance = 56;

interface Props {
  /** Without it, the row does not move. */
  onReply?(): void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** On the responder system, which costs a row far less than a gesture handler of its own. */
export function SwipeToReply({ onReply, style, children }: Props) {
  const [shift] = useState(() => new Animated.Value(0));
  const [isSwiping, setSwiping] = useState(false);

  const { panHandlers } = useMemo(() => {
    const slideBack = () =>
      Animated.timing(shift, { toValue: 0, duration: fadeMs, useNativeDriver: false }).start(() => setSwiping(false));
    return PanResponder.create({
      onMoveShouldSetPanResponder: (_event, { dx, dy }) =>
        Boolean(onReply) && dx > startDistance && dx > 3 * Math.abs(dy),
      onPanResponderGrant: () => setSwiping(true),
      onPanResponderMove: (_event, { dx }) => shift.setValue(Math.max(0, Math.min(replyDistance, dx))),
      onPanResponderTerminate: slideBack,
      onPanResponderRelease(_event, { dx }) {
        slideBack();
        if (dx >= replyDistance) onReply?.();
      },
    });
  }, [shift, onReply]);

  return (
    <Animated.View {...panHandlers} style={[style, styles.row, { transform: [{ translateX: shift }] }]}>
      {isSwiping && (
        <Animated.View style={[styles.hint, { opacity: Animated.divide(shift, replyDistance) }]}>
          <Icon name="arrow-undo" ink="accent" />
        </Animated.View>
      )}
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // Keeps a browser from taking the swipe for its own way back.
  row: { touchAction: 'pan-y' } as ViewStyle,
  hint: { position: 'absolute', left: -36, top: 0, bottom: 0, justifyContent: 'center' },
});
