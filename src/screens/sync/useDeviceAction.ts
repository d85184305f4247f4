import { useTranslation } from 'react-i18next';

import { useToast } from '../../hooks/useOverlays';
import { describeSaveError } from '../../hooks/useSaveChanges';

/** Runs a write to the device. A toast shows its failure, or the message that it resolves to. */
export function useDeviceAction(): (write: () => Promise<string | void>) => Promise<void> {
  const { t } = useTranslation();
  const showToast = useToast();

  return async (write) => {
    try {
      const message = await write();
      if (message) showToast({ message });
    } catch (error) {
      showToast({ tone: 'warning', message: describeSaveError(error, t) });
    }
  };
}
