import type { ReactNode } from 'react';
import { FormProvider, type FieldValues } from 'react-hook-form';
import { Button, Notice } from '../ui';
import { useT } from './locales';
import type { useOnlineForm } from './use-online-form';

interface Props<Input extends FieldValues, Output extends FieldValues> {
  form: ReturnType<typeof useOnlineForm<Input, Output>>;
  submitLabel: string;
  disabled?: boolean;
  children: ReactNode;
}

/** The fields, and below them why the last try failed, since a field's own error may be out of view. */
export function Form<Input extends FieldValues, Output extends FieldValues>({
  form,
  submitLabel,
  disabled,
  children,
}: Props<Input, Output>) {
  const t = useT();
  const hasErrors = Object.keys(form.formState.errors).length > 0;
  return (
    <FormProvider {...form}>
      {children}
      <Notice tone="danger" text={form.failure ?? (hasErrors ? t('checkFields') : undefined)} />
      <Button label={submitLabel} busy={form.isSubmitting} disabled={disabled} onPress={form.submit} />
    </FormProvider>
  );
}
