import dayjs from 'dayjs';
import { binRoutes, type BinItem } from '@contract/modules/documents/folders';
import { documentLimits } from '@contract/modules/documents/limits';
import { ListScreen } from '@/components/layout';
import { confirm, IconTile, ListRow, RowGroup, showActions } from '@/components/ui';
import { useRouteAction, useRouteList } from '@/lib/hooks/use-route';
import { formatDate } from '@/lib/i18n/format';
import { useMe } from '@/lib/session/use-workspace';
import { showSuccess } from '@/lib/toast';
import { FileIcon } from '../components/FileIcon';
import { useT } from '../locales';

export function BinScreen() {
  const t = useT();
  const { isAdmin } = useMe().user;
  const list = useRouteList(binRoutes.list, {});
  const restore = useRouteAction(binRoutes.restore);
  const purge = useRouteAction(binRoutes.purge);

  async function askToPurge({ id, name }: BinItem) {
    const question = { title: t('deleteItem', { name }), message: t('purgeMessage'), confirmLabel: t('purge') };
    if (await confirm({ ...question, icon: 'trash-outline', danger: true })) purge.run({ params: { id } });
  }

  const offerActions = (item: BinItem) =>
    showActions(item.name, [
      {
        icon: 'arrow-undo-outline',
        label: t('restore'),
        onPress: () => restore.run({ params: { id: item.id } }, () => showSuccess(t('restored'))),
      },
      isAdmin && { icon: 'trash-outline', label: t('purge'), danger: true, onPress: () => askToPurge(item) },
    ]);

  return (
    <ListScreen
      title={t('bin')}
      list={list}
      gap="sm"
      empty={{
        icon: 'trash-bin-outline',
        title: t('binEmpty'),
        caption: t('binHint', { days: documentLimits.binDays }),
      }}
      renderItem={(item) => (
        <RowGroup>
          <ListRow
            leading={
              item.kind === 'folder' ? <IconTile icon="folder" tone="gold" /> : <FileIcon mimeType={item.mimeType} />
            }
            title={item.name}
            subtitle={[
              item.folderPath.slice(1).replaceAll('/', ' › '),
              t('keptUntil', { date: formatDate(dayjs(item.binnedAt).add(documentLimits.binDays, 'day')) }),
            ]
              .filter(Boolean)
              .join(' · ')}
            onPress={() => offerActions(item)}
          />
        </RowGroup>
      )}
    />
  );
}
