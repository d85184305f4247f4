import type { ReactElement, ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { Row } from './Flex';

interface ActionBarProps {
  children: ReactNode;
  onHeightChange: (height: number) => void;
}

/** The buttons at the bottom of a screen. It moves up with the keyboard. */
export function ActionBar({ children, onHeightChange }: ActionBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      <Row
        onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
        style={styles.buttons}
      >
        {children}
      </Row>
    </KeyboardStickyView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  buttons: {
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
}));
