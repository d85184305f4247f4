import { pick } from 'es-toolkit/object/pick';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { ScanField } from '../../../components/scan/ScanField';
import { findBin, getDestination, resolveTypedBin } from '../../../domain/inventory/bins';
import type { BinAddress } from '../../../domain/inventory/types';
import type { ScreenProps } from '../../../navigation/types';
import { BinField } from './BinField';
import { DestinationFields } from './DestinationFields';
import { MovementFormScreen } from './MovementFormScreen';
import { createTransferSchema, type MovementInput } from './movementSchemas';
import { QuantityCard } from './QuantityCard';
import { useMovementForm } from './useMovementForm';

export function TransferFormScreen({ route }: ScreenProps<'TransferForm'>): ReactElement {
  const { t } = useTranslation();
  const movement = useMovementForm(route.params, createTransferSchema(t));
  const [isSourceChosen, setIsSourceChosen] = useState(route.params.fromBin !== undefined);
  const { form, itemRead, values, source } = movement;
  const destination = resolveTypedBin(itemRead.data, getDestination(values));
  const destinationStock = findBin(itemRead.data, destination) ?? { ...destination, currentBal: 0 };

  useEffect(() => {
    if (source && !form.getValues('toStoreroom')) form.setValue('toStoreroom', source.storeroom);
  }, [form, source]);

  function chooseSource(address: BinAddress): void {
    movement.setSource(address);
    setIsSourceChosen(true);
  }

  /** The first scan of a bin that stocks the item is the source. Any other is the destination. */
  function applyScannedBin(address: BinAddress): undefined {
    if (!isSourceChosen && findBin(itemRead.data, address)) chooseSource(address);
    else movement.setDestination(address);
  }

  function saveTransfer(input: MovementInput): Promise<boolean> {
    const payload = {
      ...pick(input, ['itemnum', 'qty', 'fromStoreroom', 'fromBin', 'toStoreroom']),
      toBin: destination.bin,
    };
    return movement.saveChange(
      { kind: 'inventory.transfer', payload },
      t('inventory.transfer.saved', { quantity: movement.quantityText }),
    );
  }

  const title = t('inventory.transfer.title');
  return (
    <MovementFormScreen
      movement={movement}
      title={title}
      submitLabel={
        movement.qty > 0 ? t('inventory.transfer.save', { quantity: movement.quantityText }) : title
      }
      onSubmit={saveTransfer}
    >
      {(item) => (
        <>
          <ScanField
            label={t('inventory.transfer.scan')}
            types={['bin']}
            noMatchKey="inventory.transfer.unknownBin"
            onMatch={({ storeroom, code }) => applyScannedBin({ storeroom, bin: code })}
          />
          <Card gap="md">
            <BinField
              label={t('inventory.form.fromBin')}
              item={item}
              value={source}
              onChange={chooseSource}
            />
            <DestinationFields movement={movement} item={item} />
          </Card>
          <QuantityCard
            movement={movement}
            source={source}
            destination={
              destination.bin && destinationStock !== source ? destinationStock : undefined
            }
          />
        </>
      )}
    </MovementFormScreen>
  );
}
