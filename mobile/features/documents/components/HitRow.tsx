import type { SearchHit } from '@contract/core/search';
import { ListRow, MarkedText, RowGroup, StatusChip } from '@/components/ui';
import { useWorkspace } from '@/lib/session/use-workspace';
import { useT } from '../locales';
import { openScreen, pathOfHit } from '../navigation';
import { FileIcon } from './FileIcon';

export function HitRow({ hit, query }: { hit: SearchHit; query: string }) {
  const t = useT();
  const workspace = useWorkspace();
  const { mimeType, page } = hit.place ?? {};
  return (
    <RowGroup>
      <ListRow
        leading={<FileIcon mimeType={String(mimeType)} />}
        title={<MarkedText text={hit.title} query={query} />}
        subtitle={hit.snippet !== '/' && <MarkedText text={hit.snippet} query={query} />}
        onPress={() => openScreen(workspace, pathOfHit(hit))}
      >
        {page && <StatusChip label={t('page', { page })} />}
      </ListRow>
    </RowGroup>
  );
}
