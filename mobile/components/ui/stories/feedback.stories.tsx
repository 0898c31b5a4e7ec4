import { OfflineError } from '@/api/errors';
import { showSuccess } from '@/lib/toast';
import { Button, confirmDiscard, EmptyState, ErrorState, Notice, ProgressBar, showActions, Skeleton } from '..';

export default { title: 'Feedback' };

export const States = () => (
  <>
    <Skeleton rows={2} />
    <EmptyState icon="newspaper-outline" title="No news yet" caption="Posts from your company will appear here." />
    <ErrorState error={new OfflineError()} onRetry={() => {}} />
    <Notice tone="danger" text="Resource already booked 10:00–11:00" />
    <ProgressBar label="Upload" fraction={0.6} />
  </>
);

export const Overlays = () => (
  <>
    <Button kind="tinted" label="Dialog" onPress={confirmDiscard} />
    <Button
      kind="tinted"
      label="Sheet"
      onPress={() =>
        showActions('Message', [{ icon: 'copy-outline', label: 'Copy', onPress: () => showSuccess('Copied') }])
      }
    />
  </>
);
