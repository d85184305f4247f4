import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius, sizes } from '../constants/theme';
import { createStyles } from '../hooks/useTheme';
import { AppText } from './AppText';

interface AvatarProps {
  name: string;
  size?: number;
}

function getInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0]);
  return [initials[0], initials.slice(1).pop()].join('').toUpperCase();
}

export function Avatar({ name, size = 40 }: AvatarProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <AppText
        variant={size > sizes.touchTarget ? 'heading' : 'button'}
        color="info"
        allowFontScaling={false}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.infoTint,
  },
}));
