import { useEffect } from 'react';
import { documentRoutes, type DocumentVersion, type StoredDocument } from '@contract/modules/documents/documents';
import { DataList, Loaded } from '@/components/layout';
import { Button, ListRow, Sheet, StatusChip } from '@/components/ui';
import { useMediaUri } from '@/lib/hooks/use-media-uri';
import { useRouteList } from '@/lib/hooks/use-route';
import { formatDateTime } from '@/lib/i18n/format';
import { present } from '@/lib/overlays';
import { useWorkspace } from '@/lib/session/use-workspace';
import { showSuccess } from '@/lib/toast';
import { useT } from '../locales';
import { change } from '../logic/change';
import { createLibrary, mediaRefOf } from '../logic/library';
import type { VersionDetails } from '../logic/uploads';
import { FileIcon } from './FileIcon';
import { Preview } from './Preview';
import { VersionSheet } from './VersionSheet';

interface VersionProps {
  document: StoredDocument;
  version: DocumentVersion;
  onClose(wantsRestore?: boolean): void;
}

function EarlierVersionSheet({ document, version, onClose }: VersionProps) {
  const t = useT();
  const workspace = useWorkspace();
  const file = useMediaUri(mediaRefOf(version));

  // The library does not know this file, so nothing else would take it off the device.
  useEffect(
    () => () => {
      const held = workspace.instance(createLibrary).state.getState().entries[document.id]?.held;
      if (held?.mediaKey !== version.mediaKey) void workspace.media.remove(mediaRefOf(version));
      workspace.queries.removeQueries({ queryKey: ['documents', 'media'] });
    },
    [workspace, document.id, version],
  );

  return (
    <Sheet
      tall
      title={t('versionOf', { version: version.version, name: document.name })}
      onClose={() => onClose()}
      footer={<Button icon="arrow-undo-outline" label={t('restoreVersion')} onPress={() => onClose(true)} />}
    >
      <Loaded query={file}>{(uri) => <Preview file={{ ...version, name: document.name, uri }} />}</Loaded>
    </Sheet>
  );
}

export function HistorySheet({ document, onClose }: { document: StoredDocument; onClose(): void }) {
  const t = useT();
  const workspace = useWorkspace();
  const versions = useRouteList(documentRoutes.versions, { params: { id: document.id } });

  async function open(version: DocumentVersion) {
    if (!(await present<boolean>((close) => <EarlierVersionSheet {...{ document, version }} onClose={close} />)))
      return;
    async function publish(body: VersionDetails) {
      await change(workspace, documentRoutes.restoreVersion, {
        params: { id: document.id, versionId: version.id },
        body,
      });
      showSuccess(t('restored'));
      onClose();
    }
    const file = {
      name: t('version', { version: version.version }),
      mimeType: version.mimeType,
      size: version.sizeBytes,
    };
    await present((close) => <VersionSheet {...{ document, file, publish }} onClose={() => close()} />);
  }

  return (
    <Sheet tall title={t('versions')} onClose={onClose}>
      <DataList
        list={versions}
        empty={{ icon: 'time-outline', title: t('versions') }}
        renderItem={(version, index) => (
          <ListRow
            leading={<FileIcon mimeType={version.mimeType} />}
            title={[t('version', { version: version.version }), version.note].filter(Boolean).join(' · ')}
            subtitle={`${version.uploaderName} · ${formatDateTime(version.uploadedAt)}`}

            onPress={index === 0 ? undefined : () => open(version)}
          >
            {index === 0 && <StatusChip tone="success" label={t('current')} />}
            {version.restoredFrom && <StatusChip label={t('restoredFrom', { version: version.restoredFrom })} />}
          </ListRow>
        )}
      />
    </Sheet>
  );
}
