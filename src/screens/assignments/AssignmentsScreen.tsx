import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { WorkOrderSummary } from '../../api/types';
import { SearchField } from '../../components/forms/SearchField';
import { Column } from '../../components/layout/Flex';
import { Screen } from '../../components/layout/Screen';
import { PagedList } from '../../components/lists/PagedList';
import { ReadFallback } from '../../components/ReadFallback';
import { SectionLabel } from '../../components/SectionLabel';
import { sizes, spacing } from '../../constants/theme';
import type { WorkOrderFilter } from '../../domain/workOrders/listQuery';
import { useCrewAvailability, useSiteWorkList } from '../../hooks/useAssignments';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { useHapticFeedback } from '../../hooks/useHapticFeedback';
import { useHasGrant } from '../../hooks/useProfile';
import { useSiteDate } from '../../hooks/useSiteDate';
import { AssignmentCard } from './AssignmentCard';
import { AssignSheet } from './AssignSheet';
import { CrewPanel } from './CrewPanel';
import { DaySelector } from './DaySelector';
import { DragController } from './drag/DragController';
import { DraggableCard } from './drag/DraggableCard';
import { DragPreview } from './drag/DragPreview';
import { useAssignWork } from './useAssignWork';

const UNASSIGNED_FILTER: WorkOrderFilter = { unassigned: true, status: ['APPR', 'WMATL', 'INPRG'] };

export function AssignmentsScreen(): ReactElement {
  const { t } = useTranslation();
  const playFeedback = useHapticFeedback();
  const isWide = useBreakpoint() !== 'compact';
  const canAssign = useHasGrant('assignments.assign');
  const getSiteDate = useSiteDate();
  const today = getSiteDate();
  const [selectedDate, setSelectedDate] = useState(today);
  // The screen can stay open past midnight.
  const date = selectedDate < today ? today : selectedDate;
  /** `null` while the search field is closed. */
  const [search, setSearch] = useState<string | null>(null);
  const [selectedWorkOrder, setSelectedWorkOrder] = useState<WorkOrderSummary | null>(null);
  const [controller] = useState(() => new DragController(playFeedback));
  const filter = useMemo(() => ({ ...UNASSIGNED_FILTER, search: search ?? '' }), [search]);
  const list = useSiteWorkList(filter);
  const crewRead = useCrewAvailability(date);
  const { assignWork, savingIds } = useAssignWork();
  const refreshBoard = (): Promise<unknown> => Promise.all([list.refresh(), crewRead.refresh()]);
  const isSearching = search !== null;
  // On a phone, the keyboard and the results need the crew's space.
  const isCrewVisible = isWide || !isSearching;

  function handleDrop(workOrder: WorkOrderSummary, username: string): void {
    const assignee = crewRead.data?.find(({ member }) => member.id === username);
    if (assignee) void assignWork(workOrder, assignee);
  }

  function renderWorkOrder(workOrder: WorkOrderSummary): ReactElement {
    if (!canAssign) return <AssignmentCard workOrder={workOrder} />;
    if (!isCrewVisible)
      return (
        <AssignmentCard workOrder={workOrder} onPress={() => setSelectedWorkOrder(workOrder)} />
      );
    return (
      <DraggableCard
        workOrder={workOrder}
        controller={controller}
        isSaving={savingIds.includes(workOrder.id)}
        onDrop={handleDrop}
        onPress={() => setSelectedWorkOrder(workOrder)}
      />
    );
  }

  if (list.error && crewRead.error) {
    return (
      <Screen title={t('assignments.title')}>
        <ReadFallback read={{ error: list.error, refresh: refreshBoard }} />
      </Screen>
    );
  }

  const count = list.totalCount;
  const crewPanel = isCrewVisible && (
    <CrewPanel read={crewRead} controller={controller} isWide={isWide} />
  );
  return (
    <Screen title={t('assignments.title')} layout="fill">
      <View style={styles.days}>
        <DaySelector date={date} onChange={setSelectedDate} />
      </View>
      <View style={isWide ? styles.wideBoard : styles.board}>
        {!isWide && crewPanel}
        <View style={isWide ? styles.wideWork : styles.work}>
          <Column gap="sm" style={styles.workHeader}>
            <SectionLabel
              action={{
                label: t(isSearching ? 'assignments.closeSearch' : 'assignments.openSearch'),
                onPress: () => setSearch(isSearching ? null : ''),
              }}
              title={
                count === undefined
                  ? t('assignments.unassigned')
                  : t('assignments.unassignedWithCount', { count })
              }
            />
            {isSearching && (
              <SearchField placeholder={t('assignments.search')} autoFocus onSearch={setSearch} />
            )}
          </Column>
          <PagedList
            accessibilityLabel={t('assignments.unassigned')}
            list={{ ...list, refresh: refreshBoard }}
            filter={filter}
            columnCount={1}
            renderRow={renderWorkOrder}
            emptyState={{
              icon: ClipboardCheck,
              tone: 'success',
              title: t('assignments.allAssigned.title'),
              advice: t('assignments.allAssigned.advice'),
            }}
          />
        </View>
        {isWide && crewPanel}
      </View>
      <DragPreview controller={controller} />
      {selectedWorkOrder && (
        <AssignSheet
          workOrder={selectedWorkOrder}
          initialDate={date}
          onAssign={assignWork}
          onClose={() => setSelectedWorkOrder(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  days: { paddingHorizontal: spacing.lg, paddingVertical: 10 },
  board: { flex: 1, gap: spacing.sm },
  wideBoard: { flex: 1, flexDirection: 'row' },
  work: { flex: 1 },
  wideWork: { width: '45%', maxWidth: sizes.listPane },
  workHeader: { paddingHorizontal: spacing.lg, zIndex: 1 },
});
