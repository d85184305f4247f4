import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/types';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { buildMovementId } from '../../../domain/inventory/keys';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useHasPendingChanges } from '../../../hooks/useChangedRecords';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinDetails } from '../../../i18n/createFormatter';

interface UsedMaterialRowProps {
  woId: string;
  material: Schemas['Material'];
  canReturn: boolean;
}

export function UsedMaterialRow({ woId, material, canReturn }: UsedMaterialRowProps): ReactElement {
  const {
    localId: issueLocalId,
    itemnum,
    description,
    qty,
    returnedQty,
    storeroom,
    bin,
  } = material;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDateTime, formatQuantity } = useFormatter();
  const hasPendingChanges = useHasPendingChanges('movement', buildMovementId(issueLocalId));

  const quantityText = joinDetails(
    formatQuantity(qty - returnedQty, material.issueUnit),
    returnedQty > 0
      ? t('inventory.movements.returnedQty', { qty: returnedQty })
      : t('inventory.binName', { bin }),
  );
  const eventText = joinDetails(
    formatDateTime(material.occurredAt),
    hasPendingChanges ? t('common.notSynced') : material.enteredByName,
  );
  const returnButton = canReturn && returnedQty < qty && (
    <Button
      variant="outline"
      label={t('inventory.item.return')}
      accessibilityLabel={t('inventory.materials.returnItem', { item: description })}
      onPress={() =>
        navigation.navigate('ReturnForm', {
          issueLocalId,
          itemnum,
          woId,
          toStoreroom: storeroom,
          toBin: bin,
        })
      }
    />
  );
  return (
    <ListRow
      title={description}
      subtitle={`${quantityText}\n${eventText}`}
      trailing={returnButton}
    />
  );
}
