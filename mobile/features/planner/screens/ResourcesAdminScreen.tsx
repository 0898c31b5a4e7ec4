import { Controller } from 'react-hook-form';
import { resourceRoutes } from '@contract/modules/planner/routes';
import { resourceDraftSchema, resourceTypes, type Resource } from '@contract/modules/planner/schemas';
import { ListScreen } from '@/components/layout';
import { confirm, Dialog, FormText, IconButton, Notice, RowGroup, Select } from '@/components/ui';
import { useRouteAction, useRouteList } from '@/lib/hooks/use-route';
import { useZodForm } from '@/lib/hooks/use-zod-form';
import { useCommonT } from '@/lib/i18n/locales';
import { present } from '@/lib/overlays';
import { ResourceRow } from '../components/ResourceRow';
import { useT } from '../locales';

function ResourceDialog({ resource, onClose }: { resource?: Resource; onClose(): void }) {
  const t = useT();
  const common = useCommonT();
  const create = useRouteAction(resourceRoutes.create);
  const update = useRouteAction(resourceRoutes.update);
  const { control, submit, isSubmitting, failure } = useZodForm(
    resourceDraftSchema,
    resource ?? { name: '', type: 'room' },
    async (body) => {
      await (resource ? update.mutateAsync({ params: { id: resource.id }, body }) : create.mutateAsync({ body }));
      onClose();
    },
  );
  const choices = resourceTypes.map((value) => ({ value, label: t(`type.${value}`) }));
  return (
    <Dialog
      title={resource?.name ?? t('newResource')}
      confirmLabel={common('save')}
      busy={isSubmitting}
      onConfirm={submit}
      onClose={onClose}
    >
      <FormText control={control} name="name" label={common('name')} onSubmitEditing={submit} />
      <Controller
        control={control}
        name="type"
        render={({ field }) => (
          <Select label={t('kind')} choices={choices} value={field.value} onChange={field.onChange} />
        )}
      />
      <Notice tone="danger" text={failure} />
    </Dialog>
  );
}

const edit = (resource?: Resource) =>
  void present((close) => <ResourceDialog resource={resource} onClose={() => close()} />);

export function ResourcesAdminScreen() {
  const t = useT();
  const common = useCommonT();
  const remove = useRouteAction(resourceRoutes.remove);

  async function confirmRemove({ id, name }: Resource) {
    if (
      await confirm({
        icon: 'trash-outline',
        title: name,
        message: t('removeWarning'),
        confirmLabel: common('remove'),
        danger: true,
      })
    )
      remove.run({ params: { id } });
  }

  return (
    <ListScreen
      title={t('view.resources')}
      mainAction={{ icon: 'add', label: t('newResource'), onPress: () => edit() }}
      list={useRouteList(resourceRoutes.list, {})}
      gap="sm"
      empty={{ icon: 'business-outline', tone: 'cyan', title: t('noResources'), caption: t('createFirst') }}
      renderItem={(resource) => (
        <RowGroup>
          <ResourceRow
            resource={resource}
            onPress={() => edit(resource)}
            accessory={
              <IconButton
                icon="trash-outline"
                ink="secondary"
                label={`${common('remove')}: ${resource.name}`}
                onPress={() => confirmRemove(resource)}
              />
            }
          />
        </RowGroup>
      )}
    />
  );
}
