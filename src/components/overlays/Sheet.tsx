import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, sizes, spacing } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Column, Row } from '../layout/Flex';
import { ModalPortal } from './ModalPortal';
import { SheetScrollView } from './SheetScrollView';

interface SheetProps {
  isOpen: boolean;
  /** Without it, the user cannot dismiss the sheet. */
  onClose?: () => void;
  title: string;
  /** A section label above the title. */
  overline?: string;
  subtitle?: string;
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

/** A bottom sheet on a phone, and a centered dialog on a wider screen. */
export function Sheet({
  isOpen,
  onClose,
  title,
  overline,
  subtitle,
  footer,
  isFullHeight,
  children,
}: SheetProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCompact = useBreakpoint() === 'compact';
  if (!isOpen) return null;

  return (
    <ModalPortal onDismiss={onClose}>
      <View
        onAccessibilityEscape={onClose}
        style={[
          styles.sheet,
          isCompact ? { paddingBottom: insets.bottom + spacing.lg } : styles.dialog,
          isFullHeight && styles.fullHeight,
        ]}
      >
        <Row style={styles.header}>
          <Column gap="xs" isFlexible>
            {overline ? (
              <AppText variant="sectionLabel" color="accent">
                {overline}
              </AppText>
            ) : null}
            <AppText role="heading" variant="title" maxFontSizeMultiplier={1.3}>
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="caption" color="muted">
                {subtitle}
              </AppText>
            ) : null}
          </Column>
          {onClose && <IconButton icon={X} label={t('common.close')} onPress={onClose} />}
        </Row>
        {isFullHeight ? children : <SheetScrollView>{children}</SheetScrollView>}
        {footer && (
          <Column gap="sm" style={styles.footer}>
            {footer}
          </Column>
        )}
      </View>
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
  header: {
    minHeight: 80,
    paddingTop: 20,
    paddingBottom: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  footer: { paddingTop: spacing.lg, paddingHorizontal: spacing.lg },
}));
