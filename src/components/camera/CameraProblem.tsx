import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Column } from '../layout/Flex';
import type { Camera } from './useCamera';

interface CameraProblemProps {
  camera: Camera;
  advice: string;
}

/** Replaces the camera preview, on its dark background, while `camera` has a problem. */
export function CameraProblem({ camera, advice }: CameraProblemProps): ReactElement | null {
  const { t } = useTranslation();
  if (!camera.problem) return null;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <Icon icon={CameraOff} color="onHeaderMuted" size={40} />
      <Column gap="xs" style={styles.text}>
        <AppText role="heading" variant="heading" color="onHeader" align="center">
          {t(`scan.camera.${camera.problem}.title`)}
        </AppText>
        <AppText color="onHeaderMuted" align="center">
          {advice}
        </AppText>
      </Column>
      <Button label={t(`scan.camera.${camera.problem}.action`)} onPress={camera.resolveProblem} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  text: { maxWidth: 300 },
});
