import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCodeLookup } from '../../components/scan/useCodeLookup';
import type { Asset, AssetSummary, Location } from '../../domain/assets/types';
import {
  addUnknownTag,
  setOutcome,
  type AuditDraft,
  type AuditRow,
} from '../../domain/audits/auditDraft';
import { matchesCode } from '../../domain/scan/codes';
import { useHapticFeedback } from '../../hooks/useHapticFeedback';
import { useConfirm } from '../../hooks/useOverlays';
import { useHasGrant } from '../../hooks/useProfile';
import { useSaveChanges } from '../../hooks/useSaveChanges';
import { useUserServices } from '../../hooks/useServices';
import { joinDetails } from '../../i18n/createFormatter';
import { readDescendants, readTreeNode } from '../../services/assets/readTrees';
import { readInCurrentMode } from '../../services/records/readInCurrentMode';
import { lookupCode } from '../../services/scan/lookupCode';
import { describeMoveEffects } from '../assets/describeMoveEffects';
import type { ScanResult } from './ScanResultNotice';
import { useAuditDraft } from './useAuditDraft';

interface AuditScanner {
  handleCode: (code: string) => Promise<void>;
  lastResult: ScanResult | null;
  /** Asks which asset is meant when several share a code. */
  chooser: ReactElement | null;
}

function describeAsset({ assetnum, description }: AssetSummary): string {
  return joinDetails(assetnum, description);
}

/** Turns each scan into a found asset, a move or an unknown tag. */
export function useAuditScanner(location: Location, rows: AuditRow[]): AuditScanner {
  const { t } = useTranslation();
  const services = useUserServices();
  const confirm = useConfirm();
  const playFeedback = useHapticFeedback();
  const canMove = useHasGrant('assets.move') && location.status !== 'DECOMMISSIONED';
  const { saveChanges } = useSaveChanges();
  const { updateDraft } = useAuditDraft(location);
  const [lastResult, setLastResult] = useState<ScanResult | null>(null);
  const lookup = useCodeLookup(['asset'], ({ id }) =>
    handleAsset(id).catch(() => showResult('failed', id)),
  );

  function showResult(type: ScanResult['type'], subject: string): void {
    playFeedback(type === 'found' || type === 'moved' ? 'success' : 'warning');
    setLastResult({ type, subject });
  }

  async function recordResult(
    type: ScanResult['type'],
    subject: string,
    update: (draft: AuditDraft) => AuditDraft,
  ): Promise<void> {
    showResult((await updateDraft(update)) ? type : 'failed', subject);
  }

  function confirmMove(asset: Asset, descendants: string[]): Promise<boolean> {
    const { assetnum, description, locationDescription } = asset;
    const origin = locationDescription
      ? t('audits.scan.moveMessage', { assetnum, description, location: locationDescription })
      : t('audits.scan.moveMessageWithoutLocation', { assetnum, description });
    return confirm({
      title: t('audits.scan.moveTitle'),
      message: [origin, ...describeMoveEffects(asset, descendants, t)].join(' '),
      confirmLabel: t('audits.scan.move'),
      cancelLabel: t('audits.scan.leave'),
    });
  }

  /** Writes the draft first: an asset that arrives without an outcome would count as missing. */
  async function saveMove({ assetnum, rowstamp }: Asset, descendants: string[]): Promise<boolean> {
    const assetnums = [assetnum, ...descendants];
    if (!(await updateDraft((draft) => setOutcome(draft, assetnums, 'moved')))) return false;

    const payload = { assetnum, rowstamp, location: location.id, descendants };
    const isSaved = await saveChanges([{ kind: 'asset.move', payload }], { isOneTapAction: true });
    if (!isSaved) await updateDraft((draft) => setOutcome(draft, assetnums, 'missing'));
    return isSaved;
  }

  async function offerMove(assetnum: string): Promise<void> {
    const { asset, descendants } = await readInCurrentMode(services, async (origin) => ({
      asset: await readTreeNode(services, { type: 'asset', id: assetnum }, origin),
      descendants: await readDescendants(services, assetnum, origin),
    }));
    const isConfirmed = canMove && (await confirmMove(asset, descendants));
    const isMoved = isConfirmed && (await saveMove(asset, descendants));
    showResult(isMoved ? 'moved' : 'notMoved', describeAsset(asset));
  }

  async function handleAsset(assetnum: string): Promise<void> {
    const row = rows.find(({ id }) => id === assetnum);
    if (!row) return offerMove(assetnum);
    if (row.outcome !== 'missing') return showResult('repeated', describeAsset(row.asset));
    return recordResult('found', describeAsset(row.asset), (draft) =>
      setOutcome(draft, [assetnum], 'found'),
    );
  }

  // An expected asset needs no lookup, so most scans are instant on a weak connection too.
  async function findMatches(code: string): Promise<{ type: string; id: string }[]> {
    const expectedRows = rows.filter(({ id, asset }) => matchesCode(code, id, asset.barcode));
    if (expectedRows.length > 0) return expectedRows.map(({ id }) => ({ type: 'asset', id }));
    return (await lookupCode(services, code, ['asset', 'location'])).matches;
  }

  async function resolveCode(code: string): Promise<void> {
    const matches = await findMatches(code);
    const [asset, ...otherAssets] = matches.filter(({ type }) => type === 'asset');
    if (otherAssets.length > 0) await lookup.handleCode(code);
    else if (asset) await handleAsset(asset.id);
    else if (matches.length > 0) showResult('locationTag', code);
    else await recordResult('unknown', code, (draft) => addUnknownTag(draft, code));
  }

  return {
    handleCode: (code) => resolveCode(code).catch(() => showResult('failed', code)),
    lastResult,
    chooser: lookup.sheet,
  };
}
