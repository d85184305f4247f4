import { sortBy } from 'es-toolkit/array/sortBy';
import { round } from 'es-toolkit/math/round';
import Layers from 'lucide-react-native/icons/layers';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/ListCard';
import { createCompleteList } from '../../components/lists/createCompleteList';
import { PagedList } from '../../components/lists/PagedList';
import { NoticeCard } from '../../components/NoticeCard';
import type { Point } from '../../domain/map/coordinates';
import { getMapRecordKey, type MapLayer } from '../../domain/map/mapRecords';
import { WORLD_BOUNDS } from '../../domain/map/viewport';
import { calculateDistanceMeters } from '../../domain/position/distance';
import { useOwnPosition } from '../../hooks/usePosition';
import { readNearestRecords } from '../../services/map/mapReads';
import { LocationPermissionNotice } from './LocationPermissionNotice';
import { MapRecordRow } from './MapRecordRow';
import { useMapRead } from './useMapRead';

/** About 11 m, so that GPS noise does not reload the list. */
const QUERY_DECIMAL_COUNT = 4;

/** Replaces the map in a build without a map key. Without a fix, it sorts from `siteCenter`. */
export function NearestList({
  layers,
  siteCenter,
}: {
  layers: MapLayer[];
  siteCenter: Point;
}): ReactElement {
  const { t } = useTranslation();
  const ownPosition = useOwnPosition({ shouldPrompt: true });
  const origin = ownPosition.position ?? siteCenter;
  const point = {
    lat: round(origin.lat, QUERY_DECIMAL_COUNT),
    lon: round(origin.lon, QUERY_DECIMAL_COUNT),
  };
  const { data, error, refresh } = useMapRead(readNearestRecords, {
    layers,
    bounds: WORLD_BOUNDS,
    point,
  });
  const rows = sortBy(data ?? [], [(record) => calculateDistanceMeters(origin, record)]).map(
    (record) => ({
      id: getMapRecordKey(record),
      record,
    }),
  );

  return (
    <PagedList
      accessibilityLabel={t('map.title')}
      list={{ ...createCompleteList(rows, refresh), data: data && rows, error }}
      header={
        <>
          <NoticeCard
            tone="info"
            icon={MapIcon}
            title={t('map.noKey.title')}
            message={t('map.noKey.message')}
          />
          <LocationPermissionNotice {...ownPosition} />
        </>
      }
      renderRow={({ record }) => (
        <ListCard>
          <MapRecordRow record={record} distance={ownPosition.describeDistance(record)} />
        </ListCard>
      )}
      emptyState={{
        icon: Layers,
        title: t('map.noLayers.title'),
        advice: t('map.noLayers.advice'),
      }}
    />
  );
}
