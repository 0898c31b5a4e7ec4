import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { OfflineError } from './errors';
import { untilStalled } from './stall-guard';

beforeEach(() => void vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] }));
afterEach(() => void vi.useRealTimers());

function startTransfer(options) {
  const transfer = {};
  const run = (signal, report) =>
    new Promise((_, reject) => {
      transfer.report = report;
      signal.addEventListener('abort', () => reject('cancelled'));
    });
  untilStalled(1_000, options, run).catch((error) => (transfer.error = error));
  return transfer;
}

test('a slow transfer goes on, and one that stands still counts as offline', async () => {
  const transfer = startTransfer({});
  for (let step = 1; step <= 10; step++) {
    await vi.advanceTimersByTimeAsync(900);
    transfer.report({ progress: step / 20 });
  }
  expect(transfer.error).toBeUndefined();

  await vi.advanceTimersByTimeAsync(1_000);
  expect(transfer.error).toBeInstanceOf(OfflineError);
});

test('a cancelled transfer does not count as offline', async () => {
  const cancelling = new AbortController();
  const transfer = startTransfer({ signal: cancelling.signal });
  cancelling.abort();
  await vi.advanceTimersByTimeAsync(0);
  expect(transfer.error).toBe('cancelled');
});
