import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { AudienceField } from '@/components/people/AudienceField';
import { Column, Notice } from '@/components/ui';
import { useCommonT } from '@/lib/i18n/locales';
import { useT } from '../locales';

/** The form's `targetGroupIds`, which can only narrow the audience of the folder around it. */
export function FormAudience<Values extends FieldValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  const t = useT();
  const { field, fieldState } = useController({ control, name: 'targetGroupIds' as Path<Values> });
  return (
    <Column gap="sm">
      <AudienceField
        label={useCommonT()('audience')}
        emptyLabel={t('sameAsFolder')}
        hint={t('audienceHint')}
        value={field.value}
        onChange={field.onChange}
      />
      <Notice tone="danger" text={fieldState.error?.message} />
    </Column>
  );
}
