import { router } from 'expo-router';
import { useState } from 'react';
import { importLimits, type ImportResult } from '@contract/core/staff-import';
import { Refusal } from '@contract/kit/refusal';
import { goBack, ListScreen, ScrollScreen, useLeaveGuard } from '@/components/layout';
import {
  Button,
  Card,
  EmptyState,
  ListRow,
  Notice,
  ProgressBar,
  RowGroup,
  Section,
  Segments,
  SwitchRow,
  Text,
} from '@/components/ui';
import { errorText } from '@/lib/i18n/error-text';
import { formatNumber } from '@/lib/i18n/format';
import { commonT } from '@/lib/i18n/locales';
import { PreviewRow, ProblemRow, type PreviewItem } from '../components/ImportRows';
import { confirmUnprinted, Letters } from '../components/Letters';
import { useImport } from '../hooks/use-import';
import { t, useT } from '../locales';

type Import = ReturnType<typeof useImport>;

const tabs = ['problems', 'created', 'updated'] as const;
const badRowCount = ({ problems }: ImportResult) => new Set(problems.map(({ row }) => row)).size;

const summaryOf = ({ created, updated, unchanged }: ImportResult) =>
  t('importSummary', {
    created: formatNumber(created.length),
    updated: formatNumber(updated.length),
    unchanged: formatNumber(unchanged),
  });

function Start({ preview, choose }: Import) {
  const t = useT();
  return (
    <ScrollScreen title={t('importList')}>
      {preview.error && <Notice tone="danger" text={`${preview.variables.name}: ${errorText(preview.error)}`} />}
      <EmptyState
        icon="document-text-outline"
        title={t('chooseList')}
        caption={t('chooseListCaption', { max: formatNumber(importLimits.rows) })}
        action={<Button icon="folder-open-outline" label={t('chooseFile')} busy={preview.isPending} onPress={choose} />}
      />
      <Section title={t('columns')}>
        <RowGroup>
          <ListRow title={t('neededColumns')} subtitle={t('neededColumnsHint')} />
          <ListRow title={t('optionalColumns')} subtitle={t('optionalColumnsHint')} />
          <ListRow title={t('importAgain')} subtitle={t('importAgainHint')} />
        </RowGroup>
      </Section>
    </ScrollScreen>
  );
}

function Review({ plan, preview, run, choose }: Import & { plan: ImportResult }) {
  const t = useT();
  const filled = tabs.filter((value) => plan[value].length > 0);
  const [tab, setTab] = useState(filled[0] ?? 'created');
  const [leavesOut, setLeavesOut] = useState(false);
  const badRows = badRowCount(plan);
  const count = plan.created.length + plan.updated.length;
  // Without an answer, the server may have created accounts whose passwords never arrived.
  const isUnknown = run.error && !(run.error instanceof Refusal && run.error.status < 500);

  const header = (
    <>
      {run.error && <Notice tone="danger" text={isUnknown ? t('importUnknown') : errorText(run.error)} />}
      {isUnknown && <Button kind="tinted" label={t('reissue')} onPress={() => router.push('/admin/users/reissue')} />}
      <Card>
        <ListRow icon="document-text-outline" title={preview.variables!.name} subtitle={summaryOf(plan)} />
        {plan.newGroups.length > 0 && <Text>{t('newGroups', { names: plan.newGroups.join(', ') })}</Text>}
        {plan.ignoredColumns.length > 0 && (
          <Text ink="secondary">{t('ignoredColumns', { names: plan.ignoredColumns.join(', ') })}</Text>
        )}
        {badRows > 0 && count > 0 && (
          <SwitchRow
            title={t('leaveOut', { count: badRows })}
            subtitle={t('leaveOutHint')}
            value={leavesOut}
            onChange={setLeavesOut}
          />
        )}
        {count > 0 && (
          <Button
            label={t('importCount', { count })}
            disabled={badRows > 0 && !leavesOut}
            onPress={() => run.mutate()}
          />
        )}
        <Button kind="outline" label={t('chooseOtherFile')} onPress={choose} />
      </Card>
      {filled.length > 0 && (
        <Segments
          choices={filled.map((value) => ({
            value,
            label: `${t(`tab.${value}`)} ${formatNumber(plan[value].length)}`,
          }))}
          value={tab}
          onChange={setTab}
        />
      )}
    </>
  );

  return (
    <ListScreen<PreviewItem>
      title={t('importList')}
      subtitle={t('nothingWritten')}
      header={header}
      list={{ data: plan[tab], error: null, refetch: async () => preview.mutate(preview.variables!) }}
      keyOf={(item) => ('code' in item ? `${item.row} ${item.column} ${item.code}` : `${tab} ${item.row}`)}
      renderItem={(item) => <PreviewRow item={item} />}
      empty={{ icon: 'checkmark-done-outline', tone: 'success', title: t('upToDate'), caption: t('upToDateCaption') }}
    />
  );
}

function Running({ fraction }: Import) {
  const t = useT();
  useLeaveGuard(true, confirmUnprinted);
  return (
    <ScrollScreen title={t('importList')}>
      <Card>
        <Text variant="title">{t('importing', { percent: Math.round(fraction * 100) })}</Text>
        <ProgressBar fraction={fraction} label={t('importList')} />
        <Text ink="secondary">{t('keepOpen')}</Text>
      </Card>
    </ScrollScreen>
  );
}

function Finished({ result }: { result: ImportResult }) {
  const t = useT();
  const interruption = result.problems.find(({ code }) => code === 'import-interrupted');
  const logins = result.created.map(({ user, password }) => ({ user, password: password! }));
  const leftOut = badRowCount(result);
  return (
    <ScrollScreen title={t('importList')}>
      <RowGroup>
        {interruption ? (
          <ProblemRow problem={interruption} />
        ) : (
          <ListRow
            icon="checkmark-circle-outline"
            tone="success"
            title={t('imported')}
            subtitle={summaryOf(result) + (leftOut > 0 ? ` · ${t('leftOut', { count: leftOut })}` : '')}
          />
        )}
      </RowGroup>
      {logins.length > 0 ? <Letters logins={logins} /> : <Button label={commonT('done')} onPress={goBack} />}
    </ScrollScreen>
  );
}

export function ImportScreen() {
  const state = useImport();
  const { preview, run } = state;
  if (run.data) return <Finished result={run.data} />;
  if (run.isPending) return <Running {...state} />;
  return preview.data ? <Review {...state} plan={preview.data} /> : <Start {...state} />;
}
