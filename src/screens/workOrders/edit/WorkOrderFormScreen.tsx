import CornerLeftUp from 'lucide-react-native/icons/corner-left-up';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '../../../components/forms/FormScreen';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { ListCard } from '../../../components/ListCard';
import { NoticeCard } from '../../../components/NoticeCard';
import { MAX_DESCRIPTION_LENGTH } from '../../../domain/workOrders/fieldValues';
import { getNextTemporaryWonum } from '../../../domain/workOrders/temporaryWonum';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useHasGrant } from '../../../hooks/useProfile';
import { useQueuedTransaction } from '../../../hooks/useQueuedTransaction';
import { useRecord } from '../../../hooks/useRecord';
import { useSaveChanges } from '../../../hooks/useSaveChanges';
import { useUserServices } from '../../../hooks/useServices';
import { joinDetails } from '../../../i18n/createFormatter';
import type { ScreenProps } from '../../../navigation/types';
import { AssetFields } from './AssetFields';
import { OptionalFields } from './OptionalFields';
import { RequiredFields } from './RequiredFields';
import { useWorkOrderForm, type EditableFields } from './useWorkOrderForm';

function ParentNotice({ parentWoId }: { parentWoId: string }): ReactElement | null {
  const { t } = useTranslation();
  const parent = useRecord('workOrder', parentWoId).data;
  if (!parent) return null;
  return (
    <NoticeCard
      tone="info"
      icon={CornerLeftUp}
      title={t('workOrders.main.followUpOf', { wonum: parent.wonum })}
      message={joinDetails(parent.assetDescription, parent.locationDescription)}
    />
  );
}

/** Creates a work order or a follow-up, and opens it. */
export function WorkOrderFormScreen({ route }: ScreenProps<'WorkOrderForm'>): ReactElement {
  const { localId, assetnum, location } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { adapters, queueStore } = useUserServices();
  const { saveChanges, errorMessage } = useSaveChanges();
  const canSelfApprove = useHasGrant('workorders.selfApprove');
  const editedPayload = useQueuedTransaction('workOrder.create', localId)?.payload;
  const { parentWoId } = editedPayload ?? route.params;
  const [woId] = useState(() => editedPayload?.woId ?? adapters.createUuid());
  const [isSelfApproved, setIsSelfApproved] = useState(editedPayload?.isSelfApproved ?? false);
  const description = route.params.description?.slice(0, MAX_DESCRIPTION_LENGTH);
  const form = useWorkOrderForm(editedPayload ?? { assetnum, location, description });

  function saveWorkOrder(fields: EditableFields): Promise<boolean> {
    const temporaryWonum =
      editedPayload?.temporaryWonum ?? getNextTemporaryWonum(queueStore.getState().transactions);
    const payload = { ...fields, woId, parentWoId, isSelfApproved, temporaryWonum };
    return saveChanges([{ kind: 'workOrder.create', payload }], {
      successMessage: t('workOrders.form.saved'),
      editedLocalId: localId,
    });
  }

  return (
    <FormScreen
      title={t(parentWoId ? 'workOrders.form.followUpTitle' : 'workOrders.form.newTitle')}
      form={form}
      submitLabel={t('workOrders.form.save')}
      onSubmit={saveWorkOrder}
      onSaved={localId ? undefined : () => navigation.replace('WorkOrderDetail', { woId })}
      errorMessage={errorMessage}
    >
      {parentWoId && <ParentNotice parentWoId={parentWoId} />}
      {/* With the asset fields, a focused description would receive a hardware scan. */}
      <RequiredFields form={form} autoFocus={Boolean(parentWoId)} />
      {!parentWoId && <AssetFields form={form} isNew />}
      {(canSelfApprove || editedPayload?.isSelfApproved) && (
        <ListCard>
          <SwitchRow
            icon={Wrench}
            title={t('workOrders.form.fixNow')}
            subtitle={t('workOrders.form.fixNowHint')}
            value={isSelfApproved}
            onChange={setIsSelfApproved}
          />
        </ListCard>
      )}
      <OptionalFields form={form} />
    </FormScreen>
  );
}
