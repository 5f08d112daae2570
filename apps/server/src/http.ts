import { existsSync } from 'node:fs';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { sendRefusal, toRefusal } from './common/errors.js';
import type { Log } from './common/log.js';

const BODY_LIMIT = 64 * 1024;
const METER_BODY_LIMIT = 1024 * 1024;

export function createHttpAdapter(log: Log, trustProxy: string | undefined): FastifyAdapter {
  const adapter = new FastifyAdapter({
    bodyLimit: BODY_LIMIT,
    requestTimeout: 60_000,
    trustProxy: trustProxy ?? false,
    frameworkErrors: (error: Error, _request: unknown, reply: FastifyReply) =>
      sendRefusal(reply, toRefusal(error, log)),
  });
  const fastify: FastifyInstance = adapter.getInstance();
  fastify.addHook('onRoute', (route) => {
    if (route.url.endsWith('/meter')) route.bodyLimit = METER_BODY_LIMIT;
  });
  fastify.addHook('onRequest', (_request, reply, done) => {
    reply.header('x-content-type-options', 'nosniff').header('x-frame-options', 'SAMEORIGIN');
    done();
  });
  if (log.isVerbose) {
    // The route's pattern, since a URL's query holds what people search for and where they are.
    fastify.addHook('onResponse', ({ method, routeOptions, ip }, reply, done) => {
      const [status, ms] = [reply.statusCode, Math.round(reply.elapsedTime)];
      log.debug('Request answered', { method, route: routeOptions.url, status, ms, address: ip });
      done();
    });
  }
  // Many clients label a command with no body as JSON.
  const parseJson = fastify.getDefaultJsonParser('error', 'error');
  fastify.removeContentTypeParser('application/json');
  fastify.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => parseJson(request, body || '{}', done),
  );
  return adapter;
}

/** Serves the web app, and the two phone previews when `demo` is set. */
export async function serveApp(
  fastify: FastifyInstance,
  appDir: string,
  demo: boolean,
): Promise<void> {
  const sites = { web: '/', ...(demo && { demo: '/demo' }) };
  for (const [folder, prefix] of Object.entries(sites)) {
    const root = join(appDir, folder);
    if (!existsSync(root)) continue;
    await fastify.register(fastifyStatic, {
      root,
      prefix,
      redirect: prefix !== '/',
      preCompressed: true,
      decorateReply: false,
    });
  }
}
