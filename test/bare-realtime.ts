import { once } from 'node:events';
import { createServer } from 'node:http';
import { onTestFinished } from 'vitest';
import { openRealtime } from '@server/platform/realtime/realtime';

/** The socket layer alone, without accounts or a database. */
export async function serveBareRealtime() {
  const realtime = await openRealtime({}, console);
  const http = createServer();
  realtime.attach(http);
  await once(http.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => realtime.io.close());
  return { realtime, url: `ws://127.0.0.1:${http.address().port}` };
}
