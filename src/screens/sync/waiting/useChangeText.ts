import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { PendingTransaction } from '../../../domain/transactions/types';
import { useFormatter } from '../../../hooks/useFormatter';
import { useUserServices } from '../../../hooks/useServices';
import { joinDetails } from '../../../i18n/createFormatter';
import { describeChange } from '../../../services/sync/describeChange';
import type { ChangeDescription } from '../../../services/sync/descriptionTypes';

/** Returns a formatter that gives "10:41" for today, and adds the day otherwise. */
export function useShortTimeFormat(): (timestamp: string) => string {
  const { t } = useTranslation();
  const { formatDay, formatTime, formatDateTime } = useFormatter();
  return (timestamp) =>
    formatDay(timestamp) === t('common.format.today')
      ? formatTime(timestamp)
      : formatDateTime(timestamp);
}

export function useChangeText(
  transaction: PendingTransaction,
): ChangeDescription & { subtitle: string } {
  const { t } = useTranslation();
  const formatShortTime = useShortTimeFormat();
  const { title, subject } = describeChange(transaction, useStore(useUserServices().queueStore), t);
  return { title, subject, subtitle: joinDetails(subject, formatShortTime(transaction.createdAt)) };
}
