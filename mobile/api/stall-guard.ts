import type { AxiosProgressEvent } from 'axios';
import { OfflineError } from './errors';

export interface Transfer {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?(fraction: number): void;
}

/** A transfer may take as long as a slow network needs. It counts as offline once nothing has moved for `stallMs`. */
export async function untilStalled<Result>(
  stallMs: number,
  { signal, onProgress }: Transfer,
  run: (signal: AbortSignal, report: (event: AxiosProgressEvent) => void) => Promise<Result>,
): Promise<Result> {
  const transfer = new AbortController();
  const abort = () => transfer.abort();
  if (signal?.aborted) abort();
  signal?.addEventListener('abort', abort);
  let timer = setTimeout(abort, stallMs);

  try {
    return await run(transfer.signal, ({ progress }) => {
      clearTimeout(timer);
      timer = setTimeout(abort, stallMs);
      onProgress?.(progress ?? 0);
    });
  } catch (error) {
    throw transfer.signal.aborted && !signal?.aborted ? new OfflineError() : error;
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}
