import Pause from 'lucide-react-native/icons/pause';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';

import type { LaborTimer } from '../../domain/workOrders/laborTimers';
import { useElapsedTime } from '../../hooks/useLaborTimer';
import { Badge } from '../Badge';

export function TimerBadge({ timer }: { timer: LaborTimer }): ReactElement {
  const label = useElapsedTime(timer);
  return timer.resumedAt ? (
    <Badge tone="info" icon={Timer} label={label} />
  ) : (
    <Badge tone="warning" icon={Pause} label={label} />
  );
}
