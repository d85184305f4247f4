import { assets, classifications, locations } from '../../../database/schema/assets.js';
import type { AssetRow } from '../../assets/handlers/locks.js';
import type { Field, ImportType } from '../importType.js';
import { defineTableType } from '../tables/tableType.js';
import { createEnumType } from '../values/choices.js';
import { barcodeType, createTextType } from '../values/text.js';
import { createMoveRules, moveCascade, saveMoveHistory } from './assetMoves.js';
import {
  assetField,
  classificationField,
  coordinateFields,
  createDescriptionField,
  createKeyField,
  createParentField,
  locationField,
} from './commonFields.js';
import { checkCoordinates, getChangeStamp } from './commonRules.js';

const nameplateType = createTextType(100);

const sharedFields: Record<string, Field> = {
  status: {
    type: createEnumType(assets.status.enumValues, {
      OPERATING: ['Active', 'In service'],
      'NOT READY': ['Inactive', 'Out of service'],
      DECOMMISSIONED: ['Retired'],
    }),
    defaultValue: 'OPERATING',
  },
  barcode: { type: barcodeType, labels: ['ASSETTAG', 'Tag', 'QR code'] },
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
  checkRow: checkCoordinates,
  getExtraValues: getChangeStamp,
});

export const classificationsType = defineTableType({
  name: 'classifications',
  description: 'The classes of assets',
  table: classifications,
  fields: {
    classification: createKeyField(classificationField),
    description: createDescriptionField(),
  },
});

const assetTableType = defineTableType<AssetRow>({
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
    classification: classificationField,
    manufacturer: { type: nameplateType, labels: ['Make'] },
    model: { type: nameplateType },
    serialNumber: { type: nameplateType, labels: ['SERIALNUM', 'Serial'] },
    ...sharedFields,
  },
  checkRow: checkCoordinates,
  getExtraValues: ({ changedFields }) => ({
    ...getChangeStamp(),
    ...(changedFields.includes('location') && { missingSince: null }),
  }),
});

export const assetsType: ImportType<AssetRow> = {
  ...assetTableType,
  cascade: moveCascade,
  createRowRules: createMoveRules,
  async saveChanges(context, changes) {
    await assetTableType.saveChanges(context, changes);
    await saveMoveHistory(context, changes);
  },
};
