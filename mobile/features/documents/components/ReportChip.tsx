import type { ReportSummary } from '@contract/modules/documents/reading';
import { StatusChip } from '@/components/ui';
import { useT } from '../locales';
import { DueChip } from './DocumentRow';

export function ReportChip({ report: { state, dueOn, confirmed, total } }: { report: ReportSummary }) {
  const t = useT();
  if (state !== 'open') return <StatusChip label={t(`report.${state}`)} />;
  if (total > 0 && confirmed === total)
    return <StatusChip tone="success" icon="checkmark-circle" label={t('allConfirmed')} />;
  return <DueChip dueOn={dueOn} />;
}
