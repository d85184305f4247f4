import { round } from 'es-toolkit/math/round';
import type { TFunction } from 'i18next';

/** "8 m away", "240 m away", "1.3 km away", "52 km away" */
export function formatDistance(distanceMeters: number, t: TFunction): string {
  const meters = round(distanceMeters, distanceMeters < 100 ? 0 : -1);
  if (meters < 1000) return t('position.metersAway', { meters });
  return t('position.kilometersAway', {
    kilometers: round(meters / 1000, meters < 10_000 ? 1 : 0),
  });
}
