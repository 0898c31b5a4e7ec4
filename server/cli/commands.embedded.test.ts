import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, inject, test } from 'vitest';
import { accountRoutes } from '@contract/core/accounts';
import { groupRoutes } from '@contract/core/groups';
import { mediaRoutes } from '@contract/core/media';
import { userAdminRoutes } from '@contract/core/people';
import { freshStorage } from '@test/storage';
import { nextEvent } from '@test/test-server';
import { ApiClient, signIn } from '../../scripts/lib/api-client';
import { createCompanyByCli, runCli, startServerProcess } from '../../scripts/lib/server-process';

let storage, server;
beforeAll(async () => {
  storage = await freshStorage(inject('storage'));
  server = await startServerProcess(storage);
});
afterAll(() => server.stop());

const newAdmin = async () => signIn(server.url, await createCompanyByCli(storage, randomUUID()));

test('a second server on the same folder exits non-zero', async () => {
  await expect(runCli(storage, 'serve')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Another process is using the data folder'),
  });
});

test('a new company’s admin gets the name that the operator gives', async () => {
  const options = [
    '--code',
    randomUUID(),
    '--name',
    'Acme AG',
    '--admin',
    'rk',
    '--admin-name',
    'Rita Käser',
    '--json',
  ];
  const admin = await signIn(server.url, JSON.parse(await runCli(storage, 'company', 'create', ...options)));
  expect((await admin.call(accountRoutes.me)).user).toMatchObject({ username: 'rk', displayName: 'Rita Käser' });
});

test('commands work while the server runs, and a reset cuts its sockets', async () => {
  const admin = await newAdmin();
  const cut = nextEvent(await admin.connect(), 'disconnect');
  const reset = ['user', 'reset-password', '--company', admin.login.companyCode, '--username', 'admin', '--json'];
  const login = JSON.parse(await runCli(storage, ...reset));
  expect(await cut).toBe('io server disconnect');
  const again = await signIn(server.url, login);

  const { user } = await again.call(userAdminRoutes.create, { body: { username: 'leaver', displayName: 'Leaver' } });
  await again.call(userAdminRoutes.deactivate, { params: user });
  await expect(runCli(storage, ...reset.with(5, 'leaver'))).rejects.toThrow('is deactivated');
});

test('a backup beside a writer holds one moment, and a killed server restarts with everything', async () => {
  const admin = await newAdmin();
  const key = await admin.upload('kept');
  const { dataEpoch } = await admin.call(accountRoutes.me);
  const file = join(storage.DATA_DIR, 'backup.tar.gz');

  let written = 0;
  const addGroup = () =>
    admin.call(groupRoutes.create, { body: { name: `${1000 + written++}`, memberIds: [admin.id] } });
  await addGroup();
  let isBackingUp = true;
  const backup = runCli(storage, 'backup', file).finally(() => (isBackingUp = false));
  while (isBackingUp && written < 190) await addGroup();
  await backup;
  expect(readdirSync(storage.DATA_DIR).filter((name) => /snapshot|part/.test(name))).toEqual([]);

  const groupsOf = async (client) => (await client.call(groupRoutes.list, { query: { limit: 200 } })).items;
  await server.stop('SIGKILL');
  server = await startServerProcess(storage);
  expect(await groupsOf(new ApiClient(server.url, admin.token))).toHaveLength(written);
  await server.stop();

  const target = await freshStorage(inject('storage'));
  await runCli(target, 'restore', file);
  server = await startServerProcess(target);
  const restored = new ApiClient(server.url, admin.token);
  const [me, groups] = [await restored.call(accountRoutes.me), await groupsOf(restored)];
  expect(me.dataEpoch).not.toBe(dataEpoch);
  expect(groups.at(-1).name).toBe(`${999 + groups.length}`);
  // A group and its members are in two tables.
  expect(me.user.groupIds.toSorted()).toEqual(groups.map(({ id }) => id).sort());
  expect(await (await restored.request(mediaRoutes.read, { params: { key } })).text()).toBe('kept');
}, 120_000);
