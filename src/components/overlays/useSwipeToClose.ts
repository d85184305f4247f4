import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';

import { TRANSITION_MS } from '../../constants/theme';

const MIN_CLOSING_DISTANCE = 80;
/** In points per second. */
const MIN_CLOSING_VELOCITY = 800;

/** Returns a gesture that moves a bottom sheet down with the finger, and the sheet's style. */
export function useSwipeToClose(onClose: (() => void) | undefined): {
  gesture: PanGesture;
  animatedStyle: AnimatedStyle<ViewStyle>;
} {
  const offset = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  const gesture = Gesture.Pan()
    .withTestId('sheet-swipe')
    .enabled(onClose !== undefined)
    .runOnJS(true)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, isReleased) => {
      const isClosing =
        isReleased && (translationY > MIN_CLOSING_DISTANCE || velocityY > MIN_CLOSING_VELOCITY);
      // A closing sheet also returns, after its exit: `onClose` may ask first and keep it open.
      offset.set(
        withDelay(isClosing ? TRANSITION_MS : 0, withTiming(0, { duration: TRANSITION_MS })),
      );
      if (isClosing) onClose?.();
    });

  return { gesture, animatedStyle };
}
