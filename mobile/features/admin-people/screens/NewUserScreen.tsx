import { userAdminRoutes } from '@contract/core/people';
import { ScrollScreen } from '@/components/layout';
import { useRouteAction } from '@/lib/hooks/use-route';
import { Letters } from '../components/Letters';
import { UserForm } from '../components/UserForm';
import { useT } from '../locales';

export function NewUserScreen() {
  const t = useT();
  const { data: login, mutateAsync } = useRouteAction(userAdminRoutes.create);
  return (
    <ScrollScreen title={t(login ? 'accountCreated' : 'newPerson')}>
      {login ? <Letters logins={[login]} /> : <UserForm onSave={(body) => mutateAsync({ body })} />}
    </ScrollScreen>
  );
}
