import { useEffect, useState } from 'react';
import { Linking, Platform } from 'react-native';
import { useStore } from 'zustand';
import { Button, Notice } from '@/components/ui';
import { useCommonT } from '@/lib/i18n/locales';
import { useWorkspace } from '@/lib/session/use-workspace';
import { showError } from '@/lib/toast';
import { pushOf } from '@/services/push/local-push';
import type { PushPermission } from '@/services/push/push';
import { systemTray } from '@/services/push/system-tray';
import { useT } from '../locales';

/** Shown while the system lets the app notify only inside itself. `onlyToAsk` leaves a refusal in peace. */
export function PermissionNotice({ onlyToAsk }: { onlyToAsk?: boolean }) {
  const t = useT();
  const commonT = useCommonT();
  const workspace = useWorkspace();
  const isInFront = useStore(workspace.inFront);
  const [permission, setPermission] = useState<PushPermission>();

  // Again on coming back from the system's settings.
  useEffect(() => void systemTray.permission().then(setPermission), [isInFront]);

  if (!permission || permission === 'granted' || (onlyToAsk && permission !== 'undecided')) return null;
  const action =
    permission === 'undecided' ? (
      <Button label={t('allow')} onPress={() => pushOf(workspace).register().then(setPermission, showError)} />
    ) : (
      Platform.OS !== 'web' && (
        <Button kind="tinted" label={commonT('settings')} onPress={() => Linking.openSettings()} />
      )
    );
  return (
    <Notice
      tone={permission === 'undecided' ? 'accent' : 'warning'}
      icon="notifications-off-outline"
      text={t(`permission.${permission}`)}
      action={action}
    />
  );
}
