import { useState } from 'react';
import { Screen } from '@/components/layout';
import { Segments } from '@/components/ui';
import { SubmissionList } from '../components/SubmissionList';
import { useT } from '../locales';

export function ApprovalsScreen() {
  const t = useT();
  const [box, setBox] = useState<'pending' | 'decided'>('pending');
  const choices = (['pending', 'decided'] as const).map((value) => ({ value, label: t(`box.${value}`) }));
  return (
    <Screen title={t('approvals')}>
      {(padding) => (
        <SubmissionList
          box={box}
          padding={padding}
          header={<Segments choices={choices} value={box} onChange={(value) => setBox(value)} />}
        />
      )}
    </Screen>
  );
}
