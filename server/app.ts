import { installFieldErrors } from '@chalkweek/contract/fieldErrors';
import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import etag from '@fastify/etag';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import { fastify, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { FEATURES } from './features';
import { serveAppLinks } from './http/appLinks';
import { handleError } from './http/errorHandler';
import { limitJsonBodies } from './http/jsonBodies';
import { notFound } from './http/refusal';
import { compileSerializer, compileValidator } from './http/validation';
import { serveWebApp } from './http/web';
import type { Services } from './services';
import { sharedStore } from './sessions/rateLimitStore';
import { usesHttps } from './settings';

/** A teacher's schedule is smaller, and would take longer to compress than to build. */
const LEAST_BYTES_TO_COMPRESS = 16_384;

async function refuseUnknownPath() {
  throw notFound();
}

async function serveApi(api: FastifyInstance) {
  await api.register(cookie);
  await api.register(etag, { weak: true });
  await api.register(rateLimit, {
    global: false,
    store: sharedStore(api.services),
  });
  await api.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Chalkweek', version: '1' },
      components: {
        securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      },
    },
  });
  api.addHook('onRequest', async (_request, reply) => {
    // The app keeps replies itself, and forgets them at sign-out. A browser would not.
    reply.header('cache-control', 'no-store');
  });
  for (const addRoutes of FEATURES) await addRoutes(api);
}

/** The API and, given its folder, the built web app. */
export function buildApp(
  services: Services,
  webRoot?: string,
): FastifyInstance {
  installFieldErrors();
  const { settings } = services;
  const loggerInstance: FastifyBaseLogger = services.log;
  const app = fastify({
    loggerInstance,
    trustProxy: settings.trustedProxies,
    requestTimeout: 120_000,
    frameworkErrors: handleError,
  });
  app.decorate('services', services);
  limitJsonBodies(app);
  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(compileSerializer);
  app.setErrorHandler(handleError);

  app.register(helmet, {
    contentSecurityPolicy: {
      directives: { upgradeInsecureRequests: usesHttps(settings) ? [] : null },
    },
  });
  app.register(compress, {
    globalDecompression: false,
    threshold: LEAST_BYTES_TO_COMPRESS,
  });
  app.register(serveApi, { prefix: '/api' });
  serveAppLinks(app);
  if (webRoot) serveWebApp(app, webRoot);
  else app.setNotFoundHandler(refuseUnknownPath);
  return app;
}
