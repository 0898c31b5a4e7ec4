import { useEffect } from 'react';
import { AccessibilityInfo, Linking, Platform } from 'react-native';
import { Button, IconButton, Row, Text } from '@/components/ui';
import { useCommonT } from '@/lib/i18n/locales';
import { space } from '@/theme';
import { useT } from '../locales';
import type { Recorder } from '../logic/recorder';
import type { RecorderState } from '../logic/recorder-state';

/** Why there is no message yet, and the way on. After a mere tap, it is also the route that needs no holding. */
export function RecorderNotice({ recorder: { dispatch }, state }: { recorder: Recorder; state: RecorderState }) {
  const t = useT();
  const commonT = useCommonT();
  const hint = state.phase === 'idle' ? state.hint : undefined;
  const reason = state.phase === 'draft' ? state.reason : undefined;
  const text = hint ? t(`hint.${hint}`) : reason && t(`draft.${reason}`);
  const isAdvice = hint === 'too-short' || hint === 'just-allowed';

  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  if (!text) return null;
  return (
    <Row gap="xs" style={{ paddingLeft: space.sm }}>
      <Text role="alert" ink={isAdvice || (reason && reason !== 'not-sent') ? 'secondary' : 'danger'} grow>
        {text}
      </Text>
      {isAdvice && <Button kind="tinted" label={t('handsFree')} onPress={() => dispatch({ type: 'start-locked' })} />}
      {hint === 'denied' && Platform.OS !== 'web' && (
        <Button kind="tinted" label={commonT('openSettings')} onPress={() => void Linking.openSettings()} />
      )}
      {hint && (
        <IconButton icon="close" ink="secondary" label={commonT('close')} onPress={() => dispatch({ type: 'ended' })} />
      )}
    </Row>
  );
}
