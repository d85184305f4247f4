import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { radius, sizes, spacing } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import type { Camera } from './useCamera';

/** Positioned over the top right corner of the camera preview. */
export function TorchButton({ camera }: { camera: Camera }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = camera.isTorchOn ? 'header' : 'onHeader';
  return (
    <Touchable
      role="switch"
      aria-label={t('scan.camera.torch')}
      aria-checked={camera.isTorchOn}
      onPress={camera.toggleTorch}
      style={[styles.button, camera.isTorchOn && styles.checked]}
    >
      <Icon icon={camera.isTorchOn ? Flashlight : FlashlightOff} color={color} />
      <AppText variant="control" color={color}>
        {t('scan.camera.torch')}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.header,
  },
  checked: { backgroundColor: colors.onHeaderWarning },
}));
