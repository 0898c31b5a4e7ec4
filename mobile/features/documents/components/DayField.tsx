import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { Column, DateField, IconButton, Row } from '@/components/ui';
import { useT } from '../locales';

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  label: string;
  hint?: string;
}

/** A day that may be left out, which the form holds as `null`. */
export function DayField<Values extends FieldValues, Output>({ control, name, ...frame }: Props<Values, Output>) {
  const t = useT();
  const { field, fieldState } = useController({ control, name });
  return (
    <Row gap="xs">
      <Column grow>
        <DateField
          {...frame}
          mode="date"
          value={field.value ?? ''}
          onChange={(day) => field.onChange(day || null)}
          error={fieldState.error?.message}
        />
      </Column>
      {Boolean(field.value) && (
        <IconButton
          icon="close-circle"
          ink="secondary"
          label={t('clearDay', { label: frame.label })}
          onPress={() => field.onChange(null)}
        />
      )}
    </Row>
  );
}
