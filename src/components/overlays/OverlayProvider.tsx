import { useState, type ReactElement, type ReactNode } from 'react';

import { OverlayContext } from '../../hooks/useOverlays';
import { createOverlayStore } from '../../stores/overlayStore';
import { ConfirmationSheet } from './ConfirmationSheet';
import { ModalHost } from './ModalHost';

/** Hosts the sheets, confirmations and toasts of `children`. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [store] = useState(createOverlayStore);
  return (
    <OverlayContext value={store}>
      {children}
      <ConfirmationSheet />
      <ModalHost />
    </OverlayContext>
  );
}
