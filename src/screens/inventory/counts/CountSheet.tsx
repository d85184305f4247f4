import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { Button } from '../../../components/Button';
import { FormError } from '../../../components/forms/FormError';
import { SubmitFormContext } from '../../../components/forms/useSubmitOnEnter';
import { Sheet } from '../../../components/overlays/Sheet';
import { HardwareScanner } from '../../../components/scan/HardwareScanner';
import { useCodeLookup } from '../../../components/scan/useCodeLookup';
import { findBin } from '../../../domain/inventory/bins';
import type { Balance } from '../../../domain/inventory/types';
import type { CodeMatch } from '../../../domain/scan/codeMatches';
import { useFormatter } from '../../../hooks/useFormatter';
import { useHapticFeedback } from '../../../hooks/useHapticFeedback';
import { useOpenFormRegistration } from '../../../hooks/useOpenFormRegistration';
import { useConfirm } from '../../../hooks/useOverlays';
import { useRecord } from '../../../hooks/useRecord';
import { useSaveChanges } from '../../../hooks/useSaveChanges';
import { useDiscardConfirmation } from '../../../hooks/useUnsavedChangesGuard';
import { joinDetails } from '../../../i18n/createFormatter';
import { createCountedQuantitySchema } from '../forms/movementSchemas';
import { CountFields } from './CountFields';
import type { BinSelection } from './useBinSelection';
import { useCountSession } from './useCountSession';

/** Stays open from bin to bin. */
export function CountSheet({
  balance,
  selectBin,
  selectNextBin,
  findScannedBin,
  reportProblem,
}: BinSelection & { balance: Balance }): ReactElement {
  const { id, itemnum, storeroom, bin, shelfKey, issueUnit } = balance;
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const playFeedback = useHapticFeedback();
  const confirm = useConfirm();
  const confirmDiscard = useDiscardConfirmation();
  const session = useCountSession(storeroom);
  const { saveChanges, errorMessage } = useSaveChanges();
  const { currentBal } = findBin(useRecord('item', itemnum).data, balance) ?? balance;
  // Stores the server's copy. Without one, a pending count adds a bin to the list's total.
  useRecord('balance', id);
  const quantitySchema = createCountedQuantitySchema(t);
  const form = useForm({
    defaultValues: { qty: '' },
    resolver: zodResolver(z.object({ qty: quantitySchema })),
  });
  const { isSubmitting } = form.formState;
  const lookup = useCodeLookup(['bin', 'item'], openScannedBin, handleUnknownCode);
  useOpenFormRegistration();
  useEffect(() => form.reset(), [form, id]);

  function submitCount(onValid: (qty: number) => Promise<void>): Promise<void> {
    return form.handleSubmit(
      ({ qty }) => onValid(qty),
      () => playFeedback('error'),
    )();
  }

  function saveCount(qty: number): Promise<boolean> {
    const payload = { itemnum, qty, fromStoreroom: storeroom, fromBin: bin };
    const storedValues = session.buildStoredValues(shelfKey);
    return saveChanges([{ kind: 'inventory.count', payload }], { storedValues });
  }

  function saveAndContinue(): Promise<void> {
    return submitCount(async (qty) => {
      if (await saveCount(qty)) await selectNextBin();
    });
  }

  async function openScannedBin(match: CodeMatch): Promise<void> {
    const scannedBalance = await findScannedBin(match);
    if (!scannedBalance || scannedBalance.id === id) return;
    if (form.getValues('qty') === '') return selectBin(scannedBalance);

    await submitCount(async (qty) => {
      const isConfirmed = await confirm({
        title: t('counts.saveFirst.title'),
        message: t('counts.saveFirst.message', { quantity: formatQuantity(qty, issueUnit), bin }),
        confirmLabel: t('counts.saveFirst.confirm', { bin: scannedBalance.bin }),
        cancelLabel: t('common.unsavedChanges.keepEditing'),
      });
      if (isConfirmed && (await saveCount(qty))) selectBin(scannedBalance);
    });
  }

  /** Until the quantity has the focus, a handheld's keypad types into the scanner's input. */
  function handleUnknownCode(code: string): void {
    const isQuantity = quantitySchema.safeParse(code).success;
    if (isQuantity && form.getValues('qty') === '')
      form.setValue('qty', code, { shouldValidate: true });
    else reportProblem(t('scan.unknownCode', { code }));
  }

  async function closeSheet(): Promise<void> {
    if (form.getValues('qty') === '' || (await confirmDiscard())) selectBin(null);
  }

  return (
    <Sheet
      isOpen
      onClose={() => void closeSheet()}
      overline={t('inventory.binName', { bin })}
      title={balance.description}
      subtitle={joinDetails(
        itemnum,
        t('counts.onRecord', { quantity: formatQuantity(currentBal, issueUnit) }),
      )}
      footer={
        <>
          <FormError message={errorMessage} />
          <Button
            label={t('counts.form.saveAndNext')}
            isLoading={isSubmitting}
            onPress={saveAndContinue}
          />
        </>
      }
    >
      <SubmitFormContext value={isSubmitting ? null : saveAndContinue}>
        <Controller
          control={form.control}
          name="qty"
          render={({ field, fieldState }) => (
            <CountFields
              currentBal={currentBal}
              unit={t('counts.form.countedUnit', { unit: issueUnit })}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      </SubmitFormContext>
      <HardwareScanner onScan={lookup.handleCode} />
      {lookup.sheet}
    </Sheet>
  );
}
