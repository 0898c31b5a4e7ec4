import { openURL } from 'expo-linking';
import { useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';
import { directoryRoutes } from '@contract/modules/directory/routes';
import { Loaded, ScrollScreen } from '@/components/layout';
import { Avatar } from '@/components/people/Avatar';
import { Column, Glass, Icon, ListRow, Row, RowGroup, Tappable, Text } from '@/components/ui';
import { useRouteQuery } from '@/lib/hooks/use-route';
import { formatPhone } from '@/lib/i18n/format';
import { personActionsFor, type ReadyAction } from '@/lib/parts/use-parts';
import { useWorkspace } from '@/lib/session/use-workspace';
import { showError } from '@/lib/toast';
import { radius, space, textScale } from '@/theme';
import { useDirectory } from '../hooks/use-directory';
import { useT } from '../locales';
import type { Colleague } from '../logic/colleagues';

type Profile = Omit<Colleague, 'searchText'>;

function Action({ icon, label, onPress }: ReadyAction) {
  return (
    <Tappable shrinks onPress={onPress} style={styles.action}>
      <Glass corner={radius.row} style={styles.actionFace}>
        <Icon name={icon} size={22} ink="accent" />
        <Text ink="accent" bold centered>
          {label}
        </Text>
      </Glass>
    </Tappable>
  );
}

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
      <Row wrap justify="center" align="stretch" gap="sm">
        {actions.map((action) => (
          <Action key={action.label} {...action} />
        ))}
        {workPhone && (
          <Action icon="call-outline" label={t('call')} onPress={() => openURL(`tel:${workPhone}`).catch(showError)} />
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

const styles = StyleSheet.create({
  action: { flexGrow: 1, flexBasis: 88 * textScale, borderRadius: radius.row },
  actionFace: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
  },
});
