import { clamp } from 'es-toolkit/math/clamp';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius, spacing } from '../../constants/theme';
import { isOutsideLimits } from '../../domain/meters/measurements';
import type { Limits } from '../../domain/meters/types';
import { createStyles } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { Column, Row } from '../layout/Flex';

/** The share of the track that lies beyond each limit. */
const MARGIN_PERCENT = 20;
const MARKER_SIZE = 16;
/** The labels have fixed widths, and wrap at a larger scale. */
const MAX_FONT_SCALE = 1.3;

/** Returns the position of `value` on the track. The size of a single limit sets the scale. */
function calculateMarkerPercent(value: number, { min, max }: Limits): number {
  const span = (min !== null && max !== null ? max - min : Math.abs(min ?? max ?? 0)) || 1;
  const start = min ?? (max ?? 0) - span;
  return clamp(MARGIN_PERCENT + ((value - start) / span) * (100 - 2 * MARGIN_PERCENT), 2, 98);
}

interface RangeBarProps {
  limits: Limits;
  value: number | null;
}

export function RangeBar({ limits, value }: RangeBarProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { min, max } = limits;
  if (min === null && max === null) return null;

  const isOutside = value !== null && isOutsideLimits(value, limits);
  const renderLimit = (limit: number | null): ReactElement => (
    <AppText
      variant="caption"
      color="muted"
      align="center"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={styles.limit}
    >
      {limit}
    </AppText>
  );
  return (
    <Column accessible gap="xs">
      <View style={styles.track}>
        <View style={[styles.normal, min === null && { left: 0 }, max === null && { right: 0 }]} />
        {value !== null && (
          <View
            style={[
              styles.marker,
              isOutside && styles.outsideMarker,
              { left: `${calculateMarkerPercent(value, limits)}%` },
            ]}
          />
        )}
      </View>
      <Row gap="none" align="flex-start" justify="center">
        {renderLimit(min)}
        <AppText
          variant={isOutside ? 'captionStrong' : 'caption'}
          color={isOutside ? 'danger' : 'muted'}
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.label}
        >
          {t(isOutside ? 'meters.range.outside' : 'meters.range.label')}
        </AppText>
        {renderLimit(max)}
      </Row>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    height: 6,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  normal: {
    position: 'absolute',
    left: `${MARGIN_PERCENT}%`,
    right: `${MARGIN_PERCENT}%`,
    height: '100%',
    borderRadius: radius.pill,
    backgroundColor: colors.success,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.text,
  },
  outsideMarker: { backgroundColor: colors.danger },
  // These widths center each limit under its end of the normal range.
  limit: { width: '20%' },
  label: { width: '40%' },
}));
