import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { refuse } from '@contract/core/refusals';
import { Refusal } from '@contract/kit/refusal';
import { limits } from '@contract/limits';
import { addressOf } from '@server/platform/http/address-of';
import type { Context } from '../context';
import { authenticate, type Session } from './sessions';

const floodRoundMs = 200;

/**
 * Returns `authenticate` for requests, with a limit on an address's bad tokens. Only a look-up tells those from the
 * good ones of colleagues on the same Wi-Fi. So past the limit all are still looked up, but together, in a few rounds
 * a second, and only the unknown ones are refused for it.
 */
export function limitBadTokens(http: FastifyInstance, ctx: Context): (request: FastifyRequest) => Promise<Session> {
  const count = http.createRateLimit({ keyGenerator: addressOf, max: () => limits.badTokensPerMinute });
  let nextRound: Promise<unknown> | undefined;

  async function isFlooding(request: FastifyRequest, options: { increment: boolean }): Promise<boolean> {
    const state = await count(request, options);
    return !state.isAllowed && state.isExceeded;
  }

  return async (request) => {
    if (await isFlooding(request, { increment: false }))
      await (nextRound ??= sleep(floodRoundMs).then(() => (nextRound = undefined)));
    try {
      return await authenticate(ctx, request.headers.authorization?.replace(/^Bearer /i, ''));
    } catch (error) {
      const isPastLimit = error instanceof Refusal && (await isFlooding(request, { increment: true }));
      throw isPastLimit && error.code === 'no-session' ? refuse('too-fast') : error;
    }
  };
}
