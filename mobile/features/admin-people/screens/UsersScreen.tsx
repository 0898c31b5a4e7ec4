import { router } from 'expo-router';
import { useState } from 'react';
import { userAdminRoutes } from '@contract/core/people';
import { ListScreen } from '@/components/layout';
import { Button, ButtonRow, SearchPill, Segments } from '@/components/ui';
import { useDebounced } from '@/lib/hooks/use-debounced';
import { useRouteList } from '@/lib/hooks/use-route';
import { commonT } from '@/lib/i18n/locales';
import { AccountRow } from '../components/AccountRow';
import { useT } from '../locales';

const filters = {
  active: { status: 'active' },
  'never-signed-in': { status: 'active', only: 'never-signed-in' },
  admins: { status: 'active', only: 'admins' },
  approvers: { status: 'active', only: 'approvers' },
  deactivated: { status: 'deactivated' },
} as const;
type Filter = keyof typeof filters;

export function UsersScreen() {
  const t = useT();
  const [typed, setTyped] = useState('');
  const [filter, setFilter] = useState<Filter>('active');
  const q = useDebounced(typed.trim());
  const users = useRouteList(userAdminRoutes.list, { query: { q, ...filters[filter] } }, { keepPrevious: true });
  const choices = (Object.keys(filters) as Filter[]).map((value) => ({ value, label: t(`filter.${value}`) }));

  return (
    <ListScreen
      title={t('people')}
      mainAction={{ icon: 'person-add', label: t('newPerson'), onPress: () => router.push('/admin/users/new') }}
      header={
        <>
          <ButtonRow>
            <Button
              grow
              kind="tinted"
              icon="cloud-upload-outline"
              label={t('importList')}
              onPress={() => router.push('/admin/users/import')}
            />
            <Button
              grow
              kind="tinted"
              icon="print-outline"
              label={t('reissue')}
              onPress={() => router.push('/admin/users/reissue')}
            />
          </ButtonRow>
          <SearchPill value={typed} onChange={setTyped} label={t('searchAccounts')} />
          <Segments loose choices={choices} value={filter} onChange={setFilter} />
        </>
      }
      list={users}
      renderItem={(account) => <AccountRow account={account} />}
      empty={{
        icon: 'person-outline',
        title: commonT('nobodyFound'),
        caption: q ? commonT('checkSpelling') : t('otherFilter'),
      }}
    />
  );
}
