import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Tappable, Text } from '@/components/ui';
import { formatNumber } from '@/lib/i18n/format';
import { useWorkspace } from '@/lib/session/use-workspace';
import { radius, touchTarget, useTheme } from '@/theme';
import { useT } from '../locales';
import { playerOf } from '../logic/player';

export function RateButton({ onAccent }: { onAccent?: boolean }) {
  const t = useT();
  const { colors } = useTheme();
  const player = playerOf(useWorkspace());
  const rate = `${formatNumber(useStore(player.state, (state) => state.rate))}×`;
  return (
    <Tappable aria-label={t('speed', { rate })} onPress={player.cycleRate} style={styles.button}>
      <View style={[styles.pill, { borderColor: onAccent ? colors.onAccentSoft : colors.inputBorder }]}>
        <Text variant="caption" ink={onAccent ? 'onAccent' : 'text'} bold maxFontSizeMultiplier={1.2}>
          {rate}
        </Text>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { width: touchTarget, height: touchTarget, justifyContent: 'center' },
  pill: { height: 26, borderRadius: radius.pill, borderWidth: 1, alignItems: 'center', justifyContent: 'center' },
});
