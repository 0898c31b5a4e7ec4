import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import type { z } from 'zod';
import { Refusal } from '@contract/kit/refusal';
import { refusalOfIssue } from '@contract/kit/validation';
import { errorText } from '../i18n/error-text';

/**
 * A form on the contract's own rules. `submit` runs once however often it is tapped. If it fails, what was
 * typed stays, and the cause shows beside its field or else in `failure`.
 */
export function useZodForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
  onSubmit: (values: Output) => Promise<unknown>,
) {
  const isBusy = useRef(false);
  const form = useForm<Input, unknown, Output>({
    defaultValues,
    resolver: zodResolver(schema, { error: (issue: z.core.$ZodRawIssue) => errorText(refusalOfIssue(issue)) }),
  });

  async function send(values: Output): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      const field =
        error instanceof Refusal
          ? Object.keys(error.body.fields ?? {}).find((name) => form.getValues(name as Path<Input>) !== undefined)
          : undefined;
      form.setError((field as Path<Input>) ?? 'root', { message: errorText(error) });
    }
  }

  function submit(): void {
    if (isBusy.current) return;
    isBusy.current = true;
    void form
      .handleSubmit(send)()
      .finally(() => (isBusy.current = false));
  }

  const { errors, isSubmitting, isDirty, isSubmitSuccessful } = form.formState;
  return {
    ...form,
    submit,
    isSubmitting,
    failure: errors.root?.message,
    hasUnsavedChanges: isDirty && !isSubmitting && !isSubmitSuccessful,
  };
}
