import { StackActions } from '@react-navigation/native';
import { useNavigationContainerRef, usePathname } from 'expo-router';
import { memo, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Glass } from '@/components/ui';
import { useCommonT } from '@/lib/i18n/locales';
import { menuEntriesFor } from '@/lib/parts/menu-entries';
import { useMe } from '@/lib/session/use-workspace';
import { hrefOfRoute } from '../menu-routes';
import { MenuRow } from './MenuRow';

const Links = memo(function Links({ activeHref, open }: { activeHref: string; open(href: string): void }) {
  const t = useCommonT();
  return (
    <Glass strength="low" corner={20} role="navigation" aria-label={t('menu')} style={styles.panel}>
      {menuEntriesFor(useMe()).map((entry) => (
        <MenuRow key={entry.href} {...entry} isActive={entry.href === activeHref} onOpen={open} />
      ))}
    </Glass>
  );
});

export function MenuLinks({ onNavigate }: { onNavigate(): void }) {
  const pathname = usePathname();
  const stack = useNavigationContainerRef();

  // Home stays at the bottom of the stack, so that Back leads there and the stack never grows.
  // The router would act only after a render, so that all navigators rendered twice.
  const open = useLatestCallback((href: string) => {
    onNavigate();
    if (href === pathname) return;
    if (pathname !== '/') stack.dispatch(StackActions.popTo('index'));
    if (href !== '/')
      stack.dispatch(({ routeNames }) => StackActions.push(routeNames.find((name) => hrefOfRoute(name) === href)!));
  });

  // Deferred, so that the chosen screen is drawn first.
  return <Links activeHref={useDeferredValue(`/${pathname.split('/')[1]}`)} open={open} />;
}

const styles = StyleSheet.create({ panel: { padding: 6, gap: 2 } });
