import ScanSearch from 'lucide-react-native/icons/scan-search';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OUTCOME_APPEARANCES } from '../../components/assets/OutcomeBadge';
import { Badge } from '../../components/Badge';
import type { ListSelection } from '../../components/layout/ListDetailLayout';
import { PagedList } from '../../components/lists/PagedList';
import { NotSyncedBadge } from '../../components/NotSyncedBadge';
import { RecordCard } from '../../components/RecordCard';
import { AUDIT_OUTCOMES } from '../../domain/audits/auditDraft';
import type { AuditFilter } from '../../domain/audits/listQuery';
import { useFormatter } from '../../hooks/useFormatter';
import { usePagedList } from '../../hooks/usePagedList';
import { joinDetails } from '../../i18n/createFormatter';
import { createAuditListSource } from '../../services/assets/sources';

export function PastAuditList({
  location,
  search,
  selectedId,
  onOpen,
}: AuditFilter & ListSelection): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const list = usePagedList(
    useMemo(() => createAuditListSource({ location, search }), [location, search]),
  );
  return (
    <PagedList
      accessibilityLabel={t('audits.list.past')}
      list={list}
      filter={{ search }}
      renderRow={(audit) => (
        <RecordCard
          icon={ScanSearch}
          title={audit.locationDescription}
          subtitle={joinDetails(formatDateTime(audit.finishedAt), audit.auditorName)}
          hasBadgeRow
          isSelected={audit.id === selectedId}
          onPress={() => onOpen(audit.id)}
        >
          {AUDIT_OUTCOMES.filter((outcome) => audit[`${outcome}Count`] > 0).map((outcome) => (
            <Badge
              key={outcome}
              tone={OUTCOME_APPEARANCES[outcome].tone}
              label={t(`audits.list.${outcome}`, { count: audit[`${outcome}Count`] })}
            />
          ))}
          <NotSyncedBadge type="audit" id={audit.id} />
        </RecordCard>
      )}
      emptyState={{
        icon: ScanSearch,
        title: t('audits.list.noAudits'),
        advice: t('audits.list.noAuditsAdvice'),
      }}
    />
  );
}
