import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import Scale from 'lucide-react-native/icons/scale';
import Tally5 from 'lucide-react-native/icons/tally-5';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { parseBalanceId } from '../../domain/inventory/keys';
import type { inventoryReducers } from '../../domain/inventory/reducers';
import type { useAppNavigation } from '../../hooks/useAppNavigation';
import type { ChangePresentations } from '../sync/presentationTypes';

function openItem(
  navigation: ReturnType<typeof useAppNavigation>,
  { itemnum }: { itemnum: string },
): void {
  navigation.navigate('ItemDetail', { itemnum });
}

export const inventoryPresentations: ChangePresentations<keyof typeof inventoryReducers> = {
  'inventory.issue': {
    icon: PackageMinus,
    openRecord: openItem,
    openEditor: (navigation, payload, localId) =>
      navigation.navigate('IssueForm', { ...payload, localId }),
  },
  'inventory.return': {
    icon: Undo2,
    openRecord: openItem,
    openEditor: (navigation, payload, localId) =>
      navigation.navigate('ReturnForm', { ...payload, localId }),
  },
  'inventory.transfer': {
    icon: ArrowLeftRight,
    openRecord: openItem,
    openEditor: (navigation, payload, localId) =>
      navigation.navigate('TransferForm', { ...payload, localId }),
  },
  'inventory.count': {
    icon: Tally5,
    openRecord: openItem,
    openEditor: (navigation, payload, localId) =>
      navigation.navigate('CountForm', { ...payload, localId }),
  },
  'inventory.reconcile': {
    icon: Scale,
    openRecord: (navigation, { balanceId = '' }) => openItem(navigation, parseBalanceId(balanceId)),
  },
};
