import { router } from 'expo-router';
import { submissionRoutes, type SubmissionQuery } from '@contract/modules/forms/routes';
import type { Submission } from '@contract/modules/forms/schemas';
import { DataList } from '@/components/layout';
import type { DataListProps } from '@/components/layout/DataList';
import { Avatar } from '@/components/people/Avatar';
import { ListRow, RowGroup, StatusChip, Text } from '@/components/ui';
import { useRouteList } from '@/lib/hooks/use-route';
import { formatDay } from '@/lib/i18n/format';
import { usePerson } from '@/lib/session/use-workspace';
import { useT } from '../locales';
import { formatValue } from '../logic/format-value';

const statusTones = { submitted: 'gold', approved: 'success', rejected: 'danger' } as const;

export function SubmissionStatus({ status }: Pick<Submission, 'status'>) {
  return <StatusChip tone={statusTones[status]} label={useT()(`status.${status}`)} />;
}

function SubmissionRow({ submission, isOwn }: { submission: Submission; isOwn: boolean }) {
  const { id, title, fields, values, status, userId, createdAt } = submission;
  const submitter = usePerson(isOwn ? null : userId);
  const gist = fields
    .filter((field) => field.type !== 'photo' && field.id in values)
    .slice(0, 2)
    .map((field) => (field.type === 'number' ? `${field.label}: ` : '') + formatValue(field, values[field.id]));
  return (
    <RowGroup>
      <ListRow
        icon="clipboard-outline"
        tone="success"
        leading={isOwn ? undefined : <Avatar of={submitter} />}
        title={isOwn ? title : `${submitter?.displayName ?? '…'}: ${title}`}
        subtitle={gist.join(' · ')}
        onPress={() => router.push(`/forms/submissions/${id}`)}
      >
        <SubmissionStatus status={status} />
        <Text variant="caption" ink="secondary">
          {formatDay(createdAt)}
        </Text>
      </ListRow>
    </RowGroup>
  );
}

export function SubmissionList({
  box,
  ...frame
}: Pick<SubmissionQuery, 'box'> & Pick<DataListProps<Submission>, 'header' | 'padding'>) {
  const t = useT();
  return (
    <DataList
      {...frame}
      list={useRouteList(submissionRoutes.list, { query: { box } })}
      gap="sm"
      empty={{ icon: 'file-tray-outline', tone: 'success', title: t(`none.${box}`), caption: t(`noneHint.${box}`) }}
      renderItem={(submission) => <SubmissionRow submission={submission} isOwn={box === 'mine'} />}
    />
  );
}
