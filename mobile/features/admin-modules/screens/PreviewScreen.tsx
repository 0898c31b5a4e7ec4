import { router, useLocalSearchParams } from 'expo-router';
import { moduleRoutes, type ModuleAccess } from '@contract/core/modules';
import type { ResponseOf } from '@contract/kit/route';
import { Loaded, ScrollScreen } from '@/components/layout';
import { useGroups } from '@/components/people/AudienceField';
import { pickPeople } from '@/components/people/PeoplePicker';
import { PersonRow } from '@/components/people/PersonRow';
import { ActionTile, Icon, ListRow, Row, RowGroup, Section, Text } from '@/components/ui';
import { useRouteQuery } from '@/lib/hooks/use-route';
import { i18n } from '@/lib/i18n/define-texts';
import { commonT } from '@/lib/i18n/locales';
import { menuEntriesFor } from '@/lib/parts/menu-entries';
import { moduleOfPath } from '@/lib/parts/navigation-rules';
import { moduleById, moduleTitle } from '@/lib/parts/registry';
import { useMe } from '@/lib/session/use-workspace';
import { useT } from '../locales';

/** Drawn from the modules' declarations alone, so none of the person's content is ever fetched. */
function Preview({ isAdmin, items }: ResponseOf<typeof moduleRoutes.preview>) {
  const t = useT();
  const { moduleViews } = useMe();
  const groups = useGroups().data ?? [];
  const reasonOf = ({ reason, groupIds }: ModuleAccess) =>
    t(`reason.${reason}`, { groups: groups.flatMap(({ id, name }) => (groupIds.includes(id) ? name : [])).join(', ') });

  const modules = items.flatMap((access) => {
    const module = moduleById(access.id);
    if (!module) return [];
    const entry = {
      icon: module.icon,
      tone: module.tone,
      title: moduleTitle(module, moduleViews, i18n.language),
      onPress: () => router.push(`/admin/modules/${module.id}`),
    };
    return {
      ...access,
      entry,
      reason: reasonOf(access),
      inMenu: module.inMenu,
      onHome: Boolean(module.HomeTiles ?? module.HomeSection ?? module.HomeFeed),
    };
  });
  const granted = modules.filter(({ isOn }) => isOn);
  const menu = menuEntriesFor({ modules: granted.map(({ id }) => id), moduleViews, user: { isAdmin } });
  const onHome = granted.filter((module) => module.onHome);
  const rows = (title: string, list: typeof modules) =>
    list.length > 0 && (
      <Section title={title}>
        <RowGroup>
          {list.map(({ id, entry, reason, isOn }) => (
            <ListRow key={id} {...entry} tone={isOn ? entry.tone : 'neutral'} subtitle={reason} />
          ))}
        </RowGroup>
      </Section>
    );

  return (
    <>
      {items.some(({ reason }) => reason !== 'deactivated') && (
        <>
          <Section title={commonT('menu')}>
            <RowGroup>
              {menu.map(({ href, icon, title }) => {
                const module = granted.find(({ id }) => id === moduleOfPath(href));
                const reason = module?.reason ?? t(href === '/admin' ? 'hasAdminRights' : 'alwaysOn');
                return <ListRow key={href} icon={icon} title={title} {...module?.entry} subtitle={reason} />;
              })}
            </RowGroup>
          </Section>
          <Section title={commonT('home')}>
            <Text ink="secondary">{t(onHome.length > 0 ? 'homeHint' : 'greetingOnly')}</Text>
            <Row wrap>
              {onHome.map(({ id, entry, reason }) => (
                <ActionTile key={id} {...entry} caption={reason} />
              ))}
            </Row>
          </Section>
        </>
      )}
      {rows(
        t('insideOthers'),
        granted.filter((module) => !module.inMenu && !module.onHome),
      )}
      {rows(
        t('hidden'),
        modules.filter(({ isOn }) => !isOn),
      )}
    </>
  );
}

export function PreviewScreen() {
  const t = useT();
  const { id } = useLocalSearchParams<{ id: string }>();
  const preview = useRouteQuery(moduleRoutes.preview, { params: { id } });

  async function choose() {
    const [person] = (await pickPeople({ title: t('previewAs'), single: true })) ?? [];
    if (person) router.setParams({ id: person.id });
  }

  return (
    <ScrollScreen title={t('previewAs')}>
      <RowGroup>
        <PersonRow id={id} trailing={<Icon name="chevron-down" ink="secondary" />} onPress={choose} />
      </RowGroup>
      <Loaded query={preview}>{(data) => <Preview {...data} />}</Loaded>
    </ScrollScreen>
  );
}
