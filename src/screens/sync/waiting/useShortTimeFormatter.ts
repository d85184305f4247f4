import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../../hooks/useFormatter';

/** Returns a formatter that gives "10:41" for today, and adds the day otherwise. */
export function useShortTimeFormatter(): (timestamp: string) => string {
  const { t } = useTranslation();
  const { formatDay, formatTime, formatDateTime } = useFormatter();
  return (timestamp) =>
    formatDay(timestamp) === t('common.format.today')
      ? formatTime(timestamp)
      : formatDateTime(timestamp);
}
