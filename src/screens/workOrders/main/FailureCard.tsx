import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { DetailRow } from '../../../components/DetailRow';
import { ListCard } from '../../../components/ListCard';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { FAILURE_CODE_TYPES, useFailureCodes } from '../complete/useFailureCodes';
import type { WorkOrderProps } from '../detail/types';
import { useWorkOrderPermissions } from '../detail/useWorkOrderPermissions';

export function FailureCard({ workOrder }: WorkOrderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { describeCode } = useFailureCodes();
  const { canEdit } = useWorkOrderPermissions(workOrder);
  return (
    <ListCard title={t('workOrders.failure.title')}>
      {FAILURE_CODE_TYPES.map((type) => {
        const code = workOrder.failureReport[`${type}Code`];
        return (
          <DetailRow
            key={type}
            label={t(`workOrders.failure.${type}`)}
            value={code ? describeCode(type, code) : t('workOrders.failure.none')}
          />
        );
      })}
      {canEdit && (
        <Button
          variant="text"
          icon={Pencil}
          label={t('workOrders.failure.edit')}
          onPress={() => navigation.navigate('FailureForm', { woId: workOrder.id })}
        />
      )}
    </ListCard>
  );
}
