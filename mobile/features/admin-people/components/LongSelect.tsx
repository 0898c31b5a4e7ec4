import { LongChoiceSheet } from '@/components/forms';
import { PickerField } from '@/components/ui';
import type { Choice } from '@/components/ui/Segments';
import { commonT } from '@/lib/i18n/locales';
import { present } from '@/lib/overlays';
import { t } from '../locales';

interface Props {
  label: string;
  choices: Choice<string>[];
  value: string;
  hint: string;
  onChange(value: string): void;
}

/** A `Select` among hundreds. */
export function LongSelect({ choices, value, onChange, ...frame }: Props) {
  async function choose() {
    const list = { data: choices, error: null, refetch: async () => {} };
    const chosen = await present<string>((close) => (
      <LongChoiceSheet title={frame.label} choices={list} current={value} noMatch={t('noMatch')} onClose={close} />
    ));
    if (chosen) onChange(chosen);
  }
  const text = choices.find((choice) => choice.value === value)?.label;
  return <PickerField {...frame} value={text ?? value} placeholder={commonT('choose')} onPress={choose} />;
}
