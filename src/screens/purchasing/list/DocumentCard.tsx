import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/layout/Flex';
import { NotSyncedBadge } from '../../../components/NotSyncedBadge';
import { getDocumentNumber } from '../../../domain/purchasing/documents';
import type { DocumentSummary, DocumentType } from '../../../domain/purchasing/types';
import { useFormatter } from '../../../hooks/useFormatter';
import { useMoneyFormatter } from '../../../hooks/useMoneyFormatter';
import { joinDetails } from '../../../i18n/createFormatter';
import { DocumentStatusBadge } from '../DocumentStatusBadge';

interface DocumentCardProps {
  type: DocumentType;
  document: DocumentSummary;
  isSelected?: boolean;
  onPress?: () => void;
}

export function DocumentCard({ type, document, ...cardProps }: DocumentCardProps): ReactElement {
  const { formatDay } = useFormatter();
  const formatMoney = useMoneyFormatter();
  const [origin, date] =
    'vendor' in document
      ? [document.vendor, document.orderDate]
      : [joinDetails(document.requestedByName, document.wonum), document.requestedAt];

  return (
    <Card gap="md" style={styles.card} {...cardProps}>
      <Column gap="none">
        <Row justify="space-between" canWrap>
          <AppText variant="captionStrong" color="muted">
            {getDocumentNumber(document)}
          </AppText>
          <Row canWrap>
            <NotSyncedBadge type={type} id={document.id} />
            <AppText variant="caption" color="muted">
              {formatDay(date)}
            </AppText>
          </Row>
        </Row>
        <AppText variant="cardTitle" numberOfLines={2} style={styles.title}>
          {document.description || origin}
        </AppText>
        {document.description !== '' && (
          <AppText variant="caption" color="muted" numberOfLines={2}>
            {origin}
          </AppText>
        )}
      </Column>
      <Row justify="space-between" canWrap>
        <DocumentStatusBadge {...document} />
        <AppText variant="cardTitle">{formatMoney(document.total)}</AppText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between', paddingVertical: 14 },
  title: { marginVertical: 2 },
});
