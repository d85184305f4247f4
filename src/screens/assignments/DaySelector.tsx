import { range } from 'es-toolkit/math/range';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../components/Chip';
import { useFormatter } from '../../hooks/useFormatter';
import { useSiteDate } from '../../hooks/useSiteDate';

const DAY_COUNT = 14;

interface DaySelectorProps {
  date: string;
  onChange: (date: string) => void;
}

/** Offers the next two weeks, after `date` itself if that is outside them. */
export function DaySelector({ date, onChange }: DaySelectorProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDay } = useFormatter();
  const getSiteDate = useSiteDate();
  const days = range(DAY_COUNT).map((dayOffset) => getSiteDate(dayOffset));

  return (
    <ChipRow>
      {(days.includes(date) ? days : [date, ...days]).map((day) => (
        <Chip
          key={day}
          label={
            days.indexOf(day) > 0 ? formatDate(day, t('assignments.dayPattern')) : formatDay(day)
          }
          isSelected={day === date}
          onPress={() => onChange(day)}
        />
      ))}
    </ChipRow>
  );
}
