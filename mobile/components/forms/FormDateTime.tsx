import { useState } from 'react';
import { instantOf, wallClockOf, type WallClock } from '@contract/rules/wall-clock';
import { useMe } from '@/lib/session/use-workspace';
import { DateField, FieldRow } from '../ui';
import { useField } from './use-field';

interface Props {
  name: string;
  dateLabel: string;
  timeLabel: string;
  onChanged?(instant: string): void;
}

/** An instant, entered as the date and the time on the company's clocks. */
export function FormDateTime({ name, dateLabel, timeLabel, onChanged }: Props) {
  const { timeZone } = useMe().company;
  const { value, onChange, error } = useField<string | null>(name, null);
  const [incomplete, setIncomplete] = useState<WallClock>({ date: '', time: '' });
  const wall = value ? wallClockOf(value, timeZone) : incomplete;

  function change(next: WallClock) {
    // A browser reports a year while it is still being typed, such as 0020.
    const instant = /^2\d{3}-/.test(next.date) && next.time ? instantOf(next, timeZone) : null;
    setIncomplete(next);
    if (instant) onChanged?.(instant);
    onChange(instant);
  }

  return (
    <FieldRow leastWidths={[150, 100]}>
      <DateField
        mode="date"
        label={dateLabel}
        error={error}
        value={wall.date}
        onChange={(date) => change({ ...wall, date })}
      />

      <DateField mode="time" label={timeLabel} value={wall.time} onChange={(time) => change({ ...wall, time })} />
    </FieldRow>
  );
}
