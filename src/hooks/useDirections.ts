import { useTranslation } from 'react-i18next';

import type { Coordinates } from '../platform/serviceAdapters';
import { useAdapters } from './useAdapters';
import { useToast } from './useOverlays';

/** Returns a function that opens the device's maps app, or says that there is none. */
export function useDirections(): (destination: Coordinates, label: string) => Promise<void> {
  const { t } = useTranslation();
  const { linking } = useAdapters();
  const showToast = useToast();
  return ({ lat, lon }, label) =>
    linking
      .openDirections({ lat, lon }, label)
      .catch(() => showToast({ message: t('map.noMapsApp'), tone: 'warning' }));
}
