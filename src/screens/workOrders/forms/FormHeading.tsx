import type { ReactElement } from 'react';

import { RecordTitle } from '../../../components/RecordTitle';
import { useRecord } from '../../../hooks/useRecord';

/** Names the work order that a form reports on. */
export function FormHeading({ woId }: { woId: string }): ReactElement | null {
  const workOrder = useRecord('workOrder', woId).data;
  if (!workOrder) return null;
  return <RecordTitle code={workOrder.wonum} description={workOrder.description} />;
}
