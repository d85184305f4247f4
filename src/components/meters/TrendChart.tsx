import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, G, Line, Polygon, Polyline, Rect, Text } from 'react-native-svg';

import { fonts, typography } from '../../constants/theme';
import { formatMeasurement } from '../../domain/meters/measurements';
import { layOutTrend } from '../../domain/meters/trend';
import type { Meter } from '../../domain/meters/types';
import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { Column, Row } from '../layout/Flex';

/** Space around the plot, for the markers and labels on its edges. */
const PADDING = 8;
const LABEL_CHARACTER_WIDTH = 8;

interface TrendChartProps {
  /** Must satisfy `hasTrend`. */
  meter: Meter;
  height?: number;
}

function TrendPlot({
  meter,
  width,
  height,
}: Required<TrendChartProps> & { width: number }): ReactElement {
  const { colors } = useTheme();
  const labels = [meter.min, meter.max, ...meter.readings.map(({ value }) => value)];
  const labelLength = Math.max(...labels.map((label) => String(label ?? '').length));
  const plot = {
    width: Math.max(0, width - labelLength * LABEL_CHARACTER_WIDTH - 2 * PADDING),
    height: height - 2 * PADDING,
  };
  const { points, guides, normalBand } = layOutTrend(meter, plot);
  const linePoints = points.map(({ x, y }) => `${x},${y}`).join(' ');

  return (
    <Svg width="100%" height={height}>
      <G transform={`translate(${PADDING / 2} ${PADDING})`} opacity={width > 0 ? 1 : 0}>
        {normalBand ? (
          <Rect
            y={normalBand.top}
            width={plot.width}
            height={normalBand.bottom - normalBand.top}
            fill={colors.successTint}
          />
        ) : (
          <Polygon
            points={`0,${plot.height} ${linePoints} ${plot.width},${plot.height}`}
            fill={colors.infoTint}
          />
        )}
        {guides.map(({ value, y }) => (
          <Fragment key={value}>
            <Line x2={plot.width} y1={y} y2={y} stroke={colors.fieldBorder} strokeDasharray="3 4" />
            <Text
              x={plot.width + PADDING}
              y={y + 4}
              fill={colors.muted}
              fontFamily={fonts.regular}
              fontSize={typography.badge.fontSize}
            >
              {String(value)}
            </Text>
          </Fragment>
        ))}
        <Polyline
          points={linePoints}
          fill="none"
          stroke={colors.info}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {points
          .filter(({ isOutOfRange }, index) => isOutOfRange || index === points.length - 1)
          .map(({ localId, x, y, isOutOfRange }) => (
            <Circle
              key={localId}
              cx={x}
              cy={y}
              r={4.5}
              fill={isOutOfRange ? colors.danger : colors.info}
              stroke={colors.surface}
              strokeWidth={1.5}
            />
          ))}
      </G>
    </Svg>
  );
}

/** The recent readings of a meter over time, on its normal range if it has one. */
export function TrendChart({ meter, height = 88 }: TrendChartProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const [width, setWidth] = useState(0);
  const { readings, unit } = meter;
  const endReadings = [...readings.slice(0, 1), ...readings.slice(-1)];
  const [first = '', last = ''] = endReadings.map(({ value }) => formatMeasurement(value, unit));

  return (
    <Column
      accessible
      role="img"
      aria-label={t('meters.trendSummary', { count: readings.length, first, last })}
      gap="none"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <TrendPlot meter={meter} width={width} height={height} />
      <Row justify="space-between">
        {endReadings.map(({ localId, readAt }) => (
          <AppText key={localId} variant="badge" color="muted">
            {formatDay(readAt)}
          </AppText>
        ))}
      </Row>
    </Column>
  );
}
