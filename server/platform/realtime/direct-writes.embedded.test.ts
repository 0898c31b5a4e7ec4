import { once } from 'node:events';
import { createServer } from 'node:http';
import { io } from 'socket.io-client';
import { expect, onTestFinished, test } from 'vitest';
import { openRealtime } from './realtime';

async function connectOne() {
  const realtime = await openRealtime({}, console);
  const http = createServer();
  realtime.attach(http);
  realtime.io.on('connection', (socket) => socket.join('room'));
  await once(http.listen(0, '127.0.0.1'), 'listening');
  const client = io(`http://127.0.0.1:${http.address().port}`, { transports: ['websocket'], reconnection: false });
  onTestFinished(() => realtime.io.close());
  await new Promise((resolve) => client.once('connect', resolve));
  return { realtime, client };
}

test('events arrive whole and in order at each length where a frame’s header changes', async () => {
  const { realtime, client } = await connectOne();
  const received = [];
  client.on('text', (text) => received.push(text));
  const upTo = (length) => Array.from({ length: 24 }, (_, less) => `ü😀${'x'.repeat(length - less)}`);
  const texts = [...upTo(126), ...upTo(65_536)];
  for (const payload of texts) realtime.deliver({ rooms: ['room', 'room'], event: 'text', payload });

  await expect.poll(() => received.at(-1) === texts.at(-1)).toBe(true);
  expect(received).toEqual(texts);
});

test('a socket that falls far behind is closed', async () => {
  const { realtime } = await connectOne();
  // The client shares this thread, so it reads nothing meanwhile.
  for (let sent = 0; sent < 64; sent++)
    realtime.deliver({ rooms: ['room'], event: 'text', payload: 'x'.repeat(2 ** 20) });
  await expect.poll(() => realtime.socketsIn('room').length).toBe(0);
});
