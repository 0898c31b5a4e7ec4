import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { refuse } from '@contract/core/refusals';
import { webAppFolder } from '../built-files';

const hashedFile = /[-.][0-9a-f]{32}[.@]/;

/** Serves the app's web build, and its page for every link into the app. */
export async function serveWebApp(http: FastifyInstance): Promise<void> {
  await http.register(fastifyStatic, {
    root: webAppFolder(),
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
  });

  http.addHook('onSend', async ({ url }, reply) => {
    if (reply.hasHeader('cache-control')) return;
    // API answers must not stay in a shared phone's browser cache after sign-out.
    if (url.startsWith('/api/')) reply.header('cache-control', 'no-store');
    else
      reply.header(
        'cache-control',
        reply.statusCode === 200 && hashedFile.test(url) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
  });

  http.setNotFoundHandler((request, reply) => {
    const wantsPage =
      request.method === 'GET' && !request.url.startsWith('/api/') && request.headers.accept?.includes('text/html');
    if (!wantsPage) throw refuse('not-found');
    return reply.sendFile('index.html');
  });
}
