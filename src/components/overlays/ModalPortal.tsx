import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { createContext, useContext, useId, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { useOverlayState } from '../../hooks/useOverlays';

/** The ID of the enclosing sheet, or `null` on a screen. */
export const LayerIdContext = createContext<string | null>(null);

interface ModalPortalProps {
  children: ReactNode;
  onDismiss?: () => void;
}

/** Renders `children` in `ModalHost`, with the navigation context of the screen that owns them. */
export function ModalPortal({ children, onDismiss }: ModalPortalProps): null {
  const id = useId();
  const upsertLayer = useOverlayState((state) => state.upsertLayer);
  const removeLayer = useOverlayState((state) => state.removeLayer);
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => removeLayer(id);
  }, [id, removeLayer]);

  useLayoutEffect(() => {
    const content = (
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <LayerIdContext value={id}>{children}</LayerIdContext>
        </NavigationRouteContext>
      </NavigationContext>
    );
    upsertLayer({ id, content, onDismiss });
  }, [id, children, onDismiss, navigation, route, upsertLayer]);

  return null;
}
