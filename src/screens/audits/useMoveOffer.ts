import { useTranslation } from 'react-i18next';

import type { Asset, Location } from '../../domain/assets/types';
import { setOutcome } from '../../domain/audits/auditDraft';
import { useConfirm } from '../../hooks/useOverlays';
import { useHasGrant } from '../../hooks/useProfile';
import { useSaveChanges } from '../../hooks/useSaveChanges';
import { useUserServices } from '../../hooks/useServices';
import { readDescendants, readTreeNode } from '../../services/assets/readTrees';
import { readInCurrentMode } from '../../services/records/readInCurrentMode';
import { describeMoveEffects } from '../assets/describeMoveEffects';
import type { ScanResult } from './ScanResultNotice';
import { useAuditDraft } from './useAuditDraft';

/** Returns a function that asks "Move here?" for an asset that is on record elsewhere. */
export function useMoveOffer(location: Location): (assetnum: string) => Promise<ScanResult> {
  const { t } = useTranslation();
  const services = useUserServices();
  const confirm = useConfirm();
  const canMove = useHasGrant('assets.move') && location.status !== 'DECOMMISSIONED';
  const { saveChanges } = useSaveChanges();
  const { updateDraft } = useAuditDraft(location);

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

  return async (assetnum) => {
    const { asset, descendants } = await readInCurrentMode(services, async (origin) => ({
      asset: await readTreeNode(services, { type: 'asset', id: assetnum }, origin),
      descendants: await readDescendants(services, assetnum, origin),
    }));
    const subject = { code: assetnum, description: asset.description };
    if (!canMove) return { type: 'elsewhere', ...subject };
    const isMoved = (await confirmMove(asset, descendants)) && (await saveMove(asset, descendants));
    return { type: isMoved ? 'moved' : 'notMoved', ...subject };
  };
}
