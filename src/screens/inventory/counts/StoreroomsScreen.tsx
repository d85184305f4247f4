import Flag from 'lucide-react-native/icons/flag';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { Column } from '../../../components/layout/Flex';
import { ListDetailLayout, type ListSelection } from '../../../components/layout/ListDetailLayout';
import { Screen } from '../../../components/layout/Screen';
import { ListToolbar } from '../../../components/lists/ListToolbar';
import { PagedList } from '../../../components/lists/PagedList';
import { NoticeCard } from '../../../components/NoticeCard';
import { RecordCard } from '../../../components/RecordCard';
import { SectionLabel } from '../../../components/SectionLabel';
import type { Storeroom } from '../../../domain/inventory/types';
import { OPEN_COUNT_STATUSES } from '../../../domain/inventory/variance';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useBalanceList } from '../../../hooks/useInventoryLists';
import { usePagedList } from '../../../hooks/usePagedList';
import { STOREROOM_SOURCE } from '../../../services/inventory/sources';
import { PhysicalCount } from './PhysicalCountScreen';
import { useCountSession } from './useCountSession';

const OPEN_COUNTS = { countStatus: OPEN_COUNT_STATUSES };

function StoreroomCard({
  storeroom: { id, description },
  selectedId,
  onOpen,
}: ListSelection & { storeroom: Storeroom }): ReactElement {
  const { t } = useTranslation();
  const isInProgress = useCountSession(id).shelfKey !== undefined;
  return (
    <RecordCard
      icon={Warehouse}
      tone={isInProgress ? 'info' : 'neutral'}
      title={description}
      subtitle={t(isInProgress ? 'counts.storerooms.resume' : 'counts.storerooms.start')}
      isSelected={id === selectedId}
      onPress={() => onOpen(id)}
    >
      {isInProgress && <Badge tone="info" label={t('counts.storerooms.inProgress')} />}
    </RecordCard>
  );
}

/** Chooses the storeroom to count. */
export function StoreroomsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const list = usePagedList(STOREROOM_SOURCE);
  const openCount = useBalanceList(OPEN_COUNTS).totalCount ?? 0;

  function renderList(selection: ListSelection): ReactElement {
    return (
      <Screen title={t('counts.title')} layout="fill">
        <ListToolbar>
          <Column gap="lg">
            {openCount > 0 && (
              <NoticeCard
                tone="warning"
                icon={Flag}
                title={t('counts.review.openCount', { count: openCount })}
                message={t('counts.review.openAdvice')}
                onPress={() =>
                  navigation.navigate('CountReview', {
                    title: t('counts.review.differences'),
                    filter: OPEN_COUNTS,
                  })
                }
              />
            )}
            <SectionLabel title={t('counts.storerooms.title')} />
          </Column>
        </ListToolbar>
        <PagedList
          accessibilityLabel={t('counts.storerooms.title')}
          list={list}
          renderRow={(storeroom) => <StoreroomCard storeroom={storeroom} {...selection} />}
          emptyState={{
            icon: Warehouse,
            title: t('counts.storerooms.emptyTitle'),
            advice: t('counts.storerooms.emptyAdvice'),
          }}
        />
      </Screen>
    );
  }

  return (
    <ListDetailLayout
      renderList={renderList}
      renderDetail={(storeroom) => <PhysicalCount storeroom={storeroom} />}
      onNavigate={(storeroom) => navigation.navigate('PhysicalCount', { storeroom })}
      emptyDetail={{
        icon: Warehouse,
        title: t('counts.storerooms.selectTitle'),
        advice: t('counts.storerooms.selectAdvice'),
      }}
    />
  );
}
