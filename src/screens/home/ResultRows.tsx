import Cog from 'lucide-react-native/icons/cog';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { Badge } from '../../components/Badge';
import { STOCK_APPEARANCES } from '../../components/inventory/StockBadge';
import { ListRow } from '../../components/ListRow';
import { getLastCountVariance } from '../../domain/inventory/variance';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatter } from '../../hooks/useFormatter';
import { useHasGrant } from '../../hooks/useProfile';
import { joinDetails } from '../../i18n/createFormatter';
import { describeAuditStatus } from '../audits/describeAuditStatus';
import { COUNT_APPEARANCES } from '../inventory/counts/countAppearances';
import { useVarianceFormatter } from '../inventory/counts/useVarianceFormatter';

export function ItemRow({ item }: { item: Schemas['ItemSummary'] }): ReactElement {
  const { itemnum, description, totalBal, issueUnit, reorderPoint, stockStatus } = item;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatQuantity } = useFormatter();
  const appearance = STOCK_APPEARANCES[stockStatus];
  return (
    <ListRow
      title={description}
      subtitle={joinDetails(
        itemnum,
        reorderPoint !== null && t('home.rows.reorderPoint', { reorderPoint }),
      )}
      trailing={<Badge {...appearance} label={formatQuantity(totalBal, issueUnit)} />}
      onPress={() => navigation.navigate('ItemDetail', { itemnum })}
    />
  );
}

export function CountRow({ balance }: { balance: Schemas['Balance'] }): ReactElement {
  const { itemnum, description, storeroom, storeroomName, bin } = balance;
  const navigation = useAppNavigation();
  const formatVariance = useVarianceFormatter();
  const variance = getLastCountVariance(balance);
  return (
    <ListRow
      title={description}
      subtitle={joinDetails(bin, storeroomName)}
      trailing={<Badge {...COUNT_APPEARANCES[variance.status]} label={formatVariance(variance)} />}
      onPress={() =>
        navigation.navigate('CountReview', { title: bin, filter: { itemnum, storeroom, bin } })
      }
    />
  );
}

export function LocationRow({ location }: { location: Schemas['LocationSummary'] }): ReactElement {
  const { id, description } = location;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const routeName = useHasGrant('audits.perform') ? 'Audit' : 'LocationDetail';
  return (
    <ListRow
      icon={MapPin}
      tone="info"
      title={description}
      subtitle={describeAuditStatus(location, t, formatter)}
      onPress={() => navigation.navigate(routeName, { location: id })}
    />
  );
}

export function AssetRow({ asset }: { asset: Schemas['AssetSummary'] }): ReactElement {
  const { assetnum, description, locationDescription, missingSince } = asset;
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={Cog}
      tone={missingSince ? 'danger' : 'neutral'}
      title={description}
      subtitle={joinDetails(assetnum, locationDescription)}
      onPress={() => navigation.navigate('AssetDetail', { assetnum })}
    />
  );
}
