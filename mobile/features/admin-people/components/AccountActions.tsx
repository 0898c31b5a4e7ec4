import { router } from 'expo-router';
import { moduleRoutes } from '@contract/core/modules';
import { userAdminRoutes, type Account, type IssuedLogin } from '@contract/core/people';
import { confirm, ListRow, Notice, RowGroup, Section } from '@/components/ui';
import { useRouteAction } from '@/lib/hooks/use-route';
import { impactTexts } from '@/lib/parts/impact-texts';
import { moduleById } from '@/lib/parts/registry';
import { useWorkspace } from '@/lib/session/use-workspace';
import { showError, showSuccess } from '@/lib/toast';
import { useT } from '../locales';

export function AccountActions({ account, onReset }: { account: Account; onReset(login: IssuedLogin): void }) {
  const t = useT();
  const { api, userId } = useWorkspace();
  const reset = useRouteAction(userAdminRoutes.resetPassword);
  const signOut = useRouteAction(userAdminRoutes.signOut);
  const deactivate = useRouteAction(userAdminRoutes.deactivate);
  const reactivate = useRouteAction(userAdminRoutes.reactivate);
  const { id, displayName: name } = account;
  const input = { params: { id } };
  const isActive = account.status === 'active';
  // Each of these would sign the admin out before they saw its result. Settings has their own password and devices.
  const isColleague = isActive && id !== userId;

  async function askReset() {
    const question = { title: t('resetTitle', { name }), message: t('resetMessage'), confirmLabel: t('reset') };
    if (await confirm({ icon: 'key-outline', ...question })) reset.run(input, onReset);
  }

  async function askSignOut() {
    const question = {
      title: t('signOutTitle', { name }),
      message: t('signOutMessage'),
      confirmLabel: t('signOutNow'),
    };
    if (await confirm({ icon: 'phone-portrait-outline', ...question }))
      signOut.run(input, () => showSuccess(t('signedOut')));
  }

  async function askDeactivate() {
    const { items } = await api.call(moduleRoutes.impactOfLeaving, input);
    const lines = items.flatMap(({ id, figures }) =>
      impactTexts(id, figures).map((text) => `${moduleById(id)!.title()}: ${text}`),
    );
    const isConfirmed = await confirm({
      icon: 'person-remove-outline',
      title: t('deactivateTitle', { name }),
      message: t('deactivateMessage'),
      confirmLabel: t('deactivate'),
      danger: true,
      children: <Notice tone="warning" icon="warning-outline" text={lines.join('\n')} />,
    });
    if (isConfirmed) deactivate.run(input, () => showSuccess(t('deactivated', { name })));
  }

  return (
    <Section title={t('account')}>
      <RowGroup>
        {isActive && (
          <ListRow
            icon="eye-outline"
            title={t('previewApp')}
            subtitle={t('previewAppHint')}
            onPress={() => router.push(`/admin/preview/${id}`)}
          />
        )}
        {isColleague && (
          <ListRow icon="key-outline" title={t('resetPassword')} subtitle={t('resetHint')} onPress={askReset} />
        )}
        {isColleague && (
          <ListRow
            icon="phone-portrait-outline"
            title={t('signOutAll')}
            subtitle={t('signOutHint')}
            onPress={askSignOut}
          />
        )}
        {isColleague && (
          <ListRow
            icon="person-remove-outline"
            tone="danger"
            title={t('deactivate')}
            subtitle={t('deactivateHint')}
            onPress={() => askDeactivate().catch(showError)}
          />
        )}
        {!isActive && (
          <ListRow
            icon="person-add-outline"
            tone="success"
            title={t('reactivate')}
            subtitle={t('reactivateHint')}
            onPress={() => reactivate.run(input, () => showSuccess(t('reactivated', { name })))}
          />
        )}
      </RowGroup>
    </Section>
  );
}
