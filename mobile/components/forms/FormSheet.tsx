import type { ReactNode } from 'react';
import { Button, Column, confirmDiscard, Notice, Sheet } from '../ui';

interface Props {
  title: string;
  submitLabel: string;
  form: { submit(): void; isSubmitting: boolean; failure?: string; hasUnsavedChanges: boolean };
  onClose(): void;
  children: ReactNode;
}

/** A form in a sheet, which asks before typed text is lost. */
export function FormSheet({ title, submitLabel, form, onClose, children }: Props) {
  async function leave() {
    if (!form.hasUnsavedChanges || (await confirmDiscard())) onClose();
  }
  const footer = (
    <>
      <Notice tone="danger" text={form.failure} />
      <Button label={submitLabel} busy={form.isSubmitting} onPress={form.submit} />
    </>
  );
  return (
    <Sheet title={title} onClose={leave} footer={footer}>
      <Column gap="lg">{children}</Column>
    </Sheet>
  );
}
