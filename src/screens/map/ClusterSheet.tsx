import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlays/Sheet';
import { ReadFallback } from '../../components/ReadFallback';
import type { Cluster } from '../../domain/map/clusterCells';
import { getMapRecordKey, type MapLayer, type MapRecord } from '../../domain/map/mapRecords';
import { readNearestRecords } from '../../services/map/mapReads';
import { MapRecordRow } from './MapRecordRow';
import { useMapRead } from './useMapRead';
import { useOpenMapRecord } from './useOpenMapRecord';

interface ClusterSheetProps {
  cluster: Cluster;
  layers: MapLayer[];
  describeDistance: (record: MapRecord) => string | null;
  onClose: () => void;
}

/** The records behind one pin. */
export function ClusterSheet({
  cluster,
  layers,
  describeDistance,
  onClose,
}: ClusterSheetProps): ReactElement {
  const { t } = useTranslation();
  const openRecord = useOpenMapRecord();
  const { bounds, lat, lon, count } = cluster;
  const read = useMapRead(readNearestRecords, { layers, bounds, point: { lat, lon } });
  const records = read.data;
  return (
    <Sheet isOpen onClose={onClose} title={t('map.atThisSpot')}>
      {records ? (
        <ListCard>
          {records.map((record) => (
            <MapRecordRow
              key={getMapRecordKey(record)}
              record={record}
              distance={describeDistance(record)}
              onPress={() => {
                onClose();
                openRecord(record);
              }}
            />
          ))}
          {count > records.length && (
            <ListRow title={t('map.more', { count: count - records.length })} />
          )}
        </ListCard>
      ) : (
        <ReadFallback read={read} />
      )}
    </Sheet>
  );
}
