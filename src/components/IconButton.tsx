import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { radius, sizes, type ColorName } from '../constants/theme';
import { createStyles } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'outline' | 'header';
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'header' ? 'onHeader' : 'text',
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, variant === 'outline' && styles.outline]}
    >
      <Icon icon={icon} color={color} size={variant === 'header' ? 24 : 22} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  outline: {
    width: sizes.control,
    height: sizes.control,
    borderWidth: 1,
    borderColor: colors.text,
  },
}));
