import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { userAdminRoutes, type IssuedLogin } from '@contract/core/people';
import { goBack, Loaded, ScrollScreen } from '@/components/layout';
import { RowGroup } from '@/components/ui';
import { useRouteAction, useRouteQuery } from '@/lib/hooks/use-route';
import { commonT } from '@/lib/i18n/locales';
import { showSuccess } from '@/lib/toast';
import { AccountActions } from '../components/AccountActions';
import { AccountRow } from '../components/AccountRow';
import { Letters } from '../components/Letters';
import { UserForm } from '../components/UserForm';
import { useT } from '../locales';

export function UserScreen() {
  const t = useT();
  const params = { id: useLocalSearchParams<{ id: string }>().id };
  // The form takes its values once, so they must not come from an earlier visit.
  const query = useRouteQuery(userAdminRoutes.get, { params }, { fresh: true });
  const update = useRouteAction(userAdminRoutes.update);
  const [login, setLogin] = useState<IssuedLogin>();

  function leave() {
    showSuccess(commonT('saved'));
    goBack();
  }

  if (login) {
    return (
      <ScrollScreen key="letter" title={t('passwordReset')}>
        <Letters logins={[login]} />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen title={query.data?.displayName ?? t('account')}>
      <Loaded query={query}>
        {(account) => (
          <>
            <RowGroup>
              <AccountRow account={account} isHeading />
            </RowGroup>
            <UserForm user={account} onSave={(_, body) => update.mutateAsync({ params, body })} onSaved={leave} />
            <AccountActions account={account} onReset={setLogin} />
          </>
        )}
      </Loaded>
    </ScrollScreen>
  );
}
