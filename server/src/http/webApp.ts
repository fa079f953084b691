import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { notFound } from './errors';

/** Serves the browser build, when there is one. Its screens' addresses all get `index.html`. */
export async function serveWebApp(app: FastifyInstance, folder: string | undefined): Promise<void> {
  await app.register(async (scope) => {
    scope.addHook('onRoute', (options) => {
      options.config = { ...options.config, public: true };
    });
    if (folder) await scope.register(staticFiles, { root: folder, wildcard: false, preCompressed: true });
    scope.setNotFoundHandler(async (request, reply) => {
      if (!folder || request.method !== 'GET' || !request.headers.accept?.includes('text/html'))
        throw notFound();
      return reply.sendFile('index.html');
    });
  });
}
