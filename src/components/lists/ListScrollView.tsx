import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

/** Longer than the 100 ms in which FlashList ignores scroll events. */
const REPEAT_DELAY_MS = 120;

/**
 * The scroll component of a FlashList that drops pages. After FlashList corrects its offset it
 * ignores scrolling for a moment, and a fast scroll that ends then would leave the viewport blank.
 * This view therefore repeats the last event once scrolling has stopped.
 */
export function ListScrollView({ onScroll, ...scrollViewProps }: ScrollViewProps): ReactElement {
  const repeatTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(repeatTimer.current), []);

  return (
    <ScrollView
      {...scrollViewProps}
      scrollEventThrottle={1}
      onScroll={(event) => {
        // The event's values are valid only until this handler returns.
        const contentOffset = { ...event.nativeEvent.contentOffset };
        const lastEvent = { ...event, nativeEvent: { ...event.nativeEvent, contentOffset } };
        onScroll?.(event);
        clearTimeout(repeatTimer.current);
        repeatTimer.current = setTimeout(() => onScroll?.(lastEvent), REPEAT_DELAY_MS);
      }}
    />
  );
}
