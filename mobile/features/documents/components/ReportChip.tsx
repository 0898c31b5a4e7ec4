import type { ReadingReport, ReportSummary } from '@contract/modules/documents/reading';
import { StatusChip } from '@/components/ui';
import { useT } from '../locales';
import { DueChip } from './DocumentRow';

export function ReportChip({
  report: { state, dueOn, confirmed, total },
}: {
  report: ReportSummary & Partial<ReadingReport>;
}) {
  const t = useT();
  if (state !== 'open') return <StatusChip label={t(`report.${state}`)} />;
  if (total && confirmed === total)
    return <StatusChip tone="success" icon="checkmark-circle" label={t('allConfirmed')} />;
  return <DueChip dueOn={dueOn} />;
}
