import { useDrawerStatus } from '@react-navigation/drawer';
import { LinearGradient } from 'expo-linear-gradient';
import { router, usePathname } from 'expo-router';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { confirmSignOut } from '@/components/confirm-sign-out';
import { MediaImage } from '@/components/media/MediaImage';
import { Avatar } from '@/components/people/Avatar';
import { jobOf } from '@/components/people/PersonRow';
import { Button, Column, Glass, IconTile, Row, Text } from '@/components/ui';
import { useCommonT } from '@/lib/i18n/locales';
import { menuEntriesFor } from '@/lib/parts/menu-entries';
import { useMe, useWorkspace } from '@/lib/session/use-workspace';
import { radius, space, useTheme } from '@/theme';
import { MenuRow } from './MenuRow';

export function Menu({ staysOpen, onNavigate }: { staysOpen: boolean; onNavigate(): void }) {
  const t = useCommonT();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const workspace = useWorkspace();
  const me = useMe();
  const pathname = usePathname();
  const isShown = useDrawerStatus() === 'open' || staysOpen;
  const { user, company } = me;

  // Home stays at the bottom of the stack, so that Back leads there and the stack never grows.
  function open(href: string) {
    onNavigate();
    if (href === pathname) return;
    if (pathname !== '/') router.dismissTo('/');
    if (href !== '/') router.push(href);
  }

  return (
    // A closed drawer is only moved off screen, where a keyboard or a screen reader would still find it.
    <LinearGradient
      colors={[colors.selected, colors.drawer]}
      locations={[0, 0.45]}
      aria-hidden={!isShown}
      {...{ inert: !isShown }}
      style={styles.menu}
    >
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
            <MenuRow
              key={entry.href}
              entry={entry}
              isActive={entry.href === `/${pathname.split('/')[1]}`}
              onPress={() => open(entry.href)}
            />
          ))}
        </Glass>
        <Column grow justify="flex-end">
          <Button kind="danger" icon="log-out-outline" label={t('signOut')} onPress={() => confirmSignOut(workspace)} />
        </Column>
      </ScrollView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  menu: { flex: 1 },
  content: { flexGrow: 1, gap: space.md, paddingHorizontal: space.lg },
  company: { paddingLeft: 7 },
  logo: { width: 34, height: 34, borderRadius: radius.tile - 4 },
  panel: { padding: 6, gap: 2 },
});
