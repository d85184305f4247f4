import { randomUUID } from 'node:crypto';

import { z } from '@hono/zod-openapi';

import { insertRows } from '../../database/queries.js';
import { auditOutcome, auditResults, audits } from '../../database/schema/assets.js';
import {
  codeSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
} from '../../http/schemas.js';
import { getSiteDate } from '../../siteDates.js';
import { assetRecordType } from '../assets/assetRecords.js';
import { assetLock, locationLock, type AssetRow } from '../assets/handlers/locks.js';
import { locationRecordType } from '../assets/locationRecords.js';
import type { AuditOutcome } from '../assets/schemas.js';
import type { RecordChange } from '../sync/BatchHistory.js';
import { BusinessRuleError } from '../sync/errors.js';
import { defineHandler, type BatchContext } from '../sync/handler.js';
import { auditRecordType } from './record.js';

export const AUDIT_INTERVAL_DAYS = 180;

const assetnumsSchema = z.array(codeSchema);

const payloadSchema = z
  .object({
    auditId: idSchema,
    location: codeSchema,
    startedAt: instantSchema,
    found: assetnumsSchema,
    moved: assetnumsSchema.describe('The assets that an asset.move brought to the location'),
    missing: assetnumsSchema,
    unknownTags: z.array(createTextSchema(250)).optional(),
    note: createTextSchema(2000).nullish(),
    lat: latitudeSchema.optional(),
    lon: longitudeSchema.optional(),
  })
  .refine(({ found, moved, missing }) => {
    const assetnums = [...found, ...moved, ...missing];
    return new Set(assetnums).size === assetnums.length;
  }, 'Must not list an asset twice.');
type Payload = z.infer<typeof payloadSchema>;

interface Finding {
  asset: AssetRow;
  outcome: AuditOutcome;
}

async function loadFindings(context: BatchContext, payload: Payload): Promise<Finding[]> {
  const findings: Finding[] = [];
  for (const outcome of auditOutcome.enumValues) {
    for (const assetnum of payload[outcome]) {
      findings.push({ asset: await context.rows.get(assetLock, assetnum), outcome });
    }
  }
  return findings;
}

async function insertAudit(
  context: BatchContext,
  { auditId, startedAt, found, moved, missing, ...details }: Payload,
  { locationDescription, finishedAt }: Record<'locationDescription' | 'finishedAt', string>,
): Promise<void> {
  const { database, user } = context;
  const inserted = await database
    .insert(audits)
    .values({
      ...details,
      id: auditId,
      siteId: user.siteId,
      locationDescription,
      auditedBy: user.username,
      startedAt: context.clampTime(startedAt),
      finishedAt,
      foundCount: found.length,
      movedCount: moved.length,
      missingCount: missing.length,
    })
    .onConflictDoNothing()
    .returning({ id: audits.id });
  if (inserted.length === 0)
    throw new BusinessRuleError('duplicate', 'This audit was already finished.');
}

/** Setting `recordVersion` keeps the rowstamp, so that an audit conflicts with nobody's edit. */
async function updateMissingFlag(
  context: BatchContext,
  { asset: { id, assetnum, missingSince }, outcome }: Finding,
  finishedAt: string,
): Promise<RecordChange[]> {
  const isMissing = outcome === 'missing';
  if (isMissing === (missingSince !== null)) return [];
  await context.rows.update(assetLock, assetnum, {
    missingSince: isMissing ? finishedAt : null,
    recordVersion: randomUUID(),
  });
  return [{ recordType: assetRecordType, id, naturalKey: assetnum, status: outcome }];
}

export const finishAuditHandler = defineHandler({
  kind: 'audit.finish',
  grant: 'audits.perform',
  payloadSchema,
  getLocks: ({ location, found, moved, missing }) => [
    { lock: locationLock, key: location },
    ...[...found, ...moved, ...missing].map((key) => ({ lock: assetLock, key })),
  ],
  async apply(context, { payload, occurredAt: finishedAt }) {
    const { auditId, location } = payload;
    const { id, description, lastAuditedAt } = await context.rows.get(locationLock, location);
    const findings = await loadFindings(context, payload);
    await insertAudit(context, payload, { locationDescription: description, finishedAt });
    await insertRows(
      context.database,
      auditResults,
      findings.map(({ asset, outcome }) => ({
        auditId,
        assetnum: asset.assetnum,
        description: asset.description,
        outcome,
      })),
    );
    const changes: RecordChange[] = [
      { recordType: auditRecordType, id: auditId },
      { recordType: locationRecordType, id, naturalKey: location },
    ];
    // An audit that syncs after a newer one is kept, but no longer describes the present.
    if (lastAuditedAt && lastAuditedAt > finishedAt) return changes;

    await context.rows.update(locationLock, location, {
      lastAuditedAt: finishedAt,
      auditDueDate: getSiteDate(context.user.site, AUDIT_INTERVAL_DAYS, finishedAt),
      recordVersion: randomUUID(),
    });
    for (const finding of findings.filter(({ asset }) => asset.location === location)) {
      changes.push(...(await updateMissingFlag(context, finding, finishedAt)));
    }
    return changes;
  },
});
