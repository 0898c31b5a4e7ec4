import { router } from 'expo-router';
import { Loaded, ScrollScreen } from '@/components/layout';
import { useAudienceText } from '@/components/people/AudienceField';
import { pickPeople } from '@/components/people/PeoplePicker';
import { Button, ButtonRow, Icon, ListRow, RowGroup, StatusChip, Switch } from '@/components/ui';
import { commonT } from '@/lib/i18n/locales';
import { hasLargeText } from '@/theme';
import { useModuleChange } from '../hooks/use-module-change';
import { useModules, type ShownModule } from '../hooks/use-modules';
import { useT } from '../locales';

function ModuleRow({ module }: { module: ShownModule }) {
  const t = useT();
  const change = useModuleChange();
  const { id, title, declaration, enabled, targetGroupIds, peopleCount, missingSetup } = module;
  const audience = useAudienceText(targetGroupIds);
  const shortAudience =
    targetGroupIds.length > 1 || audience.length > 20 ? t('groupCount', { count: targetGroupIds.length }) : audience;
  return (
    <ListRow
      icon={declaration.icon}
      tone={enabled ? declaration.tone : 'neutral'}
      title={title}
      subtitle={declaration.description()}
      trailing={!hasLargeText && <Icon name="chevron-forward" size={16} ink="secondary" />}
      onPress={() => router.push(`/admin/modules/${id}`)}
      accessory={<Switch label={title} value={enabled} onChange={(value) => change(module, { enabled: value })} />}
    >
      {enabled ? (
        <StatusChip
          tone={targetGroupIds.length > 0 ? 'gold' : 'success'}
          label={`${shortAudience} · ${commonT('people', { count: peopleCount })}`}
        />
      ) : (
        <StatusChip label={t('off')} />
      )}
      {missingSetup && <StatusChip tone="warning" icon="construct-outline" label={t('needsSetup')} />}
    </ListRow>
  );
}

export function ModulesScreen() {
  const t = useT();
  const modules = useModules();

  async function preview() {
    const [person] = (await pickPeople({ title: t('previewAs'), single: true })) ?? [];
    if (person) router.push(`/admin/preview/${person.id}`);
  }

  return (
    <ScrollScreen title={t('modules')}>
      <ButtonRow>
        <Button
          grow
          kind="tinted"
          icon="swap-vertical-outline"
          label={t('order')}
          onPress={() => router.push('/admin/modules/order')}
        />
        <Button grow kind="tinted" icon="eye-outline" label={t('previewAs')} onPress={preview} />
      </ButtonRow>
      <Loaded query={modules}>
        {(list) => (
          <RowGroup>
            {list.map((module) => (
              <ModuleRow key={module.id} module={module} />
            ))}
          </RowGroup>
        )}
      </Loaded>
    </ScrollScreen>
  );
}
