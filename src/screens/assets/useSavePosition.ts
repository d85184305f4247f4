import { useTranslation } from 'react-i18next';

import type { AssetSummary, LocationSummary } from '../../domain/assets/types';
import type { Change } from '../../domain/transactions/types';
import { useSaveChanges } from '../../hooks/useSaveChanges';
import type { Coordinates } from '../../platform/serviceAdapters';

type SavePosition = (
  record: AssetSummary | LocationSummary,
  position: Coordinates,
) => Promise<boolean>;

export function useSavePosition(): SavePosition {
  const { t } = useTranslation();
  const { saveChanges } = useSaveChanges();
  return (record, position) => {
    const edit = { rowstamp: record.rowstamp, changedFields: position };
    const change: Change =
      'assetnum' in record
        ? { kind: 'asset.update', payload: { assetnum: record.id, ...edit } }
        : { kind: 'location.update', payload: { location: record.id, ...edit } };
    return saveChanges([change], { successMessage: t('map.position.saved'), isOneTapAction: true });
  };
}
