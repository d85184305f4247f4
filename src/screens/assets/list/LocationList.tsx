import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OperatingStatusBadge } from '../../../components/assets/OperatingStatusBadge';
import { RecordCard } from '../../../components/assets/RecordCard';
import type { ListSelection } from '../../../components/layout/ListDetailLayout';
import { PagedList } from '../../../components/lists/PagedList';
import { NotSyncedBadge } from '../../../components/NotSyncedBadge';
import type { LocationFilter } from '../../../domain/assets/listQuery';
import type { LocationSummary } from '../../../domain/assets/types';
import { useFormatter } from '../../../hooks/useFormatter';
import { usePagedList } from '../../../hooks/usePagedList';
import { joinDetails } from '../../../i18n/createFormatter';
import { createLocationListSource } from '../../../services/assets/sources';
import { AuditDueBadge } from '../../audits/AuditDueBadge';
import { describeAuditStatus } from '../../audits/describeAuditStatus';

interface LocationListProps extends ListSelection {
  /** Must be memoized. Sorted by `auditDue`, each card shows its last audit. */
  filter?: LocationFilter;
  search: string;
  header?: ReactNode;
}

export function LocationList({
  filter,
  search,
  header,
  selectedId,
  onOpen,
}: LocationListProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const list = usePagedList(
    useMemo(() => createLocationListSource({ ...filter, search }), [filter, search]),
  );
  const isForAudit = filter?.sort === 'auditDue';
  const textPrefix = isForAudit ? 'audits' : 'assets';

  function describeContents(location: LocationSummary): string {
    if (isForAudit) return describeAuditStatus(location, t, formatter);
    return joinDetails(location.location, t('assets.assetCount', { count: location.assetCount }));
  }

  return (
    <PagedList
      accessibilityLabel={t('assets.locations')}
      list={list}
      filter={{ ...filter, search }}
      header={header}
      renderRow={(location) => (
        <RecordCard
          icon={MapPin}
          title={location.description}
          subtitle={describeContents(location)}
          isSelected={location.id === selectedId}
          onPress={() => onOpen(location.id)}
        >
          {location.status !== 'OPERATING' && <OperatingStatusBadge status={location.status} />}
          {isForAudit && <AuditDueBadge location={location} />}
          <NotSyncedBadge type="location" id={location.id} />
        </RecordCard>
      )}
      emptyState={{
        icon: MapPin,
        title: t(`${textPrefix}.list.noLocations`),
        advice: t(`${textPrefix}.list.noLocationsAdvice`),
      }}
    />
  );
}
