import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Column, Row } from '../../components/layout/Flex';
import type { Availability } from '../../domain/assignments/availability';
import { useFormatter } from '../../hooks/useFormatter';

const MAX_WORK_ORDER_COUNT = 3;

function PreviewLine({ label, hours }: { label: string; hours: number | null }): ReactElement {
  const { formatHours } = useFormatter();
  return (
    <Row>
      <Column isFlexible>
        <AppText variant="caption" numberOfLines={1}>
          {label}
        </AppText>
      </Column>
      {hours !== null && (
        <AppText variant="caption" color="muted">
          {formatHours(hours)}
        </AppText>
      )}
    </Row>
  );
}

/** What takes up a person's day: an absence, and the most urgent jobs. */
export function DayPreview({ availability }: { availability: Availability }): ReactElement {
  const { t } = useTranslation();
  const { workOrders, absentHours, absenceReason } = availability;
  const hiddenCount = workOrders.length - MAX_WORK_ORDER_COUNT;
  return (
    <Column gap="xs">
      {absentHours > 0 && (
        <PreviewLine
          label={absenceReason ?? t('assignments.availability.absent')}
          hours={absentHours}
        />
      )}
      {workOrders.slice(0, MAX_WORK_ORDER_COUNT).map(({ id, description, estimatedHours }) => (
        <PreviewLine key={id} label={description} hours={estimatedHours} />
      ))}
      {(hiddenCount > 0 || workOrders.length === 0) && (
        <AppText variant="caption" color="muted">
          {hiddenCount > 0
            ? t('assignments.moreJobs', { count: hiddenCount })
            : t('assignments.person.noWork')}
        </AppText>
      )}
    </Column>
  );
}
