import { useState, type ReactNode } from 'react';
import { Animated, PanResponder, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Icon } from '@/components/ui';
import { fadeMs } from '@/theme';

const startDistance = 16;
const replyDistance = 56;

interface Props extends ViewProps {
  /** Otherwise the row does not move. */
  canReply(): boolean;
  onReply(): void;
  children: ReactNode;
}

function createSwipe(current: () => Pick<Props, 'canReply' | 'onReply'>, onShift: (shift: number) => void) {
  const shift = new Animated.Value(0);
  shift.addListener(({ value }) => onShift(value));
  const slideBack = () => Animated.timing(shift, { toValue: 0, duration: fadeMs, useNativeDriver: false }).start();
  return PanResponder.create({
    onMoveShouldSetPanResponder: (_event, { dx, dy }) =>
      dx > startDistance && dx > 3 * Math.abs(dy) && current().canReply(),
    onPanResponderMove: (_event, { dx }) => shift.setValue(Math.max(0, Math.min(replyDistance, dx))),
    onPanResponderTerminate: slideBack,
    onPanResponderRelease(_event, { dx }) {
      slideBack();
      if (dx >= replyDistance) current().onReply();
    },
  }).panHandlers;
}

/** A plain view on the responder system, which costs a row far less than an animated one with a gesture handler. */
export function SwipeToReply({ canReply, onReply, style, children, ...rest }: Props) {
  const [shift, setShift] = useState(0);
  const current = useLatestCallback(() => ({ canReply, onReply }));
  const [handlers] = useState(() => createSwipe(current, setShift));

  return (
    <View {...rest} {...handlers} style={[style, styles.row, shift > 0 && { transform: [{ translateX: shift }] }]}>
      {shift > 0 && (
        <View style={[styles.hint, { opacity: shift / replyDistance }]}>
          <Icon name="arrow-undo" ink="accent" />
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps a browser from taking the swipe for its own way back.
  row: { touchAction: 'pan-y' } as ViewStyle,
  hint: { position: 'absolute', left: -24, top: 0, bottom: 0, justifyContent: 'center' },
});
