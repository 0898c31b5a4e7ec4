import { memo } from 'react';
import type { Folder } from '@contract/modules/documents/folders';
import { useAudienceText } from '@/components/people/AudienceField';
import { Icon, IconButton, ListRow, Row, RowGroup } from '@/components/ui';
import { useWorkspace } from '@/lib/session/use-workspace';
import { useLibrary } from '../hooks/use-library';
import { useT } from '../locales';
import { openScreen } from '../navigation';
import { showFolderMenu } from './folder-menu';

function OnlyFor({ groupIds }: { groupIds: string[] }) {
  return useT()('onlyFor', { groups: useAudienceText(groupIds) });
}

export const FolderRow = memo(function FolderRow({ folder, canManage }: { folder: Folder; canManage: boolean }) {
  const t = useT();
  const workspace = useWorkspace();
  const { id, name, targetGroupIds } = folder;
  const isKept = useLibrary(({ keptFolderIds }) => keptFolderIds.includes(id));
  const showMenu = () => showFolderMenu(workspace, folder, canManage);
  return (
    <RowGroup>
      <ListRow
        icon="folder"
        tone="gold"
        title={name}
        subtitle={targetGroupIds.length > 0 && <OnlyFor groupIds={targetGroupIds} />}
        trailing={
          isKept && (
            <Row role="img" aria-label={t('onDevice')}>
              <Icon name="arrow-down-circle" size={17} ink="success" />
            </Row>
          )
        }
        accessory={
          <IconButton icon="ellipsis-vertical" ink="secondary" label={t('moreFor', { name })} onPress={showMenu} />
        }
        onPress={() => openScreen(workspace, `/folder/${id}`)}
        onLongPress={showMenu}
      />
    </RowGroup>
  );
});
