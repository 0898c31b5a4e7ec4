import { usePathname } from 'expo-router';
import { Drawer } from 'expo-router/drawer';
import { use } from 'react';
import { useWindowDimensions } from 'react-native';
import { menuEntriesFor } from '@/lib/parts/menu-entries';
import { useMe, WorkspaceContext } from '@/lib/session/use-workspace';
import { useTheme, wideWindow } from '@/theme';
import { Menu } from '../components/Menu';

function StaffDrawer() {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const pathname = usePathname();
  const isWide = width >= wideWindow;
  // Elsewhere the same swipe means Back.
  const swipeEnabled = menuEntriesFor(useMe()).some(({ href }) => href === pathname);

  return (
    <Drawer
      drawerContent={({ navigation }) => <Menu staysOpen={isWide} onNavigate={navigation.closeDrawer} />}
      screenOptions={{
        headerShown: false,
        swipeEnabled,
        drawerType: isWide ? 'permanent' : 'front',
        overlayColor: colors.scrim,
        drawerStyle: {
          width: Math.min(312, width - 48),
          backgroundColor: colors.drawer,
          borderRightColor: colors.cardBorder,
        },
      }}
    />
  );
}

export function DrawerLayout() {
  const workspace = use(WorkspaceContext);
  // The key drops every screen's state when the workspace is replaced after a restore.
  return workspace && <StaffDrawer key={workspace.me.getInitialState().dataEpoch} />;
}
