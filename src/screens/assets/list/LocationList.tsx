import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OperatingStatusBadge } from '../../../components/assets/OperatingStatusBadge';
import type { ListSelection } from '../../../components/layout/ListDetailLayout';
import { PagedList } from '../../../components/lists/PagedList';
import { NotSyncedBadge } from '../../../components/NotSyncedBadge';
import { RecordCard } from '../../../components/RecordCard';
import type { LocationFilter } from '../../../domain/assets/listQuery';
import { useFormatter } from '../../../hooks/useFormatter';
import { usePagedList } from '../../../hooks/usePagedList';
import { createLocationListSource } from '../../../services/assets/sources';
import { AuditDueBadge } from '../../audits/AuditDueBadge';
import { describeAuditStatus } from '../../audits/describeAuditStatus';
import { describeLocationContents } from './describeLocationContents';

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
  const auditEmptyKey = filter?.auditDueBy ? 'audits.list.noneDue' : 'audits.list.noLocations';
  const emptyKey = isForAudit ? auditEmptyKey : 'assets.list.noLocations';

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
          subtitle={
            isForAudit
              ? describeAuditStatus(location, t, formatter)
              : describeLocationContents(location, t)
          }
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
        title: t(emptyKey),
        advice: t(`${emptyKey}Advice`),
      }}
    />
  );
}
