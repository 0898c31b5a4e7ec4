import { moduleEvents } from '@contract/core/modules';
import type { PayloadOf, ServerEvent } from '@contract/kit/event';
import type { ModuleId } from '@contract/module-ids';
import type { Caller } from './caller';
import type { Context } from './context';

export const signals = { sessionsRevoked: 'sessions-revoked', accessChanged: 'access-changed' };

export interface AccessSignal {
  callers: Caller[];
  /** Set when everyone in a company should fetch its settings again. */
  wholeCompanyId?: string;
}

/** Sends an event to every device of these people, once the transaction has committed. */
export function emitTo<E extends ServerEvent>(
  ctx: Context,
  userIds: readonly string[],
  event: E,
  payload: PayloadOf<E>,
  exceptSocketId?: string,
): void {
  ctx.afterCommit(() => ctx.realtime.deliver({ rooms: userIds, event: event.name, payload, exceptSocketId }));
}

/** Makes these people's open apps fetch a module's data again. The event carries no content. */
export function announceChange(ctx: Context, userIds: readonly string[], topic: ModuleId | 'notifications'): void {
  emitTo(ctx, userIds, moduleEvents.dataChanged, { topic });
}

/** Makes all open apps of a company fetch what everyone may see again. */
export function announceToCompany(ctx: Context, companyId: string, topic: 'people' | 'groups'): void {
  ctx.afterCommit(() =>
    ctx.realtime.deliver({
      rooms: [companyId],
      event: moduleEvents.dataChanged.name,
      payload: { topic },
    }),
  );
}

export function announceAccess(ctx: Context, signal: AccessSignal): void {
  ctx.afterCommit(() => ctx.realtime.signal(signals.accessChanged, signal));
}
