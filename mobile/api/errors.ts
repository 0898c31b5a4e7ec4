import { Refusal } from '@contract/kit/refusal';

/** The server gave no answer. */
export class OfflineError extends Error {
  constructor() {
    super('You are offline');
  }
}

/** Whether trying the same thing later can succeed. A 401 counts: the same person may sign in again. */
export function mayPass(error: unknown): boolean {
  return (
    error instanceof OfflineError ||
    (error instanceof Refusal && (error.status >= 500 || [401, 408, 429].includes(error.status)))
  );
}

export const isRefusal = (error: unknown, code: string): error is Refusal =>
  error instanceof Refusal && error.code === code;
