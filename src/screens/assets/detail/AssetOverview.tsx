import CornerLeftUp from 'lucide-react-native/icons/corner-left-up';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OUTCOME_APPEARANCES } from '../../../components/assets/OutcomeBadge';
import { DetailRow } from '../../../components/DetailRow';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { PositionCard } from '../../../components/map/PositionCard';
import { NoticeCard } from '../../../components/NoticeCard';
import type { Asset } from '../../../domain/assets/types';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormatter } from '../../../hooks/useFormatter';
import { useHasGrant } from '../../../hooks/useProfile';
import { useRecord } from '../../../hooks/useRecord';
import { useSavePosition } from '../useSavePosition';
import { ClassificationCard } from './ClassificationCard';
import { HistoryCard } from './HistoryCard';
import { SubassembliesCard } from './SubassembliesCard';

const NAMEPLATE_FIELDS = ['manufacturer', 'model', 'serialNumber', 'barcode'] as const;

function PlacementCard({
  asset: { location, locationDescription, parentAssetnum },
}: {
  asset: Asset;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const parent = useRecord('asset', parentAssetnum).data;
  return (
    <ListCard>
      <ListRow
        icon={MapPin}
        title={locationDescription ?? t('assets.noLocation')}
        subtitle={location}
        onPress={location ? () => navigation.push('LocationDetail', { location }) : undefined}
      />
      {parentAssetnum && (
        <ListRow
          icon={CornerLeftUp}
          title={t('assets.detail.partOf', { name: parent?.description ?? parentAssetnum })}
          subtitle={parentAssetnum}
          onPress={() => navigation.push('AssetDetail', { assetnum: parentAssetnum })}
        />
      )}
    </ListCard>
  );
}

export function AssetOverview({ asset }: { asset: Asset }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const canUpdate = useHasGrant('assets.update');
  const savePosition = useSavePosition();

  return (
    <>
      {asset.missingSince !== null && (
        <NoticeCard
          {...OUTCOME_APPEARANCES.missing}
          title={t('assets.detail.missingTitle')}
          message={t('assets.detail.missingMessage', { date: formatDate(asset.missingSince) })}
        />
      )}
      <PlacementCard asset={asset} />
      <ClassificationCard asset={asset} />
      <ListCard title={t('assets.detail.nameplate')}>
        {NAMEPLATE_FIELDS.map((field) => (
          <DetailRow
            key={field}
            label={t(`assets.fields.${field}`)}
            value={asset[field] ?? t('assets.notSet')}
            color={asset[field] ? 'text' : 'muted'}
          />
        ))}
      </ListCard>
      <SubassembliesCard asset={asset} />
      <PositionCard
        label={asset.description}
        position={asset}
        tone="info"
        onSetPosition={canUpdate ? (coordinates) => savePosition(asset, coordinates) : undefined}
      />
      <HistoryCard history={asset.history} moves={asset.moves} />
    </>
  );
}
