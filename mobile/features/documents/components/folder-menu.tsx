import { folderRoutes, type Folder } from '@contract/modules/documents/folders';
import type { LocalFile } from '@/api/local-file';
import { ListRow, showActions, type MenuAction } from '@/components/ui';
import { present } from '@/lib/overlays';
import { showError } from '@/lib/toast';
import { pickFiles } from '@/services/files/pick-files';
import type { Workspace } from '@/services/workspace/workspace';
import { t } from '../locales';
import { change } from '../logic/change';
import { createLibrary } from '../logic/library';
import { openScreen } from '../navigation';
import { EditorsSheet } from './EditorsSheet';
import { FolderSheet } from './FolderSheet';
import { MoveSheet } from './MoveSheet';
import { deleteAction, keepAction } from './shared-actions';
import { UploadSheet } from './UploadSheet';

function managerActions(workspace: Workspace, folder: Folder, onDeleted?: () => void): MenuAction[] {
  const params = { id: folder.id };
  const move = (parentId: string, allowWidening: boolean) =>
    change(workspace, folderRoutes.update, { params, body: { parentId, allowWidening } });
  return [
    {
      icon: 'create-outline',
      label: t('editFolder'),
      onPress: () => present((close) => <FolderSheet folder={folder} onClose={() => close()} />),
    },
    {
      icon: 'folder-open-outline',
      label: t('move'),
      onPress: () =>
        present((close) => <MoveSheet item={folder} fromId={folder.parentId!} move={move} onClose={() => close()} />),
    },
    deleteAction(folder.name, () => change(workspace, folderRoutes.remove, { params }).then(onDeleted)),
  ];
}

function folderActions(workspace: Workspace, { id }: Folder): (MenuAction | false)[] {
  const { user, modules } = workspace.me.getState();
  const library = workspace.instance(createLibrary);
  return [
    modules.includes('documents') &&
      keepAction(library.state.getState().keptFolderIds.includes(id), (wanted) => library.keepFolder(id, wanted)),
    user.isAdmin && {
      icon: 'people-outline',
      label: t('editors'),
      onPress: () => present((close) => <EditorsSheet folderId={id} onClose={() => close()} />),
    },
  ];
}

export function showFolderMenu(workspace: Workspace, folder: Folder, canManage: boolean, onDeleted?: () => void): void {
  void showActions(folder.name, [
    ...folderActions(workspace, folder),
    ...(canManage ? managerActions(workspace, folder, onDeleted) : []),
  ]);
}

/** The top folder's menu, which also leads editors to their reports and the bin. */
export function showTopMenu(workspace: Workspace, title: string, top: Folder, editsAnything: boolean): void {
  void showActions(title, [
    editsAnything && {
      icon: 'checkmark-done-outline',
      label: t('readingReports'),
      onPress: () => openScreen(workspace, '/reports'),
    },
    editsAnything && { icon: 'trash-bin-outline', label: t('bin'), onPress: () => openScreen(workspace, '/bin') },
    ...folderActions(workspace, top),
  ]);
}

export function offerUpload(files: LocalFile[], folderId: string): void {
  if (files.length > 0)
    void present((close) => <UploadSheet files={files} folderId={folderId} onClose={() => close()} />);
}

export function showAddMenu(folderId: string): void {
  const newFolder: MenuAction = {
    icon: 'folder-outline',
    label: t('newFolder'),
    onPress: () => present((close) => <FolderSheet parentId={folderId} onClose={() => close()} />),
  };
  // The menu stays open while the picker is: iOS cannot open one while a sheet is closing.
  async function chooseFiles(close: () => void) {
    const files = await pickFiles({ multiple: true });
    close();
    offerUpload(files, folderId);
  }
  void showActions(t('addHere'), [newFolder], (close) => (
    <ListRow
      icon="cloud-upload-outline"
      title={t('uploadFiles')}
      trailing={null}
      onPress={() => chooseFiles(close).catch(showError)}
    />
  ));
}
