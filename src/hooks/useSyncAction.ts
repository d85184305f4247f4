import { useTranslation } from 'react-i18next';

import type { SendResult } from '../services/sync/BatchSender';
import { useToast } from './useOverlays';
import { useUserServices } from './useServices';

/** Returns what every Sync button does: send the queue, and say in a toast how that ended. */
export function useSyncAction(): () => Promise<SendResult['outcome']> {
  const { t } = useTranslation();
  const { sync, adapters } = useUserServices();
  const showToast = useToast();

  return async () => {
    const { outcome } = await sync.syncQueue();
    const tone = outcome === 'applied' ? 'success' : 'warning';
    adapters.haptics.playFeedback(tone);
    // The banner and Sync Center report a rejection until it is resolved.
    if (outcome !== 'rejected') showToast({ message: t(`saving.syncOutcome.${outcome}`), tone });
    return outcome;
  };
}
