import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PositionCard } from '../../../components/map/PositionCard';
import { useSaveChanges } from '../../../hooks/useSaveChanges';
import type { Coordinates } from '../../../platform/serviceAdapters';
import type { WorkOrderProps } from './types';
import { useWorkOrderPermissions } from './useWorkOrderPermissions';

export function MapTab({ workOrder }: WorkOrderProps): ReactElement {
  const { t } = useTranslation();
  const { saveChanges } = useSaveChanges();
  const { canEdit } = useWorkOrderPermissions(workOrder);
  const { id: woId, wonum, rowstamp } = workOrder;

  function savePosition({ lat, lon }: Coordinates): Promise<boolean> {
    const payload = { woId, rowstamp, changedFields: { lat, lon } };
    return saveChanges([{ kind: 'workOrder.update', payload }], {
      successMessage: t('map.position.saved'),
      isOneTapAction: true,
    });
  }

  return (
    <PositionCard
      label={wonum}
      position={workOrder}
      onSetPosition={canEdit ? savePosition : undefined}
    />
  );
}
