import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useAdapters } from '../../../hooks/useAdapters';
import { useProfile } from '../../../hooks/useProfile';
import type { ScreenProps } from '../../../navigation/types';
import { FormHeading } from '../forms/FormHeading';
import { HoursField } from './HoursField';
import { buildLaborFormValues, createLaborSchema } from './laborForm';
import { useLaborEditor } from './useLaborEditor';

export function LaborFormScreen({ route }: ScreenProps<'LaborForm'>): ReactElement {
  const { woId, localId, correctedEntry, timerWoId } = route.params;
  const { t } = useTranslation();
  const { getCurrentTime } = useAdapters();
  const { timeZone } = useProfile().site;
  const { initialPeriod, savePeriod, errorMessage } = useLaborEditor(route.params);
  const form = useForm({
    defaultValues: buildLaborFormValues(initialPeriod, timeZone, getCurrentTime()),
    resolver: zodResolver(createLaborSchema(t, timeZone, getCurrentTime)),
  });

  return (
    <FormScreen
      title={t(localId || correctedEntry ? 'workOrders.labor.edit' : 'workOrders.labor.log')}
      form={form}
      submitLabel={t('workOrders.labor.save')}
      onSubmit={savePeriod}
      errorMessage={errorMessage}
    >
      <FormHeading woId={woId} />
      <Card>
        <HoursField
          control={form.control}
          name="hours"
          hint={timerWoId ? t('workOrders.timer.hoursHint') : undefined}
        />
      </Card>
      <Card gap="lg">
        <Controller
          control={form.control}
          name="endDate"
          render={({ field }) => (
            <DateTimeField
              mode="date"
              label={t('workOrders.labor.date')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
          rules={{ deps: 'endTime' }}
        />
        <Controller
          control={form.control}
          name="endTime"
          render={({ field, fieldState }) => (
            <DateTimeField
              mode="time"
              label={t('workOrders.labor.endTime')}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      </Card>
    </FormScreen>
  );
}
