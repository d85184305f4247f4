import History from 'lucide-react-native/icons/history';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Screen } from '../../../components/layout/Screen';
import { ListToolbar } from '../../../components/lists/ListToolbar';
import { PagedList } from '../../../components/lists/PagedList';
import { RecordTitle } from '../../../components/RecordTitle';
import type { Movement } from '../../../domain/inventory/types';
import { useConnection } from '../../../hooks/useConnectionStatus';
import { useMovementList } from '../../../hooks/useInventoryLists';
import { useRecord } from '../../../hooks/useRecord';
import type { ScreenProps } from '../../../navigation/types';
import { MovementRow } from './MovementRow';

export function ItemMovementsScreen({
  route,
  navigation,
}: ScreenProps<'ItemMovements'>): ReactElement {
  const { itemnum, returnable } = route.params;
  const { t } = useTranslation();
  const item = useRecord('item', itemnum).data;
  const list = useMovementList({ itemnum, returnable });
  const isOffline = useConnection().mode === 'offline';
  const title = t(returnable ? 'inventory.movements.returnTitle' : 'inventory.movements.title');

  function openReturnForm({ localId: issueLocalId, woId, storeroom, bin }: Movement): void {
    if (!woId) return;
    navigation.replace('ReturnForm', {
      issueLocalId,
      itemnum,
      woId,
      toStoreroom: storeroom,
      toBin: bin,
    });
  }

  return (
    <Screen title={title} layout="fill">
      <ListToolbar>
        {item && <RecordTitle code={itemnum} description={item.description} />}
        {returnable && Boolean(list.data?.length) && (
          <AppText color="muted">{t('inventory.movements.returnAdvice')}</AppText>
        )}
        {isOffline && (
          <AppText variant="caption" color="muted">
            {t('inventory.movements.offlineNote')}
          </AppText>
        )}
      </ListToolbar>
      <PagedList
        accessibilityLabel={title}
        list={list}
        renderRow={(movement) => (
          <Card
            onPress={returnable ? () => openReturnForm(movement) : undefined}
            style={styles.card}
          >
            <MovementRow movement={movement} />
          </Card>
        )}
        emptyState={{
          icon: returnable ? Undo2 : History,
          title: t(`inventory.movements.${returnable ? 'noReturnsTitle' : 'emptyTitle'}`),
          advice: t(`inventory.movements.${returnable ? 'noReturnsAdvice' : 'emptyAdvice'}`),
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', paddingVertical: 0 },
});
