import { cardAdminRoutes } from '@contract/modules/cards/routes';
import type { CardReport } from '@contract/modules/cards/schemas';
import { ListScreen } from '@/components/layout';
import { Button, Card, Column, confirm, Notice, Row, Text } from '@/components/ui';
import { useRouteAction, useRouteList } from '@/lib/hooks/use-route';
import { formatDateTime } from '@/lib/i18n/format';
import { useCommonT } from '@/lib/i18n/locales';
import { DesignSwatch } from '../components/DesignSwatch';
import { NoteList } from '../components/NoteList';
import { useT } from '../locales';

function Report({ report }: { report: CardReport }) {
  const t = useT();
  const commonT = useCommonT();
  const close = useRouteAction(cardAdminRoutes.closeReport);
  const params = { id: report.id };

  async function askToRemove() {
    const question = { title: t('removeCard'), message: t('removeReportedQuestion'), confirmLabel: commonT('remove') };
    if (await confirm({ ...question, icon: 'trash-outline', danger: true }))
      close.run({ params, body: { removeCard: true } });
  }

  return (
    <Card>
      <Row>
        <DesignSwatch look={report} width={64} />
        <Text variant="button" grow>
          {t('reportedBy', { name: report.to.displayName, time: formatDateTime(report.reportedAt) })}
        </Text>
      </Row>
      <Notice tone="warning" icon="flag-outline" text={report.reason} />
      <NoteList notes={[{ person: report.from, note: report.message }, ...report.signatures]} />
      <Column gap="sm">
        <Button kind="danger" label={t('removeCard')} onPress={askToRemove} />
        <Button
          kind="outline"
          label={t('dismissReport')}
          onPress={() => close.run({ params, body: { removeCard: false } })}
        />
      </Column>
    </Card>
  );
}

export function ReportsScreen() {
  const t = useT();
  return (
    <ListScreen
      title={t('reports')}
      list={useRouteList(cardAdminRoutes.reports, {})}
      gap="lg"
      empty={{ icon: 'shield-checkmark-outline', tone: 'success', title: t('noReports'), caption: t('noReportsHint') }}
      renderItem={(report) => <Report report={report} />}
    />
  );
}
