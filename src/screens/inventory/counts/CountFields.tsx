import Check from 'lucide-react-native/icons/check';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { QuantityStepper } from '../../../components/forms/QuantityStepper';
import { Column } from '../../../components/layout/Flex';
import { NoticeCard } from '../../../components/NoticeCard';
import {
  calculateVariance,
  VARIANCE_THRESHOLD_PERCENT,
  type Variance,
} from '../../../domain/inventory/variance';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { createCountedQuantitySchema } from '../forms/movementSchemas';
import { COUNT_APPEARANCES } from './countAppearances';
import { useVarianceFormatter } from './useVarianceFormatter';

function VarianceNotice({ variance }: { variance: Variance }): ReactElement {
  const { t } = useTranslation();
  const formatVariance = useVarianceFormatter();
  const { status, percent } = variance;
  const title =
    status === 'matches'
      ? t('counts.variance.none')
      : t('counts.variance.title', { variance: formatVariance(variance) });
  const message = t(`counts.variance.${percent === null ? 'unexpectedStock' : status}`, {
    threshold: VARIANCE_THRESHOLD_PERCENT,
  });
  useAnnouncement(`${title}. ${message}`);
  return <NoticeCard {...COUNT_APPEARANCES[status]} title={title} message={message} />;
}

interface CountFieldsProps extends Omit<ComponentProps<typeof QuantityStepper>, 'label'> {
  currentBal: number;
}

/** The counted quantity, with its variance as it is typed. */
export function CountFields({ currentBal, ...stepperProps }: CountFieldsProps): ReactElement {
  const { t } = useTranslation();
  const countedQty = createCountedQuantitySchema(t).safeParse(stepperProps.value).data;
  return (
    <Column>
      <QuantityStepper label={t('counts.form.quantity')} {...stepperProps} />
      <Column justify="center" style={styles.result}>
        {countedQty === undefined ? (
          <Button
            variant="outline"
            icon={Check}
            label={t('counts.form.sameAsRecord')}
            isDisabled={currentBal < 0}
            onPress={() => stepperProps.onChange(String(currentBal))}
          />
        ) : (
          <VarianceNotice variance={calculateVariance(countedQty, currentBal)} />
        )}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  // The height of the notice, so that the stepper stays under the thumb when the notice appears.
  result: { minHeight: 66 },
});
