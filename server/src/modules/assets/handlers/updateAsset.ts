import { z } from '@hono/zod-openapi';
import { uniqBy } from 'es-toolkit';

import { codeSchema, createTextSchema } from '../../../http/schemas.js';
import { defineHandler, rowstampSchema } from '../../sync/handler.js';
import { assetRecordType } from '../assetRecords.js';
import { attributeSchema } from '../schemas.js';
import { assertValidAttributes } from './attributeRules.js';
import { assertCompletePosition, editableFieldsSchema } from './editableFields.js';
import { assetLock } from './locks.js';

const nameplateTextSchema = createTextSchema(100).nullable();

const changedFieldsSchema = editableFieldsSchema
  .extend({
    manufacturer: nameplateTextSchema,
    model: nameplateTextSchema,
    serialNumber: nameplateTextSchema,
    classification: codeSchema.nullable(),
    attributes: z
      .array(attributeSchema)
      .max(200)
      .refine(
        (attributes) => uniqBy(attributes, ({ name }) => name).length === attributes.length,
        'Must not repeat a name.',
      ),
  })
  .partial();

export const updateAssetHandler = defineHandler({
  kind: 'asset.update',
  grant: 'assets.update',
  payloadSchema: z.object({
    assetnum: codeSchema,
    rowstamp: rowstampSchema,
    changedFields: changedFieldsSchema,
  }),
  getLocks: ({ assetnum }) => [{ lock: assetLock, key: assetnum }],
  async apply(context, { payload: { assetnum, rowstamp, changedFields }, occurredAt }) {
    const asset = await context.rows.get(assetLock, assetnum);
    const identity = { id: asset.id, naturalKey: assetnum };
    context.history.assertRowstamp(assetRecordType, { ...asset, ...identity }, rowstamp);
    const changedAsset = { ...asset, ...changedFields };
    assertCompletePosition(changedAsset);
    if ('classification' in changedFields || 'attributes' in changedFields) {
      await assertValidAttributes(context, changedAsset);
    }

    const newRowstamp = await context.rows.editFields(
      assetLock,
      assetnum,
      changedFields,
      occurredAt,
    );
    return [{ recordType: assetRecordType, ...identity, rowstamp: newRowstamp }];
  },
});
