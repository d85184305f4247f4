import { z } from '@hono/zod-openapi';

import { attachmentCategory } from '../../database/schema/attachments.js';
import { instantSchema } from '../../http/schemas.js';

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
