import type { ApiClient } from './ApiClient';
import type { Schemas } from './types';

export function fetchHealth(api: ApiClient, timeoutMs?: number): Promise<Schemas['Health']> {
  return api.fetchData((client) => client.GET('/health'), {
    timeoutMs,
    isExpectedBody: (body) => body.name === 'keyway',
  });
}
