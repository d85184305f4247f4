import { sortBy } from 'es-toolkit/array/sortBy';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { OUTCOME_APPEARANCES, OutcomeBadge } from '../../components/assets/OutcomeBadge';
import { RecordCard } from '../../components/assets/RecordCard';
import { Card } from '../../components/Card';
import { RecordHeading } from '../../components/layout/RecordHeading';
import { Screen } from '../../components/layout/Screen';
import { createCompleteList } from '../../components/lists/createCompleteList';
import { ListToolbar } from '../../components/lists/ListToolbar';
import { PagedList } from '../../components/lists/PagedList';
import { NotSyncedBadge } from '../../components/NotSyncedBadge';
import { ReadFallback } from '../../components/ReadFallback';
import { AUDIT_OUTCOMES, type AuditOutcome } from '../../domain/audits/auditDraft';
import { formatCoordinates } from '../../domain/map/coordinates';
import { hasCoordinates } from '../../domain/position/distance';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatter } from '../../hooks/useFormatter';
import { useRecord } from '../../hooks/useRecord';
import { joinDetails } from '../../i18n/createFormatter';
import type { RootParamList, ScreenProps } from '../../navigation/types';
import { OutcomeTiles } from './OutcomeTiles';
import { UnknownTagsCard } from './UnknownTagsCard';

export function AuditSummary({ auditId }: RootParamList['AuditSummary']): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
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
            {joinDetails(
              audit.auditorName,
              formatDateTime(audit.finishedAt),
              hasCoordinates(audit) &&
                t('audits.summary.stamp', { position: formatCoordinates(audit) }),
            )}
          </AppText>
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
            onPress={() => navigation.push('AssetDetail', { assetnum })}
          >
            <OutcomeBadge outcome={outcome} />
          </RecordCard>
        )}
        emptyState={{ icon: ScanSearch, title: t('audits.summary.empty') }}
      />
    </Screen>
  );
}

export function AuditSummaryScreen({ route }: ScreenProps<'AuditSummary'>): ReactElement {
  return <AuditSummary {...route.params} />;
}
