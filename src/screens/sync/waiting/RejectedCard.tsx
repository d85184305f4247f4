import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/layout/Flex';
import { getReferenceKey } from '../../../domain/records/recordKeys';
import { getLocalIds } from '../../../domain/transactions/localIds';
import { getSubjectReference } from '../../../domain/transactions/reducers';
import type { PendingTransaction } from '../../../domain/transactions/types';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDeviceAction } from '../../../hooks/useDeviceAction';
import { useUserServices } from '../../../hooks/useServices';
import { getPresentation, hasEditor } from '../changePresentations';
import { ChangeRow } from './ChangeRow';
import { isMovable, type ChangeSheetName } from './changeState';
import { ConflictTable } from './ConflictTable';

interface RejectedCardProps {
  transaction: PendingTransaction;
  onOpenSheet: (name: ChangeSheetName) => void;
}

/** The change that blocks the batch, with the server's reason and the ways to clear it. */
export function RejectedCard({ transaction, onOpenSheet }: RejectedCardProps): ReactElement {
  const { t } = useTranslation();
  const { queue, queueStore } = useUserServices();
  const navigation = useAppNavigation();
  const runAction = useDeviceAction();
  const { kind, payload, localId, error } = transaction;
  const presentation = getPresentation(kind);
  const currentRecord = useStore(queueStore, ({ serverCopies }) =>
    serverCopies.get(getReferenceKey(getSubjectReference(transaction))),
  );
  const isConflict = error?.code === 'conflict' && currentRecord !== undefined;
  const canReapply = isConflict && (presentation.canReapply?.(currentRecord.data) ?? true);
  const canEdit = !isConflict && hasEditor(transaction);
  useAnnouncement(error?.message);

  async function reapplyChange(): Promise<string> {
    await queue.reapplyChange(localId);
    const isQueued = getLocalIds(queueStore.getState().transactions).includes(localId);
    return t(isQueued ? 'sync.conflict.reapplied' : 'sync.conflict.alreadyHolds');
  }

  return (
    <Card tone="danger" gap="md" style={styles.card}>
      <View>
        <ChangeRow
          transaction={transaction}
          icon={TriangleAlert}
          tone="danger"
          onPress={() => onOpenSheet('actions')}
        />
        <AppText role="alert" variant="label" color="danger">
          {error?.message}
        </AppText>
      </View>
      {isConflict && <ConflictTable currentRecord={currentRecord} />}
      <Row>
        <Button
          variant="outline"
          isFlexible={!canReapply && !canEdit}
          label={t('sync.discard.action')}
          onPress={() => onOpenSheet('discard')}
        />
        {canReapply && (
          <Button isFlexible label={t('saving.reapply')} onPress={() => runAction(reapplyChange)} />
        )}
        {canEdit && (
          <Button
            isFlexible
            label={t('sync.edit')}
            onPress={() => presentation.openEditor?.(navigation, payload, localId)}
          />
        )}
      </Row>
      {isMovable(transaction) && (
        <Button variant="text" label={t('sync.move')} onPress={() => onOpenSheet('move')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0 },
});
