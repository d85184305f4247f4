import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Screen } from '../../../components/layout/Screen';
import type { ScreenHeaderProps } from '../../../components/layout/ScreenHeader';
import { ListCard } from '../../../components/ListCard';
import { countStops, findNextSeq } from '../../../domain/routes/progress';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { InspectionProblems } from '../results/InspectionProblems';
import { InspectionTotals } from '../results/InspectionTotals';
import { StopStatusRow } from '../results/StopStatusRow';
import { SkipSheet } from './SkipSheet';
import type { InspectionRun } from './useInspectionRun';

interface StopOverviewProps {
  header: ScreenHeaderProps;
  run: InspectionRun;
}

/** Every stop with its status. Once no stop is pending, the problems come first, for review. */
export function StopOverview({ header, run }: StopOverviewProps): ReactElement {
  const { t } = useTranslation();
  const skipSheet = useDisclosure();
  const { inspection, draft, openStop, finishInspection } = run;
  const pendingCount = countStops(inspection, 'pending');
  const canFinish = pendingCount === 0;

  const actionBar = canFinish ? (
    <Button icon={Flag} label={t('routes.finish')} onPress={finishInspection} isFlexible />
  ) : (
    <>
      <Button variant="outline" label={t('routes.finishEarly')} onPress={skipSheet.open} />
      <Button
        label={t('routes.continue')}
        onPress={() => openStop(findNextSeq(inspection))}
        isFlexible
      />
    </>
  );
  return (
    <Screen {...header} actionBar={actionBar}>
      <InspectionTotals inspection={inspection} />
      {canFinish && <InspectionProblems inspection={inspection} />}
      <ListCard title={t('routes.stop.allStops')}>
        {inspection.stops.map((stop, index) => (
          <StopStatusRow
            key={stop.seq}
            stop={stop}
            stopNumber={index + 1}
            detail={draft.inputs[stop.seq] && t('routes.stop.unsavedInput')}
            onPress={() => openStop(stop.seq)}
          />
        ))}
      </ListCard>
      {!canFinish && <InspectionProblems inspection={inspection} />}
      <SkipSheet
        isOpen={skipSheet.isOpen}
        onClose={skipSheet.close}
        title={t('routes.skip.remainingTitle', { count: pendingCount })}
        confirmLabel={t('routes.skip.remainingConfirm')}
        onSkip={finishInspection}
      />
    </Screen>
  );
}
