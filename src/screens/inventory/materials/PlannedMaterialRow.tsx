import { round } from 'es-toolkit/math/round';
import { sumBy } from 'es-toolkit/math/sumBy';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas, WorkOrder } from '../../../api/types';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormatter } from '../../../hooks/useFormatter';
import { useHasGrant } from '../../../hooks/useProfile';
import { useRecord } from '../../../hooks/useRecord';
import { joinDetails } from '../../../i18n/createFormatter';

interface PlannedMaterialRowProps {
  workOrder: WorkOrder;
  material: Schemas['PlannedMaterial'];
  canIssue: boolean;
}

export function PlannedMaterialRow({
  workOrder,
  material,
  canIssue,
}: PlannedMaterialRowProps): ReactElement {
  const { itemnum, description, issueUnit } = material;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatQuantity } = useFormatter();
  const item = useRecord('item', useHasGrant('inventory.read') ? itemnum : null).data;
  const usedQty = sumBy(workOrder.materials, (issue) =>
    issue.itemnum === itemnum ? issue.qty - issue.returnedQty : 0,
  );
  const remainingQty = round(material.qty - usedQty, 2);
  const progressText = t('inventory.materials.issuedOfPlanned', {
    qty: usedQty,
    quantity: formatQuantity(material.qty, issueUnit),
  });

  if (remainingQty <= 0) {
    const badge = <Badge tone="success" icon={Check} label={t('inventory.materials.issued')} />;
    return <ListRow title={description} subtitle={progressText} trailing={badge} />;
  }

  const isOutOfStock = item?.stockStatus === 'out';
  const stockText = isOutOfStock
    ? t('inventory.stockStatus.out')
    : item && t('inventory.materials.inStock', { qty: item.totalBal });
  const issueButton = canIssue && (
    <Button
      variant="outline"
      label={t('inventory.item.issue')}
      accessibilityLabel={t('inventory.materials.issueItem', { item: description })}
      onPress={() =>
        navigation.navigate('IssueForm', { woId: workOrder.id, itemnum, qty: remainingQty })
      }
    />
  );
  return (
    <ListRow
      title={description}
      subtitle={joinDetails(progressText, stockText)}
      trailing={issueButton}
    />
  );
}
