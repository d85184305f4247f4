import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useOverlayState } from '../../hooks/useOverlays';

/** Keeps toasts above a bottom bar of `barHeight` while the bar's screen is in front. */
export function useToastOffset(barHeight: number): void {
  const addBottomBar = useOverlayState((state) => state.addBottomBar);
  useFocusEffect(useCallback(() => addBottomBar(barHeight), [addBottomBar, barHeight]));
}
