import { difference } from 'es-toolkit/array/difference';
import { union } from 'es-toolkit/array/union';

import type { Schemas } from '../../api/types';
import type { AssetSummary } from '../assets/types';
import { matchesCode } from '../scan/codes';

/** The server's limit. A QR code can hold much more. */
const MAX_TAG_LENGTH = 250;

export type AuditOutcome = Schemas['AuditOutcome'];

export const AUDIT_OUTCOMES: AuditOutcome[] = ['found', 'moved', 'missing'];

/** An audit in progress. It is a stored format. */
export interface AuditDraft {
  locationDescription: string;
  startedAt: string;
  found: string[];
  moved: string[];
  unknownTags: string[];
}

/** An asset that is on record at the audited location. It is `missing` until it is scanned. */
export interface AuditRow {
  id: string;
  asset: AssetSummary;
  outcome: AuditOutcome;
}

export function setOutcome(
  draft: AuditDraft,
  assetnums: string[],
  outcome: AuditOutcome,
): AuditDraft {
  const cleared = {
    ...draft,
    found: difference(draft.found, assetnums),
    moved: difference(draft.moved, assetnums),
  };
  return outcome === 'missing'
    ? cleared
    : { ...cleared, [outcome]: union(cleared[outcome], assetnums) };
}

/** Stores `code` once, in a form that the server accepts. */
export function addUnknownTag(draft: AuditDraft, code: string): AuditDraft {
  const tag = code.replaceAll('\0', '').slice(0, MAX_TAG_LENGTH);
  return matchesCode(tag, ...draft.unknownTags)
    ? draft
    : { ...draft, unknownTags: [...draft.unknownTags, tag] };
}

/** A scanned asset that has left the location, or whose move was discarded, has no row. */
export function buildAuditRows(assets: AssetSummary[], draft: AuditDraft | undefined): AuditRow[] {
  const outcomes = new Map<string, AuditOutcome>();
  for (const assetnum of draft?.found ?? []) outcomes.set(assetnum, 'found');
  for (const assetnum of draft?.moved ?? []) outcomes.set(assetnum, 'moved');
  return assets.map((asset) => ({
    id: asset.id,
    asset,
    outcome: outcomes.get(asset.id) ?? 'missing',
  }));
}

export function groupByOutcome(rows: AuditRow[]): Record<AuditOutcome, string[]> {
  const assetnums: Record<AuditOutcome, string[]> = { found: [], moved: [], missing: [] };
  for (const { id, outcome } of rows) assetnums[outcome].push(id);
  return assetnums;
}
