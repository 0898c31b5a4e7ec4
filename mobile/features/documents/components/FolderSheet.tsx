import { folderRoutes, type Folder } from '@contract/modules/documents/folders';
import { FormSheet } from '@/components/forms';
import { FormText } from '@/components/ui';
import { useZodForm } from '@/lib/hooks/use-zod-form';
import { useCommonT } from '@/lib/i18n/locales';
import { useWorkspace } from '@/lib/session/use-workspace';
import { useT } from '../locales';
import { change, changedFrom } from '../logic/change';
import { FormAudience } from './FormAudience';

/** Edits a `folder`, or creates one in `parentId`. */
export function FolderSheet({ folder, parentId, onClose }: { folder?: Folder; parentId?: string; onClose(): void }) {
  const t = useT();
  const common = useCommonT();
  const workspace = useWorkspace();
  const before = { name: folder?.name ?? '', targetGroupIds: folder?.targetGroupIds ?? [] };
  const form = useZodForm(folderRoutes.create.body, before, async (values) => {
    await (folder
      ? change(workspace, folderRoutes.update, { params: { id: folder.id }, body: changedFrom(before, values) })
      : change(workspace, folderRoutes.create, { body: { ...values, parentId } }));
    onClose();
  });
  return (
    <FormSheet
      title={t(folder ? 'editFolder' : 'newFolder')}
      submitLabel={common('save')}
      form={form}
      onClose={onClose}
    >
      <FormText
        control={form.control}
        name="name"
        label={common('name')}
        autoFocus={!folder}
        onSubmitEditing={form.submit}
      />
      <FormAudience control={form.control} />
    </FormSheet>
  );
}
