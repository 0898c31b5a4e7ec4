import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState } from 'react';
import { Platform } from 'react-native';
import { currentLocale, formatDate, formatTime } from '@/lib/i18n/format';
import { useCommonT } from '@/lib/i18n/locales';
import { useTheme } from '@/theme';
import { Button } from './Button';
import type { FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';
import { Sheet } from './Sheet';

export interface DateFieldProps extends FieldProps {
  mode: 'date' | 'time';
  /** `2027-01-31` or `14:30`, as on the wall; empty while unset. */
  value: string;
  onChange(value: string): void;
}

export function DateField({ mode, value, onChange, ...frame }: DateFieldProps) {
  const t = useCommonT();
  const { scheme } = useTheme();
  const [draft, setDraft] = useState<Date>();
  const isDate = mode === 'date';
  const current = (value ? dayjs(isDate ? value : `2000-01-01T${value}`) : dayjs()).toDate();

  function commit(date: Date) {
    setDraft(undefined);
    onChange(dayjs(date).format(isDate ? 'YYYY-MM-DD' : 'HH:mm'));
  }

  // Android has a dialog of its own; iOS's picker is a view that needs a sheet.
  function open() {
    if (Platform.OS !== 'android') return setDraft(current);
    DateTimePickerAndroid.open({
      mode,
      value: current,
      is24Hour: true,
      onChange: ({ type }, date) => type === 'set' && date && commit(date),
    });
  }

  return (
    <>
      <PickerField
        {...frame}
        value={value && (isDate ? formatDate : formatTime)(current)}
        placeholder={t('choose')}
        icon={isDate ? 'calendar-outline' : 'time-outline'}
        onPress={open}
      />
      {draft && (
        <Sheet
          title={frame.label}
          onClose={() => setDraft(undefined)}
          footer={<Button label={t('done')} onPress={() => commit(draft)} />}
        >
          <DateTimePicker
            mode={mode}
            value={draft}
            display={isDate ? 'inline' : 'spinner'}
            locale={currentLocale()}
            themeVariant={scheme}
            onChange={(_, date) => setDraft(date)}
            style={{ alignSelf: 'center' }}
          />
        </Sheet>
      )}
    </>
  );
}
