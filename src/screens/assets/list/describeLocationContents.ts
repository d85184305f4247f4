import type { TFunction } from 'i18next';

import type { LocationSummary } from '../../../domain/assets/types';
import { joinDetails } from '../../../i18n/createFormatter';

/** "INTAKE · 12 assets" */
export function describeLocationContents(
  { id, assetCount }: LocationSummary,
  t: TFunction,
): string {
  return joinDetails(id, assetCount > 0 && t('assets.assetCount', { count: assetCount }));
}
