import type { EventEmitter } from 'node:events';
import type { Socket } from 'socket.io';
import { createRun } from './runs';

const afterAllReads = createRun(setImmediate);

/** An Engine.IO message that holds a Socket.IO event of the default namespace, and its acknowledgement's number. */
const eventStart = /^42(\d{0,15})(?=\[)/;

function decodeEvent(frame: string): { number: string; args: unknown[] } | undefined {
  const start = eventStart.exec(frame);
  try {
    return start ? { number: start[1]!, args: JSON.parse(frame.slice(start[0].length)) as unknown[] } : undefined;
  } catch {
    return undefined;
  }
}

/**
 * Acknowledges each event with what `answer` resolves to. It takes events straight from the WebSocket, since the layers
 * between cost a busy node a tenth of its time. Socket.IO gets all else: heartbeats, binary data and broken frames.
 */
export function answerEvents(socket: Socket, answer: (name: unknown, payload: unknown) => Promise<unknown>): void {
  const webSocket = (socket.conn.transport as unknown as { socket: EventEmitter }).socket;
  const passOn = webSocket.listeners('message')[0] as typeof read;

  function read(data: Buffer, isBinary: boolean): void {
    afterAllReads(() => {
      const event = socket.connected && !isBinary && decodeEvent(data.toString());
      if (!event) return passOn(data, isBinary);
      const answering = answer(event.args[0], event.args[1]);
      if (event.number) void answering.then((value) => socket.conn.write(`3${event.number}${JSON.stringify([value])}`));
    });
  }
  webSocket.off('message', passOn).on('message', read);
  // A client can sign in again on the same WebSocket.
  socket.once('disconnect', () => webSocket.off('message', read).on('message', passOn));

  socket.onAny((name: unknown, ...args: unknown[]) => {
    const acknowledge = typeof args.at(-1) === 'function' ? (args.pop() as (value: unknown) => void) : undefined;
    void answer(name, args[0]).then(acknowledge);
  });
}
