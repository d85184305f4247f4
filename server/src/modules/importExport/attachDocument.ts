import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';

import { and, eq } from 'drizzle-orm';

import type { Database } from '../../database/client.js';
import { attachments } from '../../database/schema/attachments.js';
import { InputError } from '../administration/errors.js';
import { hashContent } from '../attachments/mediaStorage.js';
import { OWNERS } from '../attachments/owners.js';
import type { OwnerType } from '../attachments/schemas.js';
import { createAttachment } from '../attachments/service.js';
import { createSiteContext } from './context.js';
import { assetReference, locationReference, workOrderReference } from './types/references.js';
import { normalizeCode } from './values/text.js';

const REFERENCES = {
  workorder: workOrderReference,
  asset: assetReference,
  location: locationReference,
};

interface DocumentLink {
  site: string;
  ownerType: OwnerType;
  ownerCode: string;
  path: string;
}

/** Attaches the file at `path`. Returns `false` if the record already has that content. */
export async function attachDocument(
  database: Database,
  mediaDirectory: string,
  { site, ownerType, ownerCode, path }: DocumentLink,
): Promise<boolean> {
  const context = await createSiteContext(database, site);
  const { siteId } = context.getSite();
  const reference = REFERENCES[ownerType];
  const records = await context.loadReferencedRecords(reference);
  const owner = [...records.values()].find(
    ({ code }) => normalizeCode(code) === normalizeCode(ownerCode),
  );
  if (!owner) throw new InputError(`"${ownerCode}" is not ${reference.noun} at ${siteId}.`);

  const ownerId = ownerType === 'workorder' ? owner.id : owner.code;
  const content = await readFile(path);
  const isSameAttachment = and(
    eq(attachments.siteId, siteId),
    eq(attachments[OWNERS[ownerType].field], ownerId),
    eq(attachments.contentHash, hashContent(content)),
  );
  if ((await database.$count(attachments, isSameAttachment)) > 0) return false;

  await createAttachment(
    { database, mediaDirectory },
    { siteId, username: null },
    { file: new File([content], basename(path)), ownerType, ownerId, localId: randomUUID() },
  );
  return true;
}
