import { router } from 'expo-router';
import { idSchema } from '@contract/kit/fields';
import { mayPass } from '@/api/errors';
import { ListRow, RowGroup } from '@/components/ui';
import { useCommonT } from '@/lib/i18n/locales';
import { useDocument } from '../hooks/use-opened-document';
import { useT } from '../locales';
import { sizeAndDate } from './DocumentRow';
import { FileIcon } from './FileIcon';

function ResolvedLink({ id, path }: { id: string; path: string }) {
  const t = useT();
  const common = useCommonT();
  const { data: document, error } = useDocument(id);
  const open = () => router.push(path);
  if (document)
    return (
      <ListRow
        leading={<FileIcon mimeType={document.mimeType} />}
        title={document.name}
        subtitle={sizeAndDate(document)}
        onPress={open}
      />
    );
  if (error && !mayPass(error)) return <ListRow icon="lock-closed-outline" tone="neutral" title={t('notAvailable')} />;
  return (
    <ListRow
      icon="document-outline"
      title={t('document')}
      subtitle={common(error ? 'needsConnection' : 'loading')}
      onPress={open}
    />
  );
}

/** A link in a chat, resolved for each viewer. Those without access learn nothing of the document. */
export function DocumentLink({ path }: { path: string }) {
  const id = idSchema.safeParse(path.split(/[/?#]/)[2]).data;
  return (
    id && (
      <RowGroup>
        <ResolvedLink id={id} path={path} />
      </RowGroup>
    )
  );
}
