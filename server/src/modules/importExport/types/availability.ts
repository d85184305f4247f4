import { absences, shifts } from '../../../database/schema/assignments.js';
import type { Field } from '../importType.js';
import { defineTableType } from '../tables/tableType.js';
import { createChoiceType } from '../values/choices.js';
import { dateType } from '../values/dates.js';
import { createHoursType } from '../values/numbers.js';
import { createReferenceType } from '../values/references.js';
import { createTextType } from '../values/text.js';
import type { ValueType } from '../values/valueType.js';
import { USERNAME_LABELS } from './commonFields.js';
import { userReference } from './references.js';

const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

const weekdayType: ValueType = {
  ...createChoiceType(
    WEEKDAYS.map((name, index) => [index + 1, name, name.slice(0, 3)]),
    'Monday to Sunday, or 1 (Monday) to 7',
  ),
  formatValue: (weekday: number) => WEEKDAYS[weekday - 1] ?? weekday,
};

const usernameField: Field = {
  type: createReferenceType(userReference),
  isKey: true,
  labels: USERNAME_LABELS,
};

export const shiftsType = defineTableType({
  name: 'shifts',
  description: 'The hours that each person works on each day of the week',
  table: shifts,
  canDelete: true,
  fields: {
    username: usernameField,
    weekday: { type: weekdayType, isKey: true, labels: ['Day', 'Day of week'] },
    hours: { type: createHoursType({ max: 24 }), isRequired: true, labels: ['WORKHOURS'] },
  },
});

export const absencesType = defineTableType({
  name: 'absences',
  description: 'Days and hours of leave or training',
  table: absences,
  canDelete: true,
  fields: {
    username: usernameField,
    date: { type: dateType, isKey: true, labels: ['WORKDATE'] },
    hours: { type: createHoursType({ min: 0.01, max: 24 }), labels: ['WORKHOURS'] },
    reason: { type: createTextType(200) },
  },
});
