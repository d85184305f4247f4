import { pick } from 'es-toolkit/object/pick';
import type { TFunction } from 'i18next';
import { z } from 'zod/v3';

import type { ItemSummary } from '../../../domain/inventory/types';
import type { RequisitionLine } from '../../../domain/purchasing/types';
import { createMovedQuantitySchema } from '../../inventory/forms/movementSchemas';

export const MAX_DESCRIPTION_LENGTH = 200;
export const MAX_LINE_COUNT = 100;

export type LineValues = Omit<RequisitionLine, 'qty'> & { qty: string };

export interface RequisitionValues {
  description: string;
  woId: string | null;
  lines: LineValues[];
}

export interface RequisitionInput {
  description: string;
  woId: string | null;
  lines: RequisitionLine[];
}

/** The quantity defaults to the fewest whole units that lift the item above its reorder point. */
export function buildLineValues(item: ItemSummary, requiredDate: string): LineValues {
  const shortfall = Math.max(0, (item.reorderPoint ?? 0) - item.totalBal);
  return {
    ...pick(item, ['itemnum', 'description', 'issueUnit', 'unitCost']),
    qty: String(Math.floor(shortfall) + 1),
    requiredDate,
  };
}

export function createRequisitionSchema(
  t: TFunction,
  today: string,
): z.ZodType<RequisitionInput, z.ZodTypeDef, RequisitionValues> {
  const lineSchema = z.object({
    itemnum: z.string(),
    description: z.string(),
    issueUnit: z.string(),
    unitCost: z.number().nullable(),
    qty: createMovedQuantitySchema(t),
    requiredDate: z.string().refine((date) => date >= today, t('purchasing.form.dateInPast')),
  });

  function describeLines(lines: RequisitionLine[]): string {
    const description = lines[0]?.description ?? '';
    const count = lines.length - 1;
    const text =
      count > 0 ? t('purchasing.form.defaultDescription', { description, count }) : description;
    return text.slice(0, MAX_DESCRIPTION_LENGTH).trim();
  }

  return z
    .object({
      description: z.string().trim(),
      woId: z.string().nullable(),
      lines: z.array(lineSchema).min(1, t('purchasing.form.linesRequired')),
    })
    .transform((input) => ({
      ...input,
      description: input.description || describeLines(input.lines),
    }));
}
