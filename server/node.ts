import type { AddressInfo } from 'node:net';
import { coreParts } from './core';
import type { Context } from './core/context';
import { mountEvents } from './core/mount-events';
import { mountRoutes } from './core/mount-routes';
import { migrations } from './migrations';
import { modules } from './modules';
import { openBlobStore } from './platform/blobs/open-blob-store';
import { systemClock, type Clock } from './platform/clock';
import type { Config } from './platform/config';
import { migrate } from './platform/database/migrate';
import { openDatabase } from './platform/database/open-database';
import { createHttpServer } from './platform/http/create-http-server';
import { createLog } from './platform/log';
import { OperatorError } from './platform/operator-error';
import { openRealtime } from './platform/realtime/realtime';

/** One running copy of the server. A command opens one too, and never listens. */
export interface ServerNode {
  ctx: Context;
  /** Serves the API, the socket and the web app, and returns the port. */
  listen(): Promise<number>;
  close(): Promise<void>;
}

export async function openNode(config: Config, clock: Clock = systemClock): Promise<ServerNode> {
  const log = createLog(config);
  const db = await openDatabase(config, log);
  const realtime = await migrate(db, migrations)
    .then(() => openRealtime(config, log))
    .catch(async (error: unknown) => {
      await db.destroy();
      throw error;
    });

  const instances = new Map<unknown, unknown>();
  const ctx: Context = {
    db,
    clock,
    log,
    config,
    modules,
    realtime,
    parts: [...coreParts, ...modules],
    blobs: openBlobStore(config),
    afterCommit: (effect) => effect(),
    instance<Thing>(create: (ctx: Context) => Thing) {
      if (!instances.has(create)) instances.set(create, create(ctx));
      return instances.get(create) as Thing;
    },
  };

  let stopListening = async () => {};

  return {
    ctx,
    async listen() {
      const http = await createHttpServer(config, log);
      await mountRoutes(http, ctx);
      mountEvents(ctx);
      realtime.attach(http.server);
      stopListening = async () => {
        realtime.turnClientsAway();
        await http.close();
      };
      await http.ready();
      await http.listen({ host: config.host, port: config.port }).catch((error: Error) => {
        throw new OperatorError(`HOST, PORT: ${error.message}`);
      });
      return (http.server.address() as AddressInfo).port;
    },
    async close() {
      await stopListening();
      for (const part of ctx.parts) await part.stop?.(ctx);
      await realtime.close();
      await db.destroy();
    },
  };
}
