import type { Schemas } from '../../api/types';
import { parseAssetFilter, parseLocationFilter } from '../../domain/assets/listQuery';
import { parseBalanceFilter } from '../../domain/inventory/listQueries';
import { parseDocumentFilter } from '../../domain/purchasing/listQuery';
import { parseWorkOrderFilter } from '../../domain/workOrders/listQuery';
import { useAppNavigation } from '../../hooks/useAppNavigation';

/** Returns a function that opens exactly the records that a portlet's figure stands for. */
export function useOpenListLink(): (link: Schemas['ListLink'], title: string) => void {
  const navigation = useAppNavigation();
  return ({ list, filter }, title) => {
    const openers: Record<typeof list, () => void> = {
      assets: () =>
        navigation.navigate('FilteredAssets', { title, filter: parseAssetFilter(filter) }),
      locations: () =>
        navigation.navigate('FilteredLocations', { title, filter: parseLocationFilter(filter) }),
      items: () => navigation.navigate('FilteredItems', filter),
      balances: () =>
        navigation.navigate('CountReview', { title, filter: parseBalanceFilter(filter) }),
      requisitions: () =>
        navigation.navigate('FilteredPurchasing', {
          type: 'requisition',
          initialFilter: parseDocumentFilter(filter),
        }),
      purchaseorders: () =>
        navigation.navigate('FilteredPurchasing', {
          type: 'purchaseOrder',
          initialFilter: parseDocumentFilter(filter),
        }),
      workorders: () =>
        navigation.navigate('FilteredWorkOrders', { title, filter: parseWorkOrderFilter(filter) }),
    };
    openers[list]();
  };
}
