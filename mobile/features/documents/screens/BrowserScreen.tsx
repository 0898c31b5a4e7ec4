import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { create } from 'zustand';
import type { SearchHit } from '@contract/core/search';
import { sortOrders, type SortOrder, type StoredDocument } from '@contract/modules/documents/documents';
import type { Folder } from '@contract/modules/documents/folders';
import { goBack, ListScreen, ScrollScreen } from '@/components/layout';
import { chooseOne, IconButton, Notice, Row, SearchPill, Segments, type EmptyStateProps } from '@/components/ui';
import { useDebounced } from '@/lib/hooks/use-debounced';
import type { PagedList } from '@/lib/hooks/use-route';
import { useCommonT } from '@/lib/i18n/locales';
import { useModuleTitle } from '@/lib/parts/use-parts';
import { useHasModule, useIsOffline, useMe, useWorkspace } from '@/lib/session/use-workspace';
import { space } from '@/theme';
import { Breadcrumbs } from '../components/Breadcrumbs';
import { DocumentRow } from '../components/DocumentRow';
import { offerUpload, showAddMenu, showFolderMenu, showTopMenu } from '../components/folder-menu';
import { FolderRow } from '../components/FolderRow';
import { HitRow } from '../components/HitRow';
import { NotAvailable } from '../components/NotAvailable';
import { UploadList } from '../components/UploadList';
import { useDroppedFiles } from '../hooks/use-dropped-files';
import { useFolderTree } from '../hooks/use-folder-tree';
import { useToRead } from '../hooks/use-library';
import { browserViews, useDocumentList, useDocumentSearch, type BrowserView } from '../hooks/use-listing';
import { useT } from '../locales';
import { trailTo } from '../logic/folder-tree';
import { openScreen } from '../navigation';

type Item = Folder | StoredDocument | SearchHit;

/** One order for all folders. */
const useSortOrder = create<SortOrder>(() => 'name');

const emptyIcons = {
  all: 'folder-open-outline',
  'to-read': 'checkmark-done-outline',
  favourites: 'star-outline',
  recent: 'time-outline',
  offline: 'arrow-down-circle-outline',
} as const;

function ViewPills({ view }: { view: BrowserView }) {
  const t = useT();
  const toRead = useToRead().length;
  const choices = browserViews
    .filter((value) => value !== 'to-read' || toRead > 0 || view === value)
    .map((value) => ({ value, label: t(`view.${value}`), badge: value === 'to-read' ? toRead : 0 }));
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ marginHorizontal: -space.lg }}
      contentContainerStyle={{ paddingHorizontal: space.lg }}
    >
      <Segments loose choices={choices} value={view} onChange={(chosen) => router.setParams({ view: chosen })} />
    </ScrollView>
  );
}

/** A folder, and at the top also the person's shelves. Typing searches all documents. */
export function BrowserScreen() {
  const t = useT();
  const common = useCommonT();
  const workspace = useWorkspace();
  const topId = useMe().company.id;
  const topName = useModuleTitle('documents');
  const isOn = useHasModule('documents');
  const isOffline = useIsOffline();
  const { id: folderId = topId, view: asked } = useLocalSearchParams<{ id?: string; view?: string }>();
  const view = browserViews.find((candidate) => candidate === asked) ?? 'all';
  const sort = useSortOrder();
  const [typed, setTyped] = useState('');
  const query = useDebounced(typed.trim());

  const tree = useFolderTree();
  const documents = useDocumentList(folderId, view, sort);
  const hits = useDocumentSearch(query);
  const folders = tree.data ?? [];
  const trail = trailTo(folders, folderId);
  const folder = trail.at(-1);
  const isTop = folderId === topId;
  const canAdd = Boolean(folder?.canEdit) && view === 'all' && !query;
  const isDropping = useDroppedFiles(canAdd ? (files) => offerUpload(files, folderId) : undefined);

  if (tree.data && !folder && !tree.isFetching)
    return (
      <ScrollScreen title={topName}>
        <NotAvailable />
      </ScrollScreen>
    );

  const inner = view === 'all' ? folders.filter(({ parentId }) => parentId === folderId) : [];
  const hasFoldersOnly = !documents.data && inner.length > 0;
  const content = documents.data && !tree.isPending ? [...inner, ...documents.data] : undefined;
  const list: PagedList<Item> = query ? hits : { ...documents, data: hasFoldersOnly ? inner : content };
  const empty: EmptyStateProps = query
    ? {
        icon: 'search-outline',
        title: t('nothingFound'),
        caption: isOffline ? t('searchOffline') : common('checkSpelling'),
      }
    : {
        icon: emptyIcons[view],
        tone: 'gold',
        title: t(`empty.${view}`),
        caption: canAdd ? t('emptyForEditor') : t(`emptyHint.${view}`),
      };

  async function chooseOrder() {
    const chosen = await chooseOne(
      t('sortBy'),
      sortOrders.map((value) => ({ value, label: t(`sort.${value}`) })),
      sort,
    );
    if (chosen) useSortOrder.setState(chosen, true);
  }

  function showMenu() {
    if (isTop)
      showTopMenu(
        workspace,
        topName,
        folder!,
        folders.some(({ canEdit }) => canEdit),
      );
    else showFolderMenu(workspace, folder!, trail.at(-2)?.canEdit ?? false, goBack);
  }

  const header = (
    <>
      {isOn && <SearchPill value={typed} onChange={setTyped} label={t('searchDocuments')} />}
      {isTop && isOn && !query && <ViewPills view={view} />}
      {view === 'all' && !query && folder && (
        <Row gap="none" style={{ marginVertical: -space.sm }}>
          <Breadcrumbs
            trail={trail}
            onOpen={({ id }) => openScreen(workspace, id === topId ? '' : `/folder/${id}`, 'dismissTo')}
          />
          <IconButton
            icon="swap-vertical"
            ink="secondary"
            label={`${t('sortBy')}: ${t(`sort.${sort}`)}`}
            onPress={chooseOrder}
          />
          <IconButton icon="ellipsis-horizontal" ink="secondary" label={t('folderMenu')} onPress={showMenu} />
        </Row>
      )}
      {isDropping && <Notice icon="cloud-upload-outline" text={t('dropHere')} />}
      {hasFoldersOnly && !query && Boolean(documents.error) && (
        <Notice tone="warning" icon="cloud-offline-outline" text={t('documentsNeedConnection')} />
      )}
      <UploadList />
    </>
  );

  return (
    <ListScreen
      title={folder?.name || topName}
      mainAction={canAdd ? { icon: 'add', label: t('addHere'), onPress: () => showAddMenu(folderId) } : undefined}
      header={header}
      list={list}
      empty={empty}
      gap="sm"
      getItemType={(item) => ('snippet' in item ? 'hit' : 'parentId' in item ? 'folder' : 'document')}
      renderItem={(item) => {
        if ('snippet' in item) return <HitRow hit={item} query={query} />;
        return 'parentId' in item ? (
          <FolderRow folder={item} canManage={Boolean(folder?.canEdit)} />
        ) : (
          <DocumentRow document={item} />
        );
      }}
    />
  );
}
