import { createContext, useContext } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { OverlayState } from '../stores/overlayStore';

export const OverlayContext = createContext<StoreApi<OverlayState> | null>(null);

export function useOverlayState<Selection>(
  selector: (state: OverlayState) => Selection,
): Selection {
  const store = useContext(OverlayContext);
  if (!store) throw new Error('useOverlayState requires an OverlayProvider ancestor');
  return useStore(store, selector);
}

/** Returns a function that asks a question and resolves to `true` if the user confirms. */
export function useConfirm(): OverlayState['confirm'] {
  return useOverlayState((state) => state.confirm);
}

export function useToast(): OverlayState['showToast'] {
  return useOverlayState((state) => state.showToast);
}
