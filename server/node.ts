import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { coreParts } from './core';
import type { Context } from './core/context';
import { mountEvents } from './core/mount-events';
import { mountRoutes } from './core/mount-routes';
import { migrations } from './migrations';
import { modules } from './modules';
import { createDiskBlobStore } from './platform/blobs/disk-blob-store';
import { systemClock, type Clock } from './platform/clock';
import type { Config } from './platform/config';
import { migrate } from './platform/database/migrate';
import { openDatabase } from './platform/database/open-database';
import { createHttpServer } from './platform/http/create-http-server';
import { createLog } from './platform/log';
import { createRealtime } from './platform/realtime/realtime';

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
  await migrate(db, migrations).catch(async (error: unknown) => {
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
    parts: [...coreParts, ...modules],
    blobs: createDiskBlobStore(join(config.dataDir, 'media')),
    realtime: createRealtime(),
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
      const http = await createHttpServer(log);
      await mountRoutes(http, ctx);
      mountEvents(ctx);
      const { io } = ctx.realtime;
      io.attach(http.server);
      stopListening = async () => {
        // Closing the transport, unlike disconnecting a socket, makes clients come back.
        io.engine.close();
        await http.close();
      };
      await http.listen({ host: config.host, port: config.port });
      return (http.server.address() as AddressInfo).port;
    },
    async close() {
      await stopListening();
      for (const part of ctx.parts) await part.stop?.(ctx);
      await db.destroy();
    },
  };
}
