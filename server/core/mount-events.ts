import type { Socket } from 'socket.io';
import { z } from 'zod';
import { accountEvents } from '@contract/core/accounts';
import { moduleEvents } from '@contract/core/modules';
import { refuse } from '@contract/core/refusals';
import type { Acknowledgement } from '@contract/kit/event';
import type { Refusal } from '@contract/kit/refusal';
import { parseInput } from '@contract/kit/validation';
import { limits } from '@contract/limits';
import { createRateGate } from '@server/platform/rate-gate';
import { refusalOfError } from '@server/platform/refusal-of-error';
import { authenticate, requireOwnPassword, type Session } from './accounts/sessions';
import { signals, type AccessSignal } from './announce';
import { requireAccess } from './caller';
import type { Context } from './context';
import type { EventHandler } from './event-handler';

const sessionOf = (socket: Socket): Session => socket.data as Session;
const refusedAnswer = ({ status, body }: Refusal): Acknowledgement<unknown> => ({ ok: false, status, ...body });

function handlersByName(ctx: Context): Map<string, EventHandler> {
  const handlers = new Map<string, EventHandler>();
  for (const part of ctx.parts) {
    for (const handler of part.events ?? []) {
      if (handler.event.module !== part.id)
        throw new Error(`The event ${handler.event.name} must declare its module (${part.id})`);
      const event = { ...handler.event, payload: z.compile(handler.event.payload) };
      handlers.set(event.name, { ...handler, event });
    }
  }
  return handlers;
}

function createDispatcher(ctx: Context) {
  const handlers = handlersByName(ctx);
  const mayPass = createRateGate(limits.eventsPerSecond);

  return async (socket: Socket, name: unknown, input: unknown): Promise<Acknowledgement<unknown>> => {
    const handler = handlers.get(name as string);
    if (!handler) return refusedAnswer(refuse('not-found'));
    const { event, run } = handler;
    const { caller } = sessionOf(socket);
    try {
      if (!mayPass(socket.id)) throw refuse('too-fast');
      requireAccess(caller, { access: 'person', module: event.module });
      const reply = await run({ ctx, caller, payload: parseInput(event.payload, input), socketId: socket.id } as never);
      return { ok: true, ...(reply as object | undefined) };
    } catch (error) {
      return refusedAnswer(refusalOfError(error, ctx.log, event.name));
    }
  };
}

/** Keeps connected sockets in step with revocations and access changes. Returns how many there have been. */
function followAccess({ realtime }: Context): () => number {
  const { socketsIn } = realtime;
  let changeCount = 0;

  realtime.onSignal<string[]>(signals.sessionsRevoked, (sessionIds) => {
    changeCount++;
    for (const socket of sessionIds.flatMap(socketsIn)) socket.disconnect(true);
  });

  realtime.onSignal<AccessSignal>(signals.accessChanged, ({ callers, wholeCompanyId }) => {
    changeCount++;
    const changed = callers.flatMap((caller) =>
      socketsIn(caller.id).map((socket) => {
        sessionOf(socket).caller = caller;
        return socket;
      }),
    );
    for (const socket of wholeCompanyId ? socketsIn(wholeCompanyId) : changed) {
      socket.emit(moduleEvents.changed.name, { modules: sessionOf(socket).caller.modules });
    }
  });

  return () => changeCount;
}

export function mountEvents(ctx: Context): void {
  const { io } = ctx.realtime;
  const dispatch = createDispatcher(ctx);
  const countAccessChanges = followAccess(ctx);

  async function admit(socket: Socket): Promise<void> {
    // A socket is in no room yet, so it would miss a change made while its session is being read.
    let seenChanges: number;
    do {
      seenChanges = countAccessChanges();
      socket.data = await authenticate(ctx, socket.handshake.auth.token);
    } while (seenChanges !== countAccessChanges());
    requireOwnPassword(sessionOf(socket));
  }

  io.use((socket, next) => {
    admit(socket).then(
      () => next(),
      (error: unknown) => {
        const refusal = refusalOfError(error, ctx.log, 'handshake');
        next(Object.assign(new Error(refusal.message), { data: refusedAnswer(refusal) }));
      },
    );
  });

  io.on('connection', (socket) => {
    const { id, caller, dataEpoch } = sessionOf(socket);
    // The oldest goes, since the newest is the one in the person's hand.
    const earlier = ctx.realtime.socketsIn(caller.id);
    if (earlier.length >= limits.socketsPerPerson) earlier[0]!.conn.close(true);
    // A room's name is the id of a person, a company or a session.
    void socket.join([caller.id, caller.companyId, id]);
    socket.onAny((name: unknown, ...args: unknown[]) => {
      const acknowledge = typeof args.at(-1) === 'function' ? (args.pop() as (value: unknown) => void) : undefined;
      void dispatch(socket, name, args[0]).then(acknowledge);
    });
    socket.emit(accountEvents.ready.name, { dataEpoch });
  });
}
