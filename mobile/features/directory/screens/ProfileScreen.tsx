import { openURL } from 'expo-linking';
import { useLocalSearchParams } from 'expo-router';
import { directoryRoutes } from '@contract/modules/directory/routes';
import { Loaded, ScrollScreen } from '@/components/layout';
import { Avatar } from '@/components/people/Avatar';
import { Button, Column, ListRow, Row, RowGroup, Text } from '@/components/ui';
import { useRouteQuery } from '@/lib/hooks/use-route';
import { personActionsFor } from '@/lib/parts/use-parts';
import { useWorkspace } from '@/lib/session/use-workspace';
import { showError } from '@/lib/toast';
import { useDirectory } from '../hooks/use-directory';
import { useT } from '../locales';
import { formatPhone, type Colleague } from '../logic/colleagues';

type Profile = Omit<Colleague, 'searchText'>;

function ProfileView({ person }: { person: Profile }) {
  const t = useT();
  const { workPhone } = person;
  const actions = personActionsFor(useWorkspace(), person).filter(({ label }) => label !== t('profile'));
  const facts = [
    { icon: 'briefcase-outline', label: t('role'), value: person.role },
    { icon: 'business-outline', label: t('department'), value: person.department },
    { icon: 'call-outline', label: t('workPhone'), value: workPhone && formatPhone(workPhone) },
    { icon: 'location-outline', label: t('location'), value: person.location },
  ] as const;

  return (
    <>
      <Column align="center">
        <Avatar of={person} size={104} />
        <Text variant="heading" centered>
          {person.displayName}
        </Text>
      </Column>
      <Row wrap justify="center" gap="sm">
        {actions.map((action) => (
          <Button key={action.label} kind="tinted" {...action} />
        ))}
        {workPhone && (
          <Button
            kind="tinted"
            icon="call-outline"
            label={t('call')}
            onPress={() => openURL(`tel:${workPhone}`).catch(showError)}
          />
        )}
      </Row>
      {facts.some(({ value }) => value) && (
        <RowGroup>
          {facts.map(({ icon, label, value }) =>
            value ? <ListRow key={icon} icon={icon} tone="cyan" title={value} subtitle={label} /> : null,
          )}
        </RowGroup>
      )}
    </>
  );
}

export function ProfileScreen() {
  const t = useT();
  const { id } = useLocalSearchParams<{ id: string }>();
  const fetched = useRouteQuery(directoryRoutes.get, { params: { id } });
  const copied = useDirectory().data?.colleagues.find((colleague) => colleague.id === id);
  return (
    <ScrollScreen title={t('profile')}>
      <Loaded<Profile> query={{ ...fetched, data: fetched.data ?? copied }}>
        {(person) => <ProfileView person={person} />}
      </Loaded>
    </ScrollScreen>
  );
}
