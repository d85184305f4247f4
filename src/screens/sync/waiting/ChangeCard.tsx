import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import type { PendingTransaction } from '../../../domain/transactions/types';
import { ChangeRow } from './ChangeRow';
import type { ChangeState } from './changeState';

const BADGE_APPEARANCES = {
  queued: { tone: 'neutral' },
  sending: { tone: 'info' },
  unconfirmed: { tone: 'warning', icon: LockKeyhole },
  rejected: { tone: 'danger' },
} as const;

interface ChangeCardProps {
  transaction: PendingTransaction;
  state: ChangeState;
  onPress: () => void;
}

export function ChangeCard({ transaction, state, onPress }: ChangeCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress} style={styles.card}>
      <ChangeRow
        transaction={transaction}
        trailing={<Badge {...BADGE_APPEARANCES[state]} label={t(`sync.state.${state}`)} />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});
