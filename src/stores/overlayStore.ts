import type { ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand';

interface ModalLayer {
  id: string;
  content: ReactNode;
  /** Called for the backdrop, Android Back and Escape. */
  onDismiss?: () => void;
}

export interface ConfirmationOptions {
  title: string;
  message?: string;
  /** A verb, such as "Discard" or "Move here". */
  confirmLabel: string;
  /** Defaults to "Cancel". `null` leaves only the confirm button. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
  /** Withdraws the question, as if the user had cancelled. */
  signal?: AbortSignal;
}

interface Confirmation extends ConfirmationOptions {
  resolve: (isConfirmed: boolean) => void;
}

interface ToastOptions {
  message: string;
  tone?: 'success' | 'warning';
  action?: { label: string; onPress: () => void };
}

export interface OverlayState {
  /** The open sheets, oldest first. Only the last is visible. */
  layers: ModalLayer[];
  /** The last sheet to close, kept for its exit animation. */
  exitingLayer: ModalLayer | null;
  /** Unanswered confirmations, which show in order. */
  confirmations: Confirmation[];
  toast: ToastOptions | null;
  /** The total height of the bars at the bottom of the screen in front. */
  bottomBarHeight: number;
  upsertLayer: (layer: ModalLayer) => void;
  removeLayer: (id: string) => void;
  clearExitingLayer: () => void;
  confirm: (options: ConfirmationOptions) => Promise<boolean>;
  showToast: (toast: ToastOptions) => void;
  hideToast: () => void;
  /** Returns a function that removes the bar. */
  addBottomBar: (height: number) => () => void;
}

export function createOverlayStore(): StoreApi<OverlayState> {
  return createStore<OverlayState>((set) => ({
    layers: [],
    exitingLayer: null,
    confirmations: [],
    toast: null,
    bottomBarHeight: 0,
    upsertLayer: (layer) =>
      set(({ layers }) => ({
        layers: layers.some(({ id }) => id === layer.id)
          ? layers.map((existing) => (existing.id === layer.id ? layer : existing))
          : [...layers, layer],
        exitingLayer: null,
      })),
    removeLayer: (id) =>
      set(({ layers }) => {
        const remainingLayers = layers.filter((layer) => layer.id !== id);
        return {
          layers: remainingLayers,
          exitingLayer: remainingLayers.length === 0 ? (layers[0] ?? null) : null,
        };
      }),
    clearExitingLayer: () => set({ exitingLayer: null }),
    confirm: (options) =>
      new Promise((resolvePromise) => {
        const confirmation: Confirmation = {
          ...options,
          resolve: (isConfirmed) => {
            set(({ confirmations }) => ({
              confirmations: confirmations.filter((other) => other !== confirmation),
            }));
            resolvePromise(isConfirmed);
          },
        };
        options.signal?.addEventListener('abort', () => confirmation.resolve(false));
        set(({ confirmations }) => ({ confirmations: [...confirmations, confirmation] }));
      }),
    showToast: (toast) => set({ toast }),
    hideToast: () => set({ toast: null }),
    addBottomBar: (height) => {
      set((state) => ({ bottomBarHeight: state.bottomBarHeight + height }));
      return () => set((state) => ({ bottomBarHeight: state.bottomBarHeight - height }));
    },
  }));
}
