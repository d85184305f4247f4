const LONG_PRESS_MS = 300;

/**
 * On a phone, a gesture that starts with a long press keeps the touch. A browser would scroll
 * instead, and cancel the gesture.
 */
export function preventScrollAfterLongPress(): void {
  let startedAtMs = 0;
  window.addEventListener('touchstart', ({ timeStamp }) => (startedAtMs = timeStamp));
  window.addEventListener(
    'touchmove',
    (event) => {
      // The events of a touch that already scrolls are not cancelable.
      if (event.cancelable && event.timeStamp - startedAtMs >= LONG_PRESS_MS)
        event.preventDefault();
    },
    { passive: false },
  );
}
