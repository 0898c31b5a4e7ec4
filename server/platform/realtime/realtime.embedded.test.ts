import { once } from 'node:events';
import { createServer } from 'node:http';
import { io } from 'socket.io-client';
import { expect, onTestFinished, test } from 'vitest';
import { openRealtime } from './realtime';

/** The socket layer alone, without accounts or a database, and one client in `room`. */
async function connectOne() {
  const realtime = await openRealtime({}, console);
  const http = createServer();
  realtime.attach(http);
  realtime.io.on('connection', (socket) => socket.join('room'));
  await once(http.listen(0, '127.0.0.1'), 'listening');
  const client = io(`ws://127.0.0.1:${http.address().port}`, { transports: ['websocket'], reconnection: false });
  await new Promise((resolve) => client.once('connect', resolve));
  const webSocket = client.io.engine.transport.ws;
  onTestFinished(() => {
    webSocket.terminate();
    return realtime.io.close();
  });
  return { realtime, client, webSocket };
}

test('an event reaches the named rooms once, and no one else', async () => {
  const { realtime, client } = await connectOne();
  const received = [];
  client.on('text', (text) => received.push(text));
  const deliver = (payload, rooms, exceptSocketId?) =>
    realtime.deliver({ rooms, event: 'text', payload, exceptSocketId });

  deliver('twice named', ['room', 'room']);
  deliver('no room', []);
  deliver('another room', ['other']);
  deliver('excepted', ['room'], client.id);
  deliver('last', ['room']);
  await expect.poll(() => received).toEqual(['twice named', 'last']);
});

test('a socket that does not read is closed', async () => {
  const { realtime, webSocket } = await connectOne();
  webSocket.pause();
  function countAfterMore() {
    realtime.deliver({ rooms: ['room'], event: 'text', payload: 'x'.repeat(2 ** 20) });
    return realtime.socketsIn('room').length;
  }
  await expect.poll(countAfterMore).toBe(0);
});
