import { View } from 'react-native';
import type { Tick } from '@contract/modules/chat/rules';
import { Icon } from '@/components/ui';
import type { IconName } from '@/lib/icon-name';
import { useTheme } from '@/theme';
import { useT } from '../locales';

export type SendState = Tick | 'queued' | 'failed';

const icons: Record<SendState, IconName> = {
  queued: 'time-outline',
  failed: 'alert-circle',
  sent: 'checkmark',
  delivered: 'checkmark-done',
  read: 'checkmark-done',
};

export function Ticks({ state, onAccent }: { state: SendState; onAccent?: boolean }) {
  const t = useT();
  const { colors, tones } = useTheme();
  const inks: Partial<Record<SendState, string>> = onAccent
    ? { read: colors.readTick }
    : { read: tones.cyan.text, failed: tones.danger.text };
  return (
    <View role="img" aria-label={t(`tick.${state}`)}>
      <Icon name={icons[state]} size={16} color={inks[state] ?? (onAccent ? colors.onAccent : colors.secondary)} />
    </View>
  );
}
