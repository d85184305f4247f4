import type { MapRecord } from '../../domain/map/mapRecords';
import { useAppNavigation } from '../../hooks/useAppNavigation';

/** Returns a function that opens the detail screen of a record. */
export function useOpenMapRecord(): (record: MapRecord) => void {
  const navigation = useAppNavigation();
  return ({ layer, id, code }) => {
    switch (layer) {
      case 'workOrder':
        return navigation.push('WorkOrderDetail', { woId: id, wonum: code });
      case 'asset':
        return navigation.push('AssetDetail', { assetnum: id });
      case 'location':
        return navigation.push('LocationDetail', { location: id });
    }
  };
}
