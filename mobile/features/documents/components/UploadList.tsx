import { useStore } from 'zustand';
import { documentRoutes } from '@contract/modules/documents/documents';
import { isRefusal } from '@/api/errors';
import { Button, ButtonRow, Column, IconButton, ListRow, ProgressBar, RowGroup, Text } from '@/components/ui';
import { errorText } from '@/lib/i18n/error-text';
import { useCommonT } from '@/lib/i18n/locales';
import { present } from '@/lib/overlays';
import { useWorkspace } from '@/lib/session/use-workspace';
import { showError } from '@/lib/toast';
import { space } from '@/theme';
import { useT } from '../locales';
import { createUploads, type Upload, type VersionDetails } from '../logic/uploads';
import { FileIcon } from './FileIcon';
import { VersionSheet } from './VersionSheet';

const waitingShown = 2;

function Remedies({ upload }: { upload: Upload }) {
  const t = useT();
  const common = useCommonT();
  const workspace = useWorkspace();
  const { retry } = workspace.instance(createUploads);
  const { error, file, target } = upload;

  async function replace(id: string) {
    const document = await workspace.api.call(documentRoutes.get, { params: { id } });
    const publish = (details: VersionDetails) => retry(upload, { ...target, replaces: id, details });
    await present((close) => <VersionSheet {...{ document, file, publish }} onClose={() => close()} />);
  }

  if (isRefusal(error, 'file-too-large') || isRefusal(error, 'file-empty')) return null;
  if (!isRefusal(error, 'item-name-taken'))
    return <Button kind="tinted" label={common('retry')} onPress={() => retry(upload)} />;
  const documentId = error.body.params?.documentId;
  return (
    <ButtonRow>
      <Button grow kind="outline" label={t('keepBoth')} onPress={() => retry(upload, { ...target, keepBoth: true })} />
      {documentId && (
        <Button grow kind="tinted" label={t('replace')} onPress={() => replace(String(documentId)).catch(showError)} />
      )}
    </ButtonRow>
  );
}

/** The files on their way to the server, and those that need a decision: all, or one document's new version. */
export function UploadList({ replacing }: { replacing?: string }) {
  const t = useT();
  const { items, cancel } = useWorkspace().instance(createUploads);
  const uploads = useStore(items).filter(
    ({ target }) => !replacing || ('replaces' in target && target.replaces === replacing),
  );
  if (uploads.length === 0) return null;
  const hidden = uploads.filter(({ status }) => status === 'waiting').slice(waitingShown);

  return (
    <RowGroup>
      {uploads
        .filter((upload) => !hidden.includes(upload))
        .map((upload) => {
          const { id, file, status, progress, error } = upload;
          return (
            <Column key={id} gap="none" style={{ paddingBottom: space.md }}>
              <ListRow
                leading={<FileIcon mimeType={file.mimeType} />}
                title={file.name}
                subtitle={
                  status === 'failed' ? (
                    <Text ink="danger" role="alert">
                      {errorText(error)}
                    </Text>
                  ) : (
                    t(`upload.${status}`, { percent: Math.round(progress * 100) })
                  )
                }
                accessory={
                  <IconButton
                    icon="close"
                    ink="secondary"
                    label={t('cancelUpload', { name: file.name })}
                    onPress={() => cancel(id)}
                  />
                }
              />
              {status === 'failed' ? (
                <Remedies upload={upload} />
              ) : (
                <ProgressBar fraction={progress} label={file.name} />
              )}
            </Column>
          );
        })}
      {hidden.length > 0 && <ListRow icon="hourglass-outline" title={t('andMore', { count: hidden.length })} />}
    </RowGroup>
  );
}
