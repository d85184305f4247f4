import type { ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/layout/Flex';
import { SectionLabel } from '../../../components/SectionLabel';
import { useRecord } from '../../../hooks/useRecord';

/** Names the work order that a form reports on. */
export function FormHeading({ woId }: { woId: string }): ReactElement | null {
  const workOrder = useRecord('workOrder', woId).data;
  if (!workOrder) return null;
  return (
    <Column gap="xs">
      <SectionLabel title={workOrder.wonum} />
      <AppText variant="heading" numberOfLines={2}>
        {workOrder.description}
      </AppText>
    </Column>
  );
}
