import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { Schemas } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/layout/Flex';
import { ListRow } from '../../../components/ListRow';
import type { PendingTransaction } from '../../../domain/transactions/types';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormatter } from '../../../hooks/useFormatter';
import { useConfirm } from '../../../hooks/useOverlays';
import { useSaveChanges } from '../../../hooks/useSaveChanges';
import { useUserServices } from '../../../hooks/useServices';
import { joinDetails } from '../../../i18n/createFormatter';

interface LaborRowProps {
  woId: string;
  entry: Schemas['LaborEntry'];
  isEditable: boolean;
}

/** The last queued change that creates or corrects the entry. */
function useLastQueuedChange(laborLocalId: string): PendingTransaction | undefined {
  return useStore(useUserServices().queueStore, ({ transactions }) =>
    transactions.findLast(
      ({ localId, kind, payload }) =>
        (kind === 'labor.update' ? payload.laborLocalId : localId) === laborLocalId,
    ),
  );
}

export function LaborRow({ woId, entry, isEditable }: LaborRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { saveChanges } = useSaveChanges();
  const { formatDateTime, formatHours } = useFormatter();
  const queuedChange = useLastQueuedChange(entry.localId);
  const hours = formatHours(entry.hours);

  function openEditor(): void {
    if (queuedChange && queuedChange.state !== 'sending') {
      navigation.navigate('LaborForm', { woId, localId: queuedChange.localId });
    } else {
      navigation.navigate('LaborForm', { woId, correctedEntry: entry });
    }
  }

  async function deleteEntry(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('workOrders.labor.deleteTitle'),
      message: t('workOrders.labor.deleteMessage', { hours }),
      confirmLabel: t('workOrders.labor.deleteConfirm'),
      cancelLabel: t('common.notNow'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await saveChanges([{ kind: 'labor.delete', payload: { woId, laborLocalId: entry.localId } }], {
      successMessage: t('workOrders.labor.deleted'),
      isOneTapAction: true,
    });
  }

  return (
    <Row gap="xs">
      <Column isFlexible>
        <ListRow
          leading={<Avatar name={entry.laborName} />}
          title={entry.laborName}
          subtitle={joinDetails(
            formatDateTime(entry.startAt),
            queuedChange && t('common.notSynced'),
          )}
          trailing={
            <Row gap="md">
              <AppText variant="cardTitle">{hours}</AppText>
              {isEditable && <Icon icon={Pencil} color="accent" />}
            </Row>
          }
          onPress={isEditable ? openEditor : undefined}
        />
      </Column>
      {isEditable && (
        <IconButton
          icon={Trash2}
          color="muted"
          label={t('workOrders.labor.delete', { hours })}
          onPress={deleteEntry}
        />
      )}
    </Row>
  );
}
