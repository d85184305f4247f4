import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Column } from '../../components/layout/Flex';
import { ProgressBar } from '../../components/ProgressBar';
import type { Availability } from '../../domain/assignments/availability';
import { useAvailabilityDescriber } from './useAvailabilityDescriber';

/** How much of a person's shift is taken, as a bar and in words. */
export function Workload({ availability }: { availability: Availability }): ReactElement {
  const { t } = useTranslation();
  const describeAvailability = useAvailabilityDescriber();
  const { label, tone } = describeAvailability(availability);
  const { member, shiftHours, freeHours } = availability;
  return (
    <Column gap="xs">
      <ProgressBar
        color={tone}
        progress={tone === 'neutral' ? 0 : 1 - freeHours / shiftHours}
        accessibilityLabel={t('assignments.availability.workload', { name: member.displayName })}
      />
      <AppText variant="captionStrong" color={tone} numberOfLines={1}>
        {label}
      </AppText>
    </Column>
  );
}
