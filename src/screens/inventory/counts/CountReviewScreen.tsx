import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Tally5 from 'lucide-react-native/icons/tally-5';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Screen } from '../../../components/layout/Screen';
import { ListToolbar } from '../../../components/lists/ListToolbar';
import { PagedList } from '../../../components/lists/PagedList';
import { NoticeCard } from '../../../components/NoticeCard';
import type { BalanceFilter } from '../../../domain/inventory/listQueries';
import { hasOpenCount } from '../../../domain/inventory/variance';
import { useBalanceList } from '../../../hooks/useInventoryLists';
import { useHasGrant } from '../../../hooks/useProfile';
import type { ScreenProps } from '../../../navigation/types';
import { useCanSendAtOnce } from '../useCanSendAtOnce';
import { CountResultCard } from './CountResultCard';
import { useReconciliation } from './useReconciliation';

interface CountReviewProps {
  title: string;
  /** Must be memoized. */
  filter: BalanceFilter;
  headerContent?: ReactNode;
  tiles?: ReactNode;
  /** The screen's primary button. */
  action?: ReactNode;
}

/** The counted bins that match `filter`, with reconciliation for the users who may reconcile. */
export function CountReview({
  title,
  filter,
  headerContent,
  tiles,
  action,
}: CountReviewProps): ReactElement {
  const { t } = useTranslation();
  const list = useBalanceList(filter);
  const reconcileCounts = useReconciliation();
  const hasReconcileGrant = useHasGrant('inventory.reconcile');
  const canReconcile = useCanSendAtOnce() && hasReconcileGrant;
  const openCounts = list.data?.filter(hasOpenCount) ?? [];
  const emptyKey = filter.countStatus ? 'noDifferences' : 'empty';

  const reconcileButton = canReconcile && openCounts.length > 1 && (
    <Button
      variant={action ? 'outline' : 'primary'}
      label={t('counts.reconcile.listed', { count: openCounts.length })}
      isFlexible={!action}
      onPress={() => reconcileCounts(openCounts)}
    />
  );
  const actionBar = (reconcileButton || action) && (
    <>
      {reconcileButton}
      {action}
    </>
  );
  const syncNotice = hasReconcileGrant && !canReconcile && openCounts.length > 0 && (
    <NoticeCard
      tone="info"
      icon={CloudOff}
      title={t('counts.reconcile.needsSyncTitle')}
      message={t('counts.reconcile.needsSyncAdvice')}
    />
  );

  return (
    <Screen title={title} layout="fill" headerContent={headerContent} actionBar={actionBar}>
      <ListToolbar>{tiles}</ListToolbar>
      <PagedList
        accessibilityLabel={title}
        list={list}
        filter={filter}
        header={syncNotice}
        renderRow={(balance) => (
          <CountResultCard
            balance={balance}
            onReconcile={canReconcile ? () => void reconcileCounts([balance]) : undefined}
          />
        )}
        emptyState={{
          icon: filter.countStatus ? CircleCheck : Tally5,
          tone: filter.countStatus ? 'success' : 'accent',
          title: t(`counts.review.${emptyKey}Title`),
          advice: t(`counts.review.${emptyKey}Advice`),
        }}
      />
    </Screen>
  );
}

export function CountReviewScreen({ route }: ScreenProps<'CountReview'>): ReactElement {
  return <CountReview {...route.params} />;
}
