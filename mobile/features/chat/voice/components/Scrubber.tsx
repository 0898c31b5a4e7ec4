import { useRef, useState } from 'react';
import { Platform, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { radius, touchTarget } from '@/theme';
import { useT } from '../locales';
import { clockText, lengthText } from '../logic/clock-text';
import { resample } from '../logic/waveform';
import { Waveform } from './Waveform';

interface Props {
  waveform: number[];
  durationMs: number;
  /** Only while this clip is the player's. */
  positionMs: number | undefined;
  colors: [done: string, ahead: string];
  onSeek(positionMs: number): void;
}

const barCount = 36;
const knob = 12;
const stepMs = 5_000;
const sidewaysSlop = 8;
const steps: Record<string, number> = { increment: 1, decrement: -1, ArrowRight: 1, ArrowLeft: -1 };

/** A clip's waveform, which is also its slider. */
export function Scrubber({ waveform, durationMs, positionMs, colors, onSeek }: Props) {
  const t = useT();
  const width = useRef(1);
  const touchedAt = useRef<{ pageX: number; pageY: number }>(undefined);
  const leftEdge = useRef(0);
  const [dragged, setDragged] = useState<number>();
  const progress = dragged ?? Math.min(1, (positionMs ?? 0) / durationMs);
  const isInUse = positionMs !== undefined || dragged !== undefined;

  const fractionOf = ({ nativeEvent }: GestureResponderEvent) =>
    Math.min(1, Math.max(0, (nativeEvent.pageX - leftEdge.current) / width.current));

  function step(name: string) {
    if (steps[name]) onSeek(Math.min(durationMs, Math.max(0, (positionMs ?? 0) + steps[name] * stepMs)));
  }

  const withoutTouch = Platform.select<object>({
    web: { tabIndex: 0, onKeyDown: ({ key }: KeyboardEvent) => step(key) },
    default: { accessible: true, accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }] },
  });

  return (
    <View
      role="slider"
      aria-label={t('position')}
      aria-valuemin={0}
      aria-valuemax={Math.round(durationMs / 1000)}
      aria-valuenow={Math.floor((progress * durationMs) / 1000)}
      aria-valuetext={`${clockText((progress * durationMs) / 1000)} / ${lengthText(durationMs)}`}
      {...withoutTouch}
      onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
      onLayout={({ nativeEvent }) => (width.current = nativeEvent.layout.width)}
      // A resting clip takes only a sideways drag, and leaves a long press to its bubble.
      onStartShouldSetResponder={({ nativeEvent: { pageX, pageY, locationX } }) => {
        touchedAt.current = { pageX, pageY };
        leftEdge.current = pageX - locationX;
        return isInUse;
      }}
      onMoveShouldSetResponder={({ nativeEvent: { pageX, pageY } }) => {
        const from = touchedAt.current;
        return from !== undefined && Math.abs(pageX - from.pageX) > sidewaysSlop + Math.abs(pageY - from.pageY);
      }}
      onResponderGrant={(event) => {
        setDragged(fractionOf(event));
        return true;
      }}
      onResponderMove={(event) => setDragged(fractionOf(event))}
      onResponderTerminationRequest={() => false}
      onResponderTerminate={() => setDragged(undefined)}
      onResponderRelease={(event) => {
        touchedAt.current = undefined;
        setDragged(undefined);
        onSeek(fractionOf(event) * durationMs);
      }}
      style={[styles.track, Platform.OS === 'web' && webTouch]}
    >
      <Waveform bars={resample(waveform, barCount)} progress={progress} colors={colors} />
      {isInUse && <View style={[styles.knob, { left: `${progress * 100}%`, backgroundColor: colors[0] }]} />}
    </View>
  );
}

const webTouch: object = { touchAction: 'pan-y', userSelect: 'none', cursor: 'pointer' };

const styles = StyleSheet.create({
  track: { flex: 1, height: touchTarget, justifyContent: 'center' },
  knob: {
    position: 'absolute',
    width: knob,
    height: knob,
    marginLeft: -knob / 2,
    borderRadius: radius.pill,
    pointerEvents: 'none',
  },
});
