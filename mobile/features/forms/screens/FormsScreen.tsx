import { router } from 'expo-router';
import { useState } from 'react';
import { Screen } from '@/components/layout';
import { CountBadge, ListRow, RowGroup, Segments } from '@/components/ui';
import { useModuleTitle } from '@/lib/parts/use-parts';
import { useMe } from '@/lib/session/use-workspace';
import { SubmissionList } from '../components/SubmissionList';
import { TemplateList } from '../components/TemplateList';
import { useWaiting } from '../components/WaitingTile';
import { useT } from '../locales';

export function FormsScreen() {
  const t = useT();
  const { isApprover } = useMe().user;
  const waiting = useWaiting();
  const [tab, setTab] = useState('templates');
  const choices = [
    { value: 'templates', label: t('forms') },
    { value: 'mine', label: t('mySubmissions') },
  ];
  const header = (
    <>
      {isApprover && (
        <RowGroup>
          <ListRow
            icon="checkmark-done-outline"
            title={t('approvals')}
            subtitle={t(waiting > 0 ? 'waiting' : 'none.pending')}
            trailing={waiting > 0 ? <CountBadge count={waiting} /> : undefined}
            onPress={() => router.push('/forms/approvals')}
          />
        </RowGroup>
      )}
      <Segments choices={choices} value={tab} onChange={setTab} />
    </>
  );
  return (
    <Screen title={useModuleTitle('forms')}>
      {(padding) =>
        tab === 'mine' ? (
          <SubmissionList box="mine" header={header} padding={padding} />
        ) : (
          <TemplateList header={header} padding={padding} />
        )
      }
    </Screen>
  );
}
