import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { refuse } from '@contract/core/refusals';
import { idSchema } from '@contract/kit/fields';
import { refusalBodySchema } from '@contract/kit/refusal';
import { accessLevels, apiPrefix, type Route } from '@contract/kit/route';
import { limits } from '@contract/limits';
import { addressOf } from '@server/platform/http/address-of';
import { receiveFile, sendFile, type Download } from '@server/platform/http/files';
import { createUploadTurns } from '@server/platform/http/upload-turns';
import { limitBadTokens } from './accounts/bad-tokens';
import { requireOwnPassword, type Session } from './accounts/sessions';
import { requireAccess } from './caller';
import type { Context } from './context';
import type { Part } from './part';
import type { RouteHandler } from './route-handler';

declare module 'fastify' {
  interface FastifyRequest {
    session: Session | null;
  }
}

function paramsSchemaOf(route: Route): z.ZodObject {
  const names = [...route.path.matchAll(/:(\w+)/g)].map(([, name]) => name);
  return route.params ?? z.object(Object.fromEntries(names.map((name) => [name, idSchema])));
}

function checkDeclaration(route: Route, part: Part): void {
  // A public route has no caller, so no switch could turn it off.
  const escapesSwitch = route.access === 'public' && part.id !== null;
  if (!accessLevels.includes(route.access) || route.module !== part.id || escapesSwitch) {
    throw new Error(`${route.method} ${route.path} must declare who may call it, and its module (${part.id})`);
  }
}

function mountRoute(
  http: FastifyInstance,
  ctx: Context,
  { route, run }: RouteHandler,
  sessionOf: (request: FastifyRequest) => Promise<Session>,
): void {
  const params = paramsSchemaOf(route);

  const identify = async (request: FastifyRequest) => void (request.session = await sessionOf(request));
  const countRequest = http.rateLimit();
  const gate = async (request: FastifyRequest) => {
    if (route.access !== 'session') requireOwnPassword(request.session!);
    requireAccess(request.session!.caller, route);
    if (!params.safeParse(request.params).success) throw refuse('not-found');
  };

  http.route({
    method: route.method,
    url: apiPrefix + route.path,
    // Before the body is read, so that a stranger cannot make the server parse or store anything.
    onRequest: route.access === 'public' ? [countRequest] : [identify, countRequest, gate],
    compress: route.download ? false : undefined,
    schema: {
      summary: route.summary,
      description: `Access: ${route.access}.${route.upload ? ' The body is multipart, with one `file`.' : ''}`,
      tags: [route.module ?? 'core'],
      security: route.access === 'public' ? [] : [{ session: [] }],
      params,
      ...(route.query && { querystring: route.query }),
      ...(route.body && { body: route.body }),
      response: {
        ...(route.response ? { 200: route.response } : { [route.download ? 200 : 204]: z.unknown() }),
        '4xx': refusalBodySchema,
      },
    },
    async handler(request, reply) {
      const { session, params, query, body } = request;
      if (route.upload) await ctx.instance(createUploadTurns)(session!.caller.id, reply.raw);
      const file = route.upload ? await receiveFile(request) : undefined;
      const result = await run({ ctx, session, caller: session?.caller, params, query, body, file } as never);
      if (route.download) return sendFile(request, reply, result as Download);
      return route.response ? result : reply.status(204).send();
    },
  });
}

export async function mountRoutes(http: FastifyInstance, ctx: Context): Promise<void> {
  http.decorateRequest('session', null);
  await http.register(rateLimit, {
    global: false,
    timeWindow: 60_000,
    keyGenerator: (request) => request.session?.caller.id ?? addressOf(request),
    max: (request) => (request.session ? limits.requestsPerMinute : limits.signInsPerMinute),
    errorResponseBuilder: () => refuse('too-fast'),
  });
  const sessionOf = limitBadTokens(http, ctx);

  for (const part of ctx.parts) {
    for (const handler of part.routes) {
      checkDeclaration(handler.route, part);
      mountRoute(http, ctx, handler, sessionOf);
    }
  }
}
