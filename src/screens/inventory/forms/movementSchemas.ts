import type { TFunction } from 'i18next';
import { z } from 'zod/v3';

import { parseDecimal } from '../../../domain/parseNumber';
import { matchesCode } from '../../../domain/scan/codes';

const MAX_QUANTITY = 999_999;

const codesSchema = z.object({
  itemnum: z.string(),
  fromStoreroom: z.string(),
  fromBin: z.string(),
  toStoreroom: z.string(),
  toBin: z.string(),
  woId: z.string(),
});

/** The fields of all stock forms. Each form uses some of them, and leaves the others empty. */
export type MovementFormValues = z.infer<typeof codesSchema> & { qty: string };
export type MovementInput = z.infer<typeof codesSchema> & { qty: number };
export type MovementSchema = z.ZodType<MovementInput, z.ZodTypeDef, MovementFormValues>;

export function createCountedQuantitySchema(t: TFunction): z.ZodType<number, z.ZodTypeDef, string> {
  return (
    z
      .string()
      // This also refuses "1,000", which would be read as 1.
      .refine((text) => !/[.,]\d{3}/.test(text), t('inventory.form.quantityTooPrecise'))
      .transform(parseDecimal)
      .pipe(
        z
          .number({ invalid_type_error: t('inventory.form.quantityInvalid') })
          .min(0, t('inventory.form.quantityNegative'))
          .max(MAX_QUANTITY, t('inventory.form.quantityTooLarge', { max: MAX_QUANTITY })),
      )
  );
}

export function createMovedQuantitySchema(t: TFunction): z.ZodType<number, z.ZodTypeDef, string> {
  return createCountedQuantitySchema(t).refine(
    (qty) => qty !== 0,
    t('inventory.form.quantityNotPositive'),
  );
}

export function createIssueSchema(t: TFunction): MovementSchema {
  return codesSchema.extend({
    itemnum: z.string().min(1, t('inventory.form.itemRequired')),
    fromBin: z.string().min(1, t('inventory.form.binRequired')),
    woId: z.string().min(1, t('inventory.form.workOrderRequired')),
    qty: createMovedQuantitySchema(t),
  });
}

export function createReturnSchema(t: TFunction, returnableQty = MAX_QUANTITY): MovementSchema {
  return codesSchema.extend({
    qty: createMovedQuantitySchema(t).refine(
      (qty) => qty <= returnableQty,
      t('inventory.form.returnExceedsIssue', { max: returnableQty }),
    ),
  });
}

export function createTransferSchema(t: TFunction): MovementSchema {
  return codesSchema
    .extend({
      fromBin: z.string().min(1, t('inventory.form.binRequired')),
      toStoreroom: z.string().min(1, t('inventory.form.storeroomRequired')),
      toBin: z
        .string()
        .trim()
        .min(1, t('inventory.form.toBinRequired'))
        .regex(/^[^|]*$/, t('inventory.form.binInvalid')),
      qty: createMovedQuantitySchema(t),
    })
    .refine(
      ({ fromStoreroom, fromBin, toStoreroom, toBin }) =>
        fromStoreroom !== toStoreroom || !matchesCode(toBin, fromBin),
      { path: ['toBin'], message: t('inventory.form.sameBin') },
    );
}

export function createCountSchema(t: TFunction): MovementSchema {
  return codesSchema.extend({
    fromBin: z.string().min(1, t('inventory.form.binRequired')),
    qty: createCountedQuantitySchema(t),
  });
}
