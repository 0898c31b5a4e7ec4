import type { FieldChange } from '@contract/core/history';
import type { ImportProblem, ImportResult } from '@contract/core/staff-import';
import { Column, ListRow, StatusChip, Text } from '@/components/ui';
import { refusalText } from '@/lib/i18n/error-text';
import { formatPhone } from '@/lib/i18n/format';
import { useT } from '../locales';

export function ProblemRow({ problem }: { problem: ImportProblem }) {
  const t = useT();
  const { row, column, value } = problem;
  const cell = [column, value].filter(Boolean).join(': ');
  return (
    <ListRow
      icon="alert-circle-outline"
      tone="warning"
      title={[t('row', { row }), cell].filter(Boolean).join(' · ')}
      subtitle={refusalText(problem)}
    />
  );
}

function CreatedRow({ user, groups }: ImportResult['created'][number]) {
  const { displayName, username, role, department, location, workPhone, language } = user;
  const details = [username, role, department, location, formatPhone(workPhone ?? ''), language.toUpperCase()];
  return (
    <ListRow
      icon="person-add-outline"
      tone="success"
      title={displayName}
      subtitle={details.filter(Boolean).join(' · ')}
    >
      {groups.length > 0 && groups.map((name) => <StatusChip key={name} label={name} />)}
    </ListRow>
  );
}

const shown = (value: FieldChange['after']) => [value].flat().join(', ') || '–';

function UpdatedRow({ user, changes }: ImportResult['updated'][number]) {
  const t = useT();
  return (
    <ListRow icon="create-outline" title={user.displayName} subtitle={user.username}>
      <Column gap="none" grow>
        {changes.map(({ field, before, after }) => (
          <Text key={field}>
            {t(`field.${field as 'groups'}`)}: {shown(before)} → {shown(after)}
          </Text>
        ))}
        {user.status === 'deactivated' && <Text ink="warning">{t('staysDeactivated')}</Text>}
      </Column>
    </ListRow>
  );
}

export type PreviewItem = ImportResult['problems' | 'created' | 'updated'][number];

export function PreviewRow({ item }: { item: PreviewItem }) {
  if ('code' in item) return <ProblemRow problem={item} />;
  return 'changes' in item ? <UpdatedRow {...item} /> : <CreatedRow {...item} />;
}
