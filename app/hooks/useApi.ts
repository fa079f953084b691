import type { Endpoint, EndpointInput, EndpointReply } from '@safety/core/api/endpoint';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { call, pathOf } from '@lib/api/client';

interface Options {
  /** Keeps the answer on the phone, to show after a restart without a network. */
  keepOffline?: boolean;
}

/** Reads an endpoint. With `null` for the input, it waits. */
export function useApi<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E> | null,
  { keepOffline }: Options = {},
): UseQueryResult<EndpointReply<E>> {
  return useQuery({
    queryKey: [pathOf(endpoint, input ?? {})],
    queryFn: ({ signal }) => call(endpoint, input as EndpointInput<E>, signal),
    enabled: input !== null,
    meta: { keepOffline },
  });
}
