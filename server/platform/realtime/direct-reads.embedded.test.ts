import { once } from 'node:events';
import { expect, test } from 'vitest';
import WebSocket from 'ws';
import { serveBareRealtime } from '@test/bare-realtime';
import { answerEvents } from './direct-reads';

/** A server that echoes each event, and a client that writes frames. */
async function connectToEcho() {
  const { realtime, url } = await serveBareRealtime();
  const [heard, frames] = [[], []];
  realtime.io.on('connection', (socket) =>
    answerEvents(socket, async (name, payload) => {
      heard.push(name);
      if (name === 'revoke') socket.disconnect(true);
      return Buffer.isBuffer(payload) ? 'bytes' : payload;
    }),
  );

  const client = new WebSocket(`${url}/socket.io/?EIO=4&transport=websocket`);
  client.on('message', (frame) => frames.push(frame.toString()));
  await once(client, 'open');
  const send = (...all) => all.forEach((frame) => client.send(frame));
  const signIn = () => Promise.all([once(realtime.io, 'connection'), send('40')]);
  await signIn();
  return { realtime, client, send, signIn, heard, answers: () => frames.filter((frame) => frame.startsWith('43')) };
}

test('each event is handled once and in order, and only one with a number is answered', async () => {
  const { send, heard, answers } = await connectToEcho();
  send('420["a","ü😀"]', '42["b",1]', '4217["c",{"d":[]}]', '451-5["e",{"_placeholder":true,"num":0}]', Buffer.of(1));
  await expect.poll(answers).toEqual(['430["ü😀"]', '4317[{"d":[]}]', '435["bytes"]']);
  expect(heard).toEqual(['a', 'b', 'c', 'e']);
});

test.each([
  ['a broken frame', '421["a",', []],
  ['a revocation', '42["revoke"]', ['revoke']],
])('nothing is handled after %s', async (_what, frame, handled) => {
  const { client, send, heard } = await connectToEcho();
  send(frame, '422["late"]');
  await once(client, 'close');
  expect(heard).toEqual(handled);
});

test('after signing in again on one WebSocket, an event is still handled once', async () => {
  const { realtime, send, signIn, heard, answers } = await connectToEcho();
  send('41');
  await expect.poll(() => realtime.io.sockets.sockets.size).toBe(0);
  await signIn();
  send('421["a",1]', '422["b",2]');
  await expect.poll(answers).toEqual(['431[1]', '432[2]']);
  expect(heard).toEqual(['a', 'b']);
});
