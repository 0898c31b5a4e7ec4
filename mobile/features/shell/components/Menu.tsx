import { useDrawerStatus } from '@react-navigation/drawer';
import { memo, startTransition, useEffect, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { confirmSignOut } from '@/components/confirm-sign-out';
import { MediaImage } from '@/components/media/MediaImage';
import { Avatar } from '@/components/people/Avatar';
import { jobOf } from '@/components/people/PersonRow';
import { Button, Column, IconTile, Row, Text } from '@/components/ui';
import { Gradient } from '@/components/ui/Gradient';
import { useCommonT } from '@/lib/i18n/locales';
import { menuEntriesFor } from '@/lib/parts/menu-entries';
import { useMe, useWorkspace } from '@/lib/session/use-workspace';
import { radius, space, useTheme } from '@/theme';
import { MenuLinks } from './MenuLinks';

const startMs = 2_000;

const Content = memo(function Content({ onNavigate }: Pick<MenuProps, 'onNavigate'>) {
  const t = useCommonT();
  const insets = useSafeAreaInsets();
  const workspace = useWorkspace();
  const { user, company } = useMe();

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
      <MenuLinks onNavigate={onNavigate} />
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
  const isShown = useDrawerStatus() === 'open' || staysOpen;

  // At the start, the screen is drawn first.
  const [isDrawn, setDrawn] = useState(false);
  if (isShown && !isDrawn) setDrawn(true);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setDrawn(true)), startMs);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    if (isShown) menuEntriesFor(me).forEach(({ href }) => preloadScreen(href));
  }, [isShown, me, preloadScreen]);

  return (
    // A closed drawer is only moved off screen, where a keyboard or a screen reader would still find it.
    <Gradient
      colors={[colors.selected, colors.drawer]}
      locations={[0, 0.45]}
      aria-hidden={!isShown}
      {...{ inert: !isShown }}
      style={styles.menu}
    >
      {isDrawn && <Content onNavigate={onNavigate} />}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  menu: { flex: 1 },
  content: { flexGrow: 1, gap: space.md, paddingHorizontal: space.lg },
  company: { paddingLeft: 7 },
  logo: { width: 34, height: 34, borderRadius: radius.tile - 4 },
});
