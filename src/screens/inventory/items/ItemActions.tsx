import { compact } from 'es-toolkit';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Tally5 from 'lucide-react-native/icons/tally-5';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionTile } from '../../../components/ActionTile';
import { Grid } from '../../../components/layout/Grid';
import type { Item } from '../../../domain/inventory/types';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useProfile } from '../../../hooks/useProfile';
import type { RootParamList } from '../../../navigation/types';

interface ItemActionsProps {
  item: Item;
  formParams: RootParamList['CountForm'];
}

/** The secondary actions that the user may take on `item`. */
export function ItemActions({
  item: { itemnum, balances },
  formParams,
}: ItemActionsProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { grants } = useProfile();
  const hasBins = balances.length > 0;
  const actions = compact([
    hasBins &&
      grants.includes('inventory.transfer') && {
        icon: ArrowLeftRight,
        label: t('inventory.item.transfer'),
        onPress: () => navigation.navigate('TransferForm', formParams),
      },
    hasBins &&
      grants.includes('inventory.return') && {
        icon: Undo2,
        label: t('inventory.item.return'),
        onPress: () => navigation.navigate('ItemMovements', { itemnum, returnable: true }),
      },
    hasBins &&
      grants.includes('inventory.count') && {
        icon: Tally5,
        label: t('inventory.item.count'),
        onPress: () => navigation.navigate('CountForm', formParams),
      },
  ]);

  if (actions.length === 0) return null;
  return (
    <Grid columnCount={actions.length}>
      {actions.map((action) => (
        <ActionTile key={action.label} {...action} />
      ))}
    </Grid>
  );
}
