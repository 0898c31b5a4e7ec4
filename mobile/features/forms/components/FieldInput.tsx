import { useMutation } from '@tanstack/react-query';
import { useFormContext } from 'react-hook-form';
import { Platform } from 'react-native';
import { formLimits } from '@contract/modules/forms/limits';
import type { Field } from '@contract/modules/forms/schemas';
import { photoKeysOf } from '@contract/modules/forms/values';
import { FieldGroup, useField } from '@/components/forms';
import { choosePhotos } from '@/components/media/choose-photos';
import { Button, DateField, FieldRow, FormText, Select } from '@/components/ui';
import { errorText } from '@/lib/i18n/error-text';
import { useCommonT } from '@/lib/i18n/locales';
import { useWorkspace } from '@/lib/session/use-workspace';
import { useT } from '../locales';
import { Photos } from './Photos';

export const photoUpload = ['forms', 'upload'];

// The decimal keypad of iOS has no minus sign.
const signedKeypad =
  Platform.OS === 'ios' ? ({ keyboardType: 'numbers-and-punctuation' } as const) : ({ inputMode: 'decimal' } as const);

interface Props {
  name: string;
  label: string;
}

function PickedInput({ name, label, options }: Props & { options?: string[] }) {
  const field = useField<string>(name, '');
  return options ? (
    <Select label={label} choices={options.map((option) => ({ value: option, label: option }))} {...field} />
  ) : (
    <DateField mode="date" label={label} {...field} />
  );
}

function RangeInput({ name, label }: Props) {
  const t = useT();
  const { value, onChange, error } = useField(name, { start: '', end: '' });
  // The end follows the start, so that its calendar opens in the right month, and one day takes one choice.
  const withSide = (side: 'start' | 'end', date: string) =>
    side === 'start' && date > value.end ? { start: date, end: date } : { ...value, [side]: date };
  return (
    <FieldGroup label={label} error={error}>
      <FieldRow leastWidths={[130, 130]}>
        {(['start', 'end'] as const).map((side) => (
          <DateField
            key={side}
            mode="date"
            label={t(`range.${side}`)}
            value={value[side]}
            onChange={(date) => onChange(withSide(side, date))}
          />
        ))}
      </FieldRow>
    </FieldGroup>
  );
}

function PhotoInput({ name, label, fields }: Props & { fields: Field[] }) {
  const t = useT();
  const common = useCommonT();
  const { media } = useWorkspace();
  const { getValues, watch } = useFormContext();
  const { value, onChange, error } = useField<string[]>(name, []);
  const room = formLimits.attachments - photoKeysOf(fields, watch()).length;
  const upload = useMutation({
    mutationKey: photoUpload,
    async mutationFn() {
      for (const photo of await choosePhotos({ limit: room })) {
        const key = await media.upload(photo);
        onChange([...(getValues(name) ?? []), key]);
      }
    },
  });
  return (
    <FieldGroup
      label={label}
      hint={t('refusal.too-many-attachments', { max: formLimits.attachments })}
      error={upload.error ? errorText(upload.error) : error}
    >
      <Photos keys={value} onRemove={(key) => onChange(value.filter((other) => other !== key))} />
      <Button
        kind="tinted"
        icon="camera-outline"
        label={common('addPhoto')}
        disabled={room <= 0}
        busy={upload.isPending}
        onPress={() => upload.mutate()}
      />
    </FieldGroup>
  );
}

/** `fields` are all of the form's, which share one limit on photos. */
export function FieldInput({ field, fields }: { field: Field; fields: Field[] }) {
  const t = useT();
  const { control } = useFormContext();
  const wording = field.type === 'amount' ? `${field.label} (CHF)` : field.label;
  const input = { name: field.id, label: field.required ? wording : t('optional', { label: wording }) };
  switch (field.type) {
    case 'text':
      return <FormText control={control} {...input} multiline style={{ minHeight: 64 }} />;
    case 'number':
      return <FormText control={control} {...input} {...signedKeypad} />;
    case 'amount':
      return <FormText control={control} {...input} inputMode="decimal" />;
    case 'date':
      return <PickedInput {...input} />;
    case 'choice':
      return <PickedInput {...input} options={field.options} />;
    case 'dateRange':
      return <RangeInput {...input} />;
    case 'photo':
      return <PhotoInput {...input} fields={fields} />;
  }
}
