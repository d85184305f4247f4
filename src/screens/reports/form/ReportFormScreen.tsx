import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FormError } from '../../../components/forms/FormError';
import { FormLoader } from '../../../components/forms/FormLoader';
import { Column } from '../../../components/layout/Flex';
import { Screen } from '../../../components/layout/Screen';
import type { Report } from '../../../domain/reports/types';
import { useConnection } from '../../../hooks/useConnectionStatus';
import { useFormatter } from '../../../hooks/useFormatter';
import type { ScreenProps } from '../../../navigation/types';
import { useReports } from '../useReports';
import { useRunReport } from '../useRunReport';
import {
  buildDefaultValues,
  buildRequest,
  validateSelection,
  type ReportFormValues,
} from './formValues';
import { ParameterField } from './ParameterField';

function ReportForm({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isOnline = useConnection().mode === 'online';
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const runReport = useRunReport(setErrorMessage);
  const { control, handleSubmit, formState } = useForm<ReportFormValues>({
    defaultValues: buildDefaultValues(report),
  });
  const submitForm = handleSubmit((values) => {
    setErrorMessage(null);
    return runReport(buildRequest(report, values, t, formatter));
  });

  return (
    <Screen
      title={report.name}
      headerContent={
        <AppText variant="caption" color="onHeaderMuted">
          {report.description}
        </AppText>
      }
      actionBar={
        <Column isFlexible>
          <FormError message={isOnline ? errorMessage : t('reports.offline.title')} />
          <Button
            label={t(formState.isSubmitting ? 'reports.form.running' : 'reports.form.run')}
            isDisabled={!isOnline}
            onPress={submitForm}
          />
        </Column>
      }
    >
      <Card gap="lg">
        {report.parameters.map((parameter) => (
          <Controller
            key={parameter.name}
            control={control}
            name={parameter.name}
            rules={{ validate: (selection) => validateSelection(parameter, selection, t) }}
            render={({ field, fieldState }) => (
              <ParameterField
                parameter={parameter}
                selection={field.value}
                error={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
        ))}
      </Card>
    </Screen>
  );
}

export function ReportFormLoader({ reportId }: { reportId: string }): ReactElement {
  const { t } = useTranslation();
  const read = useReports();
  const data = read.data?.find((candidate) => candidate.reportId === reportId);
  return (
    <FormLoader
      title={t('reports.title')}
      read={{ ...read, data }}
      renderForm={(report) => <ReportForm report={report} />}
    />
  );
}

export function ReportFormScreen({ route }: ScreenProps<'ReportForm'>): ReactElement {
  return <ReportFormLoader {...route.params} />;
}
