import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import Tally5 from 'lucide-react-native/icons/tally-5';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '../../../components/ActionRow';
import { Button } from '../../../components/Button';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useProfile } from '../../../hooks/useProfile';
import type { RootParamList } from '../../../navigation/types';

interface ItemActionsProps {
  /** An item that has bins, and optionally the bin to start from. */
  formParams: RootParamList['CountForm'];
}

export function IssueButton({ formParams }: ItemActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      icon={PackageMinus}
      label={t('inventory.item.issue')}
      isFlexible
      onPress={() => navigation.navigate('IssueForm', formParams)}
    />
  );
}

/** The secondary actions that the user may take on an item. */
export function ItemActions({ formParams }: ItemActionsProps): ReactElement {
  const { itemnum } = formParams;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { grants } = useProfile();
  const actions = [
    grants.includes('inventory.transfer') && {
      icon: ArrowLeftRight,
      label: t('inventory.item.transfer'),
      onPress: () => navigation.navigate('TransferForm', formParams),
    },
    grants.includes('inventory.return') && {
      icon: Undo2,
      label: t('inventory.item.return'),
      onPress: () => navigation.navigate('ItemMovements', { itemnum, returnable: true }),
    },
    grants.includes('inventory.count') && {
      icon: Tally5,
      label: t('inventory.item.count'),
      onPress: () => navigation.navigate('CountForm', formParams),
    },
  ];
  return <ActionRow actions={actions} />;
}
