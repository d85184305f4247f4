import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Row } from '../../../components/layout/Flex';
import { NotSyncedBadge } from '../../../components/NotSyncedBadge';
import { describePriority } from '../../../components/workOrders/describePriority';
import { DueText } from '../../../components/workOrders/DueText';
import { StatusBadge } from '../../../components/workOrders/StatusBadge';
import type { WorkOrderProps } from './types';

const AVERAGE_TITLE_CHARACTER_WIDTH = 14;

export function WorkOrderHeading({ workOrder }: WorkOrderProps): ReactElement {
  const { t } = useTranslation();
  const { id, description, status, priority } = workOrder;
  // A longer description is set smaller, so that the header leaves room for the content.
  const isOneLine =
    description.length * AVERAGE_TITLE_CHARACTER_WIDTH <= useWindowDimensions().width;
  return (
    <>
      <AppText
        role="heading"
        variant={isOneLine ? 'title' : 'heading'}
        color="onHeader"
        numberOfLines={3}
        maxFontSizeMultiplier={1.3}
      >
        {description}
      </AppText>
      <Row canWrap>
        <StatusBadge status={status} />
        <Badge {...describePriority(priority, t)} />
        <NotSyncedBadge type="workOrder" id={id} />
        <DueText workOrder={workOrder} isOnHeader />
      </Row>
    </>
  );
}
