import type { TFunction } from 'i18next';

import { ChangeLockedError, ChangeRejectedError, QueueFullError } from '../errors';

export function describeSaveError(error: unknown, t: TFunction): string {
  if (error instanceof ChangeRejectedError) return error.message;
  if (error instanceof QueueFullError) return t('saving.queueFull');
  return error instanceof ChangeLockedError ? t('saving.changeLocked') : t('saving.storageFailed');
}
