import { withTimeout } from 'es-toolkit/promise/withTimeout';
import { useTranslation } from 'react-i18next';

import type { Position } from '../platform/serviceAdapters';
import { useAdapters } from './useAdapters';
import { useConfirm } from './useOverlays';

const FIX_TIMEOUT_MS = 10_000;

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
    const position = await withTimeout(() => location.getCurrentPosition(), FIX_TIMEOUT_MS).catch(
      () => null,
    );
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
