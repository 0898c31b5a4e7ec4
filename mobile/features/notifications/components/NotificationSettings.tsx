import { useState } from 'react';
import { useStore } from 'zustand';
import type { notificationRoutes, NotificationPreferences } from '@contract/core/notifications';
import type { BodyOf } from '@contract/kit/route';
import { OfflineError } from '@/api/errors';
import { Loaded } from '@/components/layout';
import { Notice, RowGroup, Section, SwitchRow } from '@/components/ui';
import { modulesFor } from '@/lib/parts/registry';
import { useIsOffline, useMe, useWorkspace } from '@/lib/session/use-workspace';
import { showError } from '@/lib/toast';
import { useT } from '../locales';
import { sourceName } from '../logic/describe';
import { inboxOf } from '../logic/inbox';
import { PermissionNotice } from './PermissionNotice';
import { QuietHoursFields } from './QuietHoursFields';

type Changes = BodyOf<typeof notificationRoutes.changePreferences>;

const usualNight = { from: '22:00', until: '06:00' };

function Switches({ saved }: { saved: NotificationPreferences }) {
  const t = useT();
  const me = useMe();
  const inbox = inboxOf(useWorkspace());
  /** Shown at once, and dropped again when the server has answered. */
  const [pending, setPending] = useState<Changes[]>([]);
  const switches: Changes['modules'] = Object.assign({}, ...pending.map(({ modules }) => modules));
  const { quietHours }: NotificationPreferences = Object.assign({}, saved, ...pending);

  async function change(changes: Changes): Promise<void> {
    setPending((others) => [...others, changes]);
    await inbox.changePreferences(changes).catch(showError);
    setPending((all) => all.filter((other) => other !== changes));
  }

  // Chat raises its own; the others notify only if they can word a stored one.
  const modules = modulesFor(me.modules).filter(
    ({ id, describeNotification }) => describeNotification ?? id === 'chat',
  );
  return (
    <>
      {modules.length > 0 && (
        <RowGroup>
          {modules.map(({ id, icon, tone }) => (
            <SwitchRow
              key={id}
              icon={icon}
              tone={tone}
              title={sourceName(id, me)}
              value={switches?.[id] ?? !saved.mutedModules.includes(id)}
              onChange={(isOn) => change({ modules: { [id]: isOn } })}
            />
          ))}
        </RowGroup>
      )}
      <RowGroup>
        <SwitchRow
          icon="moon-outline"
          tone="violet"
          title={t('quietHours')}
          subtitle={t('quietHoursHint')}
          value={quietHours !== null}
          onChange={(isOn) => change({ quietHours: isOn ? usualNight : null })}
        />
        {quietHours && <QuietHoursFields saved={quietHours} onChange={(hours) => change({ quietHours: hours })} />}
      </RowGroup>
    </>
  );
}

export function NotificationSettings() {
  const t = useT();
  const inbox = inboxOf(useWorkspace());
  const preferences = useStore(inbox.state, (state) => state.preferences);
  const error = useIsOffline() ? new OfflineError() : undefined;
  return (
    <Section title={t('notifications')}>
      <PermissionNotice />
      <Loaded query={{ data: preferences, error, refetch: () => inbox.refresh().catch(showError) }}>
        {(saved) => <Switches saved={saved} />}
      </Loaded>
      <Notice tone="neutral" text={t('closedApp')} />
    </Section>
  );
}
