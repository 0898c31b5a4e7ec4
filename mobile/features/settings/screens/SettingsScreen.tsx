import Constants from 'expo-constants';
import { accountRoutes } from '@contract/core/accounts';
import { confirmSignOut } from '@/components/confirm-sign-out';
import { ScrollScreen } from '@/components/layout';
import { chooseOne, confirm, ListRow, RowGroup, Section, Segments, Text } from '@/components/ui';
import { useDeviceSettings } from '@/lib/device-settings';
import { useRouteAction } from '@/lib/hooks/use-route';
import { languageChoices, languageNames } from '@/lib/i18n/languages';
import { useCommonT } from '@/lib/i18n/locales';
import { present } from '@/lib/overlays';
import { useParts } from '@/lib/parts/use-parts';
import { useWorkspace } from '@/lib/session/use-workspace';
import { showSuccess } from '@/lib/toast';
import { PasswordDialog } from '../components/PasswordDialog';
import { ProfileCard } from '../components/ProfileCard';
import { useT } from '../locales';

function Appearance() {
  const t = useT();
  const { theme, language } = useDeviceSettings();

  async function chooseLanguage() {
    const chosen = await chooseOne(
      t('appLanguage'),
      [{ value: 'device', label: t('likeDevice') }, ...languageChoices],
      language ?? 'device',
    );
    if (chosen) useDeviceSettings.setState({ language: chosen === 'device' ? null : chosen });
  }

  return (
    <Section title={t('appearance')}>
      <Segments
        value={theme}
        onChange={(chosen) => useDeviceSettings.setState({ theme: chosen })}
        choices={(['dark', 'light', 'system'] as const).map((value) => ({ value, label: t(`theme.${value}`) }))}
      />
      <RowGroup>
        <ListRow
          icon="globe-outline"
          title={t('appLanguage')}
          subtitle={language ? languageNames[language] : t('likeDevice')}
          onPress={chooseLanguage}
        />
      </RowGroup>
    </Section>
  );
}

function Account() {
  const t = useT();
  const common = useCommonT();
  const workspace = useWorkspace();
  const signOutOthers = useRouteAction(accountRoutes.signOutOthers);

  async function confirmSignOutOthers() {
    const isSure = await confirm({
      icon: 'phone-portrait-outline',
      title: t('signOutOthers'),
      message: t('signOutOthersMessage'),
      confirmLabel: common('signOut'),
      danger: true,
    });
    if (isSure) signOutOthers.run({}, () => showSuccess(t('signedOutOthers')));
  }

  return (
    <Section title={t('account')}>
      <RowGroup>
        <ListRow
          icon="key-outline"
          title={t('changePassword')}
          onPress={() => present((close) => <PasswordDialog onClose={() => close()} />)}
        />
        <ListRow
          icon="phone-portrait-outline"
          tone="warning"
          title={t('signOutOthers')}
          onPress={confirmSignOutOthers}
        />
        <ListRow
          icon="log-out-outline"
          tone="danger"
          title={common('signOut')}
          trailing={null}
          onPress={() => confirmSignOut(workspace)}
        />
      </RowGroup>
    </Section>
  );
}

export function SettingsScreen() {
  const t = useT();
  const common = useCommonT();
  return (
    <ScrollScreen title={common('settings')}>
      <ProfileCard />
      <Appearance />
      {useParts().map(({ id, SettingsSection }, index) => SettingsSection && <SettingsSection key={id ?? index} />)}
      <Account />
      <Text variant="caption" ink="secondary" centered>
        {t('version', { version: Constants.expoConfig?.version })}
      </Text>
    </ScrollScreen>
  );
}
