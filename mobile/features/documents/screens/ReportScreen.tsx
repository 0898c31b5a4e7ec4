import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { stemOf } from '@contract/modules/documents/names';
import { readingRoutes, type Reader, type ReadingReport } from '@contract/modules/documents/reading';
import { ListScreen } from '@/components/layout';
import { Avatar } from '@/components/people/Avatar';
import {
  Button,
  Card,
  ChoiceRow,
  chooseOne,
  Column,
  confirm,
  IconButton,
  ListRow,
  ProgressBar,
  Row,
  RowGroup,
  Section,
  Segments,
  StatusChip,
  Text,
} from '@/components/ui';
import { useRouteAction, useRouteList, useRouteQuery } from '@/lib/hooks/use-route';
import { formatDateTime } from '@/lib/i18n/format';
import { useCommonT } from '@/lib/i18n/locales';
import { useWorkspace } from '@/lib/session/use-workspace';
import { showError, showSuccess } from '@/lib/toast';
import { shareFile } from '@/services/files/share-file';
import { ReportChip } from '../components/ReportChip';
import { useT } from '../locales';

function Summary({ report }: { report: ReadingReport }) {
  const t = useT();
  const remind = useRouteAction(readingRoutes.remind);
  const { id, confirmed, total, state } = report;
  const count = total - confirmed;
  const tally = t('confirmedOf', { confirmed, total });

  async function askToRemind() {
    if (await confirm({ icon: 'notifications-outline', title: t('remindCount', { count }), confirmLabel: t('remind') }))
      remind.run({ params: { id } }, () => showSuccess(t('reminded')));
  }

  return (
    <Card>
      <Column>
        <Text variant="heading">{tally}</Text>
        <ProgressBar fraction={total && confirmed / total} label={tally} />
        <Row gap="xs" wrap>
          <StatusChip label={t('version', { version: report.version })} />
          <ReportChip report={report} />
        </Row>
        {state === 'open' && count > 0 && (
          <Button
            kind="tinted"
            icon="notifications-outline"
            label={t('remindMissing')}
            busy={remind.isPending}
            onPress={askToRemind}
          />
        )}
      </Column>
    </Card>
  );
}

const groupsShown = 4;

interface GroupsProps {
  report: ReadingReport;
  chosenId: string | undefined;
  onChoose(id: string | undefined): void;
}

/** Those furthest behind come first. Choosing one narrows the list of people below. */
function Groups({ report: { id, groups }, chosenId, onChoose }: GroupsProps) {
  const t = useT();
  const { api } = useWorkspace();
  const sorted = [...groups].sort((a, b) => a.confirmed / a.total - b.confirmed / b.total);
  const labelOf = ({ name, confirmed, total }: (typeof groups)[number]) =>
    `${name} · ${confirmed}\u00a0/\u00a0${total}`;

  async function choose(): Promise<void> {
    const all = await api.call(readingRoutes.get, { params: { id }, query: { allGroups: true } });
    const choices = all.groups.map((group) => ({ value: group.id, label: labelOf(group) }));
    onChoose((await chooseOne(t('byGroup'), choices, chosenId)) ?? chosenId);
  }

  return (
    <Section
      title={t('byGroup')}
      action={
        groups.length > groupsShown && (
          <Button kind="text" label={t('allGroups')} onPress={() => choose().catch(showError)} />
        )
      }
    >
      <RowGroup>
        {sorted
          .filter(({ id }, index) => index < groupsShown || id === chosenId)
          .map((group) => (
            <ChoiceRow
              key={group.id}
              title={labelOf(group)}
              checked={group.id === chosenId}
              onPress={() => onChoose(group.id === chosenId ? undefined : group.id)}
            >
              <Column grow aria-hidden>
                <ProgressBar fraction={group.confirmed / group.total} label={group.name} />
              </Column>
            </ChoiceRow>
          ))}
      </RowGroup>
    </Section>
  );
}

function ReaderRow({ reader }: { reader: Reader }) {
  const t = useT();
  const common = useCommonT();
  const { displayName, department, confirmedAt, confirmedVersion: version, hasLeft } = reader;
  const confirmation = version && `${t('version', { version })} · ${formatDateTime(confirmedAt)}`;
  return (
    <ListRow
      leading={<Avatar of={reader} />}
      title={displayName}
      subtitle={
        reader.hasConfirmed
          ? confirmation
          : [department, version && t('readEarlier', { version })].filter(Boolean).join(' · ')
      }
    >
      {hasLeft && <StatusChip label={common('formerColleague')} />}
    </ListRow>
  );
}

export function ReportScreen() {
  const t = useT();
  const { api } = useWorkspace();
  const params = { id: useLocalSearchParams<{ id: string }>().id };
  const [groupId, setGroupId] = useState<string>();
  const query = { allGroups: groupId !== undefined };
  const report = useRouteQuery(readingRoutes.get, { params, query }, { keepPrevious: true }).data;
  const [chosen, setStatus] = useState<'missing' | 'confirmed'>();
  const tally = report?.groups.find(({ id }) => id === groupId) ?? report;
  const missing = tally ? tally.total - tally.confirmed : 0;
  const status = chosen ?? (tally && missing === 0 ? 'confirmed' : 'missing');
  const readers = useRouteList(readingRoutes.readers, { params, query: { status, groupId } });

  async function exportCsv() {
    const { bytes } = await api.download(readingRoutes.export, { params });
    await shareFile({ bytes, name: `${stemOf(report!.name)}.csv`, mimeType: 'text/csv' });
  }

  const header = report && (
    <>
      <Summary report={report} />
      {report.groups.length > 0 && <Groups report={report} chosenId={groupId} onChoose={setGroupId} />}
      <Segments<typeof status>
        value={status}
        onChange={setStatus}
        choices={[
          { value: 'missing', label: `${t('missing')} (${missing})` },
          { value: 'confirmed', label: `${t('confirmed')} (${tally?.confirmed})` },
        ]}
      />
    </>
  );

  return (
    <ListScreen
      title={t('readingReport')}
      subtitle={report?.name}
      actions={
        report && (
          <IconButton
            kind="glass"
            icon="download-outline"
            label={t('exportCsv')}
            onPress={() => exportCsv().catch(showError)}
          />
        )
      }
      header={header}
      list={readers}
      empty={{ icon: 'people-outline', title: t(status === 'missing' ? 'allConfirmed' : 'noneConfirmed') }}
      renderItem={(reader) => <ReaderRow reader={reader} />}
    />
  );
}
