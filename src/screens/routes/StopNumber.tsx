import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { radius } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';

/** Replaces a row's icon tile with the one-based number of a stop. */
export function StopNumber({ stopNumber }: { stopNumber: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <AppText variant="button" color="neutral" maxFontSizeMultiplier={1.2}>
        {stopNumber}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    minWidth: 40,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: colors.neutralTint,
  },
}));
