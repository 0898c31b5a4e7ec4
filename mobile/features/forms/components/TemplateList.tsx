import { router } from 'expo-router';
import { templateRoutes } from '@contract/modules/forms/routes';
import type { Template } from '@contract/modules/forms/schemas';
import { DataList } from '@/components/layout';
import type { DataListProps } from '@/components/layout/DataList';
import { ListRow, RowGroup, StatusChip } from '@/components/ui';
import { useRouteList } from '@/lib/hooks/use-route';
import { useT } from '../locales';

export function TemplateList({
  asAdmin,
  ...frame
}: { asAdmin?: boolean } & Pick<DataListProps<Template>, 'header' | 'padding'>) {
  const t = useT();
  return (
    <DataList
      {...frame}
      list={useRouteList(templateRoutes.list, {})}
      gap="sm"
      empty={{
        icon: 'clipboard-outline',
        tone: 'success',
        title: t('noForms'),
        caption: t(asAdmin ? 'createFirst' : 'noFormsHint'),
      }}
      renderItem={({ id, title, fields, needsApprover }) => (
        <RowGroup>
          <ListRow
            icon="clipboard-outline"
            tone="success"
            title={title}
            subtitle={fields.map(({ label }) => label).join(' · ')}
            onPress={() => router.push(`${asAdmin ? '/admin' : ''}/forms/${id}`)}
          >
            {needsApprover && <StatusChip tone="warning" icon="warning-outline" label={t('needsApprover')} />}
          </ListRow>
        </RowGroup>
      )}
    />
  );
}
