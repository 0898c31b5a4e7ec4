import fs from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, inject, onTestFinished, test, vi } from 'vitest';
import { accountRoutes } from '@contract/core/accounts';
import { groupRoutes } from '@contract/core/groups';
import { healthRoutes } from '@contract/core/health';
import { days } from '@server/platform/clock';
import { freshStorage } from '@test/storage';
import { useServer } from '@test/test-server';
import { openDurablePglite } from './durable-pglite';

const server = useServer();

test('a commit syncs the log file that holds it before it returns', async () => {
  const folder = join((await freshStorage(inject('storage'))).DATA_DIR, 'database');
  const database = await openDurablePglite(folder);
  onTestFinished(() => database.close());
  await database.exec('create table notes (text text)');

  const syncedFiles = [];
  const sync = fs.fdatasyncSync;
  const spy = vi.spyOn(fs, 'fdatasyncSync').mockImplementation((descriptor) => {
    syncedFiles.push(fs.fstatSync(descriptor).ino);
    sync(descriptor);
  });
  await database.query('insert into notes values ($1)', ['a sentence to look for']);
  spy.mockRestore();

  const logs = fs.readdirSync(join(folder, 'pg_wal')).filter((name) => /^[0-9A-F]{24}$/.test(name));
  const holder = logs
    .map((name) => join(folder, 'pg_wal', name))
    .find((file) => fs.readFileSync(file).includes('a sentence to look for'));
  expect(syncedFiles).toContain(fs.statSync(holder).ino);
});

test('a long query does not hold up the event loop', async () => {
  const query = sql`select pg_sleep(1)`.execute(server.ctx.db).then(() => 'query');
  const request = server.stranger.call(healthRoutes.live).then(() => 'request');
  expect(await Promise.race([query, request])).toBe('request');
  await query;
});

test('housekeeping gives back the space of deleted rows, analyses and checkpoints', async () => {
  const read = async (expression) =>
    (await sql.raw(`select ${expression} as value`).execute(server.ctx.db)).rows[0].value;
  const checkpoint = `(select checkpoint_lsn::text from pg_control_checkpoint())`;
  await sql`create table churn as select n from generate_series(1, 20000) n`.execute(server.ctx.db);
  await sql`delete from churn where n > 100`.execute(server.ctx.db);
  const before = await read(checkpoint);

  await server.runBackgroundWork();
  expect(await read(`pg_relation_size('churn')`)).toBe(8192);
  expect(await read(`(select count(*) from pg_stats where tablename = 'churn')`)).toBe(1);
  expect(await read(checkpoint)).not.toBe(before);
});

test('a full disk refuses writes, keeps reads, and loses nothing', async () => {
  const { admin } = await server.company();
  const addGroup = (name) => admin.call(groupRoutes.create, { body: { name, memberIds: [] } });
  const restartWithReserve = (DISK_RESERVE_MB) => {
    Object.assign(server.variables, { DISK_RESERVE_MB, LOG_LEVEL: 'silent' });
    return server.restart();
  };
  await addGroup('Before');

  await restartWithReserve(String(2 ** 40));
  await expect(addGroup('During')).rejects.toMatchObject({ status: 507, code: 'storage-full' });
  await expect(admin.upload('text')).rejects.toMatchObject({ status: 507, code: 'storage-full' });
  server.advanceClock(days(2));
  await expect(admin.call(accountRoutes.me)).resolves.toBeDefined();

  await restartWithReserve('0');
  await addGroup('After');
  expect((await admin.call(groupRoutes.list)).items.map(({ name }) => name)).toEqual(['After', 'Before']);
});
