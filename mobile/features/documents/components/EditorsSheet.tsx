import { folderRoutes } from '@contract/modules/documents/folders';
import { pickPeople } from '@/components/people/PeoplePicker';
import { PersonRow } from '@/components/people/PersonRow';
import { Button, IconButton, Sheet, Text } from '@/components/ui';
import { useRouteAction } from '@/lib/hooks/use-route';
import { useCommonT } from '@/lib/i18n/locales';
import { useFolderTree } from '../hooks/use-folder-tree';
import { useT } from '../locales';

export function EditorsSheet({ folderId, onClose }: { folderId: string; onClose(): void }) {
  const t = useT();
  const common = useCommonT();
  const editorIds = useFolderTree().data?.find(({ id }) => id === folderId)?.editorIds ?? [];
  const update = useRouteAction(folderRoutes.update);
  const save = (ids: string[]) => update.run({ params: { id: folderId }, body: { editorIds: ids } });

  async function add() {
    const people = await pickPeople({ title: t('addEditors'), excludeIds: editorIds });
    if (people) save([...editorIds, ...people.map(({ id }) => id)]);
  }

  return (
    <Sheet
      title={t('editors')}
      onClose={onClose}
      footer={
        <Button kind="tinted" icon="person-add-outline" label={t('addEditors')} busy={update.isPending} onPress={add} />
      }
    >
      <Text ink="secondary">{t('editorsHint')}</Text>
      {editorIds.map((id) => (
        <PersonRow
          key={id}
          id={id}
          onPress={undefined}
          accessory={
            <IconButton
              icon="remove-circle-outline"
              ink="danger"
              label={common('remove')}
              onPress={() => save(editorIds.filter((other) => other !== id))}
            />
          }
        />
      ))}
    </Sheet>
  );
}
