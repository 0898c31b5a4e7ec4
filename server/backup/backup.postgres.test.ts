import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { sql } from 'kysely';
import { beforeAll, describe, expect, inject, onTestFinished, test } from 'vitest';
import { mediaRoutes } from '@contract/core/media';
import { runNextJob } from '@server/core/jobs/runner';
import { holdBlobs, releaseBlobs } from '@server/core/media/discard-blobs';
import { ensureSampleCompany } from '@server/demo/sample-company';
import { migrations } from '@server/migrations';
import { openNode } from '@server/node';
import { days, minutes } from '@server/platform/clock';
import { readConfig } from '@server/platform/config';
import { migrate } from '@server/platform/database/migrate';
import { freshStorage } from '@test/storage';
import { useServer } from '@test/test-server';
import { sourceFiles } from '../../scripts/lib/files';
import { runCli } from '../../scripts/lib/server-process';
import { checkBackup, restoreBackup } from './restore-backup';
import { writeBackup } from './write-backup';

const server = useServer();
const { scratchFolder } = inject('storage');
const newFile = () => join(scratchFolder, `${randomUUID()}.tar.gz`);

async function open(storage) {
  const node = await openNode(readConfig(storage));
  onTestFinished(node.close);
  return node.ctx;
}

/** Every row of every table, as text, read without the backup's own code. */
async function contentOf({ db }) {
  const tables = await sql`select tablename as name from pg_tables where schemaname = 'public'`.execute(db);
  await sql`set timezone = 'UTC'`.execute(db);
  const content = {};
  for (const { name } of tables.rows) {
    const { rows } = await sql`select to_jsonb(whole_row)::text as line from ${sql.id(name)} whole_row`.execute(db);
    content[name] = rows.map(({ line }) => line).sort();
  }
  return content;
}

const filesOf = ({ DATA_DIR }) =>
  Object.fromEntries(
    sourceFiles(join(DATA_DIR, 'media')).map((file) => [file.slice(DATA_DIR.length), readFileSync(file, 'base64')]),
  );

describe('a backup of the embedded sample company', () => {
  const file = newFile();
  let source, content;

  beforeAll(async () => {
    source = await freshStorage({ scratchFolder }, { migrated: false });
    const node = await openNode(readConfig(source));
    await ensureSampleCompany(node.ctx);
    while (await runNextJob(node.ctx));
    content = await contentOf(node.ctx);
    await node.close();
    await runCli(source, 'backup', file);
  });

  test('restores into PostgreSQL with every table and file equal, once', async () => {
    const target = await freshStorage(inject('storage'), { migrated: false });
    await runCli(target, 'restore', file);

    const restored = await contentOf(await open(target));
    expect(restored.users.length).toBeGreaterThan(5);
    expect(restored.installation).not.toEqual(content.installation);
    expect({ ...restored, installation: [] }).toEqual({ ...content, installation: [] });
    expect(Object.keys(filesOf(source)).length).toBeGreaterThan(0);
    expect(filesOf(target)).toEqual(filesOf(source));
    expect(statSync(file).mode & 0o077).toBe(0);

    await expect(runCli(target, 'restore', file)).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('already holds data'),
    });
  });

  test('is refused when cut off or damaged, and changes nothing', async () => {
    const whole = readFileSync(file);
    const flipped = whole.map((byte, index) => (index === whole.length >> 1 ? byte ^ 1 : byte));
    const damaged = newFile();
    for (const bytes of [flipped, 'text', '', whole.subarray(0, whole.length >> 1), whole.subarray(0, -1)]) {
      writeFileSync(damaged, bytes);
      await expect(checkBackup(damaged, migrations)).rejects.toThrow('cut off, damaged or not a backup');
    }
    const DATA_DIR = join(scratchFolder, randomUUID());
    await expect(runCli({ DATA_DIR }, 'restore', damaged)).rejects.toMatchObject({ code: 1 });
    expect(existsSync(DATA_DIR)).toBe(false);
  });
});

