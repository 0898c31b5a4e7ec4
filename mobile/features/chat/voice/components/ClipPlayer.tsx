import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { OfflineError } from '@/api/errors';
import { Column, Icon, Row, Tappable, Text } from '@/components/ui';
import { useCommonT } from '@/lib/i18n/locales';
import { useWorkspace } from '@/lib/session/use-workspace';
import { radius, space, touchTarget, useTheme } from '@/theme';
import { useT } from '../locales';
import { clockText, lengthText } from '../logic/clock-text';
import { playerOf, type Track } from '../logic/player';
import { RateButton } from './RateButton';
import { Scrubber } from './Scrubber';

interface Props {
  track: Track;
  waveform: number[];
  /** On an own bubble. */
  onAccent?: boolean;
  /** `unheard` for the listener, `listened` for the sender. */
  mark?: 'unheard' | 'listened';
}

export function ClipPlayer({ track, waveform, onAccent, mark }: Props) {
  const t = useT();
  const commonT = useCommonT();
  const { colors, tones } = useTheme();
  const player = playerOf(useWorkspace());
  // Only the clip that plays renders again as it goes.
  const { status, positionMs, error } = useStore(
    player.state,
    useShallow(({ track: current, status, positionMs, failure }) => ({
      ...(current?.id === track.id && { status, positionMs }),
      error: failure?.trackId === track.id ? failure.error : undefined,
    })),
  );
  const [disc, glyph] = onAccent ? [colors.onAccent, colors.accent] : [colors.accent, colors.onAccent];
  const strong = onAccent ? colors.onAccent : tones.accent.text;
  const faint = onAccent ? colors.onAccentSoft : colors.inputBorder;
  const isDraft = track.origin === undefined;
  const isBright = positionMs === undefined && (onAccent || isDraft || mark === 'unheard');
  const ink = onAccent ? 'onAccent' : 'secondary';
  const isPlaying = status === 'playing' || status === 'loading';
  // The speed takes the time's place, so that the waveform keeps its width.
  const showsRate = status !== undefined && !isDraft;
  const time = (
    <Text variant="caption" ink={ink} style={styles.digits}>
      {positionMs === undefined ? lengthText(track.durationMs) : clockText(positionMs / 1000)}
    </Text>
  );

  return (
    <Column gap="none">
      <Row gap="sm">
        <Tappable
          aria-label={t(isPlaying ? 'pause' : 'play')}
          onPress={() => player.toggle(track)}
          style={styles.button}
        >
          <View style={[styles.disc, { backgroundColor: disc }]}>
            {status === 'loading' ? (
              <ActivityIndicator aria-hidden color={glyph} />
            ) : (
              <Icon name={isPlaying ? 'pause' : 'play'} color={glyph} size={18} />
            )}
          </View>
        </Tappable>
        <Scrubber
          waveform={waveform}
          durationMs={track.durationMs}
          positionMs={positionMs}
          colors={[strong, isBright ? strong : faint]}
          onSeek={(position) => player.seek(track, position)}
        />
        {showsRate ? (
          <RateButton onAccent={onAccent} />
        ) : (
          <Column gap="none" align="center" style={isDraft ? undefined : styles.slot}>
            {time}
            {mark && (
              <View accessible role="img" aria-label={t(`mark.${mark}`)}>
                {mark === 'listened' ? (
                  <Icon name="headset" size={13} color={colors.readTick} />
                ) : (
                  <View style={[styles.dot, { backgroundColor: strong }]} />
                )}
              </View>
            )}
          </Column>
        )}
      </Row>
      {showsRate && <View style={styles.onStampLine}>{time}</View>}
      {error !== undefined && (
        <Text role="alert" variant="caption" ink={ink}>
          {error instanceof OfflineError ? commonT('needsConnection') : t('cannotPlay')}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  button: { width: touchTarget, height: touchTarget, justifyContent: 'center', marginRight: -space.xs },
  disc: { width: 38, height: 38, borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
  slot: { minWidth: touchTarget },
  onStampLine: { position: 'absolute', top: touchTarget, left: touchTarget + space.xs, pointerEvents: 'none' },
  digits: { fontVariant: ['tabular-nums'] },
  dot: { width: 8, height: 8, marginTop: 2, borderRadius: radius.pill },
});
