import { useMemo, type ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';
import { ReadFallback } from '../../components/ReadFallback';
import type { AssetSummary, Location } from '../../domain/assets/types';
import { useAllRows } from '../../hooks/useAllRows';
import { useRecord } from '../../hooks/useRecord';
import { useLastValue } from '../../hooks/useRetainedValue';
import { createAssetListSource } from '../../services/assets/sources';

export interface AuditScope {
  location: Location;
  /** Every asset that is on record at `location`. */
  assets: AssetSummary[];
  refreshAssets: () => Promise<unknown>;
}

interface AuditLoaderProps {
  location: string;
  /** The title while loading. */
  title: string;
  renderScreen: (scope: AuditScope) => ReactElement;
}

/** An open audit continues with the loaded assets when a mode switch restarts the reads. */
export function AuditLoader({ location, title, renderScreen }: AuditLoaderProps): ReactElement {
  const locationRead = useRecord('location', location);
  const assetsRead = useAllRows(useMemo(() => createAssetListSource({ location }), [location]));
  const locationRecord = useLastValue(locationRead.data);
  const assets = useLastValue(assetsRead.data);

  if (locationRecord && assets) {
    return renderScreen({ location: locationRecord, assets, refreshAssets: assetsRead.refresh });
  }
  return (
    <Screen title={title}>
      <ReadFallback read={locationRead.data ? assetsRead : locationRead} />
    </Screen>
  );
}
