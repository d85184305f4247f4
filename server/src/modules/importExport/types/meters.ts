import { eq, sql } from 'drizzle-orm';

import { meterReadings, meters, meterType } from '../../../database/schema/meters.js';
import { defineTableType } from '../tables/tableType.js';
import { createEnumType } from '../values/choices.js';
import { measurementType } from '../values/numbers.js';
import {
  assetField,
  createDescriptionField,
  createKeyField,
  limitFields,
  unitField,
  valueListField,
} from './commonFields.js';
import { checkLimits } from './commonRules.js';

export const metersType = defineTableType<typeof meters.$inferSelect & { hasReadings: boolean }>({
  name: 'meters',
  description: 'The meters of assets',
  table: meters,
  fields: {
    assetnum: { ...assetField, isKey: true },
    meterName: createKeyField({ labels: ['Meter'] }),
    description: createDescriptionField('Meter description'),
    type: {
      type: createEnumType(meterType.enumValues, { continuous: ['Counter'] }),
      isRequired: true,
      labels: ['METERTYPE'],
    },
    unit: unitField,
    ...limitFields,
    rolloverValue: { type: measurementType, labels: ['ROLLOVER'] },
    domainValues: valueListField,
  },
  extraSelection: {
    hasReadings: sql`exists (select from ${meterReadings} where ${eq(meterReadings.meterId, meters.id)})`,
  },
  checkRow({ row, storedRow }, addProblem) {
    checkLimits(row, addProblem);
    if (row.rolloverValue !== null && row.rolloverValue <= 0) {
      addProblem(
        'rolloverValue',
        `${row.rolloverValue} is not above 0. Leave it blank for no rollover.`,
      );
    }
    if (row.type === 'characteristic' && !row.domainValues?.length) {
      addProblem(
        'domainValues',
        'A characteristic meter needs its values, as in "Clear | Cloudy".',
      );
    }
    if (storedRow?.hasReadings && row.type !== storedRow.type) {
      addProblem(
        'type',
        `The meter has ${storedRow.type} readings. Add a ${row.type} meter under another name.`,
      );
    }
  },
});
