import type { ReactNode } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { promptLimits } from '@contract/kit/prompts';
import { useCommonT } from '@/lib/i18n/locales';
import { Button, Card, FormText, IconButton, Row, Select, Text, TextField } from '../ui';
import type { Choice } from '../ui/Segments';
import { useT } from './locales';
import { useField } from './use-field';

interface Kinds {
  types: Choice<string>[];
  choiceTypes: readonly string[];
  /** Further settings of the prompt at this path of the form. */
  renderExtra?(path: string): ReactNode;
}

function PromptSettings({ path, label, types, choiceTypes, renderExtra }: Kinds & { path: string; label: string }) {
  const t = useT();
  const { control } = useFormContext();
  const type = useField(`${path}.type`, '');
  const options = useField<string[]>(`${path}.options`, []);
  return (
    <>
      <FormText control={control} name={`${path}.label`} label={t('wording')} aria-label={label} />
      <Select label={t('type')} choices={types} {...type} />
      {choiceTypes.includes(type.value) && (
        <TextField
          multiline
          label={t('options')}
          hint={t('onePerLine')}
          error={options.error}
          value={options.value.join('\n')}
          onChangeText={(text) => options.onChange(text.split('\n'))}
        />
      )}
      {renderExtra?.(path)}
    </>
  );
}

interface Props extends Kinds {
  name: string;
  blank: object;
  addLabel: string;
  /** Such as "Question 2". */
  labelOf(number: number): string;
}

/** Builds a survey's questions or a template's fields. */
export function PromptsEditor({ name, blank, addLabel, labelOf, ...kinds }: Props) {
  const t = useT();
  const common = useCommonT();
  const { fields, append, remove, move } = useFieldArray({ name });
  return (
    <>
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <Row gap="none">
            <Text variant="rowTitle" role="heading" aria-level={2} grow>
              {labelOf(index + 1)}
            </Text>
            <IconButton
              icon="arrow-up"
              label={t('moveUp')}
              disabled={index === 0}
              onPress={() => move(index, index - 1)}
            />
            <IconButton
              icon="trash-outline"
              label={common('remove')}
              disabled={fields.length === 1}
              onPress={() => remove(index)}
            />
          </Row>
          <PromptSettings path={`${name}.${index}`} label={labelOf(index + 1)} {...kinds} />
        </Card>
      ))}
      <Button
        kind="tinted"
        icon="add"
        label={addLabel}
        disabled={fields.length >= promptLimits.count}
        onPress={() => append(blank)}
      />
    </>
  );
}
