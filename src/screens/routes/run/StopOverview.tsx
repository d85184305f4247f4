import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Screen } from '../../../components/layout/Screen';
import type { ScreenHeaderProps } from '../../../components/layout/ScreenHeader';
import { ListCard } from '../../../components/ListCard';
import { countStops, findNextSeq } from '../../../domain/routes/progress';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { InspectionSummary } from '../results/InspectionSummary';
import { StopStatusRow } from '../results/StopStatusRow';
import { SkipSheet } from './SkipSheet';
import type { InspectionRun } from './useInspectionRun';

interface StopOverviewProps {
  header: ScreenHeaderProps;
  run: InspectionRun;
}

/** Every stop with its status. The inspection is reviewed and finished here. */
export function StopOverview({ header, run }: StopOverviewProps): ReactElement {
  const { t } = useTranslation();
  const skipSheet = useDisclosure();
  const { inspection, draft, openStop, finishInspection } = run;
  const pendingCount = countStops(inspection, 'pending');

  const actionBar =
    pendingCount === 0 ? (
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
      <InspectionSummary inspection={inspection} />
      <ListCard title={t('routes.stop.allStops')}>
        {inspection.stops.map((stop, index) => (
          <StopStatusRow
            key={stop.seq}
            stop={stop}
            position={index + 1}
            detail={draft.inputs[stop.seq] && t('routes.stop.unsavedInput')}
            onPress={() => openStop(stop.seq)}
          />
        ))}
      </ListCard>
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
