import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import type { Movement } from '../../../domain/inventory/types';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { PagedListResult } from '../../../hooks/usePagedList';
import { getErrorCategory } from '../../../services/errors';
import { MovementRow } from './MovementRow';

const RECENT_MOVEMENT_COUNT = 5;

interface RecentMovementsProps {
  itemnum: string;
  list: PagedListResult<Movement>;
}

export function RecentMovements({ itemnum, list }: RecentMovementsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: movements, error, isLocal, totalCount = 0 } = list;
  const errorKey = error && (`common.readError.${getErrorCategory(error)}` as const);

  return (
    <ListCard title={t('inventory.movements.title')}>
      {!movements && (
        <ListRow
          icon={History}
          title={errorKey ? t(`${errorKey}.title`) : t('common.loading')}
          subtitle={errorKey && t(`${errorKey}.advice`)}
        />
      )}
      {movements?.length === 0 && (
        <ListRow
          icon={History}
          title={t('inventory.movements.emptyTitle')}
          subtitle={t(`inventory.movements.${isLocal ? 'offlineNote' : 'emptyAdvice'}`)}
        />
      )}
      {movements?.slice(0, RECENT_MOVEMENT_COUNT).map((movement) => (
        <MovementRow key={movement.id} movement={movement} />
      ))}
      {totalCount > RECENT_MOVEMENT_COUNT && (
        <Button
          variant="text"
          label={t('inventory.movements.seeAll', { count: totalCount })}
          onPress={() => navigation.navigate('ItemMovements', { itemnum })}
        />
      )}
    </ListCard>
  );
}
