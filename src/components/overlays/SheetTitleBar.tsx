import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  type PanGesture,
} from 'react-native-gesture-handler';

import { radius, sizes, spacing } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

export interface SheetTitleBarProps {
  title: string;
  /** A section label above the title. */
  overline?: string;
  subtitle?: string;
  /** Without it, the user cannot dismiss the sheet. */
  onClose?: () => void;
}

export function SheetTitleBar({
  title,
  overline,
  subtitle,
  onClose,
  swipeGesture,
  hasHandle,
}: SheetTitleBarProps & { swipeGesture: PanGesture; hasHandle: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    // On Android, a modal is outside the app's gesture root.
    <GestureHandlerRootView style={styles.header}>
      <GestureDetector gesture={swipeGesture}>
        <View collapsable={false} style={[styles.text, onClose && styles.textBesideButton]}>
          {hasHandle && <View style={styles.handle} />}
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
        </View>
      </GestureDetector>
      {onClose && (
        <View style={styles.closeButton}>
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        </View>
      )}
    </GestureHandlerRootView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { flexShrink: 0 },
  text: { gap: spacing.xs, padding: spacing.lg, paddingTop: 28 },
  textBesideButton: { paddingRight: sizes.touchTarget + spacing.md },
  closeButton: { position: 'absolute', top: 19, right: spacing.sm },
  handle: {
    position: 'absolute',
    top: 10,
    left: '50%',
    width: 40,
    height: 4,
    marginLeft: -20,
    borderRadius: radius.pill,
    backgroundColor: colors.fieldBorder,
    opacity: 0.5,
  },
}));
