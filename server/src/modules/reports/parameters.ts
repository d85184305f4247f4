import { ApiError } from '../../http/errors.js';
import { getSiteDate } from '../../siteDates.js';
import { locationRecordType } from '../assets/locationRecords.js';
import type { SessionUser, UserContext } from '../auth/sessionUser.js';
import { loadStorerooms } from '../inventory/storerooms.js';
import { getRecord, type RecordData, type RecordType } from '../records/recordType.js';
import { loadPeople } from '../reference/people.js';
import { createSiteFormatter, joinDetails } from './format.js';
import type { PaperSize, ReportParameter, ReportQuery } from './schemas.js';

export interface ParameterDefinition extends Pick<
  ReportParameter,
  'name' | 'type' | 'label' | 'placeholder'
> {
  isRequired?: boolean;
  getDefaultValue?: (site: SessionUser['site']) => string;
  loadOptions?: (
    context: UserContext,
  ) => ReportParameter['options'] | Promise<ReportParameter['options']>;
  /** The type of record whose ID is the value. */
  recordType?: RecordType<RecordData & { description: string }>;
}

/** A site has no country, so its currency selects the paper. */
const LETTER_CURRENCIES = ['USD', 'CAD', 'MXN'];

export function getDefaultPaperSize({ currency }: SessionUser['site']): PaperSize {
  return LETTER_CURRENCIES.includes(currency) ? 'LETTER' : 'A4';
}

/** The default period has `dayCount` days and ends today. */
export function createPeriodParameter(dayCount: number): ParameterDefinition {
  return {
    name: 'period',
    type: 'period',
    label: 'Period',
    isRequired: true,
    getDefaultValue: (site) => `${getSiteDate(site, 1 - dayCount)}/${getSiteDate(site)}`,
  };
}

export const personParameter: ParameterDefinition = {
  name: 'person',
  type: 'choice',
  label: 'Person',
  placeholder: 'Everyone',
  loadOptions: async (context) =>
    (await loadPeople(context)).map(({ username: value, displayName: label }) => ({
      value,
      label,
    })),
};

export const locationParameter: ParameterDefinition = {
  name: 'location',
  type: 'location',
  label: 'Location',
  placeholder: 'All locations',
  recordType: locationRecordType,
};

export const binParameters: ParameterDefinition[] = [
  {
    name: 'storeroom',
    type: 'choice',
    label: 'Storeroom',
    placeholder: 'All storerooms',
    loadOptions: async (context) =>
      (await loadStorerooms(context)).map(({ id: value, description: label }) => ({
        value,
        label,
      })),
  },
  { name: 'binPrefix', type: 'text', label: 'Bins starting with', placeholder: 'All bins' },
];

export const labelSheetParameter: ParameterDefinition = {
  name: 'paperSize',
  type: 'choice',
  label: 'Label sheet',
  getDefaultValue: getDefaultPaperSize,
  loadOptions: () => [
    { value: 'LETTER', label: 'Letter, 4 × 1⅓ in' },
    { value: 'A4', label: 'A4, 99.1 × 38.1 mm' },
  ],
};

export async function loadParameter(
  context: UserContext,
  parameter: ParameterDefinition,
): Promise<ReportParameter> {
  const { name, type, label, placeholder, isRequired = false } = parameter;
  const defaultValue = parameter.getDefaultValue?.(context.user.site);
  const options = await parameter.loadOptions?.(context);
  return { name, type, label, isRequired, placeholder, defaultValue, options };
}

export function assertRequiredValues(parameters: ParameterDefinition[], query: ReportQuery): void {
  const missing = parameters.find(({ name, isRequired }) => isRequired && !query[name]);
  if (missing) throw new ApiError(400, 'invalidRequest', `${missing.name}: Required`);
}

async function describeValue(
  context: UserContext,
  { label, placeholder, recordType, loadOptions }: ParameterDefinition,
  value: ReportQuery[keyof ReportQuery],
): Promise<string | undefined> {
  if (!value) return placeholder;
  if (value === true) return label;
  if (Array.isArray(value)) {
    return [...new Set(value)].map(createSiteFormatter(context.user.site).formatDate).join(' to ');
  }
  const id = String(value);
  if (recordType) return `${(await getRecord(context, recordType, id)).description} (${id})`;
  const option = (await loadOptions?.(context))?.find((candidate) => candidate.value === id);
  return `${label}: ${option?.label ?? id}`;
}

/** Returns the values in `query` in words. Throws a 404 for a record that the site lacks. */
export async function describeCriteria(
  context: UserContext,
  parameters: ParameterDefinition[],
  query: ReportQuery,
): Promise<string> {
  const descriptions = [];
  for (const parameter of parameters) {
    descriptions.push(await describeValue(context, parameter, query[parameter.name]));
  }
  return joinDetails(...descriptions);
}
