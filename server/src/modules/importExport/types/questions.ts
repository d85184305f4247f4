import { difference } from 'es-toolkit';

import { questionType, routeQuestions, routeStops } from '../../../database/schema/routes.js';
import { loadSiteRows } from '../bulkQueries.js';
import { defineTableType } from '../tables/tableType.js';
import { booleanType, createEnumType } from '../values/choices.js';
import { wholeNumberType } from '../values/numbers.js';
import { createTextType } from '../values/text.js';
import { limitFields, unitField, valueListField } from './commonFields.js';
import { checkLimits } from './commonRules.js';
import { routeField, stopField } from './routes.js';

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
  async createRowRules(context) {
    const stops = await loadSiteRows(context, routeStops, ['routeId', 'seq']);
    const stopKeys = new Set(stops.map(({ routeId, seq }) => `${routeId}/${seq}`));
    return {
      checkRow({ row }, addProblem) {
        if (!stopKeys.has(`${row.routeId}/${row.seq}`)) {
          addProblem('seq', `${row.routeId} has no stop ${row.seq}. Import routestops first.`);
        }
      },
    };
  },
});
