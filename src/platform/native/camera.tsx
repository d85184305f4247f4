import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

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

export function ScannerView({ isTorchOn, onScan, onError }: ScannerViewProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={() => onError()}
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
      onMountError={() => onError()}
    />
  );
}
