import type { TFunction } from 'i18next';
import type { z } from 'zod/v3';

import type { Asset, Classification } from '../../../domain/assets/types';
import { parseDecimal } from '../../../domain/parseNumber';
import type { PayloadOf } from '../../../domain/transactions/types';
import {
  buildSharedValues,
  createSharedSchema,
  parseOptionalText,
  parseSharedValues,
  type SharedFormValues,
} from './sharedForm';

/** Unlike `String`, it never uses an exponent, which the server refuses. */
const plainNumberFormat = new Intl.NumberFormat('en', {
  useGrouping: false,
  maximumFractionDigits: 10,
});

export interface AssetFormValues extends SharedFormValues {
  manufacturer: string;
  model: string;
  serialNumber: string;
  classification: Classification | null;
  /** One text for each attribute of `classification`, in its order. */
  attributeTexts: string[];
}

export function buildAttributeTexts(
  classification: Classification | null,
  attributes: Asset['attributes'],
): string[] {
  return (classification?.attributes ?? []).map(
    (definition) => attributes.find(({ name }) => name === definition.name)?.value ?? '',
  );
}

export function buildAssetFormValues(
  asset: Asset,
  classification: Classification | null,
): AssetFormValues {
  return {
    ...buildSharedValues(asset),
    manufacturer: asset.manufacturer ?? '',
    model: asset.model ?? '',
    serialNumber: asset.serialNumber ?? '',
    classification,
    attributeTexts: buildAttributeTexts(classification, asset.attributes),
  };
}

/** Returns the attributes that are filled in. */
export function parseAttributes({
  classification,
  attributeTexts,
}: AssetFormValues): Asset['attributes'] {
  return (classification?.attributes ?? []).flatMap(({ name, type }, index) => {
    const text = parseOptionalText(attributeTexts[index] ?? '');
    if (text === null) return [];
    const number = type === 'number' ? parseDecimal(text) : null;
    return { name, value: number === null ? text : plainNumberFormat.format(number) };
  });
}

export function parseAssetFormValues(
  values: AssetFormValues,
): PayloadOf<'asset.update'>['changedFields'] {
  return {
    ...parseSharedValues(values),
    manufacturer: parseOptionalText(values.manufacturer),
    model: parseOptionalText(values.model),
    serialNumber: parseOptionalText(values.serialNumber),
    classification: values.classification?.id ?? null,
    attributes: parseAttributes(values),
  };
}

export function createAssetSchema(t: TFunction): z.ZodType<AssetFormValues> {
  return createSharedSchema<AssetFormValues>(t).superRefine((values, context) => {
    values.classification?.attributes.forEach(({ type, domainValues }, index) => {
      const text = parseOptionalText(values.attributeTexts[index] ?? '');
      const issue = { code: 'custom' as const, path: ['attributeTexts', index] };
      if (text && type === 'number' && parseDecimal(text) === null) {
        context.addIssue({ ...issue, message: t('assets.form.numberInvalid') });
      }
      if (text && type === 'list' && !domainValues.includes(text)) {
        context.addIssue({ ...issue, message: t('assets.form.valueInvalid') });
      }
    });
  });
}
