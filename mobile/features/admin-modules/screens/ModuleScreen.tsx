import { router, useLocalSearchParams } from 'expo-router';
import { refuse } from '@contract/core/refusals';
import { Loaded, ScrollScreen } from '@/components/layout';
import { AudienceField } from '@/components/people/AudienceField';
import { Card, ListRow, Notice, RowGroup, Section, SwitchRow } from '@/components/ui';
import { errorText } from '@/lib/i18n/error-text';
import { commonT } from '@/lib/i18n/locales';
import { present } from '@/lib/overlays';
import { OptionRows } from '../components/OptionRows';
import { RenameSheet } from '../components/RenameSheet';
import { useModuleChange } from '../hooks/use-module-change';
import { useModules, type ShownModule } from '../hooks/use-modules';
import { useT } from '../locales';

function ModuleSettings({ module }: { module: ShownModule }) {
  const t = useT();
  const change = useModuleChange();
  const { declaration, enabled, targetGroupIds, options, labels, missingSetup, peopleCount } = module;
  const ownNames = Object.entries(labels).map(([language, name]) => `${name} (${language.toUpperCase()})`);
  return (
    <>
      <Card>
        <SwitchRow
          icon={declaration.icon}
          tone={declaration.tone}
          title={module.title}
          subtitle={declaration.description()}
          value={enabled}
          onChange={(value) => change(module, { enabled: value })}
        />
        <AudienceField
          label={t('field.targetGroupIds')}
          hint={enabled ? commonT('people', { count: peopleCount }) : t('offHint')}
          value={targetGroupIds}
          onChange={(groupIds) => change(module, { targetGroupIds: groupIds })}
        />
      </Card>
      {missingSetup && (
        <Notice
          tone="warning"
          icon="construct-outline"
          text={declaration.describeMissingSetup?.(missingSetup.code) ?? missingSetup.message}
        />
      )}
      {declaration.options && (
        <Section title={t('options')}>
          <OptionRows
            options={declaration.options}
            values={options}
            onChange={(changed) => change(module, { options: changed })}
          />
        </Section>
      )}
      <Section title={commonT('more')}>
        <RowGroup>
          <ListRow
            icon="text-outline"
            title={t('rename')}
            subtitle={ownNames.join(', ') || t('standardName')}
            onPress={() => present((close) => <RenameSheet module={module} onClose={() => close()} />)}
          />
          {declaration.adminEntries?.map(({ href, icon, tone, title, description }) => (
            <ListRow
              key={href}
              icon={icon}
              tone={tone}
              title={title()}
              subtitle={description()}
              onPress={() => router.push(href)}
            />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}

export function ModuleScreen() {
  const t = useT();
  const { id } = useLocalSearchParams<{ id: string }>();
  const modules = useModules();
  const module = modules.data?.find((candidate) => candidate.id === id);
  return (
    <ScrollScreen title={module?.title ?? t('modules')}>
      <Loaded query={modules}>
        {() =>
          module ? <ModuleSettings module={module} /> : <Notice tone="danger" text={errorText(refuse('not-found'))} />
        }
      </Loaded>
    </ScrollScreen>
  );
}
