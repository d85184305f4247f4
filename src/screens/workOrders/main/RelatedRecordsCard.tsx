import Cog from 'lucide-react-native/icons/cog';
import CornerLeftUp from 'lucide-react-native/icons/corner-left-up';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/layout/Flex';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { spacing } from '../../../constants/theme';
import { hasCoordinates } from '../../../domain/position/distance';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDirections } from '../../../hooks/useDirections';
import { useOwnPosition } from '../../../hooks/usePosition';
import { useHasGrant } from '../../../hooks/useProfile';
import { joinDetails } from '../../../i18n/createFormatter';
import type { WorkOrderProps } from '../detail/types';
import { useLastRepairText } from './useLastRepairText';

function AssetRow({ workOrder, assetnum }: WorkOrderProps & { assetnum: string }): ReactElement {
  const navigation = useAppNavigation();
  const canOpen = useHasGrant('assets.read');
  const lastRepairText = useLastRepairText(assetnum);
  return (
    <ListRow
      icon={Cog}
      title={workOrder.assetDescription ?? assetnum}
      subtitle={joinDetails(assetnum, lastRepairText)}
      onPress={canOpen ? () => navigation.push('AssetDetail', { assetnum }) : undefined}
    />
  );
}

function LocationRow({ workOrder, location }: WorkOrderProps & { location: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canOpen = useHasGrant('assets.read');
  const { describeDistance } = useOwnPosition();
  const openDirections = useDirections();
  const title = workOrder.locationDescription ?? location;
  const rowProps = {
    icon: MapPin,
    title,
    subtitle: joinDetails(location, describeDistance(workOrder)),
    onPress: canOpen ? () => navigation.push('LocationDetail', { location }) : undefined,
  };
  if (!hasCoordinates(workOrder)) return <ListRow {...rowProps} />;

  return (
    <Row gap="none" style={styles.rowWithButton}>
      <Column isFlexible>
        <ListRow {...rowProps} trailing={false} />
      </Column>
      <IconButton
        icon={Navigation}
        color="accent"
        label={t('map.directionsTo', { label: title })}
        onPress={() => openDirections(workOrder, title)}
      />
    </Row>
  );
}

/** The asset, the location and the parent work order. */
export function RelatedRecordsCard({ workOrder }: WorkOrderProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { assetnum, location, parentWoId, parentWonum } = workOrder;
  if (!assetnum && !location && !parentWoId) return null;

  return (
    <ListCard>
      {assetnum && <AssetRow workOrder={workOrder} assetnum={assetnum} />}
      {location && <LocationRow workOrder={workOrder} location={location} />}
      {parentWoId && parentWonum && (
        <ListRow
          icon={CornerLeftUp}
          title={t('workOrders.main.followUpOf', { wonum: parentWonum })}
          onPress={() =>
            navigation.push('WorkOrderDetail', { woId: parentWoId, wonum: parentWonum })
          }
        />
      )}
    </ListCard>
  );
}

// Aligns the button's icon with the chevrons of the other rows.
const styles = StyleSheet.create({ rowWithButton: { marginRight: -spacing.md } });
