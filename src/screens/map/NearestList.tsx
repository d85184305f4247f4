import { sortBy } from 'es-toolkit/array/sortBy';
import { round } from 'es-toolkit/math/round';
import Layers from 'lucide-react-native/icons/layers';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { ListDetailLayout, type ListSelection } from '../../components/layout/ListDetailLayout';
import { Screen } from '../../components/layout/Screen';
import { createCompleteList } from '../../components/lists/createCompleteList';
import { PagedList } from '../../components/lists/PagedList';
import { NoticeCard } from '../../components/NoticeCard';
import { spacing } from '../../constants/theme';
import type { Point } from '../../domain/map/coordinates';
import { getMapRecordKey, type MapLayer, type MapRecord } from '../../domain/map/mapRecords';
import { WORLD_BOUNDS } from '../../domain/map/viewport';
import { calculateDistanceMeters } from '../../domain/position/distance';
import { useOwnPosition } from '../../hooks/usePosition';
import { readNearestRecords } from '../../services/map/mapReads';
import { LocationPermissionNotice } from './LocationPermissionNotice';
import { MapRecordDetail } from './MapRecordDetail';
import { MapRecordRow } from './MapRecordRow';
import { useMapRead } from './useMapRead';
import { useOpenMapRecord } from './useOpenMapRecord';

/** About 11 m, so that GPS noise does not reload the list. */
const QUERY_DECIMAL_COUNT = 4;

interface NearestListProps {
  layers: MapLayer[];
  siteCenter: Point;
  toolbar: ReactNode;
}

/** Replaces the map in a build without a map key. Without a fix, it sorts from `siteCenter`. */
export function NearestList({ layers, siteCenter, toolbar }: NearestListProps): ReactElement {
  const { t } = useTranslation();
  const openRecord = useOpenMapRecord();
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
  const findRecord = (key: string): MapRecord | undefined =>
    rows.find(({ id }) => id === key)?.record;

  function renderList({ selectedId, onOpen }: ListSelection): ReactElement {
    return (
      <Screen title={t('map.title')} layout="fill">
        {toolbar}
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
          renderRow={({ id, record }) => (
            <Card isSelected={id === selectedId} style={styles.card}>
              <MapRecordRow
                record={record}
                distance={ownPosition.describeDistance(record)}
                onPress={() => onOpen(id)}
              />
            </Card>
          )}
          emptyState={{
            icon: Layers,
            title: t('map.noLayers.title'),
            advice: t('map.noLayers.advice'),
          }}
        />
      </Screen>
    );
  }

  return (
    <ListDetailLayout
      renderList={renderList}
      renderDetail={(key) => <MapRecordDetail listedRecord={findRecord(key)} />}
      onNavigate={(key) => {
        const record = findRecord(key);
        if (record) openRecord(record);
      }}
      emptyDetail={{ icon: MapIcon, title: t('map.select.title'), advice: t('map.select.advice') }}
    />
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 0, paddingRight: spacing.xs } });
