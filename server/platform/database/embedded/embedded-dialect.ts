import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { Worker } from 'node:worker_threads';
import {
  PostgresAdapter,
  PostgresDriver,
  PostgresIntrospector,
  PostgresQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type PostgresDialectConfig,
  type QueryResult,
} from 'kysely';
import pLimit from 'p-limit';
import { workerFile } from '../../built-files';
import type { Config } from '../../config';
import { statementNameOf } from '../prepared';
import type { WorkerAnswer, WorkerRequest, WorkerSettings } from './database.worker';
import { lockFolder } from './folder-lock';

class WorkerConnection implements DatabaseConnection {
  private readonly oneAtATime = pLimit(1);

  constructor(private readonly worker: Worker) {}

  ask(request: WorkerRequest): Promise<WorkerAnswer> {
    return this.oneAtATime(() => {
      this.worker.postMessage(request);
      // No error listener, on purpose: without its database, the process should end and be restarted.
      return new Promise<WorkerAnswer>((resolve) => this.worker.once('message', resolve));
    });
  }

  async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
    const answer = await this.ask({ sql, parameters, name: statementNameOf(sql) });
    if ('failure' in answer) throw Object.assign(new Error(answer.failure.message), answer.failure);
    return { rows: answer.rows as Row[], numAffectedRows: BigInt(answer.affectedRows ?? 0) };
  }

  streamQuery(): never {
    throw new Error('The embedded database does not stream; read in pages');
  }
}

/** PostgreSQL's driver for the transaction statements, over one connection that callers take in turn. */
class EmbeddedDriver extends PostgresDriver {
  private turn = Promise.resolve();
  private endTurn = () => {};

  constructor(
    private readonly connection: WorkerConnection,
    private readonly shutDown: () => Promise<void>,
  ) {
    super({} as PostgresDialectConfig);
  }

  override async init(): Promise<void> {}

  override async acquireConnection(): Promise<DatabaseConnection> {
    const previous = this.turn;
    let endTurn!: () => void;
    this.turn = new Promise((resolve) => (endTurn = resolve));
    await previous;
    this.endTurn = endTurn;
    return this.connection;
  }

  override async releaseConnection(): Promise<void> {
    this.endTurn();
  }

  override async destroy(): Promise<void> {
    await this.acquireConnection();
    await this.connection.ask('close');
    await this.shutDown();
  }
}

export const databaseFolderOf = (dataDir: string): string => join(dataDir, 'database');

export async function openEmbeddedDialect({ dataDir, diskReserveBytes }: Config): Promise<Dialect> {
  const unlock = await lockFolder(dataDir);
  const folder = databaseFolderOf(dataDir);
  if (!existsSync(folder)) await promisify(execFile)(process.execPath, [workerFile('create-database'), folder]);

  const workerData: WorkerSettings = { folder, diskReserveBytes };
  const worker = new Worker(workerFile('database'), { workerData, execArgv: [] });
  await once(worker, 'message');
  const driver = new EmbeddedDriver(new WorkerConnection(worker), async () => {
    await worker.terminate();
    await unlock();
  });

  return {
    createDriver: () => driver,
    createAdapter: () => new PostgresAdapter(),
    createIntrospector: (db) => new PostgresIntrospector(db),
    createQueryCompiler: () => new PostgresQueryCompiler(),
  };
}
