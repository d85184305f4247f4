import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CountTile } from '../../../components/CountTile';
import { Grid } from '../../../components/layout/Grid';
import { countProblems, countStops } from '../../../domain/routes/progress';
import type { Inspection } from '../../../domain/routes/types';

export function InspectionTotals({ inspection }: { inspection: Inspection }): ReactElement {
  const { t } = useTranslation();
  const skippedCount = countStops(inspection, 'skipped');
  const problemCount = countProblems(inspection.stops);
  return (
    <Grid columnCount={3}>
      <CountTile value={countStops(inspection, 'done')} label={t('routes.stopStatus.done')} />
      <CountTile
        value={skippedCount}
        label={t('routes.stopStatus.skipped')}
        color={skippedCount > 0 ? 'warning' : 'text'}
      />
      <CountTile
        value={problemCount}
        label={t('routes.summary.problems', { count: problemCount })}
        color={problemCount > 0 ? 'danger' : 'text'}
      />
    </Grid>
  );
}
