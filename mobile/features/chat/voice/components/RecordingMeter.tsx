import { View } from 'react-native';
import { useStore } from 'zustand';
import { chatLimits } from '@contract/modules/chat/limits';
import { Row, Text } from '@/components/ui';
import { radius, useTheme } from '@/theme';
import { useT } from '../locales';
import { clockText } from '../logic/clock-text';
import type { Recorder } from '../logic/recorder';
import { barsOf } from '../logic/waveform';
import { Waveform } from './Waveform';

const warnBeforeSeconds = 15;

/** The timer and the last seconds' level. */
export function RecordingMeter({ recorder, barCount }: { recorder: Recorder; barCount: number }) {
  const t = useT();
  const { tones, colors } = useTheme();
  const { elapsedMs, amplitudes } = useStore(recorder.meter);
  const seconds = elapsedMs / 1000;
  const latest = [...Array<number>(barCount).fill(0), ...amplitudes].slice(-barCount);
  const isNearLimit = seconds >= chatLimits.voiceMaxSeconds - warnBeforeSeconds;

  return (
    <Row gap="sm" grow>
      <View style={{ width: 10, height: 10, borderRadius: radius.pill, backgroundColor: colors.badge }} />
      <View accessible role="timer" aria-label={t('recording', { time: clockText(seconds) })}>
        <Text variant="rowTitle" ink={isNearLimit ? 'danger' : 'text'} style={{ fontVariant: ['tabular-nums'] }}>
          {clockText(seconds)}
        </Text>
      </View>
      <View style={{ flex: 1 }}>
        <Waveform
          bars={barsOf(latest, Math.max(...amplitudes))}
          progress={Math.max(0, 1 - amplitudes.length / barCount)}
          colors={[colors.divider, tones.accent.text]}
        />
      </View>
    </Row>
  );
}
