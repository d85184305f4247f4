import { useTranslation } from 'react-i18next';

import type { Variance } from '../../../domain/inventory/variance';
import { useFormatter } from '../../../hooks/useFormatter';
import { formatSignedNumber } from '../formatSignedNumber';

/** Returns a function that formats a variance: "−2 (20%)". */
export function useVarianceFormatter(): (variance: Variance) => string {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return ({ qty, percent }) => {
    const qtyText = formatSignedNumber(qty, formatter);
    return percent ? t('counts.variance.withPercent', { qty: qtyText, percent }) : qtyText;
  };
}
