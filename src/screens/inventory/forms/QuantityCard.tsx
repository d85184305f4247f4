import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Field } from '../../../components/forms/Field';
import { QuantityStepper } from '../../../components/forms/QuantityStepper';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/layout/Flex';
import type { BinStock } from '../../../domain/inventory/types';
import { useFormatter } from '../../../hooks/useFormatter';
import type { MovementForm } from './useMovementForm';

type BinBalance = Pick<BinStock, 'bin' | 'currentBal'>;

interface BalanceChangeProps extends BinBalance {
  change: number;
  unit: string | undefined;
}

function BalanceChange({ bin, currentBal, change, unit }: BalanceChangeProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatQuantity } = useFormatter();
  const before = formatNumber(currentBal);
  const after = formatQuantity(currentBal + change, unit);
  return (
    <Row
      accessible
      aria-label={t('inventory.form.balanceChange', { bin, before, after })}
      justify="space-between"
      canWrap
    >
      <AppText color="muted">{t('inventory.binName', { bin })}</AppText>
      <Row>
        <AppText color="muted">{before}</AppText>
        <Icon icon={ArrowRight} color="muted" size={16} />
        <AppText variant="cardTitle" color={currentBal + change < 0 ? 'danger' : 'text'}>
          {after}
        </AppText>
      </Row>
    </Row>
  );
}

interface QuantityCardProps {
  movement: MovementForm;
  hint?: string;
  source?: BinBalance;
  destination?: BinBalance;
}

/** The quantity, and the balances that saving it would leave. */
export function QuantityCard({
  movement,
  hint,
  source,
  destination,
}: QuantityCardProps): ReactElement {
  const { t } = useTranslation();
  const unit = movement.itemRead.data?.issueUnit;
  const { qty } = movement;
  const label = t('inventory.form.quantity');
  return (
    <Card gap="md">
      <Field label={label} hint={hint}>
        <Controller
          control={movement.form.control}
          name="qty"
          render={({ field, fieldState }) => (
            <QuantityStepper
              ref={field.ref}
              label={label}
              unit={unit}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      </Field>
      {source && <BalanceChange {...source} change={-qty} unit={unit} />}
      {destination && <BalanceChange {...destination} change={qty} unit={unit} />}
    </Card>
  );
}
