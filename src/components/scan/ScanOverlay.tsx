import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { radius, spacing } from '../../constants/theme';
import { createStyles, useTheme } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { Row } from '../layout/Flex';

const CORNERS_PATH =
  'M2 34V18A16 16 0 0 1 18 2H34M198 2H214A16 16 0 0 1 230 18V34' +
  'M230 102V118A16 16 0 0 1 214 134H198M34 134H18A16 16 0 0 1 2 118V102';

/** The corners to aim with, at the center of the camera's picture. */
export function ScanReticle(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.reticle]}>
      <Svg width={232} height={136}>
        <Path
          d={CORNERS_PATH}
          fill="none"
          stroke={colors.onHeaderAccent}
          strokeWidth={4}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

/** An instruction or the progress, at the bottom of the camera's picture. */
export function ScanStatus({ text, isBusy }: { text: string; isBusy: boolean }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Row aria-live="polite" style={styles.status}>
      {isBusy && <ActivityIndicator aria-hidden color={colors.onHeader} />}
      <AppText
        variant="captionStrong"
        color="onHeader"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
      >
        {text}
      </AppText>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  reticle: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  status: {
    position: 'absolute',
    bottom: spacing.md,
    alignSelf: 'center',
    maxWidth: '96%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.headerControl,
    pointerEvents: 'none',
  },
}));
