import { FlashList } from '@shopify/flash-list';
import { without } from 'es-toolkit/array/without';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/layout/Flex';
import { ListCell } from '../../../components/lists/ListCell';
import { NoticeCard } from '../../../components/NoticeCard';
import { SectionLabel } from '../../../components/SectionLabel';
import { spacing } from '../../../constants/theme';
import type { PendingTransaction } from '../../../domain/transactions/types';
import { useConnectionStatus } from '../../../hooks/useConnectionStatus';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { useSyncAction } from '../../../hooks/useSyncAction';
import { listStyles } from '../listStyles';
import { ChangeCard } from './ChangeCard';
import { getChangeState, type ChangeSheetName } from './changeState';
import { LockedNotice } from './LockedNotice';
import { RejectedCard } from './RejectedCard';

/** What would follow more rows than this moves to the top: the rejected change, the Sync button. */
const MAX_PRECEDING_ROW_COUNT = 3;

interface ChangeListProps {
  transactions: PendingTransaction[];
  onOpenSheet: (name: ChangeSheetName, localId: string) => void;
}

export function ChangeList({ transactions, onOpenSheet }: ChangeListProps): ReactElement {
  const { t } = useTranslation();
  const { sendingCount, isQueueNearLimit } = useConnectionStatus();
  const syncQueue = useSyncAction();
  const rejectedIndex = transactions.findIndex(({ state }) => state === 'rejected');
  const maxPrecedingRowCount = useIsShortWindow() ? 0 : MAX_PRECEDING_ROW_COUNT;
  const pinnedItem = rejectedIndex > maxPrecedingRowCount ? transactions[rejectedIndex] : undefined;
  const rows = useMemo(
    () => (pinnedItem ? [pinnedItem, ...without(transactions, pinnedItem)] : transactions),
    [transactions, pinnedItem],
  );
  const sentItem = transactions.find(({ state }) => state !== 'queued');
  const idleState = sentItem ? getChangeState(sentItem, 0) : 'queued';
  const batchState = sendingCount > 0 ? 'sending' : idleState;
  const count = sendingCount || transactions.length;
  const isButtonAtTop =
    transactions.length >
    (batchState === 'rejected' ? MAX_PRECEDING_ROW_COUNT : maxPrecedingRowCount);

  const syncButton = (
    <Button
      variant={batchState === 'rejected' ? 'outline' : 'primary'}
      icon={RefreshCw}
      label={t('sync.syncChanges', { count })}
      isLoading={sendingCount > 0}
      onPress={syncQueue}
    />
  );
  const header = (
    <Column style={styles.header}>
      <View>
        <AppText role="heading" variant="heading">
          {t(`sync.summary.${batchState}.title`, { count })}
        </AppText>
        <AppText variant="caption" color="muted">
          {t(`sync.summary.${batchState}.detail`, {
            count,
            context: count === 2 ? 'pair' : undefined,
          })}
        </AppText>
      </View>
      {batchState === 'unconfirmed' && <LockedNotice />}
      {isQueueNearLimit && (
        <NoticeCard
          tone="warning"
          icon={TriangleAlert}
          title={t('sync.nearLimit.title')}
          message={t('sync.nearLimit.message')}
        />
      )}
      {isButtonAtTop && syncButton}
    </Column>
  );

  function renderRow({ item }: { item: PendingTransaction }): ReactElement {
    return (
      <Column gap="sm" style={styles.row}>
        {item === pinnedItem && (
          <SectionLabel
            title={t('sync.position', { position: rejectedIndex + 1, total: rows.length })}
          />
        )}
        {item.state === 'rejected' ? (
          <RejectedCard
            transaction={item}
            onOpenSheet={(name) => onOpenSheet(name, item.localId)}
          />
        ) : (
          <ChangeCard
            transaction={item}
            state={getChangeState(item, sendingCount)}
            onPress={() => onOpenSheet('actions', item.localId)}
          />
        )}
      </Column>
    );
  }

  return (
    <View style={listStyles.column}>
      <FlashList
        // A new rejection returns the list to its top.
        key={rejectedIndex}
        role="list"
        aria-label={t('connection.waitingChanges')}
        data={rows}
        keyExtractor={({ localId }) => localId}
        CellRendererComponent={ListCell}
        getItemType={({ state }) => (state === 'rejected' ? 'rejected' : 'waiting')}
        renderItem={renderRow}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        ListFooterComponent={isButtonAtTop ? null : syncButton}
        contentContainerStyle={listStyles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.lg, paddingBottom: spacing.md },
  row: { paddingBottom: spacing.md },
});
