import { clamp } from 'es-toolkit/math/clamp';
import { useRef, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { lightTheme, radius, spacing } from '../../constants/theme';
import {
  buildStrokePath,
  calculateFitScale,
  getSignatureViewBox,
  type Point,
  type Stroke,
} from '../../domain/attachments/signature';
import { createStyles } from '../../hooks/useTheme';

/** A signature is dark on white in both themes, as it is in a printed report. */
const CANVAS_COLORS = lightTheme.colors;
const EXPORT_SIZE = { width: 480, height: 240 };
const BASELINE_PERCENT = 66;

interface SignaturePadProps {
  strokes: Stroke[];
  onStroke: (stroke: Stroke) => void;
  isInvalid: boolean;
  /** Receives the drawing to capture, which is cropped to `strokes`. */
  exportRef: Ref<Svg>;
}

function StrokePath({ strokes }: { strokes: Stroke[] }): ReactElement {
  return (
    <Path
      d={strokes.map(buildStrokePath).join('')}
      fill="none"
      stroke={CANVAS_COLORS.text}
      strokeWidth={3}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

function CroppedDrawing({
  strokes,
  exportRef,
}: Pick<SignaturePadProps, 'strokes' | 'exportRef'>): ReactElement {
  const box = getSignatureViewBox(strokes, EXPORT_SIZE.width / EXPORT_SIZE.height);
  return (
    <Svg ref={exportRef} {...EXPORT_SIZE} viewBox={`${box.x} ${box.y} ${box.width} ${box.height}`}>
      <Rect {...box} fill={CANVAS_COLORS.surface} />
      <StrokePath strokes={strokes} />
    </Svg>
  );
}

export function SignaturePad({
  strokes,
  onStroke,
  isInvalid,
  exportRef,
}: SignaturePadProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [size, setSize] = useState({ width: 0, height: 0 });
  // Points are relative to the middle of the line, so the strokes stay on it when the device rotates.
  const anchor = { x: size.width / 2, y: (size.height * BASELINE_PERCENT) / 100 };
  const scale = calculateFitScale(strokes, anchor, size);
  const [activeStroke, setActiveStroke] = useState<Stroke>([]);
  // Several touch events can arrive between two renders.
  const touch = useRef<{ origin: Point; stroke: Stroke }>({ origin: { x: 0, y: 0 }, stroke: [] });

  function startStroke(event: GestureResponderEvent): void {
    // On Android `locationX` refers to whichever view is under the finger, so moves use `pageX`.
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    touch.current = { origin: { x: pageX - locationX, y: pageY - locationY }, stroke: [] };
    extendStroke(event);
  }

  function extendStroke({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    const { origin, stroke } = touch.current;
    const point = {
      x: (clamp(pageX - origin.x, 0, size.width) - anchor.x) / scale,
      y: (clamp(pageY - origin.y, 0, size.height) - anchor.y) / scale,
    };
    touch.current.stroke = [...stroke, point];
    setActiveStroke(touch.current.stroke);
  }

  function finishStroke(): void {
    onStroke(touch.current.stroke);
    setActiveStroke([]);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('attachments.signature.pad')}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startStroke}
      onResponderMove={extendStroke}
      onResponderRelease={finishStroke}
      onResponderTerminate={finishStroke}
      style={[styles.pad, isInvalid && styles.invalid]}
    >
      {/* Android captures only a view that it has drawn, so this one is covered instead of hidden. */}
      <View style={styles.export}>
        {strokes.length > 0 && <CroppedDrawing strokes={strokes} exportRef={exportRef} />}
      </View>
      <View style={[StyleSheet.absoluteFill, styles.canvas]}>
        <View style={styles.baseline}>
          <AppText variant="caption" align="center" selectable={false} style={styles.prompt}>
            {t('attachments.signature.prompt')}
          </AppText>
        </View>
        <Svg width="100%" height="100%">
          <G transform={`translate(${anchor.x} ${anchor.y}) scale(${scale})`}>
            <StrokePath strokes={[...strokes, activeStroke]} />
          </G>
        </Svg>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pad: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
  },
  invalid: { borderColor: colors.danger },
  export: { position: 'absolute', pointerEvents: 'none' },
  canvas: { backgroundColor: CANVAS_COLORS.surface, pointerEvents: 'none' },
  baseline: {
    position: 'absolute',
    top: `${BASELINE_PERCENT}%`,
    left: spacing.xl,
    right: spacing.xl,
    borderTopWidth: 1,
    borderTopColor: CANVAS_COLORS.fieldBorder,
  },
  prompt: { paddingTop: spacing.sm, color: CANVAS_COLORS.muted },
}));
