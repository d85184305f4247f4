import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import type { PurchasingDocument } from '../../../domain/purchasing/types';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinDetails } from '../../../i18n/createFormatter';
import { DOCUMENT_APPEARANCES } from '../DocumentStatusBadge';

/** The document's history, newest first. Only a rejection has a memo. */
export function DocumentActivity({
  history,
}: Pick<PurchasingDocument, 'history'>): ReactElement | null {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  if (history.length === 0) return null;

  return (
    <ListCard title={t('purchasing.activity.title')}>
      {[...history].reverse().map(({ localId, status, memo, userName, at }) => {
        const key = memo ? 'rejected' : (status ?? 'draft');
        const title = t(
          key === 'draft' || key === 'WAPPR'
            ? `purchasing.activity.${key}`
            : `purchasing.status.${key}`,
        );
        return (
          <ListRow
            key={localId}
            {...DOCUMENT_APPEARANCES[key]}
            title={title}
            subtitle={joinDetails(userName, formatDateTime(at))}
          />
        );
      })}
    </ListCard>
  );
}
