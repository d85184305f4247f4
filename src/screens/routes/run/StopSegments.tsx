import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row } from '../../../components/layout/Flex';
import { radius, spacing, type ColorName } from '../../../constants/theme';
import { getProgress } from '../../../domain/routes/progress';
import type { Inspection, InspectionStop } from '../../../domain/routes/types';
import { useTheme } from '../../../hooks/useTheme';

/** With more stops than this, the gaps would take the space of the segments. */
const MAX_SEPARATE_SEGMENTS = 24;

const SEGMENT_COLORS: Record<InspectionStop['status'], ColorName> = {
  pending: 'headerControl',
  done: 'onHeaderSuccess',
  skipped: 'onHeaderMuted',
};

interface StopSegmentsProps {
  inspection: Inspection;
  currentSeq: number | null;
}

/** The header's progress bar, with one segment per stop. */
export function StopSegments({ inspection, currentSeq }: StopSegmentsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { recordedCount, stopCount } = getProgress(inspection);
  const hasGaps = stopCount <= MAX_SEPARATE_SEGMENTS;
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={t('routes.progress', { recordedCount, stopCount })}
      aria-valuemin={0}
      aria-valuemax={stopCount}
      aria-valuenow={recordedCount}
      gap={hasGaps ? 'xs' : 'none'}
      style={styles.bar}
    >
      {inspection.stops.map(({ seq, status }) => {
        const color = seq === currentSeq ? 'onHeaderAccent' : SEGMENT_COLORS[status];
        return (
          <View
            key={seq}
            style={[styles.segment, hasGaps && styles.rounded, { backgroundColor: colors[color] }]}
          />
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { marginTop: spacing.xs },
  segment: { flex: 1, height: 6 },
  rounded: { borderRadius: radius.pill },
});
