import type { ComponentType, Ref } from 'react';
import type Svg from 'react-native-svg';

import type { Tone } from '../constants/theme';
import type { Coordinates, PermissionAdapter, ServiceAdapters } from './serviceAdapters';

export interface ScannerViewProps {
  isTorchOn: boolean;
  /** Called for every frame that shows a code, so one scan can fire dozens of times. */
  onScan: (code: string) => void;
  /** Called when the camera cannot start, as on a laptop without one. */
  onError: () => void;
}

export interface PhotoCameraHandle {
  /** Returns the URI of a temporary full-size image, for `images.compressPhoto`. */
  takePhoto(): Promise<string>;
}

export interface PhotoCameraViewProps {
  ref: Ref<PhotoCameraHandle>;
  isTorchOn: boolean;
  /** Called once `takePhoto` can be used. */
  onReady: () => void;
  /** Called when the camera cannot start, as on a laptop without one. */
  onError: () => void;
}

export interface HardwareScannerInputProps {
  /** The input takes the keyboard focus when it mounts, and again whenever this value changes. */
  focusRequestCount: number;
  /** Called when a scanner in keyboard mode has typed a code and Enter. */
  onScan: (code: string) => void;
}

/** A viewport: its center, and its height and width in degrees. */
export interface MapRegion extends Coordinates {
  latDelta: number;
  lonDelta: number;
}

export interface MapPin extends Coordinates {
  id: string;
  tone: Tone;
  accessibilityLabel: string;
  /** The number of records that a cluster stands for. A single record has none. */
  clusterCount?: number;
}

export interface MapHandle {
  animateToRegion(region: MapRegion): void;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  initialRegion: MapRegion;
  pins: MapPin[];
  selectedPinId?: string | null;
  ownPosition?: Coordinates | null;
  /** False for a map inside a scroll view. Defaults to true. */
  isInteractive?: boolean;
  /** Called with the visible region when a pan, zoom or animation ends. */
  onRegionChange?: (region: MapRegion) => void;
  onPinPress?: (pinId: string) => void;
  onBackgroundPress?: () => void;
}

export interface PdfViewProps {
  /** A `FileAdapter` path. */
  path: string;
  onLoad: (pageCount: number) => void;
  onError: (error: Error) => void;
}

export interface DateTimePickerProps {
  /** The part of `value` that the user edits. The other part is kept. */
  mode: 'date' | 'time';
  /** Shown in the device's time zone. */
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  accessibilityLabel: string;
  onChange: (value: Date) => void;
  /** Called when the choice is complete or cancelled. The caller then unmounts the picker. */
  onClose: () => void;
}

/** The device features that draw. The camera, map and PDF views fill their parent. */
export interface ViewAdapters {
  camera: PermissionAdapter;
  /** Mount it only with camera permission, and only on the focused screen. */
  ScannerView: ComponentType<ScannerViewProps>;
  /** Mount it only with camera permission, and only on the focused screen. */
  PhotoCameraView: ComponentType<PhotoCameraViewProps>;
  /**
   * Invisible. While mounted it receives the keys that no text field does, without opening the
   * soft keyboard. Only `HardwareScannerHost` mounts it.
   */
  HardwareScannerInput: ComponentType<HardwareScannerInputProps>;
  /** False in an Android build without a Google Maps key, where mounting `MapView` crashes. */
  isMapAvailable: boolean;
  MapView: ComponentType<MapViewProps>;
  PdfView: ComponentType<PdfViewProps>;
  /** Mount it under its field while open. It is inline on iOS and a dialog on Android. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Returns a mounted `<Svg>` as PNG bytes. Draw the background inside it, or it is transparent. */
  captureSvgAsPng: (svg: Svg) => Promise<Uint8Array>;
  /** Applies the Appearance setting to what the system draws: pickers, the keyboard and the map. */
  setColorScheme: (scheme: 'system' | 'light' | 'dark') => void;
}

/** All that an entry point passes to the app. */
export interface PlatformAdapters extends ServiceAdapters, ViewAdapters {}
