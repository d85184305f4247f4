import { ApiClient } from '../../api/ApiClient';
import { ConnectionError } from '../../api/errors';
import { fetchHealth } from '../../api/fetchHealth';
import { getServerUrlCandidates } from '../../domain/connection/serverUrl';
import type { ServiceAdapters } from '../../platform/serviceAdapters';

export interface ServerInfo {
  serverUrl: string;
  serverVersion: string;
}

export class ServerUrlError extends Error {
  override readonly name = 'ServerUrlError';

  constructor(
    readonly reason: 'invalid' | 'httpsRequired',
    input: string,
  ) {
    super(`Server URL "${input}" was refused: ${reason}`);
  }
}

/** Returns the Keyway server at the address that the user typed. */
export async function findServer(
  input: string,
  { fetch, isHttpsRequired }: ServiceAdapters,
): Promise<ServerInfo> {
  const candidates = getServerUrlCandidates(input);
  if (candidates.length === 0) throw new ServerUrlError('invalid', input);
  const allowedUrls = candidates.filter((url) => !isHttpsRequired || url.startsWith('https:'));
  if (allowedUrls.length === 0) throw new ServerUrlError('httpsRequired', input);

  for (const serverUrl of allowedUrls) {
    const health = await fetchHealth(new ApiClient({ serverUrl, fetch })).catch(() => null);
    if (health) return { serverUrl, serverVersion: health.version };
  }
  throw new ConnectionError(`No Keyway server answered at ${allowedUrls.join(' or ')}`);
}
