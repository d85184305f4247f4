import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { RecordHeading } from '../../../components/layout/RecordHeading';
import { Screen } from '../../../components/layout/Screen';
import { NoticeCard } from '../../../components/NoticeCard';
import { NotSyncedBadge } from '../../../components/NotSyncedBadge';
import { ReadFallback } from '../../../components/ReadFallback';
import { getDocumentNumber, SECURITY_APPS } from '../../../domain/purchasing/documents';
import type { DocumentReference } from '../../../domain/purchasing/types';
import { useMoneyFormatter } from '../../../hooks/useMoneyFormatter';
import { useHasGrant } from '../../../hooks/useProfile';
import { useRecord } from '../../../hooks/useRecord';
import type { ScreenProps } from '../../../navigation/types';
import { DOCUMENT_APPEARANCES, DocumentStatusBadge } from '../DocumentStatusBadge';
import { ApprovalActions } from './ApprovalActions';
import { DocumentActivity } from './DocumentActivity';
import { DocumentOriginCard } from './DocumentOriginCard';
import { CancelDraftButton, DraftActions } from './DraftActions';
import { LinesCard } from './LinesCard';

export function DocumentDetail({ type, id }: DocumentReference): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormatter();
  const read = useRecord(type, id);
  const app = SECURITY_APPS[type];
  const isApprover = useHasGrant(`${app}.approve`);
  const canCreate = useHasGrant('requisitions.create');
  const limitRead = useRecord('approvalLimit', isApprover ? app : null);
  const document = read.data;

  if (!document) {
    return (
      <Screen title={t(`purchasing.${type}.name`)}>
        <ReadFallback read={read} />
      </Screen>
    );
  }

  const { status, total, rejectionReason, changedByName, history } = document;
  const isEditable = canCreate && status === 'draft';
  // If the limit cannot be read, the decision is offered and the server checks it.
  const isDecisionDue =
    status === 'WAPPR' && isApprover && Boolean(limitRead.data ?? limitRead.error);
  const limit = limitRead.data?.amount ?? Infinity;
  const actionBar = isEditable ? (
    <DraftActions draft={document} />
  ) : (
    isDecisionDue && total <= limit && <ApprovalActions type={type} document={document} />
  );

  return (
    <Screen
      title={getDocumentNumber(document)}
      headerContent={
        <RecordHeading title={document.description || t(`purchasing.${type}.name`)}>
          <DocumentStatusBadge {...document} />
          <NotSyncedBadge type={type} id={id} />
          <AppText
            variant="heading"
            color="onHeader"
            align="right"
            maxFontSizeMultiplier={1.3}
            style={styles.total}
          >
            {formatMoney(total)}
          </AppText>
        </RecordHeading>
      }
      actionBar={actionBar}
      onRefresh={read.refresh}
    >
      {isEditable && (
        <NoticeCard
          {...DOCUMENT_APPEARANCES.draft}
          title={t('purchasing.draft.notice')}
          message={t('purchasing.draft.noticeAdvice')}
        />
      )}
      {isDecisionDue && total > limit && (
        <NoticeCard
          tone="warning"
          icon={ShieldAlert}
          title={t('purchasing.approval.aboveLimit')}
          message={t('purchasing.approval.aboveLimitAdvice', { limit: formatMoney(limit) })}
        />
      )}
      {status === 'CAN' && rejectionReason !== null && (
        <NoticeCard
          {...DOCUMENT_APPEARANCES.rejected}
          title={
            changedByName
              ? t('purchasing.rejection.rejectedBy', { name: changedByName })
              : t('purchasing.status.rejected')
          }
          message={rejectionReason}
        />
      )}
      <DocumentOriginCard document={document} />
      <LinesCard document={document} />
      <DocumentActivity history={history} />
      {isEditable && <CancelDraftButton draft={document} />}
    </Screen>
  );
}

export function DocumentDetailScreen({ route }: ScreenProps<'PurchasingDetail'>): ReactElement {
  return <DocumentDetail key={route.params.id} {...route.params} />;
}

const styles = StyleSheet.create({
  total: { flexGrow: 1 },
});
