import type { ClientEvent, PayloadOf, ReplyOf } from '@contract/kit/event';
import type { Caller } from './caller';
import type { Context } from './context';

interface EventRequest<E extends ClientEvent> {
  ctx: Context;
  caller: Caller;
  payload: PayloadOf<E>;
  socketId: string;
}

export interface EventHandler {
  event: ClientEvent;
  run(request: never): Promise<unknown>;
}

/** Binds a declared event to its code. Handlers start in the order in which a socket's events arrive. */
export const on = <E extends ClientEvent>(
  event: E,
  run: (request: EventRequest<E>) => Promise<ReplyOf<E>>,
): EventHandler => ({ event, run });
