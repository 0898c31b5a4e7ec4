import { EmptyState } from '@/components/ui';
import { useT } from '../locales';

/** The same for what is hidden as for what is gone. */
export function NotAvailable() {
  const t = useT();
  return (
    <EmptyState icon="lock-closed-outline" tone="neutral" title={t('notAvailable')} caption={t('notAvailableHint')} />
  );
}
