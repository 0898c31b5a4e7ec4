import { once } from 'node:events';
import { createServer } from 'node:http';
import { io } from 'socket.io-client';
import { expect, onTestFinished, test } from 'vitest';
import { openRealtime } from './realtime';

test('events arrive whole and in order at each length where a frame’s header changes', async () => {
  const realtime = await openRealtime({}, console);
  const http = createServer();
  realtime.attach(http);
  realtime.io.on('connection', (socket) => socket.join('room'));
  await once(http.listen(0, '127.0.0.1'), 'listening');
  const client = io(`http://127.0.0.1:${http.address().port}`, { transports: ['websocket'], reconnection: false });
  onTestFinished(() => realtime.io.close());
  await new Promise((resolve) => client.once('connect', resolve));

  const received = [];
  client.on('text', (text) => received.push(text));
  const upTo = (length) => Array.from({ length: 24 }, (_, less) => `ü😀${'x'.repeat(length - less)}`);
  const texts = [...upTo(126), ...upTo(65_536)];
  for (const payload of texts) realtime.deliver({ rooms: ['room', 'room'], event: 'text', payload });

  await expect.poll(() => received.at(-1) === texts.at(-1)).toBe(true);
  expect(received).toEqual(texts);
});
