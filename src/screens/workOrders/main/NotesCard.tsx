import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/layout/Flex';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinDetails } from '../../../i18n/createFormatter';
import type { WorkOrderProps } from '../detail/types';

export function NotesCard({ workOrder }: WorkOrderProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const notes = workOrder.history.filter(({ kind }) => kind === 'note.create').reverse();
  if (notes.length === 0) return null;

  return (
    <Card title={t('workOrders.note.title')} gap="md">
      {notes.map(({ localId, userName, at, memo }) => (
        <Row key={localId} gap="md" align="flex-start">
          <Avatar name={userName} />
          <Column gap="none" isFlexible>
            <AppText selectable>{memo}</AppText>
            <AppText variant="caption" color="muted">
              {joinDetails(userName, formatDateTime(at))}
            </AppText>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
