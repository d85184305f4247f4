import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { sortBy } from 'es-toolkit/array/sortBy';

import type { Schemas, SyncRecord } from '../../api/types';
import { addHistoryEntry } from '../assets/addHistoryEntry';
import type { PayloadOf, ReducerContext, TransactionReducer } from '../transactions/types';
import { AUDIT_OUTCOMES } from './auditDraft';

const AUDIT_INTERVAL_DAYS = 180;

function buildAudit(
  payload: PayloadOf<'audit.finish'>,
  { createdAt, author, getRecord }: ReducerContext,
): Schemas['Audit'] {
  const {
    auditId,
    location,
    startedAt,
    unknownTags = [],
    note = null,
    lat = null,
    lon = null,
  } = payload;
  const results = AUDIT_OUTCOMES.flatMap((outcome) =>
    payload[outcome].map((assetnum) => ({
      assetnum,
      description: getRecord('asset', assetnum)?.description ?? assetnum,
      outcome,
    })),
  );
  return {
    id: auditId,
    recordVersion: '',
    location,
    locationDescription: getRecord('location', location)?.description ?? location,
    auditorName: author.user.displayName,
    startedAt,
    finishedAt: createdAt,
    foundCount: payload.found.length,
    movedCount: payload.moved.length,
    missingCount: payload.missing.length,
    results: sortBy(results, ['assetnum']),
    unknownTags,
    note,
    lat,
    lon,
  };
}

function updateMissingFlags(audit: Schemas['Audit'], context: ReducerContext): SyncRecord[] {
  return audit.results.flatMap(({ assetnum, outcome }): SyncRecord[] => {
    const asset = context.getRecord('asset', assetnum);
    const isMissing = outcome === 'missing';
    if (asset?.location !== audit.location || isMissing === (asset.missingSince !== null))
      return [];
    const flaggedAsset = { ...asset, missingSince: isMissing ? audit.finishedAt : null };
    return [
      { type: 'asset', data: addHistoryEntry(flaggedAsset, context, 'audit.finish', outcome) },
    ];
  });
}

export const finishAuditReducer: TransactionReducer<'audit.finish'> = {
  getReferences: ({ auditId, location, found, moved, missing }) => [
    { type: 'location', id: location },
    { type: 'audit', id: auditId },
    ...[...missing, ...moved, ...found].map((id) => ({ type: 'asset', id }) as const),
  ],
  getCreatedId: ({ auditId }) => auditId,
  reduce(payload, context) {
    const audit = buildAudit(payload, context);
    const auditRecord: SyncRecord = { type: 'audit', data: audit };
    const current = context.getRecord('location', audit.location);
    if (!current) return [auditRecord];

    const location = addHistoryEntry(current, context, 'audit.finish');
    if (location.lastAuditedAt && location.lastAuditedAt > audit.finishedAt) {
      return [auditRecord, { type: 'location', data: location }];
    }
    const finishedAt = new TZDate(audit.finishedAt, context.author.site.timeZone);
    const auditDueDate = format(addDays(finishedAt, AUDIT_INTERVAL_DAYS), 'yyyy-MM-dd');
    return [
      auditRecord,
      { type: 'location', data: { ...location, lastAuditedAt: audit.finishedAt, auditDueDate } },
      ...updateMissingFlags(audit, context),
    ];
  },
};
