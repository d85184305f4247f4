import type { ListSelection } from '../../../components/layout/ListDetailLayout';
import { useNestedSelection } from '../../../components/layout/useNestedSelection';
import type { AssetFilter } from '../../../domain/assets/listQuery';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

/** Opens the rows of a detail screen's list of the assets that match `filter`. */
export function useAssetSelection(title: string, filter: AssetFilter): ListSelection {
  const navigation = useAppNavigation();
  return useNestedSelection({
    openInTwoPanes: (initialSelectedId) =>
      navigation.push('FilteredAssets', { title, filter, initialSelectedId }),
    openDetail: (assetnum) => navigation.push('AssetDetail', { assetnum }),
  });
}
