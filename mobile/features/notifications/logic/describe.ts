import type { Me } from '@contract/core/accounts';
import type { StoredNotification } from '@contract/core/notifications';
import type { ModuleId } from '@contract/module-ids';
import { i18n } from '@/lib/i18n/define-texts';
import { formatDateTime } from '@/lib/i18n/format';
import { moduleById, moduleTitle } from '@/lib/parts/registry';
import { t } from '../locales';

/** The module's name in this company, or a word for the account. */
export function sourceName(id: ModuleId | null, { moduleViews }: Me): string {
  const module = moduleById(id);
  return module ? moduleTitle(module, moduleViews, i18n.language) : t('account');
}

export function describe(notification: StoredNotification, me: Me): { title: string; body?: string; href: string } {
  const { module, kind, params, createdAt } = notification;
  if (module === null && kind === 'password-reset') {
    const values = { name: params.by, when: formatDateTime(createdAt) };
    return {
      title: t('passwordReset'),
      body: t(params.by ? 'resetByAdmin' : 'resetByOperator', values),
      href: '/settings',
    };
  }
  // A newer server may know kinds that this app does not.
  return (
    moduleById(module)?.describeNotification?.(notification) ?? {
      title: sourceName(module, me),
      body: t('somethingNew'),
      href: `/${module ?? ''}`,
    }
  );
}
