import { useState } from 'react';
import type { Message } from '@contract/modules/chat/message';
import { messageRoutes } from '@contract/modules/chat/routes';
import { snippetOf } from '@contract/rules/matcher';
import { DataList } from '@/components/layout';
import { PersonRow } from '@/components/people/PersonRow';
import { EmptyState, MarkedText, SearchPill, Sheet, Text } from '@/components/ui';
import { useDebounced } from '@/lib/hooks/use-debounced';
import { useRouteList } from '@/lib/hooks/use-route';
import { formatWhen } from '@/lib/i18n/format';
import { useCommonT } from '@/lib/i18n/locales';
import { present } from '@/lib/overlays';
import { useT } from '../../locales';

function SearchSheet({ chatId, onClose }: { chatId: string; onClose(hit?: Message): void }) {
  const [t, common] = [useT(), useCommonT()];
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim());
  const hits = useRouteList(
    messageRoutes.search,
    { params: { id: chatId }, query: { q } },
    { enabled: q !== '', keepPrevious: true, fresh: true },
  );
  return (
    <Sheet tall title={t('searchInChat')} onClose={() => onClose()}>
      <SearchPill value={typed} onChange={setTyped} label={t('searchMessages')} autoFocus />
      {q === '' ? (
        <EmptyState icon="search-outline" title={t('searchHint')} />
      ) : (
        <DataList
          list={hits}
          empty={{ icon: 'search-outline', title: t('nothingFound'), caption: common('checkSpelling') }}
          renderItem={(hit) => (
            <PersonRow
              id={hit.senderId!}
              subtitle={<MarkedText text={snippetOf(hit.text ?? '', q)} query={q} />}
              trailing={
                <Text variant="caption" ink="secondary">
                  {formatWhen(hit.createdAt)}
                </Text>
              }
              onPress={() => onClose(hit)}
            />
          )}
        />
      )}
    </Sheet>
  );
}

export const searchInChat = (chatId: string): Promise<Message | undefined> =>
  present<Message>((close) => <SearchSheet chatId={chatId} onClose={close} />);
