import { sortBy } from 'es-toolkit/array/sortBy';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { OUTCOME_APPEARANCES, OutcomeBadge } from '../../components/assets/OutcomeBadge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/layout/Flex';
import type { ListSelection } from '../../components/layout/ListDetailLayout';
import { RecordHeading } from '../../components/layout/RecordHeading';
import { Screen } from '../../components/layout/Screen';
import { createCompleteList } from '../../components/lists/createCompleteList';
import { ListToolbar } from '../../components/lists/ListToolbar';
import { PagedList } from '../../components/lists/PagedList';
import { NotSyncedBadge } from '../../components/NotSyncedBadge';
import { ReadFallback } from '../../components/ReadFallback';
import { RecordCard } from '../../components/RecordCard';
import { AUDIT_OUTCOMES, type AuditOutcome } from '../../domain/audits/auditDraft';
import { formatCoordinates } from '../../domain/map/coordinates';
import { hasCoordinates } from '../../domain/position/distance';
import { useFormatter } from '../../hooks/useFormatter';
import { useRecord } from '../../hooks/useRecord';
import { joinDetails } from '../../i18n/createFormatter';
import { OutcomeTiles } from './OutcomeTiles';
import { UnknownTagsCard } from './UnknownTagsCard';

interface AuditSummaryProps extends ListSelection {
  auditId: string;
}

/** The result of a finished audit, as a list of its assets. */
export function AuditSummary({ auditId, selectedId, onOpen }: AuditSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const read = useRecord('audit', auditId);
  const [selectedOutcome, setSelectedOutcome] = useState<AuditOutcome | null>(null);
  const audit = read.data;
  const title = t('audits.summary.title');

  if (!audit) {
    return (
      <Screen title={title}>
        <ReadFallback read={read} />
      </Screen>
    );
  }

  const results = audit.results
    .filter(({ outcome }) => !selectedOutcome || outcome === selectedOutcome)
    .map((result) => ({ ...result, id: result.assetnum }));
  const missingFirstResults = sortBy(results, [({ outcome }) => -AUDIT_OUTCOMES.indexOf(outcome)]);
  const hasRemarks = Boolean(audit.note) || audit.unknownTags.length > 0;
  const filter = { selectedOutcome, search: '' };

  return (
    <Screen
      title={title}
      layout="fill"
      headerContent={
        <RecordHeading title={audit.locationDescription}>
          <NotSyncedBadge type="audit" id={auditId} />
          <AppText variant="caption" color="onHeaderMuted">
            {joinDetails(audit.auditorName, formatDateTime(audit.finishedAt))}
          </AppText>
          {hasCoordinates(audit) && (
            <Row gap="xs">
              <Icon icon={LocateFixed} color="onHeaderMuted" size={14} />
              <AppText variant="caption" color="onHeaderMuted">
                {t('audits.summary.stamp', { position: formatCoordinates(audit) })}
              </AppText>
            </Row>
          )}
        </RecordHeading>
      }
    >
      <ListToolbar>
        <OutcomeTiles
          getCount={(outcome) => audit[`${outcome}Count`]}
          selectedOutcome={selectedOutcome}
          onSelect={(outcome) => setSelectedOutcome(outcome === selectedOutcome ? null : outcome)}
        />
      </ListToolbar>
      <PagedList
        accessibilityLabel={t('assets.title')}
        list={createCompleteList(missingFirstResults, read.refresh)}
        filter={filter}
        header={
          hasRemarks &&
          !selectedOutcome && (
            <>
              {audit.note ? (
                <Card title={t('audits.finish.note')}>
                  <AppText selectable>{audit.note}</AppText>
                </Card>
              ) : null}
              <UnknownTagsCard tags={audit.unknownTags} />
            </>
          )
        }
        renderRow={({ assetnum, description, outcome }) => (
          <RecordCard
            {...OUTCOME_APPEARANCES[outcome]}
            title={description}
            subtitle={assetnum}
            isSelected={assetnum === selectedId}
            onPress={() => onOpen(assetnum)}
          >
            <OutcomeBadge outcome={outcome} />
          </RecordCard>
        )}
        emptyState={{ icon: ScanSearch, title: t('audits.summary.empty') }}
      />
    </Screen>
  );
}
