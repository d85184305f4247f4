import type { ImportContext } from '../context.js';
import type { Change, Field } from '../importType.js';
import { createDegreesType, wholeNumberType } from '../values/numbers.js';
import { createReferenceType } from '../values/references.js';
import { codeType, createTextType } from '../values/text.js';
import { assetReference, locationReference, workOrderReference } from './references.js';

/** Returns the key field of the type that `referenceField` refers to, with the same labels. */
export function createKeyField({ labels = [] }: Pick<Field, 'labels'>): Field {
  return { type: codeType, isKey: true, labels };
}

export function createDescriptionField(...labels: string[]): Field {
  return { type: createTextType(500), isRequired: true, labels: [...labels, 'Name', 'Desc'] };
}

export function createParentField(...labels: string[]): Field {
  return { type: codeType, isParent: true, labels: ['Parent', ...labels] };
}

export const assetField: Field = {
  type: createReferenceType(assetReference),
  labels: ['Asset', 'Equipment', 'EQNUM'],
};

export const locationField: Field = {
  type: createReferenceType(locationReference),
  labels: ['Functional location'],
};

export const workOrderField: Field = {
  type: createReferenceType(workOrderReference),
  labels: ['Work order', 'WO'],
};

export const positionField: Field = {
  type: wholeNumberType,
  labels: ['Sequence', 'Seq', 'Order', 'Step'],
};

export const coordinateFields: Record<string, Field> = {
  lat: { type: createDegreesType(90), labels: ['LATITUDEY', 'Latitude'] },
  lon: { type: createDegreesType(180), labels: ['LONGITUDEX', 'Longitude', 'Lng', 'Long'] },
};

/** Reports each row that has only one of `lat` and `lon`. */
export function checkCoordinates({ report }: ImportContext, changes: Change[]): void {
  for (const { line, row } of changes) {
    if ((row.lat === null) !== (row.lon === null)) {
      const message = 'A position needs both lat and lon. Fill in both or neither.';
      report.addProblem(line, row.lat === null ? 'lat' : 'lon', message);
    }
  }
}
