import { noop } from 'es-toolkit/function/noop';
import { useEffect, useEffectEvent, useImperativeHandle, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type {
  MapViewProps,
  PhotoCameraViewProps,
  ViewAdapters,
} from '../../src/platform/platformAdapters';
import { createGrantedPermission } from './createDeviceAdapters';

const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGP4DwABAQEAsTj2FAAAAABJRU5ErkJggg==',
  'base64',
);

function PhotoCameraView({ ref, onReady }: PhotoCameraViewProps): ReactElement {
  useImperativeHandle(ref, () => ({ takePhoto: async () => 'file:///cache/photo.jpg' }));
  const reportReady = useEffectEvent(onReady);
  useEffect(() => {
    reportReady();
  }, []);
  return <View testID="photo-camera-view" />;
}

function MapView({
  ref,
  pins,
  selectedPinId,
  onPinPress,
  onRegionChange,
}: MapViewProps): ReactElement {
  useImperativeHandle(ref, () => ({ animateToRegion: (region) => onRegionChange?.(region) }));
  return (
    <View testID="map-view">
      {pins.map(({ id, accessibilityLabel }) => (
        <Pressable
          key={id}
          role="button"
          aria-label={accessibilityLabel}
          aria-selected={id === selectedPinId}
          onPress={() => onPinPress?.(id)}
        />
      ))}
    </View>
  );
}

/**
 * Views for screen tests. `fireEvent` reaches each one's callback props through its test ID:
 * `fireEvent(screen.getByTestId('scanner-view'), 'scan', 'P-102')`.
 */
export function createViewAdapters(): ViewAdapters {
  return {
    camera: createGrantedPermission(),
    ScannerView: () => <View testID="scanner-view" />,
    PhotoCameraView,
    HardwareScannerInput: () => <View testID="hardware-scanner-input" />,
    isMapAvailable: true,
    MapView,
    PdfView: () => <View testID="pdf-view" />,
    DateTimePicker: () => <View testID="date-time-picker" />,
    captureSvgAsPng: async () => new Uint8Array(ONE_PIXEL_PNG),
    setColorScheme: noop,
  };
}
