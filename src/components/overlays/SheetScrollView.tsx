import { useRef, type ReactElement, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type FocusEvent,
  type LayoutChangeEvent,
} from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { useIsSoftKeyboardOpen } from '../../hooks/useIsSoftKeyboardOpen';

/** The content of a sheet. The keyboard shortens it, and iOS does not follow the focused field. */
export function SheetScrollView({ children }: { children: ReactNode }): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const focusedView = useRef<FocusEvent['target']>(null);
  const isSoftKeyboardOpen = useIsSoftKeyboardOpen();

  function revealFocusedView({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!isSoftKeyboardOpen || !content.current) return;
    focusedView.current?.measureLayout(content.current, (_left, top, _width, height) => {
      // The extra space keeps the error under the field visible.
      const offset = Math.min(top, top + height + sizes.control - layout.height);
      scrollView.current?.scrollTo({ y: Math.max(0, offset), animated: false });
    });
  }

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      onLayout={revealFocusedView}
      style={styles.scrollView}
    >
      <View
        ref={content}
        onFocus={({ target }) => (focusedView.current = target)}
        style={styles.content}
      >
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
