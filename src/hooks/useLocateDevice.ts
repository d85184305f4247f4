import { useTranslation } from 'react-i18next';

import type { LocationAdapter, Position } from '../platform/serviceAdapters';
import { useAdapters } from './useAdapters';
import { useConfirm } from './useOverlays';

const FIX_TIMEOUT_MS = 10_000;

function waitForFix(location: LocationAdapter): Promise<Position | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    void location
      .getCurrentPosition()
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

/**
 * For an action whose purpose is the position. The returned function asks for permission and waits
 * for a new fix. It resolves to `null` after telling the user why there is none.
 */
export function useLocateDevice(): () => Promise<Position | null> {
  const { t } = useTranslation();
  const { location, linking } = useAdapters();
  const confirm = useConfirm();

  async function offerSettings(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('position.denied.title'),
      message: t('position.denied.message'),
      confirmLabel: t('position.openSettings'),
      cancelLabel: t('common.notNow'),
    });
    if (isConfirmed) await linking.openAppSettings();
  }

  return async () => {
    if ((await location.requestPermission()) !== 'granted') {
      await offerSettings();
      return null;
    }
    const position = await waitForFix(location);
    if (!position) {
      void confirm({
        title: t('position.noFix.title'),
        message: t('position.noFix.message'),
        confirmLabel: t('common.close'),
        cancelLabel: null,
      });
    }
    return position;
  };
}
