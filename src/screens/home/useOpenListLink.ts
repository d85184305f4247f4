import type { Schemas } from '../../api/types';
import { parseWorkOrderFilter } from '../../domain/workOrders/listQuery';
import { useAppNavigation } from '../../hooks/useAppNavigation';

/** Returns a function that opens exactly the records that a portlet's figure stands for. */
export function useOpenListLink(): (link: Schemas['ListLink'], title: string) => void {
  const navigation = useAppNavigation();
  return ({ list, filter }, title) => {
    const openers: Record<typeof list, () => void> = {
      workorders: () =>
        navigation.navigate('FilteredWorkOrders', { title, filter: parseWorkOrderFilter(filter) }),
    };
    openers[list]();
  };
}
