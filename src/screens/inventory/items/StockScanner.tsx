import type { ReactElement } from 'react';

import { HardwareScanner } from '../../../components/scan/HardwareScanner';
import type { BinAddress } from '../../../domain/inventory/types';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStockLookup } from './useStockLookup';

/** Lets a hardware scanner open the next item or bin from a detail screen. */
export function StockScanner({ source }: { source?: BinAddress }): ReactElement {
  const navigation = useAppNavigation();
  const lookup = useStockLookup((itemnum) =>
    navigation.navigate('ItemDetail', { itemnum, source }),
  );
  return (
    <>
      <HardwareScanner onScan={lookup.handleCode} />
      {lookup.sheet}
    </>
  );
}
