import Boxes from 'lucide-react-native/icons/boxes';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListDetailLayout, type ListSelection } from '../../../components/layout/ListDetailLayout';
import type { BinAddress } from '../../../domain/inventory/types';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { ItemDetail } from './ItemDetailScreen';

interface ItemListLayoutProps {
  renderList: (selection: ListSelection) => ReactNode;
  /** The bin that holds the listed items. */
  source?: BinAddress;
  initialSelectedId?: string;
}

/** A list whose rows open an item, beside that item on a wide window. */
export function ItemListLayout({ source, ...layoutProps }: ItemListLayoutProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListDetailLayout
      {...layoutProps}
      renderDetail={(itemnum) => <ItemDetail itemnum={itemnum} source={source} />}
      onNavigate={(itemnum) => navigation.navigate('ItemDetail', { itemnum, source })}
      emptyDetail={{
        icon: Boxes,
        title: t('inventory.list.selectTitle'),
        advice: t('inventory.list.selectAdvice'),
      }}
    />
  );
}
