import { pick } from 'es-toolkit/object/pick';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { Field } from '../../../components/forms/Field';
import { useFormatter } from '../../../hooks/useFormatter';
import type { ScreenProps } from '../../../navigation/types';
import { CountFields } from '../counts/CountFields';
import { BinField } from './BinField';
import { MovementFormScreen } from './MovementFormScreen';
import { createCountSchema, type MovementInput } from './movementSchemas';
import { useMovementForm } from './useMovementForm';

/** Counts one bin, outside the count of a whole storeroom. */
export function CountFormScreen({ route }: ScreenProps<'CountForm'>): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const movement = useMovementForm({ qty: '', ...route.params }, createCountSchema(t));
  const currentBal = movement.source?.currentBal ?? 0;

  function saveCount(input: MovementInput): Promise<boolean> {
    const payload = pick(input, ['itemnum', 'qty', 'fromStoreroom', 'fromBin']);
    return movement.saveChange(
      { kind: 'inventory.count', payload },
      t('counts.form.saved', { quantity: movement.quantityText }),
    );
  }

  return (
    <MovementFormScreen
      movement={movement}
      title={t('counts.form.title')}
      submitLabel={t('counts.form.save')}
      onSubmit={saveCount}
    >
      {(item) => (
        <Card gap="md">
          <BinField
            label={t('counts.form.bin')}
            item={item}
            value={movement.source}
            onChange={movement.setSource}
          />
          <Field
            label={t('counts.form.quantity')}
            hint={t('counts.onRecord', { quantity: formatQuantity(currentBal, item.issueUnit) })}
          >
            <CountFields
              currentBal={currentBal}
              unit={item.issueUnit}
              value={movement.values.qty}
              onChange={(text) => movement.setValue('qty', text)}
              error={movement.getError('qty')}
            />
          </Field>
        </Card>
      )}
    </MovementFormScreen>
  );
}