test('an older backup goes through the migrations, and an older program refuses newer data', async () => {
  const older = {
    ...migrations,
    '900-notes': `
      create table notes (
        id bigint generated always as identity primary key, parent_id bigint references notes, text text,
        loud text generated always as (upper(text)) stored, extra jsonb, raw bytea, during tstzrange, tags text[]);
      create function shout() returns trigger language plpgsql as $$ begin new.text = new.text || '!'; return new; end $$;
      create trigger shout before insert on notes for each row execute function shout()`,
  };
  const newer = {
    ...older,
    '901-notes': `alter table notes rename extra to details; update notes set tags = tags || '{new}'`,
  };
  const source = await open(await freshStorage(inject('storage')));
  await migrate(source.db, older);
  await sql`
    insert into notes (parent_id, text, extra, raw, during, tags)
    values (2, e'"a"\\\\\\n名', 'null', '\\x00ff', '[2027-01-01 10:00:00.123456+01,)', '{"x,y",NULL}'),
      (1, null, null, null, null, null)`.execute(source.db);
  const file = newFile();
  await writeBackup(source.db, source.blobs, file);

  const targetStorage = await freshStorage(inject('storage'));
  const target = await open(targetStorage);
  await migrate(target.db, newer);
  await restoreBackup(target.db, target.blobs, await checkBackup(file, newer), newer);
  await migrate(source.db, newer);
  for (const { db } of [source, target]) await sql`insert into notes (parent_id) values (1)`.execute(db);
  expect((await contentOf(target)).notes).toEqual((await contentOf(source)).notes);
  await expect(sql`insert into notes (parent_id) values (99)`.execute(target.db)).rejects.toThrow('foreign key');

  await expect(checkBackup(file, migrations)).rejects.toThrow('newer version of the program');
  await expect(openNode(readConfig(targetStorage))).rejects.toThrow('newer version of the program (format 901-notes)');
});

test('a file that is deleted during a backup is in it, and goes afterwards', async () => {
  const { ctx } = server;
  const { admin } = await server.company();
  const key = await admin.upload('short-lived');
  const { blobId } = await ctx.db.selectFrom('media').select('blobId').where('key', '=', key).executeTakeFirst();
  server.advanceClock(days(2));

  const holdId = await holdBlobs(ctx);
  const file = newFile();
  const read = (id) => server.runBackgroundWork().then(() => ctx.blobs.read(id));
  expect(await writeBackup(ctx.db, { read }, file)).toMatchObject({ files: 1, missingBlobIds: [] });
  expect((await admin.request(mediaRoutes.read, { params: { key } })).status).toBe(404);

  await releaseBlobs(ctx, holdId);
  server.advanceClock(minutes(2));
  await expect(read(blobId)).rejects.toMatchObject({ code: 'ENOENT' });

  const target = await open(await freshStorage(inject('storage')));
  await restoreBackup(target.db, target.blobs, await checkBackup(file, migrations), migrations);
  expect(await text(await target.blobs.read(blobId))).toBe('short-lived');
});

test('a backup that fails names the cause, and keeps the previous one', async () => {
  const { db, blobs } = server.ctx;
  await (await server.company()).admin.upload('text');
  await expect(writeBackup(db, blobs, join(scratchFolder, 'missing', 'backup'))).rejects.toThrow('ENOENT');

  const file = newFile();
  writeFileSync(file, 'previous');
  await expect(writeBackup(db, { read: () => Promise.reject(new Error('away')) }, file)).rejects.toThrow('away');
  await expect(writeBackup(db, blobs, file, AbortSignal.abort())).rejects.toThrow('aborted');
  expect(readFileSync(file, 'utf8')).toBe('previous');
  expect(readdirSync(scratchFolder).filter((name) => name.endsWith('.part'))).toEqual([]);
});

test('a backup of data without a company replaces no archive', async () => {
  const file = newFile();
  writeFileSync(file, 'last night');
  await expect(runCli(await freshStorage(inject('storage')), 'backup', file)).rejects.toThrow('Check DATA_DIR');
  expect(readFileSync(file, 'utf8')).toBe('last night');
});
