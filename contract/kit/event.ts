import type { z } from 'zod';
import type { ModuleId } from '@contract/module-ids';
import type { RefusalBody } from './refusal';

/** Sent by a signed-in person for whom `module` is on. */
export interface ClientEvent {
  name: string;
  module: ModuleId | null;
  summary: string;
  payload: z.ZodType;
  /** The fields beside `ok: true` in the acknowledgement. */
  reply?: z.ZodObject;
}

export interface ServerEvent {
  name: string;
  summary: string;
  payload: z.ZodType;
}

export const defineClientEvents = <const Events extends Record<string, Omit<ClientEvent, 'module'>>>(
  module: ModuleId | null,
  events: Events,
) =>
  Object.fromEntries(Object.entries(events).map(([key, event]) => [key, { ...event, module }])) as {
    [Key in keyof Events]: Events[Key] & { module: ModuleId | null };
  };

export const defineServerEvents = <const Events extends Record<string, ServerEvent>>(events: Events): Events => events;

export type PayloadOf<E extends ClientEvent | ServerEvent> = z.output<E['payload']>;
export type ReplyOf<E extends ClientEvent> = E extends { reply: infer Schema extends z.ZodType }
  ? z.output<Schema>
  : void;
export type Acknowledgement<Reply> = ({ ok: true } & Reply) | ({ ok: false; status: number } & RefusalBody);
