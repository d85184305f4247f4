import { useTranslation } from 'react-i18next';

import { formatMeasurement } from '../../domain/meters/measurements';
import type { Meter, MeterReading } from '../../domain/meters/types';
import { findVoidError } from '../../domain/meters/voidRules';
import { useFormatter } from '../../hooks/useFormatter';
import { useConfirm } from '../../hooks/useOverlays';
import { useProfile } from '../../hooks/useProfile';
import { useSaveChanges } from '../../hooks/useSaveChanges';
import { joinDetails } from '../../i18n/createFormatter';

/** Returns a function that voids a reading after confirmation, or explains why the user cannot. */
export function useVoidReading(meter: Meter): (reading: MeterReading) => Promise<void> {
  const { t } = useTranslation();
  const profile = useProfile();
  const confirm = useConfirm();
  const { formatDateTime } = useFormatter();
  const { saveChanges } = useSaveChanges();
  const { assetnum, meterName, unit } = meter;

  return async (reading) => {
    const value = formatMeasurement(reading.value, unit);
    const attribution = joinDetails(reading.readByName, formatDateTime(reading.readAt));
    const error = findVoidError(meter, reading, profile);
    if (error) {
      await confirm({
        title: t(`meters.void.${error}.title`, { value }),
        message: `${attribution}\n\n${t(`meters.void.${error}.advice`)}`,
        confirmLabel: t('common.close'),
        cancelLabel: null,
      });
      return;
    }

    const isConfirmed = await confirm({
      title: t('meters.void.confirmTitle', { value }),
      message: `${attribution}\n\n${t('meters.void.confirmMessage')}`,
      confirmLabel: t('meters.void.confirm'),
      cancelLabel: t('meters.void.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const payload = { assetnum, meterName, readingLocalId: reading.localId };
    await saveChanges([{ kind: 'meterReading.void', payload }], {
      successMessage: t('meters.void.saved'),
      isOneTapAction: true,
    });
  };
}
