import type { TFunction } from 'i18next';

import type { LocationSummary } from '../../domain/assets/types';
import { joinDetails, type Formatter } from '../../i18n/createFormatter';

/** "12 assets · Audited 3 days ago" */
export function describeAuditStatus(
  { assetCount, lastAuditedAt }: LocationSummary,
  t: TFunction,
  { formatTimeAgo }: Formatter,
): string {
  return joinDetails(
    t('assets.assetCount', { count: assetCount }),
    lastAuditedAt
      ? t('audits.list.audited', { time: formatTimeAgo(lastAuditedAt) })
      : t('audits.list.neverAudited'),
  );
}
