import type { Socket } from 'socket.io';
import { limits } from '@contract/limits';

const queuedLengthOf = ({ conn }: Socket): number =>
  (conn['writeBuffer'] as { data?: string }[]).reduce((length, { data }) => length + (data?.length ?? 0), 0);

/** Socket.IO queues without limit for a device that does not read. The device catches up once it is back. */
export function closeSlowReaders(sockets: Iterable<Socket>): void {
  for (const socket of sockets) if (queuedLengthOf(socket) > limits.unreadSocketBytes) socket.conn.close(true);
}
