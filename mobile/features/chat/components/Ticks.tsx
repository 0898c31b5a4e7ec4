import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Tick } from '@contract/modules/chat/rules';
import { Icon } from '@/components/ui';
import { radius, useTheme } from '@/theme';
import { useT } from '../locales';

export type SendState = Tick | 'queued' | 'failed';

// The icon font's ticks are too thin to tell their colour or their number at this size.
const oneTick = 'M4 6.5l3 3 6.5-7';
const twoTicks = 'M1.5 6.5l3 3 6.5-7M8.5 8.5l1 1 6.5-7';

/** On a bubble, read ticks also get a dark ground, for those who cannot tell them by their colour. */
export const Ticks = memo(function Ticks({ state, onAccent }: { state: SendState; onAccent?: boolean }) {
  const t = useT();
  const { colors, tones } = useTheme();
  const inks: Partial<Record<SendState, string>> = onAccent
    ? { read: colors.readTick }
    : { read: tones.cyan.text, failed: tones.danger.text };
  const color = inks[state] ?? (onAccent ? colors.onAccent : colors.secondary);
  const ground = onAccent && state === 'read' && { backgroundColor: colors.readTickGround };
  return (
    <View role="img" aria-label={t(`tick.${state}`)} style={[styles.frame, ground]}>
      {state === 'queued' || state === 'failed' ? (
        <Icon name={state === 'queued' ? 'time-outline' : 'alert-circle'} size={14} color={color} />
      ) : (
        <Svg width={17} height={12} fill="none">
          <Path
            d={state === 'sent' ? oneTick : twoTicks}
            stroke={color}
            strokeWidth={1.7}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { width: 23, height: 16, borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
});
