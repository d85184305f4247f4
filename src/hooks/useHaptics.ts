import type { HapticFeedback } from '../platform/serviceAdapters';
import { useAdapters } from './useAdapters';

export function useHaptics(): (feedback: HapticFeedback) => void {
  return useAdapters().haptics.playFeedback;
}
