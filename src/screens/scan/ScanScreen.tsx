import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Grant } from '../../api/types';
import { Screen } from '../../components/layout/Screen';
import { ScannerPanel } from '../../components/scan/ScannerPanel';
import { useCodeLookup } from '../../components/scan/useCodeLookup';
import type { CodeMatch, MatchType } from '../../domain/scan/codeMatches';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useProfile } from '../../hooks/useProfile';

const DESTINATION_GRANTS: [MatchType, Grant][] = [['workOrder', 'workorders.read']];

export function ScanScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { grants } = useProfile();
  const types = DESTINATION_GRANTS.filter(([, grant]) => grants.includes(grant)).map(
    ([type]) => type,
  );

  function openMatch(match: CodeMatch): void {
    switch (match.type) {
      case 'workOrder':
        return navigation.navigate('WorkOrderDetail', { woId: match.id, wonum: match.code });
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
