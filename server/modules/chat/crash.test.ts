import { randomUUID } from 'node:crypto';
import { expect, inject, onTestFinished, test } from 'vitest';
import { connectDevices, fetchMessages, startChat } from '@test/chat-devices';
import { withPeople } from '@test/people';
import { freshStorage } from '@test/storage';
import { signIn } from '../../../scripts/lib/api-client';
import { runCli, startServerProcess } from '../../../scripts/lib/server-process';

const sendsEach = 50;
const inFlightEach = 5;
const killAfter = 60;

test('SIGKILL during a burst of sends loses no acknowledged message and doubles none', async () => {
  const variables = await freshStorage(inject('storage'));
  let server = await startServerProcess(variables);
  onTestFinished(() => server.stop('SIGKILL'));
  const login = JSON.parse(
    await runCli(variables, 'company', 'create', '--code', 'c', '--name', 'C', '--admin', 'admin', '--json'),
  );
  const people = Object.values(await withPeople(await signIn(server.url, login), ['Anna', 'Luca']));
  const chat = await startChat(people[0], people.slice(1));
  const outboxes = people.map(() => Array.from({ length: sendsEach }, () => randomUUID()));

  const acknowledged = [];
  let onKilled;
  const killed = new Promise((resolve) => (onKilled = resolve));
  for (const [index, device] of (await connectDevices(...people)).entries()) {
    const waiting = [...outboxes[index]];
    const keepSending = async () => {
      while (waiting.length > 0) {
        const count = acknowledged.push(await device.send(chat, 'x', { clientId: waiting.shift() }));
        if (count === killAfter) onKilled(server.stop('SIGKILL'));
      }
    };
    for (let lane = 0; lane < inFlightEach; lane++) keepSending().catch(() => 'cut off by the kill');
  }
  await killed;
  expect(acknowledged.length).toBeLessThan(outboxes.flat().length);

  server = await startServerProcess({ ...variables, PORT: new URL(server.url).port });
  const fetchAll = () => fetchMessages(people[0], chat, { afterSeq: 1, limit: 200 });
  expect(await fetchAll()).toEqual(expect.arrayContaining(acknowledged));

  const devices = await connectDevices(...people);
  await Promise.all(
    outboxes.flatMap((outbox, index) => outbox.map((clientId) => devices[index].send(chat, 'x', { clientId }))),
  );
  const stored = await fetchAll();
  expect(stored.map(({ seq }) => seq)).toEqual(outboxes.flat().map((_, index) => index + 2));
  expect(
    people.map(({ id }) => stored.filter(({ senderId }) => senderId === id).map(({ clientId }) => clientId)),
  ).toEqual(outboxes);
});
