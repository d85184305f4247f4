import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { CameraProblem } from '../../components/camera/CameraProblem';
import { useCamera } from '../../components/camera/useCamera';
import { FormError } from '../../components/forms/FormError';
import { Column, Row } from '../../components/layout/Flex';
import { Screen } from '../../components/layout/Screen';
import { useUserServices } from '../../hooks/useServices';
import { createStyles } from '../../hooks/useTheme';
import type { ScreenProps } from '../../navigation/types';
import type { Coordinates } from '../../platform/serviceAdapters';
import { PhotoViewfinder } from './PhotoViewfinder';
import { useSaveCapture } from './useSaveCapture';

interface Photo {
  uri: string;
  gpsStamp: Coordinates | undefined;
}

export function PhotoCaptureScreen({
  route: { params: target },
}: ScreenProps<'PhotoCapture'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { uploads } = useUserServices();
  const camera = useCamera();
  const [photo, setPhoto] = useState<Photo | null>(null);
  const [savedCount, setSavedCount] = useState(0);
  const { saveCapture, closeScreen, errorMessage } = useSaveCapture(photo !== null);
  const isSinglePhoto = target.localId !== undefined;

  async function savePhoto(): Promise<boolean> {
    return photo !== null && saveCapture(() => uploads.addPhoto(target, photo.uri, photo.gpsStamp));
  }

  async function saveAndClose(): Promise<void> {
    if (await savePhoto()) closeScreen(t('attachments.camera.saved', { count: savedCount + 1 }));
  }

  async function saveAndRepeat(): Promise<void> {
    if (!(await savePhoto())) return;
    setSavedCount(savedCount + 1);
    setPhoto(null);
  }

  const reviewActions = (
    <Column gap="sm" isFlexible>
      <FormError message={errorMessage} />
      <Row>
        <Button
          variant="outline"
          label={t('attachments.camera.retake')}
          onPress={() => setPhoto(null)}
        />
        <Button isFlexible label={t('attachments.camera.use')} onPress={saveAndClose} />
      </Row>
      {!isSinglePhoto && (
        <Button
          variant="text"
          label={t('attachments.camera.useAndRepeat')}
          onPress={saveAndRepeat}
        />
      )}
    </Column>
  );

  return (
    <Screen
      layout="fill"
      title={t('attachments.camera.title', { owner: target.owner.ownerLabel })}
      actionBar={photo && reviewActions}
    >
      <View style={styles.container}>
        {photo && (
          <Image
            source={{ uri: photo.uri }}
            accessibilityLabel={t('attachments.camera.preview')}
            contentFit="contain"
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
        )}
        {!photo && camera.problem && (
          <CameraProblem
            camera={camera}
            advice={t(`attachments.camera.advice.${camera.problem}`)}
          />
        )}
        {!photo && camera.isActive && (
          <PhotoViewfinder
            camera={camera}
            savedCount={savedCount}
            onPhoto={(uri, gpsStamp) => setPhoto({ uri, gpsStamp })}
          />
        )}
      </View>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, backgroundColor: colors.header },
}));
