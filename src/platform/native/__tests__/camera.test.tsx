import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';

import type { PhotoCameraHandle } from '../../platformAdapters';
import { PhotoCameraView, ScannerView } from '../camera';

function renderScanner(isTorchOn = false) {
  const callbacks = { onScan: jest.fn(), onError: jest.fn() };
  render(<ScannerView isTorchOn={isTorchOn} {...callbacks} />);
  return callbacks;
}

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

  fireEvent(screen.root, 'mountError', { nativeEvent: { message: 'No camera' } });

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
