import { join, sep } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from './refusal';

/** Serves the built web app. Any page's address gets the app, which routes it. */
export function serveWebApp(app: FastifyInstance, root: string) {
  const hashedFiles = join(root, 'assets', sep);
  app.register(fastifyStatic, {
    root,
    cacheControl: false,
    setHeaders(response, path) {
      response.setHeader(
        'cache-control',
        path.startsWith(hashedFiles)
          ? 'public, max-age=31536000, immutable'
          : 'no-cache',
      );
    },
  });
  app.setNotFoundHandler(async (request, reply) => {
    const wantsPage =
      request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (!wantsPage || request.url.startsWith('/api/')) throw notFound();
    return reply.sendFile('index.html');
  });
}
