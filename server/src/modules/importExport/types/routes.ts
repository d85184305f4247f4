import { difference, groupBy } from 'es-toolkit';

import { meters } from '../../../database/schema/meters.js';
import {
  questionType,
  routeQuestions,
  routes,
  routeStops,
} from '../../../database/schema/routes.js';
import { loadSiteRows } from '../bulkQueries.js';
import type { Field } from '../importType.js';
import { defineTableType } from '../tableType.js';
import { booleanType, createEnumType } from '../values/choices.js';
import { createListType } from '../values/lists.js';
import { createNumberType, wholeNumberType } from '../values/numbers.js';
import { createReferenceType } from '../values/references.js';
import { codeType, createTextType, findSpelling } from '../values/text.js';
import {
  assetField,
  createDescriptionField,
  createKeyField,
  limitFields,
  locationField,
  unitField,
  valueListField,
} from './commonFields.js';
import { checkLimits } from './commonRules.js';
import { routeReference } from './references.js';

const routeField: Field = {
  type: createReferenceType(routeReference),
  isKey: true,
  labels: ['ROUTE'],
};
const stopField: Field = {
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
  async createRowAdjuster(context) {
    const metersByAsset = groupBy(await loadSiteRows(context, meters), ({ assetnum }) => assetnum);
    return {
      adjustRow({ line, row }) {
        const knownNames =
          metersByAsset[row.assetnum ?? '']?.map(({ meterName }) => meterName) ?? [];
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

export const questionsType = defineTableType<typeof routeQuestions.$inferSelect>({
  name: 'questions',
  description: 'The questions at the stops of routes',
  table: routeQuestions,
  canDelete: true,
  fields: {
    routeId: routeField,
    seq: stopField,
    questionId: { type: wholeNumberType, isKey: true, labels: ['Question number', 'Question no.'] },
    text: { type: createTextType(500), isRequired: true, labels: ['Question', 'Description'] },
    type: {
      type: createEnumType(questionType.enumValues, {
        number: ['Numeric'],
        choice: ['Single choice'],
      }),
      labels: ['Question type'],
      defaultValue: ({ choices }) => (choices ? 'choice' : 'passFail'),
    },
    isRequired: { type: booleanType, labels: ['Required'], defaultValue: true },
    unit: unitField,
    ...limitFields,
    choices: valueListField,
    failingChoices: { type: valueListField.type },
  },
  checkRow({ row }, addProblem) {
    checkLimits(row, addProblem);
    if (row.type === 'choice' && !row.choices?.length) {
      addProblem('choices', 'A choice question needs its choices, as in "Dry | Damp | Wet".');
    }
    for (const choice of difference(row.failingChoices ?? [], row.choices ?? [])) {
      addProblem(
        'failingChoices',
        `"${choice}" is not among the choices. Spell it as it is there.`,
      );
    }
  },
  async checkChanges(context, changes) {
    const stops = await loadSiteRows(context, routeStops);
    const stopKeys = new Set(stops.map(({ routeId, seq }) => `${routeId}/${seq}`));
    for (const { line, row } of changes) {
      if (!stopKeys.has(`${row.routeId}/${row.seq}`)) {
        const message = `${row.routeId} has no stop ${row.seq}. Import routestops first.`;
        context.report.addProblem(line, 'seq', message);
      }
    }
  },
});
