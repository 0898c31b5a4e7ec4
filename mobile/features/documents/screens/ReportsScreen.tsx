import { readingRoutes, type ReportSummary } from '@contract/modules/documents/reading';
import { ListScreen } from '@/components/layout';
import { ListRow, RowGroup } from '@/components/ui';
import { useRouteList, useRouteQuery } from '@/lib/hooks/use-route';
import { useWorkspace } from '@/lib/session/use-workspace';
import { FileIcon } from '../components/FileIcon';
import { ReportChip } from '../components/ReportChip';
import { useT } from '../locales';
import { openScreen } from '../navigation';

function ReportRow({ summary }: { summary: ReportSummary }) {
  const t = useT();
  const workspace = useWorkspace();
  const { id, name, mimeType } = summary;
  // Counting goes through all staff, so it is asked for only by the rows in view.
  const report = useRouteQuery(readingRoutes.get, { params: { id } }).data;
  return (
    <RowGroup>
      <ListRow
        leading={<FileIcon mimeType={mimeType} />}
        title={name}
        subtitle={report ? t('confirmedOf', { confirmed: report.confirmed, total: report.total }) : '…'}
        onPress={() => openScreen(workspace, `/reports/${id}`)}
      >
        <ReportChip report={report ?? summary} />
      </ListRow>
    </RowGroup>
  );
}

export function ReportsScreen() {
  const t = useT();
  return (
    <ListScreen
      title={t('readingReports')}
      list={useRouteList(readingRoutes.list, {})}
      gap="sm"
      empty={{ icon: 'checkmark-done-outline', title: t('noReports'), caption: t('noReportsHint') }}
      renderItem={(summary) => <ReportRow summary={summary} />}
    />
  );
}
