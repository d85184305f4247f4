import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { TorchButton } from '../../components/camera/TorchButton';
import type { Camera } from '../../components/camera/useCamera';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/layout/Flex';
import { useToastOffset } from '../../components/overlays/useToastOffset';
import { Touchable } from '../../components/Touchable';
import { radius, spacing } from '../../constants/theme';
import { useAdapters } from '../../hooks/useAdapters';
import { useToast } from '../../hooks/useOverlays';
import { useGpsStamp } from '../../hooks/usePosition';
import { createStyles } from '../../hooks/useTheme';
import type { PhotoCameraHandle } from '../../platform/platformAdapters';
import type { Coordinates } from '../../platform/serviceAdapters';

const SHUTTER_SIZE = 80;

interface PhotoViewfinderProps {
  camera: Camera;
  savedCount: number;
  onPhoto: (uri: string, gpsStamp: Coordinates | undefined) => void;
}

export function PhotoViewfinder({
  camera,
  savedCount,
  onPhoto,
}: PhotoViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const showToast = useToast();
  const { PhotoCameraView, haptics } = useAdapters();
  const cameraRef = useRef<PhotoCameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const getGpsStamp = useGpsStamp();
  const hasPosition = getGpsStamp() !== undefined;
  useToastOffset(SHUTTER_SIZE + 2 * spacing.lg);

  async function takePhoto(): Promise<void> {
    setIsReady(false);
    haptics.playFeedback('impact');
    await cameraRef.current?.takePhoto().then(
      (uri) => onPhoto(uri, getGpsStamp()),
      () => showToast({ tone: 'warning', message: t('attachments.camera.failed') }),
    );
    setIsReady(true);
  }

  return (
    <>
      <View style={styles.preview}>
        <PhotoCameraView
          ref={cameraRef}
          isTorchOn={camera.isTorchOn}
          onReady={() => setIsReady(true)}
          onError={camera.reportError}
        />
        <TorchButton camera={camera} />
      </View>
      <Row style={[styles.controls, { paddingBottom: insets.bottom + spacing.lg }]}>
        <Row gap="xs" isFlexible>
          <Icon
            icon={hasPosition ? LocateFixed : LocateOff}
            color={hasPosition ? 'onHeaderSuccess' : 'onHeaderMuted'}
          />
          <AppText variant="captionStrong" color="onHeader">
            {t(hasPosition ? 'attachments.camera.hasPosition' : 'attachments.camera.noPosition')}
          </AppText>
        </Row>
        <Touchable
          aria-label={t('attachments.camera.shutter')}
          disabled={!isReady}
          onPress={takePhoto}
          style={styles.shutter}
        >
          <View style={styles.shutterDisc} />
        </Touchable>
        <Row isFlexible justify="flex-end">
          {savedCount > 0 && (
            <AppText aria-live="polite" variant="captionStrong" color="onHeaderSuccess">
              {t('attachments.camera.savedCount', { count: savedCount })}
            </AppText>
          )}
        </Row>
      </Row>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  preview: { flex: 1 },
  controls: { padding: spacing.lg },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 4,
    borderColor: colors.onHeader,
  },
  shutterDisc: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.onHeaderAccent },
}));
