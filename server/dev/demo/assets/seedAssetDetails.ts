import { eq } from 'drizzle-orm';

import type { Database } from '../../../src/database/client.js';
import { insertRows } from '../../../src/database/queries.js';
import {
  assetMoves,
  assets,
  auditResults,
  audits,
  locations,
} from '../../../src/database/schema/assets.js';
import { recordHistory } from '../../../src/database/schema/sync.js';
import type { AuditOutcome } from '../../../src/modules/assets/schemas.js';
import { AUDIT_INTERVAL_DAYS } from '../../../src/modules/audits/finishAudit.js';
import { getDemoDate, getDemoInstant, type DemoContext } from '../demoContext.js';
import { createDemoId } from '../random.js';
import { DEMO_ASSETS } from './equipment.js';
import { getDemoLocation } from './locations.js';

const AUDITOR_USERNAME = 'alex';

interface DemoAudit {
  location: string;
  dayOffset: number;
  missingAssetnum?: string;
  move?: { assetnum: string; fromLocation: string };
  unknownTags?: string[];
  note?: string;
}

const DEMO_AUDITS: DemoAudit[] = [
  { location: 'INTAKE', dayOffset: -203 },
  { location: 'BLOWER', dayOffset: -188 },
  { location: 'SCREENS', dayOffset: -160 },
  { location: 'FLOC', dayOffset: -131 },
  { location: 'CLARIFY', dayOffset: -124 },
  { location: 'SWITCH', dayOffset: -97 },
  { location: 'GENROOM', dayOffset: -96 },
  { location: 'LAB', dayOffset: -82 },
  { location: 'CLEARWELL', dayOffset: -68 },
  { location: 'SHOP', dayOffset: -47 },
  { location: 'HIGHLIFT', dayOffset: -54, move: { assetnum: 'H-501', fromLocation: 'SHOP' } },
  { location: 'FILTER', dayOffset: -26 },
  { location: 'BACKWASH', dayOffset: -25 },
  {
    location: 'GALLERY',
    dayOffset: -19,
    missingAssetnum: 'AT-407',
    note: 'The bracket of analyzer 7 is empty. Operations think it went out for repair.',
  },
  {
    location: 'COAG',
    dayOffset: -5,
    missingAssetnum: 'MX-312',
    move: { assetnum: 'DP-313', fromLocation: 'CHEM' },
    unknownTags: ['RNT-20418'],
    note: 'The unknown tag is on a rented transfer pump.',
  },
];

type HistoryEvent = Pick<typeof recordHistory.$inferInsert, 'localId' | 'kind' | 'at' | 'status'>;

async function addHistory(
  database: Database,
  recordType: string,
  code: string,
  event: HistoryEvent,
): Promise<void> {
  const recordId = createDemoId(`${recordType}/${code}`);
  const userId = createDemoId(`user/${AUDITOR_USERNAME}`);
  await database.insert(recordHistory).values({ ...event, recordType, recordId, userId });
}

async function seedMove(
  database: Database,
  { location, dayOffset, move }: DemoAudit,
): Promise<void> {
  if (!move) return;
  const { assetnum, fromLocation } = move;
  const localId = createDemoId(`move/${assetnum}`);
  await database.insert(assetMoves).values({
    assetId: createDemoId(`asset/${assetnum}`),
    localId,
    fromLocation,
    fromDescription: getDemoLocation(fromLocation).description,
    toLocation: location,
    toDescription: getDemoLocation(location).description,
  });
  await addHistory(database, 'asset', assetnum, {
    localId,
    kind: 'asset.move',
    at: getDemoInstant(dayOffset, 9.75),
  });
}

function getOutcome({ missingAssetnum, move }: DemoAudit, assetnum: string): AuditOutcome {
  if (assetnum === missingAssetnum) return 'missing';
  return assetnum === move?.assetnum ? 'moved' : 'found';
}

async function seedAudit({ database, random }: DemoContext, audit: DemoAudit): Promise<void> {
  const { location, dayOffset, missingAssetnum, unknownTags, note } = audit;
  const { siteId, description, lat, lon } = getDemoLocation(location);
  const auditId = createDemoId(`audit/${location}`);
  const finishedAt = getDemoInstant(dayOffset, 10 + random.getFraction());
  const results = DEMO_ASSETS.filter((asset) => asset.location === location).map((asset) => ({
    ...asset,
    auditId,
    outcome: getOutcome(audit, asset.assetnum),
  }));
  const countResults = (outcome: AuditOutcome): number =>
    results.filter((result) => result.outcome === outcome).length;

  await database.insert(audits).values({
    id: auditId,
    siteId,
    location,
    locationDescription: description,
    auditedBy: AUDITOR_USERNAME,
    startedAt: getDemoInstant(dayOffset, 9.5),
    finishedAt,
    foundCount: countResults('found'),
    movedCount: countResults('moved'),
    missingCount: countResults('missing'),
    unknownTags,
    note,
    lat,
    lon,
  });
  await insertRows(database, auditResults, results);
  await database
    .update(locations)
    .set({ lastAuditedAt: finishedAt, auditDueDate: getDemoDate(dayOffset + AUDIT_INTERVAL_DAYS) })
    .where(eq(locations.location, location));
  const event = { localId: auditId, kind: 'audit.finish', at: finishedAt };
  await addHistory(database, 'location', location, event);

  if (!missingAssetnum) return;
  await database
    .update(assets)
    .set({ missingSince: finishedAt })
    .where(eq(assets.assetnum, missingAssetnum));
  await addHistory(database, 'asset', missingAssetnum, { ...event, status: 'missing' });
}

/** Adds past audits, with the moves and missing assets that they found. */
export async function seedAssetDetails(context: DemoContext): Promise<void> {
  for (const audit of DEMO_AUDITS) {
    await seedMove(context.database, audit);
    await seedAudit(context, audit);
  }
}
