import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BalanceFilter } from '../../../domain/inventory/listQueries';
import type { Balance } from '../../../domain/inventory/types';
import type { CodeMatch } from '../../../domain/scan/codeMatches';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useHapticFeedback } from '../../../hooks/useHapticFeedback';
import { useToast } from '../../../hooks/useOverlays';
import { useUserServices } from '../../../hooks/useServices';
import { getErrorCategory } from '../../../services/errors';
import { findFirstBalance } from '../../../services/inventory/findFirstBalance';
import { useCountSession } from './useCountSession';

interface BinSelection {
  /** The bin that is being counted. */
  balance: Balance | null;
  selectBin: (balance: Balance | null) => void;
  /** Selects the next uncounted bin in shelf order, or opens the summary if none is left. */
  selectNextBin: () => Promise<void>;
  selectScannedBin: (match: CodeMatch) => Promise<void>;
}

export function useBinSelection(storeroom: string): BinSelection {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const services = useUserServices();
  const showToast = useToast();
  const playFeedback = useHapticFeedback();
  const session = useCountSession(storeroom);
  const [balance, selectBin] = useState<Balance | null>(null);
  const uncountedBins = { storeroom, uncountedSince: session.startedAt };

  function reportProblem(message: string): void {
    playFeedback('error');
    showToast({ message, tone: 'warning' });
  }

  async function selectFirstBin(filters: BalanceFilter[], onNoMatch: () => void): Promise<void> {
    try {
      const firstBalance = await findFirstBalance(services, filters);
      selectBin(firstBalance);
      if (!firstBalance) onNoMatch();
    } catch (error) {
      selectBin(null);
      reportProblem(t(`common.readError.${getErrorCategory(error)}.title`));
    }
  }

  return {
    balance,
    selectBin,
    selectNextBin: () =>
      selectFirstBin(
        [{ ...uncountedBins, shelfFrom: (balance ?? session).shelfKey }, uncountedBins],
        () => navigation.navigate('CountSummary', { storeroom }),
      ),
    selectScannedBin(match) {
      const scanned = match.type === 'bin' ? { bin: match.code } : { itemnum: match.id };
      const isInOtherStoreroom = match.type === 'bin' && match.storeroom !== storeroom;
      const filters = [
        { ...scanned, ...uncountedBins },
        { ...scanned, storeroom },
      ];
      return selectFirstBin(isInOtherStoreroom ? [] : filters, () =>
        reportProblem(t('counts.notInStoreroom', { code: match.code })),
      );
    },
  };
}
