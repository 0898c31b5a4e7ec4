import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { Account } from '@contract/core/people';
import { Avatar } from '@/components/people/Avatar';
import { ListRow, StatusChip } from '@/components/ui';
import { useT } from '../locales';

interface Props {
  account: Account;
  accessory?: ReactNode;
  /** On the account's own screen it leads nowhere. */
  isHeading?: boolean;
}

export function AccountRow({ account, accessory, isHeading }: Props) {
  const t = useT();
  const { id, displayName, username, role, department, status, isAdmin, isApprover, neverSignedIn } = account;
  const isActive = status === 'active';
  const chips = [
    !isActive && <StatusChip key="status" label={t('filter.deactivated')} />,
    isAdmin && <StatusChip key="admin" tone="accent" label={t('right.isAdmin')} />,
    isApprover && <StatusChip key="approver" tone="cyan" label={t('right.isApprover')} />,
    isActive && neverSignedIn && <StatusChip key="new" tone="gold" label={t('filter.never-signed-in')} />,
  ].filter(Boolean);
  return (
    <ListRow
      leading={<Avatar of={account} size={isHeading ? 54 : undefined} />}
      title={displayName}
      subtitle={[username, role, department].filter(Boolean).join(' · ')}
      accessory={accessory}
      onPress={isHeading ? undefined : () => router.push(`/admin/users/${id}`)}
    >
      {chips.length > 0 && chips}
    </ListRow>
  );
}
