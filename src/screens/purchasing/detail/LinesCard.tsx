import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { calculateTotal } from '../../../domain/purchasing/calculateTotal';
import type { PurchasingDocument } from '../../../domain/purchasing/types';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormatter } from '../../../hooks/useFormatter';
import { useMoneyFormatter } from '../../../hooks/useMoneyFormatter';
import { useHasGrant } from '../../../hooks/useProfile';
import { joinDetails } from '../../../i18n/createFormatter';
import { TotalRow } from '../TotalRow';

function LineRow({ line }: { line: PurchasingDocument['lines'][number] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDate, formatQuantity } = useFormatter();
  const formatMoney = useMoneyFormatter();
  const canOpenItem = useHasGrant('inventory.read');
  const { itemnum, unitCost } = line;
  const quantity = formatQuantity(line.qty, line.issueUnit);
  const subtitleLines = [
    unitCost === null
      ? quantity
      : t('purchasing.line.pricedQuantity', { quantity, unitCost: formatMoney(unitCost) }),
    joinDetails(
      itemnum,
      'requiredDate' in line &&
        t('purchasing.line.neededBy', { date: formatDate(line.requiredDate) }),
    ),
  ];

  return (
    <ListRow
      title={line.description}
      subtitle={subtitleLines.join('\n')}
      trailing={
        <AppText variant="label" color={unitCost === null ? 'muted' : 'text'}>
          {unitCost === null ? t('purchasing.line.noPrice') : formatMoney(calculateTotal([line]))}
        </AppText>
      }
      onPress={canOpenItem ? () => navigation.push('ItemDetail', { itemnum }) : undefined}
    />
  );
}

export function LinesCard({ document }: { document: PurchasingDocument }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListCard title={t('purchasing.fields.lines')}>
      {document.lines.map((line, index) => (
        <LineRow key={index} line={line} />
      ))}
      <TotalRow lines={document.lines} isEstimate={'prnum' in document} />
    </ListCard>
  );
}
