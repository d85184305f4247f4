import CircleCheck from 'lucide-react-native/icons/circle-check';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/layout/Flex';
import { NoticeCard } from '../../../components/NoticeCard';
import { SectionLabel } from '../../../components/SectionLabel';
import { spacing } from '../../../constants/theme';
import type { InspectionStop, RouteStop } from '../../../domain/routes/types';
import { useFormatter } from '../../../hooks/useFormatter';
import { describeStopTarget } from '../routeText';
import type { InspectionRun } from './useInspectionRun';

interface StopHeadingProps {
  run: InspectionRun;
  stop: InspectionStop;
  definition: RouteStop;
}

export function StopHeading({ run, stop, definition }: StopHeadingProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { stops } = run.inspection;
  const stopNumber = stops.findIndex(({ seq }) => seq === stop.seq) + 1;

  return (
    <>
      <SectionLabel
        title={t('routes.stop.number', { stopNumber, stopCount: stops.length })}
        action={{ label: t('routes.stop.allStops'), onPress: () => run.openStop(null) }}
      />
      <Column gap="none" style={styles.title}>
        <AppText role="heading" variant="title" maxFontSizeMultiplier={1.3}>
          {definition.description}
        </AppText>
        <AppText variant="caption" color="muted">
          {describeStopTarget(definition)}
        </AppText>
      </Column>
      {stop.status === 'done' && stop.recordedAt !== null && (
        <NoticeCard
          tone="success"
          icon={CircleCheck}
          title={t('routes.stop.alreadyDone', { time: formatTime(stop.recordedAt) })}
          message={t('routes.stop.alreadyDoneAdvice')}
        />
      )}
      {stop.skipReason !== null && (
        <NoticeCard
          tone="warning"
          icon={SkipForward}
          title={t('routes.stopStatus.skipped')}
          message={stop.skipReason}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The title overlaps the touch target of the label's action, and must not block it.
  title: { marginTop: -spacing.lg, pointerEvents: 'none' },
});
