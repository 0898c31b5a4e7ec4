import dayjs from 'dayjs';
import { memo } from 'react';
import type { StoredDocument } from '@contract/modules/documents/documents';
import { Icon, IconButton, ListRow, Row, RowGroup, StatusChip } from '@/components/ui';
import { formatBytes, formatDate } from '@/lib/i18n/format';
import { useWorkspace } from '@/lib/session/use-workspace';
import { useLibrary } from '../hooks/use-library';
import { useT } from '../locales';
import { isKept } from '../logic/library';
import { openScreen } from '../navigation';
import { showDocumentMenu } from './document-menu';
import { FileIcon } from './FileIcon';

export const sizeAndDate = ({ sizeBytes, uploadedAt }: Pick<StoredDocument, 'sizeBytes' | 'uploadedAt'>): string =>
  `${formatBytes(sizeBytes)} · ${formatDate(uploadedAt)}`;

export function DueChip({ dueOn }: { dueOn: string | null }) {
  const t = useT();
  if (!dueOn) return <StatusChip tone="warning" icon="eye-outline" label={t('view.to-read')} />;
  const isLate = dayjs().isAfter(dueOn, 'day');
  const label = t(isLate ? 'overdue' : 'readBy', { date: formatDate(dueOn) });
  return <StatusChip tone={isLate ? 'danger' : 'warning'} icon="eye-outline" label={label} />;
}

export const DocumentRow = memo(function DocumentRow({ document }: { document: StoredDocument }) {
  const t = useT();
  const workspace = useWorkspace();
  const { id, name, mark, isFavourite } = document;
  const isOnDevice = useLibrary((library) => {
    const entry = library.entries[id];
    return entry?.held !== undefined && isKept(library, entry);
  });
  const isRestricted = document.canEdit && document.targetGroupIds.length > 0;
  const chips = [
    document.mustConfirm && <DueChip key="due" dueOn={document.dueOn} />,
    document.isExpired && <StatusChip key="expired" tone="danger" label={t('expired')} />,
    mark && <StatusChip key="mark" tone="accent" label={t(`mark.${mark}`)} />,
    isRestricted && <StatusChip key="audience" icon="lock-closed" label={t('restricted')} />,
  ].filter(Boolean);
  const signs = [isFavourite && t('favourite'), isOnDevice && t('onDevice')].filter(Boolean).join(', ');
  const showMenu = () => showDocumentMenu(workspace, document);

  return (
    <RowGroup>
      <ListRow
        leading={<FileIcon mimeType={document.mimeType} />}
        title={name}
        subtitle={sizeAndDate(document)}
        trailing={
          signs !== '' && (
            <Row gap="xs" role="img" aria-label={signs}>
              {isFavourite && <Icon name="star" size={16} ink="gold" />}
              {isOnDevice && <Icon name="arrow-down-circle" size={17} ink="success" />}
            </Row>
          )
        }
        accessory={
          <IconButton icon="ellipsis-vertical" ink="secondary" label={t('moreFor', { name })} onPress={showMenu} />
        }
        onPress={() => openScreen(workspace, `/${id}`)}
        onLongPress={showMenu}
      >
        {chips.length > 0 && chips}
      </ListRow>
    </RowGroup>
  );
});
