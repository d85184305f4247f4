import type { HapticFeedback } from '../platform/serviceAdapters';
import { useAdapters } from './useAdapters';

export function useHapticFeedback(): (feedback: HapticFeedback) => void {
  return useAdapters().haptics.playFeedback;
}
