import { DrawerActions } from '@react-navigation/native';
import { router, Stack, useNavigation, usePathname } from 'expo-router';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { ScreenPlaceContext } from '@/components/layout/screen-place';
import { dismissOverlays } from '@/lib/overlays';
import { mayOpen } from '@/lib/parts/navigation-rules';
import { useMe, useWorkspace } from '@/lib/session/use-workspace';
import { showToast } from '@/lib/toast';
import { wideWindow } from '@/theme';
import { t } from '../locales';
import { isInMenu } from '../menu-routes';
import { UnavailableScreen } from '../screens/UnavailableScreen';

/** Every screen passes here, so none has to check its module or the admin right. */
function Gate({ routeName, children }: { routeName: string; children: ReactNode }) {
  const { me } = useWorkspace();
  const drawer = useNavigation();
  const isWide = useWindowDimensions().width >= wideWindow;
  const isOpen = useStore(me, (current) => mayOpen(routeName, current));
  const isListed = isInMenu(routeName, me.getState());
  const place = useMemo(
    () => ({ isInMenu: isListed, openMenu: isWide ? undefined : () => drawer.dispatch(DrawerActions.openDrawer()) }),
    [isListed, isWide, drawer],
  );
  return <ScreenPlaceContext value={place}>{isOpen ? children : <UnavailableScreen />}</ScreenPlaceContext>;
}

/** Someone who is inside a module when it goes is taken Home, and told why. */
function LeaveWhenSwitchedOff() {
  const { me } = useWorkspace();
  const pathname = usePathname();
  useEffect(
    () =>
      me.subscribe((now, before) => {
        if (!mayOpen(pathname, before) || mayOpen(pathname, now)) return;
        dismissOverlays();
        showToast({ text: t('switchedOff') });
        // After the gate has taken the screen away, so that it cannot ask about unsaved input.
        setTimeout(() => router.dismissTo('/'));
      }),
    [me, pathname],
  );
  return null;
}

export function StackLayout() {
  const me = useMe();
  return (
    <>
      <LeaveWhenSwitchedOff />
      <Stack
        screenLayout={({ route, children }) => <Gate routeName={route.name}>{children}</Gate>}
        screenOptions={({ route }) => ({
          headerShown: false,
          // From iOS 26 on, a swipe anywhere would go back, also one that replies to a message or seeks in a clip.
          fullScreenGestureEnabled: false,
          ...(isInMenu(route.name, me) && { animation: 'fade', gestureEnabled: false }),
        })}
      />
    </>
  );
}
