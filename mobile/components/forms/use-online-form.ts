import { useState } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { OfflineError } from '@/api/errors';
import { useZodForm } from '@/lib/hooks/use-zod-form';
import { useWorkspace } from '@/lib/session/use-workspace';
import { showSuccess } from '@/lib/toast';
import { newId } from '@/services/new-id';
import { goBack, useLeaveGuard } from '../layout';

/** What to say once the work is done, and where to go if not back. */
interface Outcome {
  message: string;
  leave?(): void;
}

/**
 * A screen's form that needs a connection. Offline it says so at once and keeps what was typed. Every try
 * carries the same `clientId`, so the server stores it once.
 */
export function useOnlineForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
  send: (values: Output, clientId: string) => Promise<Outcome>,
) {
  const { connection } = useWorkspace();
  const [clientId] = useState(newId);
  const form = useZodForm(schema, defaultValues, async (values): Promise<void> => {
    if (connection.status.getState() === 'offline') {
      connection.wake();
      throw new OfflineError();
    }
    finish(await send(values, clientId));
  });
  const allowLeaving = useLeaveGuard(form.hasUnsavedChanges);

  function finish({ message, leave = goBack }: Outcome): void {
    allowLeaving();
    showSuccess(message);
    leave();
  }

  return { ...form, finish };
}
