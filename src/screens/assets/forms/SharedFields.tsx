import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactElement } from 'react';
import { Controller, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { OPERATING_STATUSES } from '../../../components/assets/OperatingStatusBadge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FormTextField } from '../../../components/forms/FormTextField';
import { SIGNED_NUMBER_KEYBOARD } from '../../../components/forms/keyboardTypes';
import { PickerField } from '../../../components/forms/PickerField';
import { IconButton } from '../../../components/IconButton';
import { HardwareScanner } from '../../../components/scan/HardwareScanner';
import { ScanSheet } from '../../../components/scan/ScanSheet';
import { COORDINATE_DECIMAL_COUNT } from '../../../domain/map/coordinates';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useLocateDevice } from '../../../hooks/useLocateDevice';
import { MAX_CODE_LENGTH, MAX_TEXT_LENGTH, type SharedFormValues } from './sharedForm';

const COORDINATE_FIELDS = ['lat', 'lon'] as const;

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

export function PositionFields(): ReactElement {
  const { t } = useTranslation();
  const { control, setValue, trigger } = useFormContext<SharedFormValues>();
  const locateDevice = useLocateDevice();

  async function fillOwnPosition(): Promise<void> {
    const position = await locateDevice();
    if (!position) return;
    for (const field of COORDINATE_FIELDS) {
      setValue(field, position[field].toFixed(COORDINATE_DECIMAL_COUNT), { shouldDirty: true });
    }
    await trigger(COORDINATE_FIELDS);
  }

  return (
    <Card title={t('map.position.title')} gap="lg">
      {COORDINATE_FIELDS.map((field) => (
        <FormTextField
          key={field}
          control={control}
          name={field}
          label={t(`assets.fields.${field}`)}
          keyboardType={SIGNED_NUMBER_KEYBOARD}
        />
      ))}
      <Button
        variant="outline"
        icon={LocateFixed}
        label={t('map.position.useMine')}
        onPress={fillOwnPosition}
      />
    </Card>
  );
}
