import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyError, type FastifyInstance, type FastifyReply } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import { z } from 'zod';
import { refuseLargeFile } from '@contract/core/media';
import { refuse } from '@contract/core/refusals';
import { Refusal } from '@contract/kit/refusal';
import { apiPrefix } from '@contract/kit/route';
import { parseInput } from '@contract/kit/validation';
import { limits } from '@contract/limits';
import packageJson from '../../../package.json';
import { minutes } from '../clock';
import type { Config } from '../config';
import type { Log } from '../log';
import { refusalOfError } from '../refusal-of-error';
import { closeGracefully } from './graceful-close';
import { transportSecurityOf } from './transport-security';
import { serveWebApp } from './web-app';

const contentSecurityPolicy = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'self'"],
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    workerSrc: ["'self'", 'blob:'],
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'data:', 'blob:'],
    mediaSrc: ["'self'", 'blob:'],
    connectSrc: ["'self'", 'blob:'],
    objectSrc: ["'none'"],
    baseUri: ["'self'"],
    formAction: ["'self'"],
    frameAncestors: ["'none'"],
  },
};

/** Fastify's own complaints about a request, as refusals. */
function refusalOfHttpError(error: FastifyError): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (error.code === 'FST_REQ_FILE_TOO_LARGE') return refuseLargeFile();
  if (error.statusCode === 413) return refuse('request-too-large');
  return error.statusCode && error.statusCode < 500 ? refuse('malformed', { cause: error.message }) : undefined;
}

/** Everything about HTTP that is the same for every route. */
export async function createHttpServer(config: Config, log: Log): Promise<FastifyInstance> {
  const sendRefusal = (error: FastifyError, where: string, reply: FastifyReply) => {
    const refusal = refusalOfHttpError(error) ?? refusalOfError(error, log, where);
    void reply.status(refusal.status).type('application/json').send(refusal.body);
  };

  const http = Fastify({
    https: transportSecurityOf(config),
    trustProxy: config.tlsProxies.length > 0 && config.tlsProxies,
    bodyLimit: limits.jsonBytes,
    // Long enough for the largest upload on a slow phone, and for the largest staff import.
    requestTimeout: minutes(20),
    connectionTimeout: minutes(10),
    // While it closes, the node finishes what still reaches it.
    return503OnClosing: false,
    forceCloseConnections: 'idle',
    frameworkErrors: (error, _request, reply) => sendRefusal(error, 'router', reply),
  });
  closeGracefully(http);
  if (log.isLevelEnabled('debug')) {
    http.addHook('onResponse', async ({ method, routeOptions }, { statusCode, elapsedTime }) =>
      log.debug({ method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) }, 'request'),
    );
  }
  // The route's pattern, never its URL, which can hold what someone searched for.
  http.setErrorHandler((error: FastifyError, request, reply) =>
    sendRefusal(error, `${request.method} ${request.routeOptions.url}`, reply),
  );
  http.setValidatorCompiler<z.ZodType>(({ schema }) => (value) => {
    try {
      return { value: parseInput(schema, value ?? {}) };
    } catch (error) {
      return { error: error as Error };
    }
  });
  http.setSerializerCompiler<z.ZodType>(({ schema }) => {
    let compiled: z.ZodType | undefined;
    return (value) => JSON.stringify((compiled ??= z.compile(schema)).parse(value));
  });

  // Many HTTP clients announce JSON on a POST or DELETE that has no body.
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );

  // Fastify's plugin for it would read the options anew for each request.
  const setSecurityHeaders = helmet({ contentSecurityPolicy });
  http.addHook('onRequest', (request, reply, done) => setSecurityHeaders(request.raw, reply.raw, () => done()));
  await http.register(compress, {
    // Answers are mostly ids, which more effort hardly shrinks.
    encodings: ['gzip'],
    zlibOptions: { level: 1 },
    threshold: 4096,
    // Up to here, packing takes less than setting up a stream.
    syncThreshold: 64 * 1024,
    // No client packs its requests, and a packed one could be a bomb.
    globalDecompression: false,
  });
  await http.register(multipart, { limits: { fileSize: limits.uploadBytes, files: 1, fields: 10, fieldSize: 1024 } });
  await http.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Employee Communication', version: packageJson.version },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
  });
  http.get(`${apiPrefix}/openapi.json`, { schema: { hide: true } }, () => http.swagger());
  await serveWebApp(http);
  return http;
}
