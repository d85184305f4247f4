import type { ComponentProps, ReactElement } from 'react';

import { ListRow } from '../../../components/ListRow';
import type { PendingTransaction } from '../../../domain/transactions/types';
import { getPresentation } from '../changePresentations';
import { useChangeText } from './useChangeText';

interface ChangeRowProps extends Omit<ComponentProps<typeof ListRow>, 'title' | 'subtitle'> {
  transaction: PendingTransaction;
}

export function ChangeRow({ transaction, ...rowProps }: ChangeRowProps): ReactElement {
  const { title, subtitle } = useChangeText(transaction);
  const { icon } = getPresentation(transaction.kind);
  return <ListRow icon={icon} title={title} subtitle={subtitle} {...rowProps} />;
}
