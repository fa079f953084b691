import compress from '@fastify/compress';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';

import type { Context } from './context';
import { features } from './features';
import { answerError } from './http/errors';
import { guardRequests } from './http/guards';
import { serveWebApp } from './http/webApp';
import { MAX_FRAME_BYTES } from './live/socket';

const MAX_BODY_BYTES = 1024 * 1024;

/** Assembles the server without listening. `webFolder` holds the browser build. */
export async function buildApp(context: Context, webFolder?: string): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: context.log as FastifyBaseLogger,
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: context.config.TRUSTED_PROXIES ?? false,
    frameworkErrors: answerError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);

  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Neighborhood Safety Alert', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      security: [{ session: [] }],
    },
  });
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    zlibOptions: { level: 3 },
  });
  await app.register(websocket, { options: { maxPayload: MAX_FRAME_BYTES } });
  await guardRequests(app, context);

  for (const feature of features) await feature.serve(app, context);
  await serveWebApp(app, webFolder);
  await context.feed.follow();
  return app;
}
