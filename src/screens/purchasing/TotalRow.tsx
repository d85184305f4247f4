import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { calculateTotal } from '../../domain/purchasing/calculateTotal';
import { useMoneyFormatter } from '../../hooks/useMoneyFormatter';

interface TotalRowProps {
  lines: Parameters<typeof calculateTotal>[0];
  /** A requisition is priced from the catalog, not by a vendor. */
  isEstimate: boolean;
}

export function TotalRow({ lines, isEstimate }: TotalRowProps): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormatter();
  const hasUnpricedLines = lines.some(({ unitCost }) => unitCost === null);
  return (
    <ListRow
      title={t(isEstimate ? 'purchasing.fields.estimatedTotal' : 'purchasing.fields.total')}
      subtitle={hasUnpricedLines ? t('purchasing.form.unpricedItems') : null}
      trailing={<AppText variant="heading">{formatMoney(calculateTotal(lines))}</AppText>}
    />
  );
}
