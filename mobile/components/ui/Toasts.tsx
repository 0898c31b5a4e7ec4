import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useToasts } from '@/lib/toast';
import { linesFor, space } from '@/theme';
import { FadeIn } from './FadeIn';
import { Column } from './Flex';
import { Glass } from './Glass';
import { IconTile } from './IconTile';
import { Tappable } from './Tappable';
import { Text } from './Text';

const icons = { success: 'checkmark', danger: 'alert', accent: 'information' } as const;

export function Toasts({ isOverHeader }: { isOverHeader: boolean }) {
  const { toasts } = useToasts();
  const top = useSafeAreaInsets().top + (isOverHeader ? space.sm : 64);
  return (
    <View aria-live="polite" style={[styles.stack, { top }]}>
      {toasts.map(({ id, title, text, tone = 'accent', icon = icons[tone], onPress }) => (
        <FadeIn key={id} rise={-12} style={[styles.slot, !onPress && styles.passive]}>
          <Tappable
            role={onPress ? 'button' : 'status'}
            tabIndex={onPress ? 0 : -1}
            onPress={() => {
              hideToast(id);
              onPress?.();
            }}
          >
            <Glass strength="high" floating corner={26} style={styles.toast}>
              <IconTile icon={icon} tone={tone} size={34} round />
              <Column gap="none" style={styles.words}>
                {title && (
                  <Text bold numberOfLines={1}>
                    {title}
                  </Text>
                )}
                <Text numberOfLines={title ? 2 : linesFor(4)}>{text}</Text>
              </Column>
            </Glass>
          </Tappable>
        </FadeIn>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    gap: space.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  slot: { maxWidth: '100%', width: 440 },
  passive: { pointerEvents: 'none' },
  toast: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.sm, paddingRight: space.lg },
  words: { flexShrink: 1 },
});
