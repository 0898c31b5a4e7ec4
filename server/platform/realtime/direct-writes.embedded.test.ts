import { io } from 'socket.io-client';
import { expect, test } from 'vitest';
import { serveBareRealtime } from '@test/bare-realtime';

async function connectOne() {
  const { realtime, url } = await serveBareRealtime();
  realtime.io.on('connection', (socket) => socket.join('room'));
  const client = io(url, { transports: ['websocket'], reconnection: false });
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
