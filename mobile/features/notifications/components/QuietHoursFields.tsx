import { useState } from 'react';
import { quietHoursSchema, type QuietHours } from '@contract/core/notifications';
import { Column, DateField, FieldRow } from '@/components/ui';
import { space } from '@/theme';
import { useT } from '../locales';

/** Saves each change that makes sense, and keeps one that does not on screen with its reason. */
export function QuietHoursFields({
  saved,
  onChange,
}: {
  saved: QuietHours;
  onChange(hours: QuietHours): Promise<void>;
}) {
  const t = useT();
  const [typed, setTyped] = useState<QuietHours>();
  const hours = typed ?? saved;

  function change(next: QuietHours) {
    setTyped(next);
    if (quietHoursSchema.safeParse(next).success)
      void onChange(next).finally(() => setTyped((latest) => (latest === next ? undefined : latest)));
  }

  return (
    <Column style={{ paddingVertical: space.md }}>
      <FieldRow leastWidths={[100, 100]}>
        <DateField mode="time" label={t('from')} value={hours.from} onChange={(from) => change({ ...hours, from })} />

        <DateField
          mode="time"
          label={t('until')}
          value={hours.until}
          error={hours.from === hours.until ? t('refusal.quiet-hours-empty') : undefined}
          onChange={(until) => change({ ...hours, until })}
        />
      </FieldRow>
    </Column>
  );
}
