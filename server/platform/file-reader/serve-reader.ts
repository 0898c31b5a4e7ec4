import { fileURLToPath } from 'node:url';
import { parentPort, Worker } from 'node:worker_threads';

/**
 * The worker's side of `createFileReader`. The reading happens on a second thread, so that the first can end the
 * process when a file, such as a zip bomb, takes too much memory outside the heap.
 */
export function serveReader<Request>(workerUrl: string, read: (request: Request) => Promise<unknown>): void {
  if (parentPort) {
    const port = parentPort;
    port.on('message', async (request: Request) => port.postMessage(await read(request)));
    return;
  }
  const memoryMegabytes = Number(process.argv[2]);
  const reader = new Worker(fileURLToPath(workerUrl));
  const end = () => process.kill(process.pid, 'SIGKILL');
  reader.on('message', (answer) => process.send!(answer)).on('error', end);
  process.on('message', (request) => reader.postMessage(request)).on('disconnect', end);
  setInterval(() => process.memoryUsage.rss() > memoryMegabytes * 2 ** 20 && end(), 25);
}
