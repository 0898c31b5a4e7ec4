import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { Drawer } from 'expo-router/drawer';
import { use } from 'react';
import { useWindowDimensions } from 'react-native';
import { useMe, WorkspaceContext } from '@/lib/session/use-workspace';
import { useTheme, wideWindow } from '@/theme';
import { Menu, type MenuProps } from '../components/Menu';
import { isInMenu } from '../menu-routes';

type Props = Pick<MenuProps, 'preloadScreen'>;

function StaffDrawer(props: Props) {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const me = useMe();
  const isWide = width >= wideWindow;

  return (
    <Drawer
      drawerContent={({ navigation }) => <Menu staysOpen={isWide} onNavigate={navigation.closeDrawer} {...props} />}
      screenOptions={({ route }) => ({
        headerShown: false,
        // Elsewhere the same swipe means Back.
        swipeEnabled: isInMenu(getFocusedRouteNameFromRoute(route) ?? 'index', me),
        drawerType: isWide ? 'permanent' : 'front',
        overlayColor: colors.scrim,
        drawerStyle: {
          width: Math.min(312, width - 48),
          backgroundColor: colors.drawer,
          borderRightColor: colors.cardBorder,
        },
      })}
    />
  );
}

export function DrawerLayout(props: Props) {
  const workspace = use(WorkspaceContext);
  // The key drops every screen's state when the workspace is replaced after a restore.
  return workspace && <StaffDrawer key={workspace.me.getInitialState().dataEpoch} {...props} />;
}
