import type { ReactElement } from 'react';

import type { ScreenProps } from '../../../navigation/types';
import { WorkOrderBrowser } from './WorkOrderBrowser';

export function FilteredWorkOrdersScreen({
  route,
}: ScreenProps<'FilteredWorkOrders'>): ReactElement {
  return <WorkOrderBrowser {...route.params} />;
}
