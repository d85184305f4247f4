import { useKeyboardState } from 'react-native-keyboard-controller';

/** With a hardware keyboard or scanner attached, the system reports its toolbar as a keyboard. */
const MIN_KEYBOARD_HEIGHT = 120;

export function useIsSoftKeyboardOpen(): boolean {
  return useKeyboardState(({ isVisible, height }) => isVisible && height > MIN_KEYBOARD_HEIGHT);
}
