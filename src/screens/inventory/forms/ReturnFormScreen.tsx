import { pick } from 'es-toolkit/object/pick';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { ScanField } from '../../../components/scan/ScanField';
import { findBin, getDestination } from '../../../domain/inventory/bins';
import { buildMovementId } from '../../../domain/inventory/keys';
import type { BinAddress } from '../../../domain/inventory/types';
import { useFormatter } from '../../../hooks/useFormatter';
import { useRecordBeforeChange } from '../../../hooks/useRecordBeforeChange';
import type { ScreenProps } from '../../../navigation/types';
import { BinField } from './BinField';
import { MovementFormScreen } from './MovementFormScreen';
import { createReturnSchema, type MovementInput } from './movementSchemas';
import { QuantityCard } from './QuantityCard';
import { useMovementForm } from './useMovementForm';

export function ReturnFormScreen({ route }: ScreenProps<'ReturnForm'>): ReactElement {
  const { issueLocalId, localId } = route.params;
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const issue = useRecordBeforeChange('movement', buildMovementId(issueLocalId), localId).data;
  const movement = useMovementForm(route.params, createReturnSchema(t, issue?.returnableQty));
  const destination = findBin(movement.itemRead.data, getDestination(movement.values));

  function applyScannedBin(address: BinAddress): string | undefined {
    if (!findBin(movement.itemRead.data, address)) return t('inventory.form.notInBin', address);
    movement.setDestination(address);
    return undefined;
  }

  function saveReturn(input: MovementInput): Promise<boolean> {
    const payload = {
      issueLocalId,
      ...pick(input, ['itemnum', 'qty', 'toStoreroom', 'toBin']),
      // An edit may have moved a queued issue to another work order since this return was saved.
      woId: issue?.woId ?? input.woId,
    };
    return movement.saveChange(
      { kind: 'inventory.return', payload },
      t('inventory.return.saved', { quantity: movement.quantityText }),
    );
  }

  const title = t('inventory.return.title');
  return (
    <MovementFormScreen
      movement={movement}
      title={title}
      wonum={issue?.wonum}
      submitLabel={
        movement.qty > 0 ? t('inventory.return.save', { quantity: movement.quantityText }) : title
      }
      onSubmit={saveReturn}
    >
      {(item) => (
        <>
          <ScanField
            label={t('inventory.return.scan')}
            types={['bin']}
            onMatch={({ storeroom, code }) => applyScannedBin({ storeroom, bin: code })}
          />
          <Card>
            <BinField
              label={t('inventory.form.toBin')}
              item={item}
              value={destination}
              onChange={movement.setDestination}
            />
          </Card>
          <QuantityCard
            movement={movement}
            destination={destination}
            hint={
              issue &&
              t('inventory.form.returnLimit', {
                quantity: formatQuantity(issue.returnableQty, item.issueUnit),
              })
            }
          />
        </>
      )}
    </MovementFormScreen>
  );
}
