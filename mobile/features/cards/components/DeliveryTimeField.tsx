import dayjs from 'dayjs';
import { useState } from 'react';
import { Column, DateField, Row } from '@/components/ui';
import { useT } from '../locales';

interface Props {
  /** An ISO time; empty while the date or the time is. */
  value: string;
  onChange(value: string): void;
  error?: string;
}

export function DeliveryTimeField({ value, onChange, error }: Props) {
  const t = useT();
  const [parts, setParts] = useState({ date: dayjs(value).format('YYYY-MM-DD'), time: dayjs(value).format('HH:mm') });

  function change(next: typeof parts) {
    setParts(next);
    const moment = dayjs(`${next.date}T${next.time}`);
    onChange(next.date && next.time && moment.isValid() ? moment.toISOString() : '');
  }

  return (
    <Row align="flex-start" gap="lg">
      <Column style={{ flex: 3 }}>
        <DateField
          mode="date"
          label={t('date')}
          error={error}
          value={parts.date}
          onChange={(date) => change({ ...parts, date })}
        />
      </Column>
      <Column style={{ flex: 2 }}>
        <DateField mode="time" label={t('time')} value={parts.time} onChange={(time) => change({ ...parts, time })} />
      </Column>
    </Row>
  );
}
