import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components/Chip';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { Field } from '../../../components/forms/Field';
import { Row } from '../../../components/layout/Flex';
import {
  buildPeriod,
  getPresetPeriod,
  parsePeriod,
  PERIOD_PRESETS,
} from '../../../domain/reports/periods';
import { useSiteDate } from '../../../hooks/useSiteDate';
import type { ParameterFieldProps } from './formValues';

export function PeriodField({
  parameter,
  selection,
  error,
  onChange,
}: ParameterFieldProps): ReactElement {
  const { t } = useTranslation();
  const getSiteDate = useSiteDate();
  const { from, to } = parsePeriod(selection?.value ?? '');
  return (
    <>
      <Field label={parameter.label}>
        <Row canWrap>
          {PERIOD_PRESETS.map((preset) => {
            const value = getPresetPeriod(preset, getSiteDate());
            return (
              <Chip
                key={preset}
                label={t(`reports.form.presets.${preset}`)}
                isSelected={value === selection?.value}
                onPress={() => onChange({ value })}
              />
            );
          })}
        </Row>
      </Field>
      <DateTimeField
        mode="date"
        label={t('reports.form.from')}
        value={from}
        onChange={(date) => onChange({ value: buildPeriod(date, to) })}
      />
      <DateTimeField
        mode="date"
        label={t('reports.form.to')}
        value={to}
        error={error}
        onChange={(date) => onChange({ value: buildPeriod(from, date) })}
      />
    </>
  );
}
