import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import type { StoredDocument } from '@contract/modules/documents/documents';
import { documentOptionsSchema } from '@contract/modules/documents/options';
import { isRefusal } from '@/api/errors';
import { goBack, Loaded, Screen } from '@/components/layout';
import { Column, ErrorState, IconButton, Notice, ProgressBar } from '@/components/ui';
import { formatDate } from '@/lib/i18n/format';
import { useCommonT } from '@/lib/i18n/locales';
import { useModuleOptions, useWorkspace } from '@/lib/session/use-workspace';
import { space } from '@/theme';
import { ConfirmBar } from '../components/ConfirmBar';
import { showDocumentMenu } from '../components/document-menu';
import { FileIcon } from '../components/FileIcon';
import { NotAvailable } from '../components/NotAvailable';
import { Preview } from '../components/Preview';
import { shareDocument } from '../components/share-document';
import { UploadList } from '../components/UploadList';
import { useOpenedDocument } from '../hooks/use-opened-document';
import { useT } from '../locales';

const inset = { paddingHorizontal: space.lg };

/** What the reader must know before trusting the version on screen. */
function Warnings({ document, shown }: { document: StoredDocument; shown: StoredDocument }) {
  const t = useT();
  const common = useCommonT();
  // Opening clears the mark, and the note should outlast that.
  const [showsNote, setShowsNote] = useState(document.mark === 'changed' && document.versionNote !== '');
  if (shown.version < document.version)
    return <Notice tone="warning" icon="time-outline" text={t('olderCopy', { date: formatDate(shown.uploadedAt) })} />;
  if (document.isExpired)
    return <Notice tone="danger" text={t('expiredOn', { date: formatDate(document.validUntil) })} />;
  if (!showsNote) return null;
  const close = <IconButton icon="close" ink="secondary" label={common('close')} onPress={() => setShowsNote(false)} />;
  return <Notice text={t('changedNote', { note: document.versionNote })} action={close} />;
}

export function DocumentScreen() {
  const t = useT();
  const common = useCommonT();
  const workspace = useWorkspace();
  const { allowSharing } = useModuleOptions('documents', documentOptionsSchema);
  const { id, page, q } = useLocalSearchParams<{ id: string; page?: string; q?: string }>();
  const { record, file, progress } = useOpenedDocument(id);
  const document = record.data;
  const shown = document && file.data;

  const actions = document && (
    <>
      {allowSharing && (
        <IconButton
          kind="glass"
          icon="share-outline"
          label={common('share')}
          onPress={() => shareDocument(workspace, document)}
        />
      )}
      <IconButton
        kind="glass"
        icon="ellipsis-vertical"
        label={common('more')}
        onPress={() => showDocumentMenu(workspace, document, goBack)}
      />
    </>
  );

  function placeholder() {
    if (isRefusal(record.error, 'not-found')) return <NotAvailable />;
    if (!document) return <Loaded query={record}>{() => null}</Loaded>;
    if (file.error)
      return <ErrorState error={file.error} onRetry={() => Promise.all([record.refetch(), file.refetch()])} />;
    return (
      <Column align="center" gap="lg" style={{ padding: space.xxl * 2 }}>
        <FileIcon mimeType={document.mimeType} size={72} />
        <ProgressBar fraction={progress} label={common('loading')} />
      </Column>
    );
  }

  const { version, uploadedAt } = shown?.document ?? document ?? {};
  return (
    <Screen
      title={document?.name ?? t('document')}
      subtitle={version ? `${t('version', { version })} · ${formatDate(uploadedAt)}` : undefined}
      actions={actions}
    >
      {({ paddingTop, paddingBottom }) =>
        shown ? (
          <Column key={version} grow gap="sm" style={{ paddingTop, paddingBottom: paddingBottom - space.sm }}>
            <ScrollView style={{ flexGrow: 0, maxHeight: '35%' }} contentContainerStyle={[inset, { gap: space.sm }]}>
              <UploadList replacing={id} />
              <Warnings document={document} shown={shown.document} />
            </ScrollView>
            <Preview
              file={{ ...shown.document, name: document.name, uri: shown.uri }}
              query={q}
              startPage={Math.max(1, parseInt(page ?? '', 10) || 1)}
            />
            <View style={inset}>{version === document.version && <ConfirmBar document={document} />}</View>
          </Column>
        ) : (
          <View style={[inset, { paddingTop }]}>{placeholder()}</View>
        )
      }
    </Screen>
  );
}
