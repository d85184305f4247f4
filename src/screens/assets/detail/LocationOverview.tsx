import CornerLeftUp from 'lucide-react-native/icons/corner-left-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailRow } from '../../../components/DetailRow';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { PositionCard } from '../../../components/map/PositionCard';
import type { Location } from '../../../domain/assets/types';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormatter } from '../../../hooks/useFormatter';
import { useHasGrant } from '../../../hooks/useProfile';
import { useHasChildren } from '../list/useHasChildren';
import { useSavePosition } from '../useSavePosition';
import { HistoryCard } from './HistoryCard';
import { SublocationsCard } from './SublocationsCard';

export function LocationOverview({ location }: { location: Location }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDay } = useFormatter();
  const canUpdate = useHasGrant('assets.update');
  const hasChildren = useHasChildren(location);
  const savePosition = useSavePosition();
  const { parentLocation, parentDescription, barcode, lastAuditedAt } = location;

  return (
    <>
      <ListCard>
        {parentLocation && (
          <ListRow
            icon={CornerLeftUp}
            title={t('assets.detail.inside', { name: parentDescription ?? parentLocation })}
            subtitle={parentLocation}
            onPress={() => navigation.push('LocationDetail', { location: parentLocation })}
          />
        )}
        <DetailRow label={t('assets.fields.barcode')} value={barcode ?? t('assets.notSet')} />
        <DetailRow
          label={t('assets.detail.lastAudit')}
          value={lastAuditedAt ? formatDay(lastAuditedAt) : t('assets.detail.never')}
        />
      </ListCard>
      {hasChildren && <SublocationsCard location={location} />}
      <PositionCard
        label={location.description}
        position={location}
        tone="success"
        onSetPosition={canUpdate ? (coordinates) => savePosition(location, coordinates) : undefined}
      />
      <HistoryCard history={location.history} />
    </>
  );
}
