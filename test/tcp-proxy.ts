import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/**
 * A network between one device and the server that a test can break for real. `mode` is `open`, `cut`
 * (connections are refused), `swallow` (all traffic vanishes) or `deaf` (only the server's answers vanish).
 */
export async function startProxy(serverUrl) {
  const sockets = new Set();
  let mode = 'open';
  let heldUploads;

  const server = createServer({ noDelay: true }, (device) => {
    if (mode === 'cut') return device.destroy();
    const upstream = connect({ host: '127.0.0.1', port: Number(new URL(serverUrl).port), noDelay: true });
    const forward = (from, to, passes) => {
      sockets.add(from);
      // A stream that has lost bytes is of no use afterwards.
      let isBroken = false;
      from.on('data', (chunk) => (isBroken ||= !passes()) || to.write(chunk));
      from.on('error', () => to.destroy());
      from.on('close', () => {
        sockets.delete(from);
        to.end();
      });
    };
    device.on('data', (chunk) => {
      if (!heldUploads || !chunk.includes('multipart/form-data')) return;
      upstream.cork();
      heldUploads.push(upstream);
    });
    forward(device, upstream, () => mode !== 'swallow');
    forward(upstream, device, () => mode === 'open');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const dropAll = () => sockets.forEach((socket) => socket.destroy());
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    dropAll,
    set(next) {
      mode = next;
      if (mode === 'cut') dropAll();
    },
    /** Uploads stay on their way, while all else passes, until the returned function is called. */
    holdUploads() {
      heldUploads = [];
      return () => {
        heldUploads.forEach((upstream) => upstream.uncork());
        heldUploads = undefined;
      };
    },
    close() {
      server.close();
      dropAll();
    },
  };
}
