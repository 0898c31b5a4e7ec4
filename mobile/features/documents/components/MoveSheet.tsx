import { useState } from 'react';
import { isRefusal } from '@/api/errors';
import { DataList } from '@/components/layout';
import { Button, confirm, ListRow, Notice, Row, Sheet } from '@/components/ui';
import { errorText } from '@/lib/i18n/error-text';
import { showSuccess } from '@/lib/toast';
import { useFolderTree } from '../hooks/use-folder-tree';
import { useT } from '../locales';
import { trailTo } from '../logic/folder-tree';
import { Breadcrumbs } from './Breadcrumbs';

interface Props {
  item: { id: string; name: string };
  fromId: string;
  move(folderId: string, allowWidening: boolean): Promise<unknown>;
  onClose(): void;
}

export function MoveSheet({ item: { id, name }, fromId, move, onClose }: Props) {
  const t = useT();
  const tree = useFolderTree();
  const [folderId, setFolderId] = useState(fromId);
  const [attempt, setAttempt] = useState<{ isBusy?: boolean; failure?: string }>({});
  const trail = trailTo(tree.data ?? [], folderId);

  async function moveHere(allowWidening: boolean): Promise<void> {
    setAttempt({ isBusy: true });
    try {
      await move(folderId, allowWidening);
      showSuccess(t('moved'));
      onClose();
    } catch (error) {
      if (!isRefusal(error, 'move-widens-access')) return setAttempt({ failure: errorText(error) });
      setAttempt({});
      const question = { title: t('widenTitle'), message: t('widenMessage', { name }), confirmLabel: t('moveAnyway') };
      if (await confirm({ ...question, icon: 'lock-open-outline', danger: true })) await moveHere(true);
    }
  }

  const footer = (
    <>
      <Notice tone="danger" text={attempt.failure} />
      <Button
        label={t('moveHere')}
        busy={attempt.isBusy}
        disabled={folderId === fromId || !trail.at(-1)?.canEdit}
        onPress={() => moveHere(false)}
      />
    </>
  );
  return (
    <Sheet tall title={t('moveItem', { name })} onClose={onClose} footer={footer}>
      <Row>
        <Breadcrumbs trail={trail} onOpen={(folder) => setFolderId(folder.id)} />
      </Row>
      <DataList
        list={{ ...tree, data: tree.data?.filter((folder) => folder.parentId === folderId && folder.id !== id) }}
        empty={{ icon: 'folder-open-outline', tone: 'gold', title: t('noFolders') }}
        renderItem={(folder) => (
          <ListRow icon="folder" tone="gold" title={folder.name} onPress={() => setFolderId(folder.id)} />
        )}
      />
    </Sheet>
  );
}
