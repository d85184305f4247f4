import { z } from '@hono/zod-openapi';

import { attachmentCategory } from '../../database/schema/attachments.js';
import { latitudeParamSchema, longitudeParamSchema } from '../../http/querySchemas.js';
import { codeSchema, createTextSchema, idSchema, instantSchema } from '../../http/schemas.js';

const ownerTypeSchema = z.enum(['workorder', 'asset', 'location']).openapi('AttachmentOwnerType');
export type OwnerType = z.infer<typeof ownerTypeSchema>;

const categorySchema = z.enum(attachmentCategory.enumValues).openapi('AttachmentCategory');

export const attachmentSchema = z
  .object({
    remoteId: z.uuid(),
    localId: z.uuid(),
    category: categorySchema,
    fileName: z.string(),
    mime: z.string(),
    byteCount: z.int(),
    signerName: z.string().nullable(),
    lat: z.number().nullable(),
    lon: z.number().nullable(),
    createdByName: z.string().nullable(),
    createdAt: instantSchema,
  })
  .openapi('Attachment');
export type Attachment = z.infer<typeof attachmentSchema>;

export const MAX_FILE_MEGABYTES = 25;

export const uploadSchema = z.object({
  file: z
    .instanceof(File, { error: 'Expected a file' })
    .openapi({ type: 'string', format: 'binary' }),
  ownerType: ownerTypeSchema,
  ownerId: codeSchema.describe('The id of a work order, an assetnum or a location'),
  localId: idSchema,
  lat: latitudeParamSchema.optional(),
  lon: longitudeParamSchema.optional(),
  createdAt: instantSchema.optional(),
  signerName: createTextSchema(100).trim().min(1).optional().describe('Marks a PNG as a signature'),
});
export type Upload = z.infer<typeof uploadSchema>;
