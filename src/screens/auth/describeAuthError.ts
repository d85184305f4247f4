import type { TFunction } from 'i18next';

import { ApiError, ConnectionError } from '../../api/errors';

export function describeAuthError(error: unknown, t: TFunction): string {
  if (error instanceof ApiError) return error.message;
  return t(error instanceof ConnectionError ? 'auth.unreachable' : 'auth.deviceError');
}
