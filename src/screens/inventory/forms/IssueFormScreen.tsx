import { pick } from 'es-toolkit/object/pick';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { FormScreen } from '../../../components/forms/FormScreen';
import { SelectField } from '../../../components/forms/SelectField';
import { ItemPicker } from '../../../components/inventory/ItemPicker';
import { ReadFallback } from '../../../components/ReadFallback';
import { ScanField } from '../../../components/scan/ScanField';
import { findBin, getSource } from '../../../domain/inventory/bins';
import type { BinAddress } from '../../../domain/inventory/types';
import type { CodeMatch } from '../../../domain/scan/codeMatches';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useQueuedTransaction } from '../../../hooks/useQueuedTransaction';
import { useUserServices } from '../../../hooks/useServices';
import type { ScreenProps } from '../../../navigation/types';
import { findBalances } from '../../../services/inventory/findBalances';
import { BinField } from './BinField';
import { createIssueSchema, type MovementInput } from './movementSchemas';
import { QuantityCard } from './QuantityCard';
import { useIssueTarget } from './useIssueTarget';
import { useMovementForm } from './useMovementForm';
import { LAST_WORK_ORDER_KEY, WorkOrderField } from './WorkOrderField';

export function IssueFormScreen({ route }: ScreenProps<'IssueForm'>): ReactElement {
  const { t } = useTranslation();
  const services = useUserServices();
  const itemPicker = useDisclosure();
  const movement = useMovementForm(route.params, createIssueSchema(t));
  const { values, itemRead, source, getError, setValue, setSource } = movement;
  const item = itemRead.data;
  const queuedWoId = useQueuedTransaction('inventory.issue', route.params.localId)?.payload.woId;
  const { workOrder, statusError } = useIssueTarget(values.woId || null, queuedWoId);

  async function applyScannedBin(address: BinAddress): Promise<string | undefined> {
    if (item && !findBin(item, address)) return t('inventory.form.notInBin', address);
    setSource(address);
    if (item) return undefined;
    // If the bin cannot be read, the user chooses the item, as for a bin of several.
    const [balance, ...otherBalances] = await findBalances(services, [address]).catch(() => []);
    if (balance && otherBalances.length === 0) setValue('itemnum', balance.itemnum);
    return undefined;
  }

  async function applyScan(match: CodeMatch): Promise<string | undefined> {
    if (match.type === 'bin')
      return applyScannedBin({ storeroom: match.storeroom, bin: match.code });
    setValue(match.type === 'item' ? 'itemnum' : 'woId', match.id);
    return undefined;
  }

  async function saveIssue(input: MovementInput): Promise<boolean> {
    if (statusError) return false;
    const payload = pick(input, ['itemnum', 'qty', 'fromStoreroom', 'fromBin', 'woId']);
    return movement.saveChange(
      { kind: 'inventory.issue', payload },
      t('inventory.issue.saved', {
        quantity: movement.quantityText,
        wonum: workOrder?.wonum ?? t('workOrderChanges.unknownWorkOrder'),
      }),
      { [LAST_WORK_ORDER_KEY]: input.woId },
    );
  }

  const title = t('inventory.issue.title');
  return (
    <FormScreen
      title={title}
      form={movement.form}
      submitLabel={
        item && movement.qty > 0
          ? t('inventory.issue.save', { quantity: movement.quantityText })
          : title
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
        <WorkOrderField
          woId={values.woId}
          workOrder={workOrder}
          error={getError('woId') ?? statusError}
          onChange={(woId) => setValue('woId', woId)}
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
    </FormScreen>
  );
}
