import type { TFunction } from 'i18next';

import { isReversedPeriod, parsePeriod } from '../../../domain/reports/periods';
import type {
  ParameterValue,
  Report,
  ReportParameter,
  ReportRequest,
} from '../../../domain/reports/types';
import { joinDetails, type Formatter } from '../../../i18n/createFormatter';

export type ReportFormValues = Record<string, ParameterValue | null>;

export interface ParameterFieldProps {
  parameter: ReportParameter;
  selection: ParameterValue | null;
  error?: string;
  onChange: (selection: ParameterValue | null) => void;
}

export function buildDefaultValues({ parameters }: Report): ReportFormValues {
  return Object.fromEntries(
    parameters.map(({ name, defaultValue }) => [
      name,
      defaultValue ? { value: defaultValue } : null,
    ]),
  );
}

/** Returns the error to show beside the field, if there is one. */
export function validateSelection(
  { type, isRequired }: ReportParameter,
  selection: ParameterValue | null,
  t: TFunction,
): string | undefined {
  if (!selection) return isRequired ? t('reports.form.required') : undefined;
  const isReversed = type === 'period' && isReversedPeriod(selection.value);
  return isReversed ? t('reports.form.reversedPeriod') : undefined;
}

function describeSelection(
  { type, label, options }: ReportParameter,
  { value, record }: ParameterValue,
  t: TFunction,
  { formatDate }: Formatter,
): string {
  if (record) return record.description;
  if (type === 'flag') return label;
  if (type === 'period') {
    const { from, to } = parsePeriod(value);
    const pattern = t('common.format.dateWithYearPattern');
    const days = { from: formatDate(from, pattern), to: formatDate(to, pattern) };
    return from === to ? days.from : t('reports.form.period', days);
  }
  return options?.find((option) => option.value === value)?.label ?? `${label} ${value.trim()}`;
}

export function buildRequest(
  { reportId, name, parameters }: Report,
  values: ReportFormValues,
  t: TFunction,
  formatter: Formatter,
): ReportRequest {
  const query: ReportRequest['query'] = {};
  const descriptions: string[] = [];
  for (const parameter of parameters) {
    const selection = values[parameter.name];
    if (!selection?.value.trim()) continue;
    query[parameter.name] = selection.value.trim();
    descriptions.push(describeSelection(parameter, selection, t, formatter));
  }
  const wonum = values.woId?.record?.code;
  return {
    reportId,
    name: wonum ? t('reports.workOrder.name', { wonum }) : name,
    summary: joinDetails(...descriptions),
    query,
  };
}
