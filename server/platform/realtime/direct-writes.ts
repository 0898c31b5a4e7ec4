import type { Socket } from 'socket.io';
import { limits } from '@contract/limits';
import { createRun } from './runs';

const afterAllPackets = createRun(process.nextTick);
const finalTextFrame = 0x81;
const engineMessage = '4'.charCodeAt(0);

/** RFC 6455, 5.2, in one piece. `ws` makes two, and joining them costs as much as it saves. */
function frameOf(packet: string): Buffer {
  const length = 1 + Buffer.byteLength(packet);
  const start = length < 126 ? 2 : length < 65_536 ? 4 : 10;
  const frame = Buffer.allocUnsafe(start + length);
  frame[0] = finalTextFrame;
  frame[1] = start === 2 ? length : start === 4 ? 126 : 127;
  if (start === 4) frame.writeUInt16BE(length, 2);
  if (start === 10) frame.writeBigUInt64BE(BigInt(length), 2);
  frame[start] = engineMessage;
  frame.write(packet, start + 1);
  return frame;
}

/**
 * Sends Socket.IO's packets, which are all text here, past Engine.IO's queue. That queue serves polling, which we do
 * not offer, and takes a sixth of a busy node's time.
 */
export function writeDirectly(connection: Socket['conn']): void {
  const stream = connection.request.socket;
  const flush = () => stream.uncork();
  connection.write = (packet) => {
    // A device that does not read would fill the memory. It catches up once it is back.
    if (stream.writableLength > limits.unreadSocketBytes) stream.destroy();
    if (connection.readyState !== 'open' || !stream.writable) return connection;
    stream.cork();
    stream.write(frameOf(packet as string));
    afterAllPackets(flush);
    return connection;
  };
}
