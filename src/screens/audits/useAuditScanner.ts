import { useState, type ReactElement } from 'react';

import { useCodeLookup } from '../../components/scan/useCodeLookup';
import type { Location } from '../../domain/assets/types';
import {
  addUnknownTag,
  setOutcome,
  type AuditDraft,
  type AuditRow,
} from '../../domain/audits/auditDraft';
import type { CodeMatch } from '../../domain/scan/codeMatches';
import { matchesCode } from '../../domain/scan/codes';
import { useHapticFeedback } from '../../hooks/useHapticFeedback';
import { useUserServices } from '../../hooks/useServices';
import { lookupCode } from '../../services/scan/lookupCode';
import type { ScanResult } from './ScanResultNotice';
import { useAuditDraft } from './useAuditDraft';
import { useMoveOffer } from './useMoveOffer';

interface AuditScanner {
  handleCode: (code: string) => Promise<void>;
  lastResult: ScanResult | null;
  /** Asks which asset is meant when several share a code. */
  chooser: ReactElement | null;
}

/** Turns each scan into a found asset, a move or an unknown tag. */
export function useAuditScanner(location: Location, rows: AuditRow[]): AuditScanner {
  const services = useUserServices();
  const playFeedback = useHapticFeedback();
  const offerMove = useMoveOffer(location);
  const { updateDraft } = useAuditDraft(location);
  const [lastResult, setLastResult] = useState<ScanResult | null>(null);
  const lookup = useCodeLookup(['asset'], ({ id }) =>
    handleAsset(id).catch(() => showResult({ type: 'failed', code: id })),
  );

  function showResult(result: ScanResult): void {
    playFeedback(result.type === 'found' || result.type === 'moved' ? 'success' : 'warning');
    setLastResult(result);
  }

  async function recordResult(
    result: ScanResult,
    update: (draft: AuditDraft) => AuditDraft,
  ): Promise<void> {
    showResult((await updateDraft(update)) ? result : { ...result, type: 'failed' });
  }

  async function handleAsset(assetnum: string): Promise<void> {
    const row = rows.find(({ id }) => id === assetnum);
    if (!row) return showResult(await offerMove(assetnum));
    const subject = { code: assetnum, description: row.asset.description };
    if (row.outcome !== 'missing') return showResult({ type: 'repeated', ...subject });
    return recordResult({ type: 'found', ...subject }, (draft) =>
      setOutcome(draft, [assetnum], 'found'),
    );
  }

  // An expected asset needs no lookup, so most scans are instant on a weak connection too.
  async function findMatches(code: string): Promise<CodeMatch<'asset' | 'location'>[]> {
    const expectedMatches = rows
      .filter(({ id, asset }) => matchesCode(code, id, asset.barcode))
      .map(({ id, asset: { description } }) => ({ type: 'asset' as const, id, code, description }));
    if (expectedMatches.length > 0) return expectedMatches;
    return (await lookupCode(services, code, ['asset', 'location'])).matches;
  }

  function handleLocation({ id, description }: CodeMatch<'asset' | 'location'>): void {
    showResult({
      type: id === location.id ? 'sameLocation' : 'otherLocation',
      code: id,
      description,
    });
  }

  async function resolveCode(code: string): Promise<void> {
    const matches = await findMatches(code);
    const [asset, ...otherAssets] = matches.filter(({ type }) => type === 'asset');
    if (otherAssets.length > 0) await lookup.handleCode(code);
    else if (asset) await handleAsset(asset.id);
    else if (matches[0]) handleLocation(matches[0]);
    else await recordResult({ type: 'unknown', code }, (draft) => addUnknownTag(draft, code));
  }

  return {
    handleCode: (code) => resolveCode(code).catch(() => showResult({ type: 'failed', code })),
    lastResult,
    chooser: lookup.sheet,
  };
}
