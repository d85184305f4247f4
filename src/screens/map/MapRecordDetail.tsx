import type { ReactElement } from 'react';

import type { MapRecord } from '../../domain/map/mapRecords';
import { useFirstValue } from '../../hooks/useRetainedValue';
import { AssetDetail } from '../assets/detail/AssetDetailScreen';
import { LocationDetail } from '../assets/detail/LocationDetailScreen';
import { WorkOrderDetail } from '../workOrders/detail/WorkOrderDetailScreen';

/** A detail pane. It stays open when `listedRecord` leaves the list. */
export function MapRecordDetail({
  listedRecord,
}: {
  listedRecord?: MapRecord;
}): ReactElement | null {
  const record = useFirstValue(listedRecord);
  if (!record) return null;
  switch (record.layer) {
    case 'workOrder':
      return <WorkOrderDetail woId={record.id} wonum={record.code} />;
    case 'asset':
      return <AssetDetail assetnum={record.id} />;
    case 'location':
      return <LocationDetail location={record.id} />;
  }
}
