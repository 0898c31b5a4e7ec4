import { DrawerActions } from '@react-navigation/native';
import { router, useNavigation } from 'expo-router';
import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCommonT } from '@/lib/i18n/locales';
import { onNextEscape } from '@/lib/keyboard';
import { useParts } from '@/lib/parts/use-parts';
import { useMe } from '@/lib/session/use-workspace';
import { space } from '@/theme';
import { Avatar } from '../people/Avatar';
import { Column, Glass, IconButton, Row, Tappable, Text } from '../ui';
import { ScreenPlaceContext } from './screen-place';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Before the title, such as an avatar. */
  leading?: ReactNode;
  onTitlePress?(): void;
  /** `IconButton`s of the kind `glass`. */
  actions?: ReactNode;
}

export const headerHeight = 48;

/** After a deep link there may be nothing to go back to. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));

function DrawerButton({ onOpen }: { onOpen(): void }) {
  const t = useCommonT();
  const navigation = useNavigation();
  function open() {
    onOpen();
    onNextEscape(() => navigation.dispatch(DrawerActions.closeDrawer()));
  }
  return <IconButton icon="menu" label={t('openMenu')} onPress={open} />;
}

function MenuButtons() {
  const t = useCommonT();
  const { user } = useMe();
  return (
    <>
      {useParts().map(({ HeaderButton }, index) => HeaderButton && <HeaderButton key={index} />)}
      <Tappable aria-label={t('profileAndSettings')} onPress={() => router.navigate('/settings')}>
        <Glass floating style={styles.disc}>
          <Avatar of={user} size={38} />
        </Glass>
      </Tappable>
    </>
  );
}

export function Header({ title, subtitle, leading, onTitlePress, actions }: HeaderProps) {
  const t = useCommonT();
  const { isInMenu, openMenu } = use(ScreenPlaceContext);
  const Title = onTitlePress ? Tappable : View;
  return (
    <Row gap="sm">
      <Glass strength="high" floating style={styles.pill}>
        {!isInMenu && <IconButton icon="chevron-back" label={t('back')} onPress={goBack} />}
        {isInMenu && (openMenu ? <DrawerButton onOpen={openMenu} /> : <View style={{ width: space.lg }} />)}
        <Title onPress={onTitlePress} style={styles.title}>
          {leading}
          <Column gap="none" grow>
            <Text variant="title" role="heading" aria-level={1} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Text variant="caption" ink="secondary" numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {subtitle}
              </Text>
            )}
          </Column>
        </Title>
      </Glass>
      {actions}
      {isInMenu && <MenuButtons />}
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    flex: 1,
    height: headerHeight,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 2,
    paddingRight: space.md,
  },
  title: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: space.sm },
  disc: { width: headerHeight, height: headerHeight, alignItems: 'center', justifyContent: 'center' },
});
