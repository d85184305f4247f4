import type { ApiClient } from './ApiClient';
import type { SessionProfile } from './types';

export function fetchSession(api: ApiClient): Promise<SessionProfile> {
  return api.fetchData((client) => client.GET('/auth/session'), {
    isExpectedBody: (body) => 'user' in body,
  });
}
