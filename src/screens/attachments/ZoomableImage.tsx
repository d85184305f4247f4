import { Image } from 'expo-image';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/layout/Flex';
import { radius, spacing, TRANSITION_MS } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';

const MAX_SCALE = 6;
const ZOOM_STEP = 2.5;
const MIN_SWIPE_DISTANCE = 60;

interface ZoomableImageProps {
  uri: string;
  accessibilityLabel: string;
  /** Called for a horizontal swipe while not zoomed: 1 for the next image, -1 for the previous. */
  onSwipe: (step: number) => void;
  onError: () => void;
}

/** Limits a translation, so that the edge of a view of `length` at `scale` stays off screen. */
function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Zooms by pinch, by double tap and, for a gloved hand, by buttons. */
export function ZoomableImage({
  uri,
  accessibilityLabel,
  onSwipe,
  onError,
}: ZoomableImageProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function zoomTo(targetScale: number): void {
    'worklet';
    scale.set(withTiming(clamp(targetScale, 1, MAX_SCALE), { duration: TRANSITION_MS }));
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    });
  const swipe = Gesture.Pan()
    .maxPointers(1)
    .onEnd(({ translationX }, isComplete) => {
      if (isComplete && scale.get() === 1 && Math.abs(translationX) > MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(spacing.xl)
    .onStart(() => zoomTo(scale.get() > 1 ? 1 : ZOOM_STEP));

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <View onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)} style={styles.frame}>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, swipe, doubleTap)}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View style={[styles.image, transformStyle]}>
            <Image
              source={{ uri }}
              accessible
              accessibilityLabel={accessibilityLabel}
              contentFit="contain"
              cachePolicy="none"
              allowDownscaling={false}
              onError={onError}
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <Row gap="none" style={styles.buttons}>
        <IconButton
          variant="header"
          icon={ZoomOut}
          label={t('attachments.viewer.zoomOut')}
          onPress={() => zoomTo(scale.get() / ZOOM_STEP)}
        />
        <IconButton
          variant="header"
          icon={ZoomIn}
          label={t('attachments.viewer.zoomIn')}
          onPress={() => zoomTo(scale.get() * ZOOM_STEP)}
        />
      </Row>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: colors.backdrop },
  image: { flex: 1, pointerEvents: 'none' },
  buttons: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.headerControl,
  },
}));
