import { pick } from 'es-toolkit/object/pick';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { FormScreen } from '../../../components/forms/FormScreen';
import { SelectField } from '../../../components/forms/SelectField';
import { ItemPicker } from '../../../components/inventory/ItemPicker';
import { ReadFallback } from '../../../components/ReadFallback';
import { WorkOrderPicker } from '../../../components/workOrders/WorkOrderPicker';
import { findBin, getSource } from '../../../domain/inventory/bins';
import type { CodeMatch } from '../../../domain/scan/codeMatches';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useHasGrant } from '../../../hooks/useProfile';
import { useQueuedTransaction } from '../../../hooks/useQueuedTransaction';
import type { ScreenProps } from '../../../navigation/types';
import { createWorkOrderSummaryListSource } from '../../../services/inventory/sources';
import { BinField } from './BinField';
import { createIssueSchema, type MovementInput } from './movementSchemas';
import { QuantityCard } from './QuantityCard';
import { ScanField } from './ScanField';
import { useIssueTarget } from './useIssueTarget';
import { useMovementForm } from './useMovementForm';

export function IssueFormScreen({ route }: ScreenProps<'IssueForm'>): ReactElement {
  const { t } = useTranslation();
  const canReadWorkOrders = useHasGrant('workorders.read');
  const itemPicker = useDisclosure();
  const workOrderPicker = useDisclosure();
  const movement = useMovementForm(route.params, createIssueSchema(t));
  const { values, itemRead, source, getError, setValue, setSource } = movement;
  const item = itemRead.data;
  const queuedWoId = useQueuedTransaction('inventory.issue', route.params.localId)?.payload.woId;
  const { workOrder, statusError } = useIssueTarget(values.woId || null, queuedWoId);

  function applyScan(match: CodeMatch): string | undefined {
    if (match.type === 'bin') {
      const address = { storeroom: match.storeroom, bin: match.code };
      if (item && !findBin(item, address)) return t('inventory.form.notInBin', address);
      setSource(address);
    } else {
      setValue(match.type === 'item' ? 'itemnum' : 'woId', match.id);
    }
    return undefined;
  }

  async function saveIssue(input: MovementInput): Promise<boolean> {
    if (statusError) return false;
    const payload = pick(input, ['itemnum', 'qty', 'fromStoreroom', 'fromBin', 'woId']);
    return movement.saveChange(
      { kind: 'inventory.issue', payload },
      t('inventory.issue.saved', { quantity: movement.quantityText }),
    );
  }

  const title = t('inventory.issue.title');
  return (
    <FormScreen
      title={title}
      form={movement.form}
      submitLabel={
        movement.qty > 0 ? t('inventory.issue.save', { quantity: movement.quantityText }) : title
      }
      onSubmit={saveIssue}
      errorMessage={movement.saveError}
    >
      <ScanField
        label={t('inventory.issue.scan')}
        types={['item', 'bin', 'workOrder']}
        onMatch={applyScan}
      />
      <Card gap="md">
        <SelectField
          label={t('inventory.form.item')}
          icon={Search}
          placeholder={t('inventory.form.chooseItem')}
          valueText={item?.description ?? (values.itemnum || null)}
          hint={item?.itemnum ?? (values.fromBin && t('inventory.binName', getSource(values)))}
          error={getError('itemnum')}
          onPress={itemPicker.open}
        />
        {item && (
          <BinField
            label={t('inventory.form.fromBin')}
            item={item}
            value={source}
            onChange={setSource}
          />
        )}
        <SelectField
          label={t('inventory.form.workOrder')}
          icon={Search}
          placeholder={t('inventory.form.chooseWorkOrder')}
          valueText={workOrder?.description}
          hint={workOrder?.wonum}
          error={getError('woId') ?? statusError}
          onPress={workOrderPicker.open}
        />
      </Card>
      {itemRead.error ? (
        <ReadFallback read={itemRead} />
      ) : (
        <QuantityCard movement={movement} source={source} />
      )}
      <ItemPicker
        isOpen={itemPicker.isOpen}
        onClose={itemPicker.close}
        onSelect={({ itemnum }) => setValue('itemnum', itemnum)}
      />
      <WorkOrderPicker
        createListSource={canReadWorkOrders ? undefined : createWorkOrderSummaryListSource}
        isOpen={workOrderPicker.isOpen}
        onClose={workOrderPicker.close}
        onSelect={({ id }) => setValue('woId', id)}
      />
    </FormScreen>
  );
}
