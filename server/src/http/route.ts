import type { Endpoint, EndpointReply, ParsedInput } from '@safety/core/api/endpoint';
import { errorReply } from '@safety/core/api/fields';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import type { Session } from '../accounts/sessions';

declare module 'fastify' {
  interface FastifyContextConfig {
    public?: boolean;
  }
  interface FastifyRequest {
    session: Session | null;
  }
}

type Call<E extends Endpoint> = ParsedInput<E> &
  (E extends { public: true } ? unknown : Session) & { request: FastifyRequest; reply: FastifyReply };

function schemaOf({ summary, params, query, body, reply, upload, statuses, public: open }: Endpoint) {
  const successes = statuses ?? [reply ? 200 : 204];
  return {
    summary,
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(upload && { consumes: ['multipart/form-data'] }),
    ...(open && { security: [] }),
    response: {
      ...Object.fromEntries(successes.map((status) => [status, reply ?? z.undefined()])),
      default: errorReply,
    },
  };
}

/** Serves an endpoint from `core`. The handler gets validated input, and returns the reply's body. */
export function route<E extends Endpoint>(
  app: FastifyInstance,
  endpoint: E,
  handler: (call: Call<E>) => Promise<EndpointReply<E>>,
): void {
  const usualStatus = endpoint.statuses?.[0] ?? (endpoint.reply ? 200 : 204);
  app.route({
    method: endpoint.method,
    url: endpoint.path,
    schema: schemaOf(endpoint),
    config: { public: endpoint.public },
    async handler(request, reply) {
      const { params, query, body, session } = request;
      reply.code(usualStatus);
      return reply.send(await handler({ ...session, params, query, body, request, reply } as Call<E>));
    },
  });
}
