import { useCodeLookup } from '../../../components/scan/useCodeLookup';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

/** Opens the bin that a scanned code names, or passes the item that it names to `openItem`. */
export function useStockLookup(
  openItem: (itemnum: string) => void,
): ReturnType<typeof useCodeLookup> {
  const navigation = useAppNavigation();
  return useCodeLookup(['item', 'bin'], (match) =>
    match.type === 'bin'
      ? navigation.navigate('BinDetail', { storeroom: match.storeroom, bin: match.code })
      : openItem(match.id),
  );
}
