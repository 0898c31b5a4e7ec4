import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openNode } from '@server/node';
import { readConfig } from '@server/platform/config';
import { buildServer } from '../scripts/lib/build-server';
import { startScratchPostgres } from '../scripts/lib/postgres';
import { runSql } from './storage';

/** Migrates one database for each project, which every test file then copies. */
export default async function setup(project) {
  await buildServer();
  const scratchFolder = mkdtempSync(join(tmpdir(), 'server-tests-'));
  const postgres =
    project.name === 'postgres' ? await startScratchPostgres({ fsync: 'off', max_connections: 300 }) : undefined;
  if (postgres) await runSql(`${postgres.baseUrl}postgres`, 'create database migrated');

  const node = await openNode(
    readConfig({ DATA_DIR: join(scratchFolder, 'migrated'), DATABASE_URL: postgres && `${postgres.baseUrl}migrated` }),
  );
  await node.close();
  project.provide('storage', { scratchFolder, postgresUrl: postgres?.baseUrl });

  return () => {
    postgres?.stop();
    rmSync(scratchFolder, { recursive: true, force: true });
  };
}
