import Cog from 'lucide-react-native/icons/cog';
import CornerLeftUp from 'lucide-react-native/icons/corner-left-up';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { ActivityCard } from './ActivityCard';
import { PlanningCard } from './PlanningCard';
import { SafetySummary } from './SafetySummary';
import type { WorkOrderTabProps } from './types';

/** The header may truncate a longer description, so the Details card repeats it. */
const MAX_HEADER_DESCRIPTION_LENGTH = 60;

export function MainTab({ workOrder, onSelectTab }: WorkOrderTabProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { description, longDescription, assetnum, location, parentWoId, parentWonum } = workOrder;
  const isDescriptionLong = description.length > MAX_HEADER_DESCRIPTION_LENGTH;

  return (
    <>
      <SafetySummary workOrder={workOrder} onPress={() => onSelectTab('safety')} />
      {Boolean(assetnum ?? location ?? parentWoId) && (
        <ListCard>
          {assetnum && (
            <ListRow
              icon={Cog}
              title={workOrder.assetDescription ?? assetnum}
              subtitle={assetnum}
            />
          )}
          {location && (
            <ListRow
              icon={MapPin}
              title={workOrder.locationDescription ?? location}
              subtitle={location}
            />
          )}
          {parentWoId && parentWonum && (
            <ListRow
              icon={CornerLeftUp}
              title={t('workOrders.main.followUpOf', { wonum: parentWonum })}
              onPress={() =>
                navigation.push('WorkOrderDetail', { woId: parentWoId, wonum: parentWonum })
              }
            />
          )}
        </ListCard>
      )}
      {(isDescriptionLong || Boolean(longDescription)) && (
        <Card title={t('workOrders.main.details')}>
          {isDescriptionLong && (
            <AppText variant="label" selectable>
              {description}
            </AppText>
          )}
          {longDescription ? <AppText selectable>{longDescription}</AppText> : null}
        </Card>
      )}
      <PlanningCard workOrder={workOrder} />
      <ActivityCard workOrder={workOrder} />
    </>
  );
}
