import { useState } from 'react';
import { historyRoutes, type HistoryEntry } from '@contract/core/history';
import { ListScreen } from '@/components/layout';
import { useGroups } from '@/components/people/AudienceField';
import { Button, Column, ListRow, Row, RowGroup, Segments, Text } from '@/components/ui';
import { useRouteAction, useRouteList } from '@/lib/hooks/use-route';
import { formatDay, formatTime } from '@/lib/i18n/format';
import { useWorkspace } from '@/lib/session/use-workspace';
import { showError, showSuccess } from '@/lib/toast';
import { space } from '@/theme';
import { confirmImpact } from '../hooks/use-module-change';
import { useModules } from '../hooks/use-modules';
import { useT } from '../locales';
import { describeChange, describeEntry } from '../logic/history-wording';

function EntryCard({ entry, onUndo }: { entry: HistoryEntry; onUndo(): void }) {
  const t = useT();
  const groups = useGroups().data ?? [];
  const { what, ...row } = describeEntry(entry);
  return (
    <RowGroup>
      <Column gap="xs" style={{ paddingBottom: entry.canUndo ? 0 : space.sm }}>
        <ListRow {...row} subtitle={what} />
        {entry.changes.map((change) => (
          <Text key={change.field}>{describeChange(change, entry.subject, groups)}</Text>
        ))}
        <Row>
          <Text variant="caption" ink="secondary" grow>
            {entry.actorName ?? t('operator')} · {formatDay(entry.createdAt)}, {formatTime(entry.createdAt)}
          </Text>
          {entry.canUndo && <Button kind="text" icon="arrow-undo-outline" label={t('undo')} onPress={onUndo} />}
        </Row>
      </Column>
    </RowGroup>
  );
}

export function HistoryScreen() {
  const t = useT();
  const workspace = useWorkspace();
  const modules = useModules().data;
  const [kind, setKind] = useState<'all' | 'undoable'>('all');
  const history = useRouteList(historyRoutes.list, { query: { kind } }, { fresh: true });
  const undo = useRouteAction(historyRoutes.undo);

  // Undoing a switch is a switch too, and gets the same question.
  async function undoEntry({ id, action, subject, changes }: HistoryEntry) {
    const module = action === 'module.changed' && modules?.find((candidate) => candidate.id === subject);
    const earlier = Object.fromEntries(changes.map(({ field, before }) => [field, before]));
    if (module && !(await confirmImpact(workspace, module, earlier))) return;
    undo.run({ params: { id } }, () => showSuccess(t('undone')));
  }

  const choices = (['all', 'undoable'] as const).map((value) => ({ value, label: t(`kind.${value}`) }));
  return (
    <ListScreen
      title={t('history')}
      list={history}
      gap="sm"
      header={<Segments choices={choices} value={kind} onChange={setKind} />}
      renderItem={(entry) => <EntryCard entry={entry} onUndo={() => undoEntry(entry).catch(showError)} />}
      empty={{ icon: 'time-outline', title: t('noHistory'), caption: t('noHistoryCaption') }}
    />
  );
}
