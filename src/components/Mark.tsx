import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { MARK } from '../constants/mark';
import { useTheme } from '../hooks/useTheme';

export function Mark({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={MARK.viewBox}>
        <G strokeWidth={MARK.strokeWidth} strokeLinecap="round" strokeLinejoin="round">
          <Path d={MARK.nutPath} fill={colors.onHeaderAccent} stroke={colors.onHeaderAccent} />
          <Path d={MARK.letterPath} fill="none" stroke={colors.header} />
        </G>
      </Svg>
    </View>
  );
}
