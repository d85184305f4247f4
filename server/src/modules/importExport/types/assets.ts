import { assets, locations } from '../../../database/schema/assets.js';
import type { Field } from '../importType.js';
import { defineTableType } from '../tableType.js';
import { createEnumType } from '../values/choices.js';
import { codeType } from '../values/text.js';
import {
  assetField,
  checkCoordinates,
  coordinateFields,
  createDescriptionField,
  createKeyField,
  createParentField,
  locationField,
} from './commonFields.js';

const sharedFields: Record<string, Field> = {
  status: {
    type: createEnumType(assets.status.enumValues, {
      OPERATING: ['Active', 'In service'],
      'NOT READY': ['Inactive', 'Out of service'],
      DECOMMISSIONED: ['Retired'],
    }),
    defaultValue: 'OPERATING',
  },
  barcode: { type: codeType, labels: ['ASSETTAG', 'Tag', 'QR code'] },
  ...coordinateFields,
};

export const locationsType = defineTableType({
  name: 'locations',
  description: 'The location tree',
  table: locations,
  fields: {
    location: createKeyField(locationField),
    description: createDescriptionField('Location description', 'Location name'),
    parentLocation: createParentField(),
    ...sharedFields,
  },
  checkChanges: checkCoordinates,
});

export const assetsType = defineTableType({
  name: 'assets',
  description: 'Assets and their hierarchy',
  table: assets,
  fields: {
    assetnum: createKeyField(assetField),
    description: createDescriptionField(
      'Asset description',
      'Asset name',
      'Equipment description',
      'Equipment name',
    ),
    location: locationField,
    parentAssetnum: createParentField('Parent asset'),
    ...sharedFields,
  },
  checkChanges: checkCoordinates,
});
