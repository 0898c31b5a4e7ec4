import { randomBytes, randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, inject, onTestFinished, test } from 'vitest';
import { accountRoutes } from '@contract/core/accounts';
import { healthRoutes } from '@contract/core/health';
import { mediaRoutes } from '@contract/core/media';
import { moduleRoutes } from '@contract/core/modules';
import { userAdminRoutes } from '@contract/core/people';
import { chatRoutes, messageRoutes } from '@contract/modules/chat/routes';
import { defineJob, enqueue } from '@server/core/jobs/job';
import { runNextJob } from '@server/core/jobs/runner';
import { openNode } from '@server/node';
import { readConfig } from '@server/platform/config';
import { withPeople } from '@test/people';
import { freshStorage, runSql } from '@test/storage';
import { collect, nextEvent } from '@test/test-server';
import { ApiClient, signIn } from '../../../scripts/lib/api-client';
import { createCompanyByCli, runCli, startServerProcess } from '../../../scripts/lib/server-process';

let storage, first, second, admin;

// On an empty database, so that both try to migrate it.
beforeAll(async () => {
  storage = { ...(await freshStorage(inject('storage'), { migrated: false })), LOG_LEVEL: 'silent' };
  [first, second] = await Promise.all([startServerProcess(storage), startServerProcess(storage)]);
  admin = await signIn(first.url, await createCompanyByCli(storage, 'two-nodes'));
});
afterAll(() => Promise.all([first.stop(), second.stop()]));

const onSecond = (person) => new ApiClient(second.url, person.token);
const newPerson = () => admin.addPerson({ username: randomUUID(), displayName: 'Anna' });

/** The sender is on the first node, the recipient on the second. */
async function chatAcrossNodes() {
  const [anna, marc] = [await newPerson(), await newPerson()];
  const { id: chatId } = await anna.call(chatRoutes.create, { body: { memberIds: [marc.id] } });
  const [sender, recipient] = [await anna.connect(), await onSecond(marc).connect()];
  const send = (text) => sender.emitWithAck('message:send', { chatId, clientId: randomUUID(), kind: 'text', text });
  return { chatId, anna, marc, sender, recipient, send };
}

async function expectTwoTicks(text) {
  const { chatId, sender, recipient, send } = await chatAcrossNodes();
  const arrived = nextEvent(recipient, 'message:new');
  const { message } = await send(text);
  expect(await arrived).toMatchObject({ id: message.id, text });
  for (const receipt of ['message:delivered', 'message:read']) {
    const tick = nextEvent(sender, receipt);
    recipient.emit(receipt, { chatId, seq: message.seq });
    expect(await tick).toEqual({ chatId, seq: message.seq });
  }
}

test('a message of 10,000 characters crosses nodes and gets its ticks', async () => {
  // Random, so that compression cannot fit it into one notification.
  const ideographs = [...new Uint16Array(new Uint8Array(randomBytes(20_000)).buffer)].map((n) => 0x4e00 + (n % 20_000));
  await expectTwoTicks(String.fromCodePoint(...ideographs));
});

test('a burst arrives once and in order', async () => {
  const { recipient, send } = await chatAcrossNodes();
  const arrived = collect(recipient, 'message:new');
  const texts = Array.from({ length: 150 }, () => randomBytes(300).toString('hex'));
  await Promise.all(texts.map(send));
  await expect.poll(() => arrived.map(({ text }) => text)).toEqual(texts);
});

test('a file uploaded to one node is read from the other', async () => {
  const key = await admin.upload('shared');
  expect(await (await onSecond(admin).request(mediaRoutes.read, { params: { key } })).text()).toBe('shared');
});

test('a module change reaches the other node’s sockets, and holds there', async () => {
  const { anna } = await withPeople(await signIn(first.url, await createCompanyByCli(storage, 'modules')), [
    { displayName: 'Anna', isAdmin: true },
  ]);
  const socket = await onSecond(anna).connect();
  const changes = collect(socket, 'modules:changed');
  await anna.call(moduleRoutes.update, { params: { id: 'chat' }, body: { enabled: false } });
  await expect.poll(() => changes.at(-1)?.modules).toEqual((await anna.call(accountRoutes.me)).modules);
  const answer = await socket.emitWithAck('message:read', { chatId: randomUUID(), seq: 1 });
  expect(answer).toMatchObject({ ok: false, code: 'module-off' });
});

