import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';

const graceMs = 10_000;

/** Lets `close` wait for the requests under way, but not for idle, slow or dead clients. */
export function closeGracefully(http: FastifyInstance): void {
  const sockets = new Set<Socket>();
  function forget(this: Socket) {
    sockets.delete(this);
  }
  http.server.on('connection', (socket: Socket) => sockets.add(socket.on('close', forget)));

  function closeIdle(): void {
    http.server.closeIdleConnections();
    // Browsers connect ahead of time, which Node does not count as idle.
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  }

  http.addHook('preClose', async () => {
    const sweep = setInterval(closeIdle, 50).unref();
    const deadline = setTimeout(() => sockets.forEach((socket) => socket.destroy()), graceMs).unref();
    http.server.once('close', () => {
      clearInterval(sweep);
      clearTimeout(deadline);
    });
  });
}
