import { zodResolver } from '@hookform/resolvers/zod';
import { mapValues } from 'es-toolkit/object/mapValues';
import { useEffect, useState } from 'react';
import { useForm, useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ValuesByKey } from '../../../database/storedValueTable';
import { chooseDefaultBin, findBin, getSource } from '../../../domain/inventory/bins';
import type { BinAddress, BinStock, Item } from '../../../domain/inventory/types';
import type { Change } from '../../../domain/transactions/types';
import { useFormatter } from '../../../hooks/useFormatter';
import type { ReadResult } from '../../../hooks/useRead';
import { useRecordBeforeChange } from '../../../hooks/useRecordBeforeChange';
import { useSaveChanges } from '../../../hooks/useSaveChanges';
import { useStoredValue } from '../../../hooks/useStoredValue';
import {
  createCountedQuantitySchema,
  type MovementFormValues,
  type MovementInput,
  type MovementSchema,
} from './movementSchemas';
import { useShortageConfirmation } from './useShortageConfirmation';

const LAST_STOREROOM_KEY = 'inventory.lastStoreroom';

const DEFAULT_VALUES: MovementFormValues = {
  itemnum: '',
  fromStoreroom: '',
  fromBin: '',
  toStoreroom: '',
  toBin: '',
  woId: '',
  qty: '1',
};

type FieldName = keyof MovementFormValues;

export interface MovementForm {
  form: UseFormReturn<MovementFormValues, unknown, MovementInput>;
  values: MovementFormValues;
  /** The typed quantity, or 0 while it is invalid. */
  qty: number;
  /** `qty` with the item's unit. */
  quantityText: string;
  /** The item, without the effect of the change that the form edits. */
  itemRead: ReadResult<Item>;
  /** The bin that `fromStoreroom` and `fromBin` name. */
  source: BinStock | undefined;
  getError: (name: FieldName) => string | undefined;
  setValue: (name: FieldName, value: string) => void;
  setSource: (address: BinAddress) => void;
  setDestination: (address: BinAddress) => void;
  saveChange: (
    change: Change,
    successMessage: string,
    storedValues?: ValuesByKey,
  ) => Promise<boolean>;
  saveError: string | null;
}

/** The state that the issue, return, transfer and count forms share. */
export function useMovementForm(
  { localId, ...initialValues }: Partial<Record<FieldName, string | number>> & { localId?: string },
  schema: MovementSchema,
): MovementForm {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const defaultValues = mapValues(DEFAULT_VALUES, (value, name) =>
    String(initialValues[name] ?? value),
  );
  const form = useForm({ defaultValues, resolver: zodResolver(schema) });
  const values = { ...DEFAULT_VALUES, ...useWatch({ control: form.control }) };
  const { errors, isSubmitted } = useFormState({ control: form.control });
  const { saveChanges, errorMessage } = useSaveChanges();
  const confirmShortage = useShortageConfirmation();
  const [lastStoreroom] = useStoredValue<string>(LAST_STOREROOM_KEY);
  const itemRead = useRecordBeforeChange('item', values.itemnum || null, localId);
  // A save changes the item at once. The form keeps the copy that its preview starts from.
  const [submittedItem, setSubmittedItem] = useState<Item>();
  const item = submittedItem ?? itemRead.data;
  const source = findBin(item, getSource(values));
  const qty = createCountedQuantitySchema(t).safeParse(values.qty).data ?? 0;

  useEffect(() => {
    if (!item || source) return;
    const defaultBin = chooseDefaultBin(item, lastStoreroom);
    form.setValue('fromStoreroom', defaultBin?.storeroom ?? '');
    form.setValue('fromBin', defaultBin?.bin ?? '');
  }, [form, item, source, lastStoreroom]);

  function setValue(name: FieldName, value: string): void {
    form.setValue(name, value, { shouldDirty: true });
    if (isSubmitted) void form.trigger();
  }

  async function saveChange(
    change: Change,
    successMessage: string,
    storedValues?: ValuesByKey,
  ): Promise<boolean> {
    if (!(await confirmShortage(change, item))) return false;
    setSubmittedItem(item);
    const isSaved = await saveChanges([change], {
      successMessage,
      storedValues: { ...storedValues, [LAST_STOREROOM_KEY]: values.fromStoreroom },
      editedLocalId: localId,
    });
    if (!isSaved) setSubmittedItem(undefined);
    return isSaved;
  }

  return {
    form,
    values,
    qty,
    quantityText: formatQuantity(qty, item?.issueUnit),
    itemRead: { ...itemRead, data: item },
    source,
    getError: (name) => errors[name]?.message,
    setValue,
    setSource({ storeroom, bin }) {
      setValue('fromStoreroom', storeroom);
      setValue('fromBin', bin);
    },
    setDestination({ storeroom, bin }) {
      setValue('toStoreroom', storeroom);
      setValue('toBin', bin);
    },
    saveChange,
    saveError: errorMessage,
  };
}
