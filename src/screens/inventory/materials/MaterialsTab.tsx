import Package from 'lucide-react-native/icons/package';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { WorkOrder } from '../../../api/types';
import { ActionRow } from '../../../components/ActionRow';
import { ListCard } from '../../../components/ListCard';
import { StateView } from '../../../components/StateView';
import { canReportActuals, isFinalStatus } from '../../../domain/workOrders/statusRules';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useHasGrant } from '../../../hooks/useProfile';
import { MaterialScanner } from './MaterialScanner';
import { PlannedMaterialRow } from './PlannedMaterialRow';
import { UsedMaterialRow } from './UsedMaterialRow';

export function MaterialsTab({ workOrder }: { workOrder: WorkOrder }): ReactElement {
  const { id: woId, status, materials, plannedMaterials } = workOrder;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canIssue = useHasGrant('inventory.issue') && canReportActuals(status);
  const canReturn = useHasGrant('inventory.return') && canReportActuals(status);
  const canRequest = useHasGrant('requisitions.create') && !isFinalStatus(status);
  const actions = [
    canIssue && {
      icon: ScanBarcode,
      label: t('inventory.materials.issuePart'),
      onPress: () => navigation.navigate('IssueForm', { woId }),
    },
    canRequest && {
      icon: ShoppingCart,
      label: t('inventory.materials.requestParts'),
      onPress: () => navigation.navigate('RequisitionForm', { woId }),
    },
  ];

  return (
    <>
      <ActionRow actions={actions} />
      {canIssue && <MaterialScanner woId={woId} />}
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
