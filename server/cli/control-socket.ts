import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { OperatorError } from '@server/platform/operator-error';

// Only one process can open the embedded database, so commands hand their work to the running server.

export interface ControlRequest {
  task: string;
  input: unknown;
}

type ControlAnswer = { output: unknown } | { failure: string };

const addressFile = (dataDir: string) => join(dataDir, 'control-address');

/** The socket lives in an owner-only temporary folder, since a data folder's path can be too long for one. */
export async function serveControlSocket(
  dataDir: string,
  run: (request: ControlRequest) => Promise<unknown>,
): Promise<() => Promise<void>> {
  const folder = await mkdtemp(join(tmpdir(), 'employee-communication-'));
  const address = join(folder, 'control');

  const server = createServer({ allowHalfOpen: true }, (socket) => {
    socket.on('error', () => socket.destroy());
    let request = '';
    socket.setEncoding('utf8').on('data', (chunk: string) => (request += chunk));
    socket.on('end', () => {
      void Promise.resolve()
        .then(() => run(JSON.parse(request) as ControlRequest))
        .then(
          (output): ControlAnswer => ({ output }),
          (error: Error): ControlAnswer => ({ failure: error.message }),
        )
        .then((answer) => socket.end(JSON.stringify(answer)));
    });
  });
  await once(server.listen(address), 'listening');
  await writeFile(addressFile(dataDir), address, { mode: 0o600 });

  return async () => {
    await rm(addressFile(dataDir), { force: true });
    await once(server.close(), 'close');
    await rm(folder, { recursive: true, force: true });
  };
}

/** Resolves to `undefined` when no server is listening yet. */
export async function askRunningServer(
  dataDir: string,
  request: ControlRequest,
): Promise<{ output: unknown } | undefined> {
  const socket = await readFile(addressFile(dataDir), 'utf8')
    .then(async (address) => {
      const connection = connect(address);
      await once(connection, 'connect');
      return connection;
    })
    .catch(() => undefined);
  if (!socket) return undefined;

  const reply = await text(socket.end(JSON.stringify(request)));
  if (!reply) throw new OperatorError('The server stopped before it answered. Run the command again.');
  const answer = JSON.parse(reply) as ControlAnswer;
  if ('failure' in answer) throw new OperatorError(answer.failure);
  return answer;
}
