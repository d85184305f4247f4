import type { ReactElement, ReactNode } from 'react';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, sizes, spacing } from '../../constants/theme';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { createStyles } from '../../hooks/useTheme';
import { Column } from '../layout/Flex';
import { ModalPortal } from './ModalPortal';
import { SheetTitleBar, type SheetTitleBarProps } from './SheetTitleBar';
import { SheetScrollView } from './SheetScrollView';
import { useSwipeToClose } from './useSwipeToClose';

interface SheetProps extends SheetTitleBarProps {
  isOpen: boolean;
  /** Buttons, which stay visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Takes the full height and does not scroll, for children that hold a list of their own. */
  isFullHeight?: boolean;
  /**
   * Keep the state of a text input in a component among these children, as `FormTextField` does.
   * State from outside the sheet arrives one render later, which moves the cursor.
   */
  children?: ReactNode;
}

function SheetPanel({
  footer,
  isFullHeight,
  children,
  ...headerProps
}: Omit<SheetProps, 'isOpen'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCompact = useBreakpoint() === 'compact';
  const onSwipeClose = isCompact ? headerProps.onClose : undefined;
  const { gesture, animatedStyle } = useSwipeToClose(onSwipeClose);

  return (
    <Animated.View
      onAccessibilityEscape={headerProps.onClose}
      style={[
        styles.sheet,
        isCompact ? { paddingBottom: insets.bottom + spacing.lg } : styles.dialog,
        isFullHeight && styles.fullHeight,
        animatedStyle,
      ]}
    >
      <SheetTitleBar
        {...headerProps}
        swipeGesture={gesture}
        hasHandle={onSwipeClose !== undefined}
      />
      {isFullHeight ? children : <SheetScrollView>{children}</SheetScrollView>}
      {footer && (
        <Column gap="sm" style={styles.footer}>
          {footer}
        </Column>
      )}
    </Animated.View>
  );
}

/** A bottom sheet on a phone, and a centered dialog on a wider screen. */
export function Sheet({ isOpen, ...panelProps }: SheetProps): ReactElement | null {
  if (!isOpen) return null;
  return (
    <ModalPortal onDismiss={panelProps.onClose}>
      <SheetPanel {...panelProps} />
    </ModalPortal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  sheet: {
    width: '100%',
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  dialog: {
    maxWidth: sizes.dialogMaxWidth,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xl,
    borderRadius: radius.sheet,
  },
  fullHeight: { flexGrow: 1, paddingBottom: 0, overflow: 'hidden' },
  footer: { paddingTop: spacing.lg, paddingHorizontal: spacing.lg },
}));
