import { pick } from 'es-toolkit/object/pick';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { TFunction } from 'i18next';
import { z } from 'zod/v3';

import type { Asset, Location, OperatingStatus } from '../../../domain/assets/types';
import { parseDecimal } from '../../../domain/parseNumber';

export const MAX_CODE_LENGTH = 100;
export const MAX_TEXT_LENGTH = 200;

/** The fields of a group are only valid together, so a change to one sends them all. */
const FIELD_GROUPS = [
  ['lat', 'lon'],
  ['classification', 'attributes'],
];

/** The inputs that the asset form and the location form have in common. */
export interface SharedFormValues {
  description: string;
  status: OperatingStatus;
  barcode: string;
  lat: string;
  lon: string;
}

type SharedFields = Pick<Asset, keyof SharedFormValues>;

export function buildSharedValues({
  description,
  status,
  barcode,
  lat,
  lon,
}: Asset | Location): SharedFormValues {
  return {
    description,
    status,
    barcode: barcode ?? '',
    lat: String(lat ?? ''),
    lon: String(lon ?? ''),
  };
}

export function parseOptionalText(text: string): string | null {
  return text.trim() || null;
}

export function parseSharedValues({
  description,
  status,
  barcode,
  lat,
  lon,
}: SharedFormValues): SharedFields {
  return {
    description: description.trim(),
    status,
    barcode: parseOptionalText(barcode),
    lat: parseDecimal(lat),
    lon: parseDecimal(lon),
  };
}

function isValidCoordinate(values: SharedFormValues, field: 'lat' | 'lon', limit: number): boolean {
  const hasPosition = `${values.lat}${values.lon}`.trim() !== '';
  return !hasPosition || Math.abs(parseDecimal(values[field]) ?? Infinity) <= limit;
}

export function createSharedSchema<Values extends SharedFormValues>(
  t: TFunction,
): z.ZodType<Values> {
  return z
    .custom<Values>()
    .refine(({ description }) => description.trim() !== '', {
      path: ['description'],
      message: t('assets.form.descriptionRequired'),
    })
    .refine(({ barcode }) => barcode.length <= MAX_CODE_LENGTH, {
      path: ['barcode'],
      message: t('assets.form.barcodeTooLong'),
    })
    .refine((values) => isValidCoordinate(values, 'lat', 90), {
      path: ['lat'],
      message: t('assets.form.latitudeInvalid'),
    })
    .refine((values) => isValidCoordinate(values, 'lon', 180), {
      path: ['lon'],
      message: t('assets.form.longitudeInvalid'),
    });
}

export function getChangedFields<Fields extends object>(
  initialFields: Fields,
  fields: Fields,
): Partial<Fields> {
  type Name = keyof Fields & string;
  const changedNames = (Object.keys(fields) as Name[])
    .filter((name) => !isEqual(fields[name], initialFields[name]))
    .flatMap((name) => FIELD_GROUPS.find((group) => group.includes(name)) ?? name);
  return pick<Partial<Fields>, keyof Fields>(fields, changedNames as Name[]);
}
