import { Camera, CameraView, type BarcodeSettings, type CameraViewProps } from 'expo-camera';
import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { PhotoCameraViewProps, ScannerViewProps } from '../platformAdapters';
import type { PermissionAdapter } from '../serviceAdapters';
import { toPermissionState } from './permissions';

const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: [
    'code128',
    'code39',
    'code93',
    'datamatrix',
    'ean13',
    'ean8',
    'itf14',
    'qr',
    'upc_a',
    'upc_e',
  ],
};

export const camera: PermissionAdapter = {
  getPermission: () => Camera.getCameraPermissionsAsync().then(toPermissionState),
  requestPermission: () => Camera.requestCameraPermissionsAsync().then(toPermissionState),
};

/** Starts the back camera. Android reports an error where there is none, as on most Chromebooks. */
function useCameraSelection(onError: () => void): Pick<CameraViewProps, 'facing' | 'onMountError'> {
  const [facing, setFacing] = useState<CameraViewProps['facing']>('back');
  const canTryFront = Platform.OS === 'android' && facing === 'back';
  return { facing, onMountError: () => (canTryFront ? setFacing('front') : onError()) };
}

export function ScannerView({ isTorchOn, onScan, onError }: ScannerViewProps): ReactElement {
  const cameraSelection = useCameraSelection(onError);
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
      {...cameraSelection}
    />
  );
}

export function PhotoCameraView({
  ref,
  isTorchOn,
  onReady,
  onError,
}: PhotoCameraViewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);
  const cameraSelection = useCameraSelection(onError);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await cameraRef.current?.takePictureAsync();
      if (!picture) throw new Error('takePhoto was called while CameraView was not mounted');
      return picture.uri;
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      {...cameraSelection}
    />
  );
}
