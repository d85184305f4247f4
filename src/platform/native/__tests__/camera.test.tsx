import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';
import { Platform } from 'react-native';

import type { PhotoCameraHandle } from '../../platformAdapters';
import { PhotoCameraView, ScannerView } from '../camera';

function renderScanner(isTorchOn = false) {
  const callbacks = { onScan: jest.fn(), onError: jest.fn() };
  render(<ScannerView isTorchOn={isTorchOn} {...callbacks} />);
  return callbacks;
}

function reportMountError() {
  fireEvent(screen.root, 'mountError', { nativeEvent: { message: 'No camera' } });
}

afterEach(() => jest.restoreAllMocks());

it('reports the text of a scanned bar code', () => {
  const { onScan } = renderScanner();

  fireEvent(screen.root, 'barcodeScanned', { nativeEvent: { type: 'code128', data: 'P-102' } });

  expect(onScan).toHaveBeenCalledWith('P-102');
});

it('turns the torch on', () => {
  renderScanner(true);

  expect(screen.root).toHaveProp('enableTorch', true);
});

it('reports a camera that cannot start', () => {
  const { onError } = renderScanner();

  reportMountError();

  expect(onError).toHaveBeenCalledTimes(1);
});

it('uses the front camera of an Android device without a back camera', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const { onError } = renderScanner();

  reportMountError();

  expect(screen.UNSAFE_getByType(CameraView).props.facing).toBe('front');
  expect(onError).not.toHaveBeenCalled();
});

it('reports an Android device without any camera', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const { onError } = renderScanner();

  reportMountError();
  reportMountError();

  expect(onError).toHaveBeenCalledTimes(1);
});

it('returns the URI of a photo', async () => {
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue({
    uri: 'file:///cache/photo.jpg',
    width: 3024,
    height: 4032,
    format: 'jpg',
  });
  const ref = createRef<PhotoCameraHandle>();
  render(<PhotoCameraView ref={ref} isTorchOn={false} onReady={jest.fn()} onError={jest.fn()} />);

  expect(await ref.current!.takePhoto()).toBe('file:///cache/photo.jpg');
});
