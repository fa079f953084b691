import { pino, type DestinationStream, type Logger } from 'pino';

import type { Config } from './config';

export type Log = Logger;

/** Error messages can quote a row or a request, so only the kind and the call sites are kept. */
function describeError(error: Error & { code?: unknown }) {
  return {
    type: error.name,
    code: error.code,
    stack: error.stack?.split('\n').filter((line) => /^\s+at /.test(line)),
  };
}

/** Logs name the route's pattern, never its address or query: those hold ids and places. */
export function createLog(config: Config, destination?: DestinationStream): Log {
  return pino(
    {
      level: config.LOG_LEVEL,
      base: undefined,
      serializers: {
        err: describeError,
        req: (request: { method: string; routeOptions?: { url?: string } }) => ({
          method: request.method,
          route: request.routeOptions?.url,
        }),
      },
    },
    destination,
  );
}
