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
import { findBalances } from '../../../services/inventory/findBalances';
import { useCountSession } from './useCountSession';

export interface BinSelection {
  /** The bin that is being counted. */
  balance: Balance | null;
  selectBin: (balance: Balance | null) => void;
  /** Selects the next uncounted bin in shelf order, or opens the summary if none is left. */
  selectNextBin: () => Promise<void>;
  /** Resolves to `undefined` after telling the user why `match` has no bin to count. */
  findScannedBin: (match: CodeMatch) => Promise<Balance | undefined>;
  reportProblem: (message: string) => void;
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

  /** Resolves to `null` after reporting a failed read. */
  function readBalances(filters: BalanceFilter[]): Promise<Balance[] | null> {
    return findBalances(services, filters).catch((error: unknown) => {
      reportProblem(t(`common.readError.${getErrorCategory(error)}.title`));
      return null;
    });
  }

  async function selectNextBin(): Promise<void> {
    const shelfFrom = (balance ?? session).shelfKey;
    const balances = await readBalances([{ ...uncountedBins, shelfFrom }, uncountedBins]);
    selectBin(balances?.[0] ?? null);
    if (balances?.length === 0) navigation.navigate('CountSummary', { storeroom });
  }

  async function findScannedBin(match: CodeMatch): Promise<Balance | undefined> {
    const scanned = match.type === 'bin' ? { bin: match.code } : { itemnum: match.id };
    const isInOtherStoreroom = match.type === 'bin' && match.storeroom !== storeroom;
    const filters = [
      { ...scanned, ...uncountedBins },
      { ...scanned, storeroom },
    ];
    const balances = await readBalances(isInOtherStoreroom ? [] : filters);
    if (balances?.length === 0) {
      const name =
        match.type === 'bin' ? t('inventory.binName', { bin: match.code }) : match.description;
      reportProblem(t('counts.notInStoreroom', { name }));
    }
    return balances?.[0];
  }

  return { balance, selectBin, selectNextBin, findScannedBin, reportProblem };
}
