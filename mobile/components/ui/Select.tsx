import { useCommonT } from '@/lib/i18n/locales';
import { present } from '@/lib/overlays';
import { ChoiceRow } from './ChoiceRow';
import type { FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';
import type { Choice, ChoiceProps } from './Segments';
import { Sheet } from './Sheet';

/** Asks for one of several values in a sheet. */
export function chooseOne<Value extends string>(
  title: string,
  choices: Choice<Value>[],
  current?: Value,
): Promise<Value | undefined> {
  return present<Value>((close) => (
    <Sheet title={title} onClose={() => close()}>
      {choices.map(({ value, label }) => (
        <ChoiceRow key={value} single title={label} checked={value === current} onPress={() => close(value)} />
      ))}
    </Sheet>
  ));
}

export function Select<Value extends string>({ choices, value, onChange, ...frame }: FieldProps & ChoiceProps<Value>) {
  const t = useCommonT();
  async function choose() {
    const chosen = await chooseOne(frame.label, choices, value);
    if (chosen !== undefined) onChange(chosen);
  }
  return (
    <PickerField
      {...frame}
      value={choices.find((choice) => choice.value === value)?.label}
      placeholder={t('choose')}
      onPress={choose}
    />
  );
}
