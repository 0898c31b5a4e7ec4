import { documentRoutes, type StoredDocument } from '@contract/modules/documents/documents';
import { Column, ListRow, showActions, Text, type MenuAction } from '@/components/ui';
import { formatBytes, formatDate, formatDateTime } from '@/lib/i18n/format';
import { commonT } from '@/lib/i18n/locales';
import { present } from '@/lib/overlays';
import { shareTargetsFor } from '@/lib/parts/use-parts';
import { showError } from '@/lib/toast';
import { pickFiles } from '@/services/files/pick-files';
import type { Workspace } from '@/services/workspace/workspace';
import { space } from '@/theme';
import { t } from '../locales';
import { change } from '../logic/change';
import { createLibrary } from '../logic/library';
import { createUploads, type VersionDetails } from '../logic/uploads';
import { openScreen } from '../navigation';
import { DocumentSheet } from './DocumentSheet';
import { HistorySheet } from './HistorySheet';
import { MoveSheet } from './MoveSheet';
import { allowsSharing, shareDocument } from './share-document';
import { deleteAction, keepAction } from './shared-actions';
import { VersionSheet } from './VersionSheet';

function Details({ document }: { document: StoredDocument }) {
  const { version, sizeBytes, uploadedAt, versionNote, folderPath, validUntil, confirmedAt, alwaysOnDevice } = document;
  const lines = [
    `${t('version', { version })} · ${formatBytes(sizeBytes)} · ${formatDateTime(uploadedAt)}`,
    versionNote,
    folderPath !== '/' && t('inFolder', { path: folderPath.slice(1).replaceAll('/', ' › ') }),
    validUntil && t('validUntilDay', { date: formatDate(validUntil) }),
    confirmedAt && t('youConfirmed', { date: formatDate(confirmedAt) }),
    alwaysOnDevice && t('alwaysOnDevice'),
  ];
  return (
    <Column gap="none" style={{ paddingBottom: space.sm }}>
      {lines.filter(Boolean).map((line, index) => (
        <Text key={index} ink="secondary">
          {line}
        </Text>
      ))}
    </Column>
  );
}

function readerActions(workspace: Workspace, document: StoredDocument): (MenuAction | false)[] {
  const { id, isFavourite } = document;
  const library = workspace.instance(createLibrary);
  const state = library.state.getState();
  const isOn = workspace.me.getState().modules.includes('documents');
  const isKeptAnyway = document.alwaysOnDevice || (state.entries[id]?.isInKeptFolder ?? false);
  return [
    {
      icon: isFavourite ? 'star' : 'star-outline',
      label: t(isFavourite ? 'removeFavourite' : 'addFavourite'),
      onPress: () =>
        change(workspace, documentRoutes.setFavourite, { params: { id }, body: { isFavourite: !isFavourite } }).catch(
          showError,
        ),
    },
    isOn && !isKeptAnyway && keepAction(state.keptIds.includes(id), (wanted) => library.keepDocument(id, wanted)),
    ...(isOn ? shareTargetsFor(workspace, `/documents/${id}`) : []),
    allowsSharing(workspace) && {
      icon: 'share-outline',
      label: commonT('share'),
      onPress: () => shareDocument(workspace, document),
    },
  ];
}

function editorActions(workspace: Workspace, document: StoredDocument, onDeleted?: () => void): (MenuAction | false)[] {
  const params = { id: document.id };
  const move = (folderId: string, allowWidening: boolean) =>
    change(workspace, documentRoutes.update, { params, body: { folderId, allowWidening } });
  return [
    {
      icon: 'create-outline',
      label: t('editDocument'),
      onPress: () => present((close) => <DocumentSheet document={document} onClose={() => close()} />),
    },
    {
      icon: 'time-outline',
      label: t('versions'),
      onPress: () => present((close) => <HistorySheet document={document} onClose={() => close()} />),
    },
    document.requiresReading && {
      icon: 'checkmark-done-outline',
      label: t('readingReport'),
      onPress: () => openScreen(workspace, `/reports/${document.id}`),
    },
    {
      icon: 'folder-open-outline',
      label: t('move'),
      onPress: () =>
        present((close) => (
          <MoveSheet item={document} fromId={document.folderId} move={move} onClose={() => close()} />
        )),
    },
    deleteAction(document.name, () => change(workspace, documentRoutes.remove, { params }).then(onDeleted)),
  ];
}

async function chooseNewVersion(workspace: Workspace, document: StoredDocument, closeMenu: () => void): Promise<void> {
  // The menu stays open meanwhile: iOS cannot open a picker while a sheet is closing.
  const [file] = await pickFiles();
  if (!file) return;
  closeMenu();
  const publish = (details: VersionDetails) =>
    workspace
      .instance(createUploads)
      .add([file], { folderId: document.folderId, targetGroupIds: [], replaces: document.id, details });
  await present((close) => <VersionSheet {...{ document, file, publish }} onClose={() => close()} />);
}

export function showDocumentMenu(workspace: Workspace, document: StoredDocument, onDeleted?: () => void): void {
  const { name, canEdit } = document;
  const actions = [
    ...readerActions(workspace, document),
    ...(canEdit ? editorActions(workspace, document, onDeleted) : []),
  ];
  void showActions(name, actions, (close) => (
    <>
      <Details document={document} />
      {canEdit && (
        <ListRow
          icon="cloud-upload-outline"
          title={t('uploadVersion')}
          trailing={null}
          onPress={() => chooseNewVersion(workspace, document, close).catch(showError)}
        />
      )}
    </>
  ));
}
