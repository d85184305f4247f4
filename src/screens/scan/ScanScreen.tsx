import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Grant } from '../../api/types';
import { Screen } from '../../components/layout/Screen';
import { ScannerPanel } from '../../components/scan/ScannerPanel';
import { useCodeLookup } from '../../components/scan/useCodeLookup';
import type { CodeMatch, MatchType } from '../../domain/scan/codeMatches';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useProfile } from '../../hooks/useProfile';

/** Any one of `grants` lets the user open a match of `type`. */
const DESTINATIONS: { type: MatchType; grants: Grant[] }[] = [
  { type: 'workOrder', grants: ['workorders.read', 'inventory.issue'] },
  { type: 'asset', grants: ['assets.read'] },
  { type: 'location', grants: ['assets.read'] },
  { type: 'item', grants: ['inventory.read'] },
  { type: 'bin', grants: ['inventory.read'] },
];

export function ScanScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const userGrants = useProfile().grants;
  const types = DESTINATIONS.filter(({ grants }) =>
    grants.some((grant) => userGrants.includes(grant)),
  ).map(({ type }) => type);

  function openMatch(match: CodeMatch): void {
    switch (match.type) {
      case 'workOrder':
        return userGrants.includes('workorders.read')
          ? navigation.navigate('WorkOrderDetail', { woId: match.id, wonum: match.code })
          : navigation.navigate('IssueForm', { woId: match.id });
      case 'asset':
        return navigation.navigate('AssetDetail', { assetnum: match.id });
      case 'location':
        return navigation.navigate('LocationDetail', { location: match.id });
      case 'item':
        return navigation.navigate('ItemDetail', { itemnum: match.id });
      case 'bin':
        return navigation.navigate('BinDetail', { storeroom: match.storeroom, bin: match.code });
    }
  }

  const lookup = useCodeLookup(types, openMatch);
  return (
    <Screen title={t('common.tabs.scan')}>
      <ScannerPanel isFlexible onScan={lookup.handleCode} />
      {lookup.sheet}
    </Screen>
  );
}
