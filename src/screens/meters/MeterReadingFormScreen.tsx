import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { FormScreen } from '../../components/forms/FormScreen';
import { Screen } from '../../components/layout/Screen';
import { MeterField } from '../../components/meters/MeterField';
import { validateReading } from '../../components/meters/meterText';
import { TrendChart } from '../../components/meters/TrendChart';
import { useReadingPrompts } from '../../components/meters/useReadingPrompts';
import { ReadFallback } from '../../components/ReadFallback';
import { SectionLabel } from '../../components/SectionLabel';
import { buildReadingPayload, getMeterBefore, getMeterId } from '../../domain/meters/readingRules';
import { hasTrend } from '../../domain/meters/trend';
import type { Meter, ReadingInput } from '../../domain/meters/types';
import { useAdapters } from '../../hooks/useAdapters';
import { useGpsStamp } from '../../hooks/usePosition';
import { useQueuedTransaction } from '../../hooks/useQueuedTransaction';
import { useRecord } from '../../hooks/useRecord';
import { useLastValue } from '../../hooks/useRetainedValue';
import { useSaveChanges } from '../../hooks/useSaveChanges';
import { joinDetails } from '../../i18n/createFormatter';
import type { ScreenProps } from '../../navigation/types';

interface MeterReadingFormProps {
  title: string;
  meter: Meter;
  localId?: string;
}

function MeterReadingForm({ title, meter, localId }: MeterReadingFormProps): ReactElement {
  const { t } = useTranslation();
  const { getCurrentTime } = useAdapters();
  const asset = useRecord('asset', meter.assetnum).data;
  const getGpsStamp = useGpsStamp();
  const { confirmReadings, offerWorkOrder } = useReadingPrompts();
  const { saveChanges, errorMessage } = useSaveChanges();
  const editedPayload = useQueuedTransaction('meterReading.create', localId)?.payload;
  const form = useForm({
    defaultValues: {
      input: { text: editedPayload?.value ?? '', isRollover: editedPayload?.isRollover ?? false },
    },
  });

  async function saveReading({ input }: { input: ReadingInput }): Promise<boolean> {
    const { value, isRollover, ...newPayload } = buildReadingPayload(
      meter,
      input,
      getCurrentTime(),
    );
    const readings = [{ meter, value }];
    if (!(await confirmReadings(readings))) return false;

    const payload = {
      ...(editedPayload ?? { ...newPayload, ...getGpsStamp() }),
      value,
      isRollover,
    };
    const isSaved = await saveChanges([{ kind: 'meterReading.create', payload }], {
      successMessage: t('meters.saved'),
      editedLocalId: localId,
    });
    if (isSaved) offerWorkOrder(readings);
    return isSaved;
  }

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={t('meters.saveReading')}
      onSubmit={saveReading}
      errorMessage={errorMessage}
    >
      <SectionLabel title={joinDetails(meter.assetnum, asset?.description)} />
      <Controller
        control={form.control}
        name="input"
        rules={{ validate: (input) => validateReading(meter, input, t) }}
        render={({ field: { ref, value, onChange }, fieldState }) => (
          <MeterField
            ref={ref}
            meter={meter}
            value={value}
            onChange={onChange}
            // Voiding the last reading removes the error without changing the input.
            error={fieldState.invalid ? validateReading(meter, value, t) : undefined}
            isQueued={localId !== undefined}
            autoFocus
          />
        )}
      />
      {hasTrend(meter) && (
        <Card title={t('meters.trend')}>
          <TrendChart meter={meter} height={120} />
        </Card>
      )}
    </FormScreen>
  );
}

export function MeterReadingFormScreen({ route }: ScreenProps<'MeterReadingForm'>): ReactElement {
  const { t } = useTranslation();
  const { localId } = route.params;
  const read = useRecord('meter', getMeterId(route.params));
  const currentMeter = useLastValue(read.data);
  const title = t(localId ? 'meters.editReading' : 'meters.enterReading');

  if (!currentMeter) {
    return (
      <Screen title={title}>
        <ReadFallback read={read} />
      </Screen>
    );
  }
  const meter = localId ? getMeterBefore(currentMeter, localId) : currentMeter;
  return <MeterReadingForm title={title} meter={meter} localId={localId} />;
}
