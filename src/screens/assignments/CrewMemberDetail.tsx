import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { WorkOrderSummary } from '../../api/types';
import { Screen } from '../../components/layout/Screen';
import { PagedList } from '../../components/lists/PagedList';
import { TopTabs } from '../../components/TopTabs';
import { spacing } from '../../constants/theme';
import type { WorkOrderFilter } from '../../domain/workOrders/listQuery';
import { OPEN_STATUSES } from '../../domain/workOrders/statusRules';
import { useSiteWorkList } from '../../hooks/useAssignments';
import { useFormatter } from '../../hooks/useFormatter';
import { useHasGrant } from '../../hooks/useProfile';
import { useRecord } from '../../hooks/useRecord';
import { AssignmentCard } from './AssignmentCard';
import { AssignSheet } from './AssignSheet';
import { CrewMemberDay, type PersonWorkProps } from './CrewMemberDay';
import { DaySelector } from './DaySelector';
import { useAssignWork } from './useAssignWork';

const TAB_KEYS = ['dayTab', 'openWorkTab'] as const;

function OpenWorkList({ username, renderWorkOrder }: PersonWorkProps): ReactElement {
  const { t } = useTranslation();
  const list = useSiteWorkList(
    useMemo<WorkOrderFilter>(
      () => ({ assignedTo: username, status: OPEN_STATUSES, sort: 'due' }),
      [username],
    ),
  );
  return (
    <View style={styles.list}>
      <PagedList
        accessibilityLabel={t('assignments.person.openWorkTab')}
        list={list}
        renderRow={renderWorkOrder}
        emptyState={{
          icon: ClipboardCheck,
          title: t('assignments.person.noOpenWork'),
          advice: t('assignments.person.noWorkAdvice'),
        }}
      />
    </View>
  );
}

interface CrewMemberDetailProps {
  username: string;
  date: string;
  onDateChange: (date: string) => void;
}

/** One person's work, to reassign or unassign. */
export function CrewMemberDetail({
  username,
  date,
  onDateChange,
}: CrewMemberDetailProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const { assignWork } = useAssignWork();
  const canAssign = useHasGrant('assignments.assign');
  const member = useRecord('crewMember', username).data;
  const [tabKey, setTabKey] = useState<(typeof TAB_KEYS)[number]>('dayTab');
  const [selectedWorkOrder, setSelectedWorkOrder] = useState<WorkOrderSummary | null>(null);
  const tabs = TAB_KEYS.map((key) => ({ key, label: t(`assignments.person.${key}`) }));
  const isByDay = tabKey === 'dayTab';

  function renderWorkOrder(workOrder: WorkOrderSummary): ReactElement {
    const { scheduledDate, status } = workOrder;
    const day = scheduledDate ? formatDay(scheduledDate) : t('assignments.person.unscheduled');
    const isAssignable = canAssign && OPEN_STATUSES.includes(status);
    return (
      <AssignmentCard
        workOrder={workOrder}
        detail={isByDay ? undefined : day}
        onPress={isAssignable ? () => setSelectedWorkOrder(workOrder) : undefined}
      />
    );
  }

  return (
    <Screen
      title={member?.displayName ?? t('assignments.person.title')}
      layout={isByDay ? 'column' : 'fill'}
      tabs={<TopTabs tabs={tabs} selectedKey={tabKey} onSelect={setTabKey} />}
    >
      {isByDay ? (
        <>
          <DaySelector date={date} onChange={onDateChange} />
          <CrewMemberDay username={username} date={date} renderWorkOrder={renderWorkOrder} />
        </>
      ) : (
        <OpenWorkList username={username} renderWorkOrder={renderWorkOrder} />
      )}
      {selectedWorkOrder && (
        <AssignSheet
          workOrder={selectedWorkOrder}
          initialDate={selectedWorkOrder.scheduledDate}
          onAssign={assignWork}
          onClose={() => setSelectedWorkOrder(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, paddingTop: spacing.sm },
});
