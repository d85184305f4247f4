import { useWindowDimensions } from 'react-native';

/** At the default text size. */
const MIN_REGULAR_HEIGHT = 640;

/** True on a small phone, in landscape or with large text, where decoration yields to content. */
export function useIsShortWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
