import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Column, Row } from '../../components/layout/Flex';
import { ProgressBar } from '../../components/ProgressBar';
import { getProgress } from '../../domain/routes/progress';
import type { Inspection } from '../../domain/routes/types';

export function InspectionProgress({ inspection }: { inspection: Inspection }): ReactElement {
  const { t } = useTranslation();
  const { recordedCount, stopCount } = getProgress(inspection);
  const label = t('routes.progress', { recordedCount, stopCount });
  return (
    <Row gap="md">
      <Column isFlexible>
        <ProgressBar progress={recordedCount / stopCount} accessibilityLabel={label} />
      </Column>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
    </Row>
  );
}
