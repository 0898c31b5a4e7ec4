import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, Animated, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Column, Glass, Icon, IconButton, Row, Text } from '@/components/ui';
import { space, touchTarget, useTheme } from '@/theme';
import { useRecorder } from '../hooks/use-recorder';
import { useT } from '../locales';
import { gripOf, type Clip } from '../logic/recorder-state';
import { ClipPlayer } from './ClipPlayer';
import { cancelDistance, MicrophoneButton } from './MicrophoneButton';
import { RecorderNotice } from './RecorderNotice';
import { RecordingMeter } from './RecordingMeter';

interface Props {
  chatId: string;
  /** Resolves once the clip is queued. If it rejects, the clip stays as a draft. */
  onSend(clip: Clip): Promise<void>;
  showMicrophone: boolean;
  /** The rest of the composer's row, which a recording or a draft covers. */
  children: ReactNode;
}

function Strip({ children, bare }: { children: ReactNode; bare?: boolean }) {
  return (
    <Glass strength="low" style={[styles.strip, bare && styles.bare]}>
      {children}
    </Glass>
  );
}

function SlideToCancel({ slide }: { slide: Animated.ValueXY }) {
  const t = useT();
  const opacity = slide.x.interpolate({ inputRange: [-cancelDistance, 0], outputRange: [0.1, 1] });
  return (
    <Animated.View style={[styles.slideHint, { opacity }]}>
      <Icon name="chevron-back" size={14} ink="secondary" />
      <Text ink="secondary" numberOfLines={1} style={styles.shrinks}>
        {t('slideToCancel')}
      </Text>
    </Animated.View>
  );
}

const draftTrackOf = ({ file, durationMs }: Clip) => ({ id: file.uri, durationMs, open: async () => file.uri });

export function VoiceComposer({ chatId, onSend, showMicrophone, children }: Props) {
  const t = useT();
  const { colors } = useTheme();
  const recorder = useRecorder(chatId, onSend);
  const { dispatch } = recorder;
  const state = useStore(recorder.state);
  const [slide] = useState(() => new Animated.ValueXY());

  const grip = gripOf(state);
  const isSaving = state.phase === 'finishing' && state.outcome !== 'drop';
  const hasButtons = grip === 'locked' || state.phase === 'draft';
  const isCovered = grip === 'held' || isSaving;
  const isHintStale = !showMicrophone && state.phase === 'idle' && state.hint !== undefined;

  useEffect(() => {
    if (isHintStale) dispatch({ type: 'ended' });
  }, [isHintStale, dispatch]);

  return (
    <Column gap="sm" style={styles.whole}>
      <RecorderNotice recorder={recorder} state={state} />
      <Row gap="sm" align="flex-end">
        {/* While held, the text field only turns invisible, so that the keyboard stays where it is. */}
        <Row
          gap="sm"
          align="flex-end"
          grow
          // Or a phone would move the field to another native view as it turns invisible, and it would lose the focus.
          collapsable={false}
          aria-hidden={isCovered}
          style={[isCovered && styles.covered, hasButtons && styles.gone]}
        >
          {children}
        </Row>

        {grip === 'held' && (
          <Strip>
            <RecordingMeter recorder={recorder} barCount={20} />
            <SlideToCancel slide={slide} />
          </Strip>
        )}
        {isSaving && (
          <Strip>
            <ActivityIndicator aria-hidden color={colors.secondary} />
            <Text role="status" ink="secondary">
              {t('saving')}
            </Text>
          </Strip>
        )}
        {hasButtons && (
          <>
            <IconButton
              icon="trash-outline"
              ink="danger"
              label={t('discard')}
              onPress={() => dispatch({ type: 'cancel' })}
            />
            {state.phase === 'draft' ? (
              <Strip bare>
                <View style={styles.fills}>
                  <ClipPlayer track={draftTrackOf(state.clip)} waveform={state.clip.waveform} />
                </View>
              </Strip>
            ) : (
              <Strip>
                <RecordingMeter recorder={recorder} barCount={28} />
                <View style={styles.stop}>
                  <IconButton
                    icon="stop-circle"
                    ink="danger"
                    label={t('stop')}
                    onPress={() => dispatch({ type: 'stop' })}
                  />
                </View>
              </Strip>
            )}
            <IconButton kind="accent" icon="send" label={t('send')} onPress={() => dispatch({ type: 'send' })} />
          </>
        )}
        {!hasButtons && (showMicrophone || isCovered) && (
          <MicrophoneButton recorder={recorder} isHeld={grip === 'held'} slide={slide} />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  whole: { flexGrow: 1, flexShrink: 1 },
  covered: { position: 'absolute', left: 0, right: 0, opacity: 0, pointerEvents: 'none' },
  gone: { display: 'none' },
  strip: {
    flex: 1,
    minHeight: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  bare: { paddingLeft: 3, paddingRight: space.md },
  fills: { flex: 1, marginVertical: -1 },
  stop: { marginRight: -space.lg, marginLeft: -space.sm, marginVertical: -1 },
  slideHint: { maxWidth: '55%', flexDirection: 'row', alignItems: 'center' },
  shrinks: { flexShrink: 1 },
});
