import type { Field } from '../importType.js';
import { createListType } from '../values/lists.js';
import { createDegreesType, measurementType, wholeNumberType } from '../values/numbers.js';
import { createReferenceType } from '../values/references.js';
import { codeType, createTextType } from '../values/text.js';
import {
  assetReference,
  classificationReference,
  itemReference,
  locationReference,
  workOrderReference,
} from './references.js';

export const USERNAME_LABELS = [
  'LOGINID',
  'USERID',
  'PERSONID',
  'LABORCODE',
  'Login',
  'User',
  'Person',
];

/** Returns the key field of the type that `referenceField` refers to, with the same labels. */
export function createKeyField({ labels = [] }: Pick<Field, 'labels'>): Field {
  return { type: codeType, isKey: true, labels };
}

export function createDescriptionField(...labels: string[]): Field {
  return { type: createTextType(200), isRequired: true, labels: [...labels, 'Name', 'Desc'] };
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

export const classificationField: Field = {
  type: createReferenceType(classificationReference),
  labels: ['Class'],
};

export const workOrderField: Field = {
  type: createReferenceType(workOrderReference),
  labels: ['Work order', 'WO'],
};

export const workOrderIdColumn = {
  fieldName: 'wonum',
  columnName: 'woId',
  reference: workOrderReference,
};

export const itemField: Field = {
  type: createReferenceType(itemReference),
  labels: ['Item', 'Part', 'SKU'],
};

export const positionField: Field = {
  type: wholeNumberType,
  labels: ['Sequence', 'Seq', 'Order', 'Step'],
};

export const coordinateFields: Record<string, Field> = {
  lat: { type: createDegreesType(90), labels: ['LATITUDEY', 'Latitude'] },
  lon: { type: createDegreesType(180), labels: ['LONGITUDEX', 'Longitude', 'Lng', 'Long'] },
};

export const unitField: Field = {
  type: createTextType(40),
  labels: ['MEASUREUNITID', 'Unit of measure', 'UOM', 'Units'],
};

export const valueListField: Field = {
  type: createListType(createTextType(200), 'values'),
  labels: ['Values', 'Options'],
};

export const limitFields: Record<string, Field> = {
  min: { type: measurementType, labels: ['LOWERWARNING', 'Minimum', 'Lower limit'] },
  max: { type: measurementType, labels: ['UPPERWARNING', 'Maximum', 'Upper limit'] },
};
