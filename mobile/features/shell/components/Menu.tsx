import { useDrawerStatus } from '@react-navigation/drawer';
import { StackActions } from '@react-navigation/native';
import { useNavigationContainerRef, usePathname } from 'expo-router';
import { memo, startTransition, useDeferredValue, useEffect, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';
import { confirmSignOut } from '@/components/confirm-sign-out';
import { MediaImage } from '@/components/media/MediaImage';
import { Avatar } from '@/components/people/Avatar';
import { jobOf } from '@/components/people/PersonRow';
import { Button, Column, Glass, IconTile, Row, Text } from '@/components/ui';
import { Gradient } from '@/components/ui/Gradient';
import { useCommonT } from '@/lib/i18n/locales';
import { menuEntriesFor } from '@/lib/parts/menu-entries';
import { useMe, useWorkspace } from '@/lib/session/use-workspace';
import { radius, space, useTheme } from '@/theme';
import { hrefOfRoute } from '../menu-routes';
import { MenuRow } from './MenuRow';

const startMs = 2_000;

const Content = memo(function Content({ activeHref, open }: { activeHref: string; open(href: string): void }) {
  const t = useCommonT();
  const insets = useSafeAreaInsets();
  const workspace = useWorkspace();
  const me = useMe();
  const { user, company } = me;

  return (
    <ScrollView
      contentContainerStyle={[
        styles.content,
        { paddingTop: insets.top + space.lg, paddingBottom: insets.bottom + space.lg },
      ]}
    >
      <Row>
        <Avatar of={user} size={48} />
        <Column gap="none" grow>
          <Text variant="title" numberOfLines={2}>
            {user.displayName}
          </Text>
          <Text variant="caption" ink="secondary" numberOfLines={1}>
            {jobOf(user) || user.username}
          </Text>
        </Column>
      </Row>
      <Row style={styles.company}>
        {company.logoKey ? (
          <MediaImage
            media={{ key: company.logoKey, owner: 'core', size: 'thumbnail' }}
            contentFit="contain"
            style={styles.logo}
          />
        ) : (
          <IconTile icon="business-outline" size={34} />
        )}
        <Text variant="button" numberOfLines={2} grow>
          {company.name}
        </Text>
      </Row>
      <Glass strength="low" corner={20} role="navigation" aria-label={t('menu')} style={styles.panel}>
        {menuEntriesFor(me).map((entry) => (
          <MenuRow key={entry.href} {...entry} isActive={entry.href === activeHref} onOpen={open} />
        ))}
      </Glass>
      <Column grow justify="flex-end">
        <Button kind="danger" icon="log-out-outline" label={t('signOut')} onPress={() => confirmSignOut(workspace)} />
      </Column>
    </ScrollView>
  );
});

export interface MenuProps {
  staysOpen: boolean;
  onNavigate(): void;
  /** Fetches a screen's code while the person is still choosing. */
  preloadScreen(href: string): void;
}

export function Menu({ staysOpen, onNavigate, preloadScreen }: MenuProps) {
  const { colors } = useTheme();
  const me = useMe();
  const pathname = usePathname();
  const stack = useNavigationContainerRef();
  const isShown = useDrawerStatus() === 'open' || staysOpen;

  // The screen is drawn first, at the start and after each choice.
  const activeHref = useDeferredValue(`/${pathname.split('/')[1]}`);
  const [isDrawn, setDrawn] = useState(false);
  if (isShown && !isDrawn) setDrawn(true);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setDrawn(true)), startMs);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    if (isShown) menuEntriesFor(me).forEach(({ href }) => preloadScreen(href));
  }, [isShown, me, preloadScreen]);

  // Home stays at the bottom of the stack, so that Back leads there and the stack never grows.
  // The router would act only after a render, so that all navigators rendered twice.
  const open = useLatestCallback((href: string) => {
    onNavigate();
    if (href === pathname) return;
    if (pathname !== '/') stack.dispatch(StackActions.popTo('index'));
    if (href !== '/')
      stack.dispatch(({ routeNames }) => StackActions.push(routeNames.find((name) => hrefOfRoute(name) === href)!));
  });

  return (
    // A closed drawer is only moved off screen, where a keyboard or a screen reader would still find it.
    <Gradient
      colors={[colors.selected, colors.drawer]}
      locations={[0, 0.45]}
      aria-hidden={!isShown}
      {...{ inert: !isShown }}
      style={styles.menu}
    >
      {isDrawn && <Content activeHref={activeHref} open={open} />}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  menu: { flex: 1 },
  content: { flexGrow: 1, gap: space.md, paddingHorizontal: space.lg },
  company: { paddingLeft: 7 },
  logo: { width: 34, height: 34, borderRadius: radius.tile - 4 },
  panel: { padding: 6, gap: 2 },
});
