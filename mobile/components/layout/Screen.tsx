import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommonT } from '@/lib/i18n/locales';
import { useParts, type ReadyAction } from '@/lib/parts/use-parts';
import { useIsOffline } from '@/lib/session/use-workspace';
import { readableWidth, space, useTheme, withAlpha } from '@/theme';
import { Column, IconButton, Row, StatusChip } from '../ui';
import { Gradient } from '../ui/Gradient';
import { Header, headerHeight, type HeaderProps } from './Header';

export interface ScreenProps extends HeaderProps {
  /** The screen's main action, as a round button at the bottom right. */
  mainAction?: ReadyAction;
}

/** What content needs in order to stay clear of the header, the home bar and the main action. */
interface ContentPadding {
  paddingTop: number;
  paddingBottom: number;
  paddingHorizontal: number;
}

const mainActionSize = 56;

const TopBars = memo(function TopBars(header: HeaderProps) {
  const t = useCommonT();
  const isOffline = useIsOffline();
  return (
    <Column gap="sm">
      <Header {...header} />
      {isOffline && (
        <Row role="status" justify="center">
          <StatusChip tone="warning" icon="cloud-offline-outline" label={t('offline')} />
        </Row>
      )}
      {useParts().map(({ HeaderStrip }, index) => HeaderStrip && <HeaderStrip key={index} />)}
    </Column>
  );
});

/** The background and the floating header. Most screens use `ScrollScreen` or `ListScreen`, which build on it. */
export function Screen({
  mainAction,
  children,
  ...header
}: ScreenProps & { children(padding: ContentPadding): ReactNode }) {
  const { screen } = useTheme().colors;
  const insets = useSafeAreaInsets();
  const [topHeight, setTopHeight] = useState(insets.top + headerHeight + space.sm + space.md);
  const paddingBottom = insets.bottom + space.lg + (mainAction ? mainActionSize + space.lg : 0);

  return (
    <Gradient colors={screen} style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      <View style={styles.column}>
        <Gradient
          colors={[screen[0], withAlpha(screen[0], 0.9), withAlpha(screen[0], 0)]}
          locations={[0, 0.65, 1]}
          onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setTopHeight(layout.height)}
          style={[styles.top, { paddingTop: insets.top + space.sm }]}
        >
          <TopBars {...header} />
        </Gradient>
        {children({ paddingTop: topHeight, paddingBottom, paddingHorizontal: space.lg })}
        {mainAction && (
          <View style={[styles.mainAction, { bottom: insets.bottom + space.lg }]}>
            <IconButton kind="accent" size={mainActionSize} {...mainAction} />
          </View>
        )}
      </View>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: readableWidth },
  top: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
    pointerEvents: 'box-none',
  },
  mainAction: { position: 'absolute', right: space.lg },
});
