import Package from 'lucide-react-native/icons/package';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { WorkOrder } from '../../../api/types';
import { ActionTile } from '../../../components/ActionTile';
import { Grid } from '../../../components/layout/Grid';
import { ListCard } from '../../../components/ListCard';
import { StateView } from '../../../components/StateView';
import { canReportActuals } from '../../../domain/workOrders/statusRules';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useHasGrant } from '../../../hooks/useProfile';
import { PlannedMaterialRow } from './PlannedMaterialRow';
import { UsedMaterialRow } from './UsedMaterialRow';

export function MaterialsTab({ workOrder }: { workOrder: WorkOrder }): ReactElement {
  const { id: woId, status, materials, plannedMaterials } = workOrder;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canIssue = useHasGrant('inventory.issue') && canReportActuals(status);
  const canReturn = useHasGrant('inventory.return') && canReportActuals(status);

  return (
    <>
      {canIssue && (
        <Grid columnCount={1}>
          {canIssue && (
            <ActionTile
              icon={ScanBarcode}
              label={t('inventory.materials.issuePart')}
              onPress={() => navigation.navigate('IssueForm', { woId })}
            />
          )}
        </Grid>
      )}
      {plannedMaterials.length > 0 && (
        <ListCard title={t('inventory.materials.planned')}>
          {plannedMaterials.map((material) => (
            <PlannedMaterialRow
              key={material.itemnum}
              workOrder={workOrder}
              material={material}
              canIssue={canIssue}
            />
          ))}
        </ListCard>
      )}
      {materials.length > 0 && (
        <ListCard title={t('inventory.materials.used')}>
          {[...materials].reverse().map((material) => (
            <UsedMaterialRow
              key={material.localId}
              woId={woId}
              material={material}
              canReturn={canReturn}
            />
          ))}
        </ListCard>
      )}
      {materials.length === 0 && plannedMaterials.length === 0 && (
        <StateView
          icon={Package}
          title={t('inventory.materials.emptyTitle')}
          advice={t(`inventory.materials.${canIssue ? 'emptyAdvice' : 'notAcceptedAdvice'}`)}
        />
      )}
    </>
  );
}
