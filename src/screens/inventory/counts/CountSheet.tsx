import { zodResolver } from '@hookform/resolvers/zod';
import { noop } from 'es-toolkit/function/noop';
import { useEffect, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { Button } from '../../../components/Button';
import { FormError } from '../../../components/forms/FormError';
import { Sheet } from '../../../components/overlays/Sheet';
import { HardwareScanner } from '../../../components/scan/HardwareScanner';
import { findBin } from '../../../domain/inventory/bins';
import type { Balance } from '../../../domain/inventory/types';
import { useFormatter } from '../../../hooks/useFormatter';
import { useHapticFeedback } from '../../../hooks/useHapticFeedback';
import { useOpenFormRegistration } from '../../../hooks/useOpenFormRegistration';
import { useRecord } from '../../../hooks/useRecord';
import { useSaveChanges } from '../../../hooks/useSaveChanges';
import { useDiscardConfirmation } from '../../../hooks/useUnsavedChangesGuard';
import { joinDetails } from '../../../i18n/createFormatter';
import { createCountedQuantitySchema } from '../forms/movementSchemas';
import { CountFields } from './CountFields';
import { useCountSession } from './useCountSession';

/** A number, valid as a count or not, that has fewer digits than a bar code. */
const TYPED_QUANTITY_PATTERN = /^-?\d{0,6}([.,]\d*)?$/;

interface CountSheetProps {
  balance: Balance;
  onSaved: () => Promise<void>;
  /** Receives a code from a hardware scanner, once the user has agreed to drop an unsaved count. */
  onScan: (code: string) => Promise<unknown>;
  onClose: () => void;
}

/** Stays open from bin to bin. */
export function CountSheet({ balance, onSaved, onScan, onClose }: CountSheetProps): ReactElement {
  const { id, itemnum, storeroom, bin, shelfKey } = balance;
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const playFeedback = useHapticFeedback();
  const confirmDiscard = useDiscardConfirmation();
  const session = useCountSession(storeroom);
  const { saveChanges, errorMessage } = useSaveChanges();
  const { currentBal } = findBin(useRecord('item', itemnum).data, balance) ?? balance;
  const form = useForm({
    defaultValues: { qty: '' },
    resolver: zodResolver(z.object({ qty: createCountedQuantitySchema(t) })),
  });
  useOpenFormRegistration();
  useEffect(() => form.reset(), [form, id]);

  async function saveCount({ qty }: { qty: number }): Promise<void> {
    const payload = { itemnum, qty, fromStoreroom: storeroom, fromBin: bin };
    const storedValues = session.buildStoredValues(shelfKey);
    if (await saveChanges([{ kind: 'inventory.count', payload }], { storedValues }))
      await onSaved();
  }

  async function leaveBin(leave: () => unknown): Promise<void> {
    if (form.getValues('qty') === '' || (await confirmDiscard())) await leave();
  }

  /** While the quantity has the focus, a hardware scanner types the next code and Enter into it. */
  function handleEnter(): void {
    const text = form.getValues('qty').trim();
    if (text === '') return;
    if (TYPED_QUANTITY_PATTERN.test(text)) {
      // Validates without saving, since a short code looks the same.
      void form.handleSubmit(noop)();
      return;
    }
    form.reset();
    void onScan(text);
  }

  return (
    <Sheet
      isOpen
      onClose={() => void leaveBin(onClose)}
      overline={t('inventory.binName', { bin })}
      title={balance.description}
      subtitle={joinDetails(
        itemnum,
        t('counts.onRecord', { quantity: formatQuantity(currentBal, balance.issueUnit) }),
      )}
      footer={
        <>
          <FormError message={errorMessage} />
          <Button
            label={t('counts.form.saveAndNext')}
            onPress={() => form.handleSubmit(saveCount, () => playFeedback('error'))()}
          />
        </>
      }
    >
      <Controller
        control={form.control}
        name="qty"
        render={({ field, fieldState }) => (
          <CountFields
            currentBal={currentBal}
            value={field.value}
            onChange={field.onChange}
            onSubmit={handleEnter}
            error={fieldState.error?.message}
          />
        )}
      />
      <HardwareScanner onScan={(code) => leaveBin(() => onScan(code))} />
    </Sheet>
  );
}
