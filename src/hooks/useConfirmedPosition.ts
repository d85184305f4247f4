import { compact } from 'es-toolkit/array/compact';
import { round } from 'es-toolkit/math/round';
import { useTranslation } from 'react-i18next';

import { COORDINATE_DECIMAL_COUNT } from '../domain/map/coordinates';
import type { Coordinates } from '../platform/serviceAdapters';
import { useLocateDevice } from './useLocateDevice';
import { useConfirm } from './useOverlays';

/** Returns a function that resolves to a new fix if the user accepts it for the record `label`. */
export function useConfirmedPosition(): (label: string) => Promise<Coordinates | null> {
  const { t } = useTranslation();
  const locateDevice = useLocateDevice();
  const confirm = useConfirm();

  return async (label) => {
    const position = await locateDevice();
    if (!position) return null;
    const { lat, lon, accuracyMeters } = position;
    const accuracy =
      accuracyMeters && t('map.position.accuracy', { meters: Math.ceil(accuracyMeters) });
    const isConfirmed = await confirm({
      title: t('map.position.confirmTitle', { label }),
      message: compact([t('map.position.confirmMessage'), accuracy]).join(' '),
      confirmLabel: t('map.position.confirm'),
    });
    if (!isConfirmed) return null;
    return { lat: round(lat, COORDINATE_DECIMAL_COUNT), lon: round(lon, COORDINATE_DECIMAL_COUNT) };
  };
}
