import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommonT } from '@/lib/i18n/locales';
import { radius, space, themedStyles, wideWindow } from '@/theme';
import { FadeIn } from './FadeIn';
import { Row } from './Flex';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Props {
  title: string;
  onClose(): void;
  /** Nearly as high as the screen, for content that scrolls by itself, such as a `DataList`. */
  tall?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({ title, onClose, tall, footer, children }: Props) {
  const t = useCommonT();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  // On a desktop, the bottom edge is far from where one looks.
  const isWide = useWindowDimensions().width >= wideWindow;
  return (
    <Overlay label={title} onClose={onClose} justify={isWide ? 'center' : 'flex-end'}>
      <FadeIn
        rise={isWide ? 8 : 48}
        style={[styles.sheet, isWide && styles.floating, tall && styles.tall, { paddingBottom: bottom + space.md }]}
      >
        <Row style={styles.head}>
          <Text variant="title" role="heading" aria-level={2} numberOfLines={2} maxFontSizeMultiplier={1.4} grow>
            {title}
          </Text>
          <IconButton icon="close" ink="secondary" label={t('close')} onPress={onClose} />
        </Row>
        {tall ? (
          <View style={styles.filling}>{children}</View>
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </FadeIn>
    </Overlay>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  sheet: {
    width: '100%',
    maxWidth: 560,
    maxHeight: '90%',
    backgroundColor: colors.raised,
    borderTopLeftRadius: radius.row,
    borderTopRightRadius: radius.row,
  },
  floating: { borderRadius: radius.row },
  tall: { height: '90%' },
  head: { paddingLeft: space.lg, paddingRight: space.xs, paddingVertical: space.sm },
  content: { paddingHorizontal: space.lg },
  filling: { flex: 1, paddingHorizontal: space.lg, gap: space.sm },
  footer: { paddingHorizontal: space.lg, paddingTop: space.md, gap: space.sm },
}));
