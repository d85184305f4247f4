import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FormTextField } from '../../../components/forms/FormTextField';
import { SIGNED_NUMBER_KEYBOARD } from '../../../components/forms/keyboardTypes';
import { COORDINATE_DECIMAL_COUNT } from '../../../domain/map/coordinates';
import { useLocateDevice } from '../../../hooks/useLocateDevice';
import type { SharedFormValues } from './sharedForm';

const COORDINATE_FIELDS = ['lat', 'lon'] as const;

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