test('a deactivation and the operator’s reset cut sockets on every node, and nobody else’s', async () => {
  const { anna, marc, sender, recipient } = await chatAcrossNodes();
  const bystander = await onSecond(admin).connect();
  const cuts = [sender, recipient, await onSecond(anna).connect()].map((socket) => nextEvent(socket, 'disconnect'));
  await admin.call(userAdminRoutes.deactivate, { params: { id: marc.id } });
  await runCli(storage, 'user', 'reset-password', '--company', 'two-nodes', '--username', anna.user.username);
  expect(await Promise.all(cuts)).toEqual(Array(3).fill('io server disconnect'));
  expect(await bystander.emitWithAck('unknown')).toMatchObject({ code: 'not-found' });
});

test('failed sign-ins add up across nodes', async () => {
  const { login } = await newPerson();
  for (const { url } of [first, second, first, second])
    await expect(signIn(url, { ...login, password: 'wrong' })).rejects.toMatchObject({ status: 401 });
  await expect(signIn(first.url, { ...login, password: 'wrong' })).rejects.toMatchObject({ status: 423 });
  await expect(signIn(second.url, login)).rejects.toMatchObject({ status: 423 });
});

test('each job runs on one node', async () => {
  const config = readConfig(await freshStorage(inject('storage')));
  const nodes = await Promise.all([openNode(config), openNode(config)]);
  onTestFinished(() => Promise.all(nodes.map((node) => node.close())));
  const runs = [];
  const job = defineJob({ module: null, kind: 'count', run: async (_ctx, _companyId, n) => void runs.push(n) });
  const contexts = nodes.map(({ ctx }) => ({ ...ctx, parts: [{ jobs: [job] }] }));
  const { id } = await contexts[0].db
    .insertInto('companies')
    .values({ code: 'a', name: 'A' })
    .returning('id')
    .executeTakeFirst();

  const numbers = Array.from({ length: 40 }, (_, n) => n);
  for (const n of numbers) await enqueue(contexts[0], job, id, n);
  await Promise.all(
    contexts.map(async (ctx) => {
      while (await runNextJob(ctx));
    }),
  );
  expect(runs.sort((a, b) => a - b)).toEqual(numbers);
});

test('when a node dies, the other’s clients are made to catch up', async () => {
  const { chatId, marc, recipient, send } = await chatAcrossNodes();
  const cut = nextEvent(recipient, 'disconnect');
  await send('last words');
  await first.stop('SIGKILL');
  expect(await cut).toBe('transport close');
  const { items } = await onSecond(marc).call(messageRoutes.list, { params: { id: chatId } });
  expect(items.at(-1).text).toBe('last words');

  first = await startServerProcess({ ...storage, PORT: new URL(first.url).port });
  await expectTwoTicks('back again');
});

test('a frozen node counts as gone, and rejoins when it wakes', async () => {
  const { sender, recipient } = await chatAcrossNodes();
  const [senderCut, recipientCut] = [sender, recipient].map((socket) => nextEvent(socket, 'disconnect'));
  process.kill(first.pid, 'SIGSTOP');
  onTestFinished(() => void process.kill(first.pid, 'SIGCONT'));
  expect(await recipientCut).toBe('transport close');

  process.kill(first.pid, 'SIGCONT');
  expect(await senderCut).toBe('transport close');
  await expect.poll(async () => (await admin.request(healthRoutes.ready)).status).toBe(200);
  await expectTwoTicks('awake');
});

test('without the database nodes turn clients away, and then recover by themselves', async () => {
  const database = new URL(storage.DATABASE_URL).pathname.slice(1);
  const asOperator = (statement) => runSql(`${inject('storage').postgresUrl}postgres`, statement);
  const statusesOf = (route) =>
    Promise.all([admin, onSecond(admin)].map(async (api) => (await api.request(route)).status));
  const { sender, recipient } = await chatAcrossNodes();
  const cuts = [sender, recipient].map((socket) => nextEvent(socket, 'disconnect'));

  await asOperator(`alter database ${database} allow_connections false`);
  await asOperator(`select pg_terminate_backend(pid) from pg_stat_activity where datname = '${database}'`);
  expect(await Promise.all(cuts)).toEqual(['transport close', 'transport close']);
  expect(await statusesOf(healthRoutes.ready)).toEqual([503, 503]);
  expect(await statusesOf(healthRoutes.live)).toEqual([200, 200]);
  await expect(admin.connect()).rejects.toThrow();

  await asOperator(`alter database ${database} allow_connections true`);
  await expect.poll(() => statusesOf(healthRoutes.ready)).toEqual([200, 200]);
  await expectTwoTicks('recovered');
});
