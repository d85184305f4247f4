import Cog from 'lucide-react-native/icons/cog';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OperatingStatusBadge } from '../../../components/assets/OperatingStatusBadge';
import { OutcomeBadge } from '../../../components/assets/OutcomeBadge';
import type { ListSelection } from '../../../components/layout/ListDetailLayout';
import { PagedList } from '../../../components/lists/PagedList';
import { NotSyncedBadge } from '../../../components/NotSyncedBadge';
import { RecordCard } from '../../../components/RecordCard';
import type { AssetFilter } from '../../../domain/assets/listQuery';
import { usePagedList } from '../../../hooks/usePagedList';
import { joinDetails } from '../../../i18n/createFormatter';
import type { assets } from '../../../i18n/en/assets';
import { createAssetListSource } from '../../../services/assets/sources';

interface AssetListProps extends ListSelection {
  /** Must be memoized. */
  filter: AssetFilter;
  search: string;
}

function getEmptyTextKey(filter: AssetFilter): keyof typeof assets.list.noAssets {
  if (filter.missing) return 'missing';
  if (filter.status) return 'status';
  return filter.location ? 'location' : 'all';
}

export function AssetList({ filter, search, selectedId, onOpen }: AssetListProps): ReactElement {
  const { t } = useTranslation();
  const list = usePagedList(
    useMemo(() => createAssetListSource({ ...filter, search }), [filter, search]),
  );
  const emptyTextKey = getEmptyTextKey(filter);
  return (
    <PagedList
      accessibilityLabel={t('assets.title')}
      list={list}
      filter={{ ...filter, search }}
      renderRow={({ assetnum, description, locationDescription, status, missingSince }) => (
        <RecordCard
          icon={Cog}
          title={description}
          subtitle={joinDetails(assetnum, locationDescription)}
          isSelected={assetnum === selectedId}
          onPress={() => onOpen(assetnum)}
        >
          {status !== 'OPERATING' && <OperatingStatusBadge status={status} />}
          {missingSince !== null && <OutcomeBadge outcome="missing" />}
          <NotSyncedBadge type="asset" id={assetnum} />
        </RecordCard>
      )}
      emptyState={{
        icon: Cog,
        title: t(`assets.list.noAssets.${emptyTextKey}.title`),
        advice: t(`assets.list.noAssets.${emptyTextKey}.advice`),
      }}
    />
  );
}
