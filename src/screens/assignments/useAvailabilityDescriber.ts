import { useTranslation } from 'react-i18next';

import type { Tone } from '../../constants/theme';
import type { Availability } from '../../domain/assignments/availability';
import { useFormatter } from '../../hooks/useFormatter';

/** Fewer free hours than this leave no room for a typical job. */
const LOW_FREE_HOURS = 2;

/** Returns a function that summarizes a day: "5 h free", "1.5 h over" or "Day off". */
export function useAvailabilityDescriber(): (availability: Availability) => {
  label: string;
  tone: Tone;
} {
  const { t } = useTranslation();
  const { formatHours } = useFormatter();
  return ({ freeHours, shiftHours, absentHours, absenceReason }) => {
    const hours = formatHours(Math.abs(freeHours));
    if (freeHours < 0)
      return { label: t('assignments.availability.over', { hours }), tone: 'danger' };
    if (shiftHours === 0) return { label: t('assignments.availability.dayOff'), tone: 'neutral' };
    if (absentHours === shiftHours)
      return { label: absenceReason ?? t('assignments.availability.absent'), tone: 'neutral' };
    if (freeHours === 0) return { label: t('assignments.availability.full'), tone: 'warning' };
    return {
      label: t('assignments.availability.free', { hours }),
      tone: freeHours < LOW_FREE_HOURS ? 'warning' : 'success',
    };
  };
}
