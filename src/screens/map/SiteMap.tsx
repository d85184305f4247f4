import type { TFunction } from 'i18next';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Maximize from 'lucide-react-native/icons/maximize';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/layout/Flex';
import { NoticeCard } from '../../components/NoticeCard';
import { radius, sizes, spacing } from '../../constants/theme';
import { clusterCells, isZoomable, type Cluster } from '../../domain/map/clusterCells';
import type { MapLayer } from '../../domain/map/mapRecords';
import { fitRegion, getBounds } from '../../domain/map/viewport';
import { useAdapters } from '../../hooks/useAdapters';
import { useLocateDevice } from '../../hooks/useLocateDevice';
import { useOwnPosition } from '../../hooks/usePosition';
import { createStyles } from '../../hooks/useTheme';
import type { MapHandle, MapPin, MapRegion } from '../../platform/platformAdapters';
import { readMapCells } from '../../services/map/mapReads';
import { ClusterSheet } from './ClusterSheet';
import { LAYERS } from './layers';
import { LocationPermissionNotice } from './LocationPermissionNotice';
import { MapRecordCard } from './MapRecordCard';
import { useMapRead } from './useMapRead';

const OWN_POSITION_SPAN = { latDelta: 0.0015, lonDelta: 0.0015 };

function createPin({ id, lat, lon, layer, count, record }: Cluster, t: TFunction): MapPin {
  const pin = { id, lat, lon, tone: layer ? LAYERS[layer].tone : 'neutral' } as const;
  return record
    ? { ...pin, accessibilityLabel: `${record.code} ${record.description}` }
    : { ...pin, accessibilityLabel: t('map.cluster', { count }), clusterCount: count };
}

export function SiteMap({
  layers,
  siteRegion,
}: {
  layers: MapLayer[];
  siteRegion: MapRegion;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const { MapView } = useAdapters();
  const ownPosition = useOwnPosition({ shouldPrompt: true });
  const locateDevice = useLocateDevice();
  const mapRef = useRef<MapHandle>(null);
  const [region, setRegion] = useState(siteRegion);
  const [selection, setSelection] = useState<Cluster | null>(null);
  const cells = useMapRead(readMapCells, { layers, bounds: getBounds(region) });
  const clusters = useMemo(
    () => clusterCells(cells.data ?? [], region.lonDelta / width),
    [cells.data, region.lonDelta, width],
  );
  const selectedRecord = selection?.record;

  function selectPin(pinId: string): void {
    const cluster = clusters.find(({ id }) => id === pinId);
    if (cluster && isZoomable(cluster)) mapRef.current?.animateToRegion(fitRegion(cluster.bounds));
    else setSelection(cluster ?? null);
  }

  async function showOwnPosition(): Promise<void> {
    const position = ownPosition.position ?? (await locateDevice());
    if (position) mapRef.current?.animateToRegion({ ...position, ...OWN_POSITION_SPAN });
  }

  return (
    <View style={styles.container}>
      <MapView
        ref={mapRef}
        initialRegion={siteRegion}
        pins={clusters.map((cluster) => createPin(cluster, t))}
        selectedPinId={selection?.id}
        ownPosition={ownPosition.position}
        onRegionChange={setRegion}
        onPinPress={selectPin}
        onBackgroundPress={() => setSelection(null)}
      />
      <View style={styles.controls}>
        <IconButton
          icon={Maximize}
          label={t('map.showAll')}
          onPress={() => mapRef.current?.animateToRegion(siteRegion)}
        />
        <IconButton
          icon={LocateFixed}
          label={t('map.myPosition')}
          onPress={() => void showOwnPosition()}
        />
      </View>
      <Column gap="sm" style={[styles.overlay, { bottom: insets.bottom }]}>
        {cells.error && (
          <NoticeCard
            tone="danger"
            icon={TriangleAlert}
            title={t('map.loadFailed.title')}
            message={t('map.loadFailed.message')}
            onPress={() => void cells.refresh()}
          />
        )}
        {selectedRecord && layers.includes(selectedRecord.layer) ? (
          <MapRecordCard
            record={selectedRecord}
            distance={ownPosition.describeDistance(selectedRecord)}
          />
        ) : (
          <LocationPermissionNotice {...ownPosition} />
        )}
      </Column>
      {selection && !selectedRecord && (
        <ClusterSheet
          cluster={selection}
          layers={layers}
          describeDistance={ownPosition.describeDistance}
          onClose={() => setSelection(null)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, marginTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.border },
  overlay: {
    position: 'absolute',
    right: 0,
    width: '100%',
    maxWidth: sizes.dialogMaxWidth,
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
  controls: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
