import { useRef, useState } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { mayPass, OfflineError } from '@/api/errors';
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

export interface Attempt {
  /** The same for every try, so that the server stores the record once. */
  clientId: string;
  /** An earlier try may have arrived though its answer did not. The server then keeps that, not what was typed since. */
  mayBeStored: boolean;
}

/** A screen's form that needs a connection. Offline it says so at once and keeps what was typed. */
export function useOnlineForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
  send: (values: Output, attempt: Attempt) => Promise<Outcome>,
  { hasOtherChanges = false } = {},
) {
  const { connection } = useWorkspace();
  const [clientId] = useState(newId);
  const mayBeStored = useRef(false);
  const form = useZodForm(schema, defaultValues, async (values): Promise<void> => {
    if (connection.status.getState() === 'offline') {
      connection.wake();
      throw new OfflineError();
    }
    try {
      finish(await send(values, { clientId, mayBeStored: mayBeStored.current }));
    } catch (error) {
      mayBeStored.current ||= mayPass(error);
      throw error;
    }
  });
  const allowLeaving = useLeaveGuard(form.hasUnsavedChanges || hasOtherChanges);

  function finish({ message, leave = goBack }: Outcome): void {
    allowLeaving();
    showSuccess(message);
    leave();
  }

  return { ...form, finish };
}
