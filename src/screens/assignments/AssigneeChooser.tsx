import { compact } from 'es-toolkit/array/compact';
import Check from 'lucide-react-native/icons/check';
import UserMinus from 'lucide-react-native/icons/user-minus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { WorkOrderSummary } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { ReadFallback } from '../../components/ReadFallback';
import { projectAvailability, type Availability } from '../../domain/assignments/availability';
import { useCrewAvailability } from '../../hooks/useAssignments';
import { useFormatter } from '../../hooks/useFormatter';
import { useSiteDate } from '../../hooks/useSiteDate';
import { DaySelector } from './DaySelector';
import { useAvailabilityDescriber } from './useAvailabilityDescriber';

interface AssigneeChooserProps {
  workOrder: WorkOrderSummary;
  /** Today replaces a missing or past date. */
  initialDate: string | null;
  /** Receives `null` to unassign. While a returned promise is pending, taps are ignored. */
  onChoose: (assignee: Availability | null) => unknown;
}

/** Assigns by tapping: a day, then a person. */
export function AssigneeChooser({
  workOrder,
  initialDate,
  onChoose,
}: AssigneeChooserProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatHours } = useFormatter();
  const describeAvailability = useAvailabilityDescriber();
  const getSiteDate = useSiteDate();
  const today = getSiteDate();
  const [date, setDate] = useState(initialDate && initialDate > today ? initialDate : today);
  const read = useCrewAvailability(date);
  const [pendingChoice, setPendingChoice] = useState<{ username: string | null }>();
  const savingBadge = <Badge tone="info" label={t('assignments.saving')} />;

  async function chooseAssignee(assignee: Availability | null): Promise<void> {
    if (pendingChoice) return;
    setPendingChoice({ username: assignee?.member.id ?? null });
    await onChoose(assignee);
    setPendingChoice(undefined);
  }

  function renderPerson(availability: Availability): ReactElement {
    const { id, displayName, craft } = availability.member;
    const isCurrent = workOrder.assignedTo === id && workOrder.scheduledDate === date;
    const { freeHours } = projectAvailability(availability, workOrder);
    const warning =
      freeHours < 0 &&
      t('assignments.availability.overWithJob', { hours: formatHours(-freeHours) });
    const badge = isCurrent ? (
      <Badge tone="accent" icon={Check} label={t('assignments.current')} />
    ) : (
      <Badge {...describeAvailability(availability)} />
    );
    return (
      <ListRow
        key={id}
        leading={<Avatar name={displayName} />}
        title={displayName}
        subtitle={compact([craft, warning]).join('\n')}
        trailing={pendingChoice?.username === id ? savingBadge : badge}
        onPress={isCurrent ? undefined : () => void chooseAssignee(availability)}
      />
    );
  }

  return (
    <>
      {workOrder.assignedTo !== null && (
        <ListCard>
          <ListRow
            icon={UserMinus}
            title={t('assignments.unassign')}
            subtitle={t('assignments.unassignAdvice', {
              name: workOrder.assignedToName ?? workOrder.assignedTo,
            })}
            trailing={pendingChoice?.username === null ? savingBadge : undefined}
            onPress={() => void chooseAssignee(null)}
          />
        </ListCard>
      )}
      <DaySelector date={date} onChange={setDate} />
      {read.data ? (
        <ListCard title={formatDay(date)}>
          {read.data.map(renderPerson)}
          {read.data.length === 0 && (
            <ListRow
              icon={Users}
              title={t('assignments.noCrew.title')}
              subtitle={t('assignments.noCrew.advice')}
            />
          )}
        </ListCard>
      ) : (
        <ReadFallback read={read} />
      )}
    </>
  );
}
