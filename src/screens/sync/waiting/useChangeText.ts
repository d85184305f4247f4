import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { PendingTransaction } from '../../../domain/transactions/types';
import { useUserServices } from '../../../hooks/useServices';
import { joinDetails } from '../../../i18n/createFormatter';
import { describeChange } from '../../../services/sync/describeChange';
import type { ChangeDescription } from '../../../services/sync/descriptionTypes';
import { useShortTimeFormatter } from './useShortTimeFormatter';

export function useChangeText(
  transaction: PendingTransaction,
): ChangeDescription & { subtitle: string } {
  const { t } = useTranslation();
  const formatShortTime = useShortTimeFormatter();
  const { title, subject } = describeChange(transaction, useStore(useUserServices().queueStore), t);
  return { title, subject, subtitle: joinDetails(subject, formatShortTime(transaction.createdAt)) };
}
