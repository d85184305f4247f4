import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, sizes, spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { useOverlayState } from '../../hooks/useOverlays';
import { createStyles } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../layout/Flex';
import { Touchable } from '../Touchable';

const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 8000;

/** Announces each toast and hides it after its duration, even if it changes position meanwhile. */
export function useToastLifecycle(): void {
  const toast = useOverlayState((state) => state.toast);
  const hideToast = useOverlayState((state) => state.hideToast);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);
}

/** Shows the latest request of `useToast`. Touches pass through, except on its action. */
export function Toast({ position }: { position: 'top' | 'bottom' }): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useOverlayState((state) => state.toast);
  const hideToast = useOverlayState((state) => state.hideToast);
  const railWidth = useBreakpoint() === 'expanded' ? sizes.rail : 0;
  const bottomBarHeight = useOverlayState((state) => state.bottomBarHeight);

  if (!toast) return null;
  const { message, tone, action } = toast;
  const offset =
    position === 'top'
      ? { top: insets.top + spacing.sm }
      : { bottom: insets.bottom + bottomBarHeight + spacing.md, marginLeft: railWidth };

  return (
    <KeyboardStickyView
      enabled={position === 'bottom'}
      style={[styles.container, offset, !action && styles.passive]}
    >
      <Row role="status" gap="md" style={styles.toast}>
        {tone === 'warning' ? (
          <Icon icon={TriangleAlert} color="onHeaderWarning" />
        ) : (
          <Icon icon={CircleCheck} color="onHeaderSuccess" />
        )}
        <AppText variant="control" color="onHeader" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable
            onPress={() => {
              hideToast();
              action.onPress();
            }}
            style={styles.action}
          >
            <AppText variant="button" color="onHeaderAccent" align="right">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Row>
    </KeyboardStickyView>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  passive: { pointerEvents: 'none' },
  toast: {
    width: '100%',
    maxWidth: sizes.dialogMaxWidth,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.field,
    // A shadow does not show on a dark background.
    borderWidth: isDark ? 1 : 0,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.headerControl,
    boxShadow: '0 6px 20px rgba(4, 18, 26, 0.3)',
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: {
    minWidth: sizes.touchTarget,
    maxWidth: '45%',
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
