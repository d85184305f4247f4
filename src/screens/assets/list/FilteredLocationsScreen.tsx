import type { ReactElement } from 'react';

import { useHasGrant } from '../../../hooks/useProfile';
import type { ScreenProps } from '../../../navigation/types';
import { AuditLocationBrowser } from '../../audits/AuditLocationBrowser';
import { AssetBrowser } from './AssetBrowser';
import { LocationList } from './LocationList';

export function FilteredLocationsScreen({ route }: ScreenProps<'FilteredLocations'>): ReactElement {
  const { filter, ...browserProps } = route.params;
  const canAudit = useHasGrant('audits.perform');
  if (canAudit && filter.auditDueBy) return <AuditLocationBrowser {...route.params} />;
  return (
    <AssetBrowser
      {...browserProps}
      type="location"
      renderRows={(search, selection) => (
        <LocationList filter={filter} search={search} {...selection} />
      )}
    />
  );
}
