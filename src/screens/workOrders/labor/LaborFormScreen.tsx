import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Column, Row } from '../../../components/layout/Flex';
import { SectionLabel } from '../../../components/SectionLabel';
import { parseHours } from '../../../domain/parseNumber';
import { useAdapters } from '../../../hooks/useAdapters';
import { useFormatter } from '../../../hooks/useFormatter';
import { useProfile } from '../../../hooks/useProfile';
import { useQueuedTransaction } from '../../../hooks/useQueuedTransaction';
import { useRecord } from '../../../hooks/useRecord';
import { useSaveChanges } from '../../../hooks/useSaveChanges';
import type { ScreenProps } from '../../../navigation/types';
import { buildLaborFormValues, createLaborSchema, type LaborPeriod } from './laborForm';

const PRESET_HOURS = [0.5, 1, 2, 4];

export function LaborFormScreen({ route }: ScreenProps<'LaborForm'>): ReactElement {
  const { woId, localId } = route.params;
  const { t } = useTranslation();
  const { getCurrentTime } = useAdapters();
  const { timeZone } = useProfile().site;
  const { formatHours } = useFormatter();
  const { saveChanges, errorMessage } = useSaveChanges();
  const workOrder = useRecord('workOrder', woId).data;
  const editedPayload = useQueuedTransaction('labor.create', localId)?.payload;
  const form = useForm({
    defaultValues: buildLaborFormValues(editedPayload, timeZone, getCurrentTime()),
    resolver: zodResolver(createLaborSchema(t, timeZone, getCurrentTime)),
  });
  const typedHours = parseHours(useWatch({ control: form.control, name: 'hours' }));

  function saveLabor(period: LaborPeriod): Promise<boolean> {
    return saveChanges([{ kind: 'labor.create', payload: { ...editedPayload, woId, ...period } }], {
      successMessage: t('workOrders.labor.saved', { hours: formatHours(period.hours) }),
      editedLocalId: localId,
    });
  }

  return (
    <FormScreen
      title={t(localId ? 'workOrders.labor.edit' : 'workOrders.labor.log')}
      form={form}
      submitLabel={t('workOrders.labor.save')}
      onSubmit={saveLabor}
      errorMessage={errorMessage}
    >
      {workOrder && (
        <Column gap="xs">
          <SectionLabel title={workOrder.wonum} />
          <AppText variant="heading" numberOfLines={2}>
            {workOrder.description}
          </AppText>
        </Column>
      )}
      <Card>
        <FormTextField
          control={form.control}
          name="hours"
          label={t('workOrders.labor.hours')}
          hint={t('workOrders.labor.hoursHint')}
          unit={t('common.format.hourUnit')}
          // The decimal keypads have no colon. These two layouts open with digits and can reach one.
          keyboardType={Platform.select({
            ios: 'numbers-and-punctuation',
            android: 'visible-password',
          })}
          autoCorrect={false}
          enterKeyHint="done"
        />
        <Row canWrap>
          {PRESET_HOURS.map((hours) => (
            <Chip
              key={hours}
              label={formatHours(hours)}
              isSelected={hours === typedHours}
              onPress={() =>
                form.setValue('hours', String(hours), { shouldDirty: true, shouldValidate: true })
              }
            />
          ))}
        </Row>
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
