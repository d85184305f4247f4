import { noop } from 'es-toolkit/function/noop';
import * as Haptics from 'expo-haptics';

import type { HapticFeedback, HapticsAdapter } from '../serviceAdapters';

const PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export const haptics: HapticsAdapter = {
  playFeedback(feedback) {
    PLAYERS[feedback]().catch(noop);
  },
};
