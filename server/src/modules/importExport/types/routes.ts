import { difference } from 'es-toolkit';

import { meters } from '../../../database/schema/meters.js';
import { routes, routeStops } from '../../../database/schema/routes.js';
import { groupByParent } from '../../records/recordType.js';
import { loadSiteRows } from '../bulkQueries.js';
import type { Field } from '../importType.js';
import { defineTableType } from '../tables/tableType.js';
import { createListType } from '../values/lists.js';
import { createNumberType, wholeNumberType } from '../values/numbers.js';
import { createReferenceType } from '../values/references.js';
import { codeType, createTextType, findSpelling } from '../values/text.js';
import {
  assetField,
  createDescriptionField,
  createKeyField,
  locationField,
} from './commonFields.js';
import { routeReference } from './references.js';

export const routeField: Field = {
  type: createReferenceType(routeReference),
  isKey: true,
  labels: ['ROUTE'],
};
export const stopField: Field = {
  type: wholeNumberType,
  isKey: true,
  labels: ['STOPSEQUENCE', 'Stop', 'Sequence'],
};

export const routesType = defineTableType({
  name: 'routes',
  description: 'Inspection routes',
  table: routes,
  fields: {
    routeId: createKeyField(routeField),
    description: createDescriptionField('Route name'),
    instructions: { type: createTextType(2000), labels: ['DESCRIPTION_LONGDESCRIPTION'] },
    intervalDays: {
      type: createNumberType('days, 1 to 3660', {
        min: 1,
        max: 3660,
        decimalCount: 0,
        unitPattern: /days?$/i,
      }),
      labels: ['Interval'],
    },
  },
});

export const routeStopsType = defineTableType<typeof routeStops.$inferSelect>({
  name: 'routestops',
  description: 'The stops of routes',
  table: routeStops,
  canDelete: true,
  fields: {
    routeId: routeField,
    seq: stopField,
    assetnum: assetField,
    location: locationField,
    meterNames: {
      type: createListType(codeType, 'meters'),
      labels: ['Meters', 'Meter', 'METERNAME'],
    },
  },
  async createRowRules(context) {
    const meterRows = await loadSiteRows(context, meters, ['assetnum', 'meterName']);
    const metersByAsset = groupByParent(
      meterRows.map(({ assetnum, meterName }) => ({ parentId: assetnum, meterName })),
    );
    return {
      adjustRow({ line, row }) {
        const knownNames =
          metersByAsset.get(row.assetnum ?? '')?.map(({ meterName }) => meterName) ?? [];
        const meterNames = row.meterNames?.map((name) => findSpelling(knownNames, name) ?? name);
        for (const name of difference(meterNames ?? [], knownNames)) {
          const message = `"${name}" is not a meter of the stop's asset. Import meters first.`;
          context.report.addProblem(line, 'meterNames', message);
        }
        return { ...row, meterNames: meterNames ?? null };
      },
    };
  },
  checkRow({ row }, addProblem) {
    if (!row.assetnum && !row.location)
      addProblem('assetnum', 'A stop needs an asset or a location. Fill in one.');
  },
});
