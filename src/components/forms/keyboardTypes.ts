import { Platform } from 'react-native';

/** The decimal keypad of iOS has no minus sign. */
export const SIGNED_NUMBER_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
