import Check from 'lucide-react-native/icons/check';
import Cog from 'lucide-react-native/icons/cog';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlays/Sheet';
import type { AuditOutcome, AuditRow } from '../../domain/audits/auditDraft';
import { hasCoordinates } from '../../domain/position/distance';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useConfirmedPosition } from '../../hooks/useConfirmedPosition';
import { useOwnPosition } from '../../hooks/usePosition';
import { useHasGrant } from '../../hooks/useProfile';
import { useRecord } from '../../hooks/useRecord';
import { joinDetails } from '../../i18n/createFormatter';
import { useSavePosition } from '../assets/useSavePosition';

interface AuditRowMenuProps {
  row: AuditRow;
  onSetOutcome: (outcome: AuditOutcome) => void;
  onClose: () => void;
}

export function AuditRowMenu({
  row: { asset, outcome },
  onSetOutcome,
  onClose,
}: AuditRowMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canUpdate = useHasGrant('assets.update');
  const confirmPosition = useConfirmedPosition();
  const savePosition = useSavePosition();
  const { describeDistance } = useOwnPosition();
  const classification = useRecord('classification', asset.classification).data;
  const positionText = hasCoordinates(asset)
    ? describeDistance(asset)
    : t('audits.session.noPosition');

  function changeOutcome(newOutcome: AuditOutcome): void {
    onClose();
    onSetOutcome(newOutcome);
  }

  function openScreen(name: 'AssetForm' | 'AssetDetail'): void {
    onClose();
    navigation.push(name, { assetnum: asset.assetnum });
  }

  async function applyOwnPosition(): Promise<void> {
    const position = await confirmPosition(asset.description);
    if (position && (await savePosition(asset, position))) onClose();
  }

  const footer =
    outcome === 'missing' ? (
      <Button
        icon={Check}
        label={t('audits.session.markFound')}
        onPress={() => changeOutcome('found')}
      />
    ) : null;
  return (
    <Sheet
      isOpen
      onClose={onClose}
      overline={asset.assetnum}
      title={asset.description}
      subtitle={joinDetails(asset.serialNumber, positionText)}
      footer={footer}
    >
      <ListCard>
        {canUpdate && (
          <ListRow
            icon={Pencil}
            title={t('audits.session.edit')}
            subtitle={
              asset.classification ? classification?.description : t('assets.detail.unclassified')
            }
            onPress={() => openScreen('AssetForm')}
          />
        )}
        <ListRow
          icon={Cog}
          title={t('audits.session.open')}
          onPress={() => openScreen('AssetDetail')}
        />
        {outcome === 'found' && (
          <ListRow
            icon={Undo2}
            title={t('audits.session.unmark')}
            trailing={false}
            onPress={() => changeOutcome('missing')}
          />
        )}
      </ListCard>
      {canUpdate && (
        <Button
          variant="outline"
          icon={LocateFixed}
          label={t('audits.session.setPosition')}
          onPress={applyOwnPosition}
        />
      )}
    </Sheet>
  );
}
