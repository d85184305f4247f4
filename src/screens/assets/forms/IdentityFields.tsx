import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactElement } from 'react';
import { Controller, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { OPERATING_STATUSES } from '../../../components/assets/OperatingStatusBadge';
import { Card } from '../../../components/Card';
import { FormTextField } from '../../../components/forms/FormTextField';
import { PickerField } from '../../../components/forms/PickerField';
import { IconButton } from '../../../components/IconButton';
import { HardwareScanner } from '../../../components/scan/HardwareScanner';
import { ScanSheet } from '../../../components/scan/ScanSheet';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { MAX_CODE_LENGTH, MAX_TEXT_LENGTH, type SharedFormValues } from './sharedForm';

export function IdentityFields({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<SharedFormValues>();
  const scanner = useDisclosure();
  const statusOptions = OPERATING_STATUSES.map((value) => ({
    value,
    label: t(`assets.status.${value}`),
  }));

  function fillBarcode(barcode: string): void {
    setValue('barcode', barcode, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Card title={code} gap="lg">
      <FormTextField
        control={control}
        name="description"
        label={t('assets.fields.description')}
        maxLength={MAX_TEXT_LENGTH}
      />
      <Controller
        control={control}
        name="status"
        render={({ field: { value, onChange } }) => (
          <PickerField
            label={t('assets.fields.status')}
            options={statusOptions}
            value={value}
            onChange={onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="barcode"
        label={t('assets.fields.barcode')}
        hint={t('assets.form.optional')}
        maxLength={MAX_CODE_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
        trailing={
          <IconButton
            icon={ScanBarcode}
            color="accent"
            label={t('assets.form.scanBarcode')}
            onPress={scanner.open}
          />
        }
      />
      <HardwareScanner onScan={fillBarcode} />
      <ScanSheet isOpen={scanner.isOpen} onClose={scanner.close} onScan={fillBarcode} />
    </Card>
  );
}
