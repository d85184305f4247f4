import { useLayoutEffect, useRef, type ComponentPropsWithRef, type ReactElement } from 'react';
import { View } from 'react-native';

/**
 * The `CellRendererComponent` of every FlashList. A layout event can arrive after `data` has
 * shrunk, and FlashList's handler for the removed index then throws an uncaught error:
 * https://github.com/Shopify/flash-list/issues/2291
 */
export function ListCell({
  ref,
  style,
  onLayout,
  children,
}: ComponentPropsWithRef<typeof View>): ReactElement {
  const currentHandler = useRef(onLayout);
  useLayoutEffect(() => {
    currentHandler.current = onLayout;
    return () => {
      currentHandler.current = undefined;
    };
  }, [onLayout]);

  return (
    <View ref={ref} style={style} onLayout={(event) => currentHandler.current?.(event)}>
      {children}
    </View>
  );
}
