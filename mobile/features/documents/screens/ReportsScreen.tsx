import { readingRoutes } from '@contract/modules/documents/reading';
import { ListScreen } from '@/components/layout';
import { ListRow, RowGroup } from '@/components/ui';
import { useRouteList } from '@/lib/hooks/use-route';
import { useWorkspace } from '@/lib/session/use-workspace';
import { FileIcon } from '../components/FileIcon';
import { ReportChip } from '../components/ReportChip';
import { useT } from '../locales';
import { openScreen } from '../navigation';

export function ReportsScreen() {
  const t = useT();
  const workspace = useWorkspace();
  return (
    <ListScreen
      title={t('readingReports')}
      list={useRouteList(readingRoutes.list, { query: { limit: 20 } })}
      gap="sm"
      empty={{ icon: 'checkmark-done-outline', title: t('noReports'), caption: t('noReportsHint') }}
      renderItem={(report) => (
        <RowGroup>
          <ListRow
            leading={<FileIcon mimeType={report.mimeType} />}
            title={report.name}
            subtitle={t('confirmedOf', { confirmed: report.confirmed, total: report.total })}
            onPress={() => openScreen(workspace, `/reports/${report.id}`)}
          >
            <ReportChip report={report} />
          </ListRow>
        </RowGroup>
      )}
    />
  );
}
