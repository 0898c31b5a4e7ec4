import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { commonT, useCommonT } from '@/lib/i18n/locales';
import type { IconName } from '@/lib/icon-name';
import { present } from '@/lib/overlays';
import { hasLargeText, space } from '@/theme';
import { Button, ButtonRow } from './Button';
import { FadeIn } from './FadeIn';
import { Column } from './Flex';
import { Glass } from './Glass';
import { IconTile } from './IconTile';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Question {
  title: string;
  message?: string;
  icon?: IconName;
  confirmLabel: string;
  /** For what cannot be undone. */
  danger?: boolean;
  children?: ReactNode;
}

interface Props extends Question {
  /** Without it, the dialog only informs and has one button. */
  onConfirm?(): void;
  onClose(): void;
  busy?: boolean;
}

export function Dialog({ title, message, icon, confirmLabel, danger, children, onConfirm, onClose, busy }: Props) {
  const t = useCommonT();
  return (
    <Overlay label={title} onClose={onClose}>
      <FadeIn rise={8} style={styles.frame}>
        <Glass strength="high" floating style={styles.panel}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Column align="center">
              {icon && !hasLargeText && <IconTile icon={icon} tone={danger ? 'danger' : 'accent'} size={72} round />}
              <Text variant="title" role="heading" aria-level={2} centered>
                {title}
              </Text>
              {message && (
                <Text ink="secondary" centered>
                  {message}
                </Text>
              )}
            </Column>
            {children}
            <ButtonRow>
              {onConfirm && <Button grow kind="outline" label={t('cancel')} onPress={onClose} />}
              <Button
                grow
                kind={danger ? 'danger' : 'accent'}
                label={confirmLabel}
                busy={busy}
                onPress={onConfirm ?? onClose}
              />
            </ButtonRow>
          </ScrollView>
        </Glass>
      </FadeIn>
    </Overlay>
  );
}

export async function confirm(question: Question): Promise<boolean> {
  return (
    (await present<boolean>((close) => (
      <Dialog {...question} onConfirm={() => close(true)} onClose={() => close()} />
    ))) ?? false
  );
}

export const confirmDiscard = (): Promise<boolean> =>
  confirm({
    icon: 'trash-outline',
    title: commonT('discardTitle'),
    message: commonT('discardMessage'),
    confirmLabel: commonT('discard'),
    danger: true,
  });

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: 440, maxHeight: '88%', paddingHorizontal: space.lg },
  panel: { flexShrink: 1 },
  content: { padding: hasLargeText ? space.lg : space.xl, gap: space.lg },
});
