import { useTranslation } from 'react-i18next';

import { describeSaveError } from '../services/sync/describeSaveError';
import { useToast } from './useOverlays';

/**
 * Returns a function that runs `write` and resolves to whether it succeeded. A toast shows its
 * failure, such as a full disk, or the message that it resolves to.
 */
export function useDeviceAction(): (write: () => Promise<string | void>) => Promise<boolean> {
  const { t } = useTranslation();
  const showToast = useToast();

  return async (write) => {
    try {
      const message = await write();
      if (message) showToast({ message });
      return true;
    } catch (error) {
      showToast({ tone: 'warning', message: describeSaveError(error, t) });
      return false;
    }
  };
}
