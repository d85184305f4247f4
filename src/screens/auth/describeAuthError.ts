import type { TFunction } from 'i18next';

import { describeRequestError } from '../../services/describeRequestError';

export function describeAuthError(error: unknown, t: TFunction): string {
  return describeRequestError(error, {
    connection: t('auth.unreachable'),
    device: t('auth.deviceError'),
  });
}
