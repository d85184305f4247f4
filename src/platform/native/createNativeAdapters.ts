import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Appearance, Platform } from 'react-native';

import type { PlatformAdapters } from '../platformAdapters';
import { appState } from './appState';
import { camera, PhotoCameraView, ScannerView } from './camera';
import { captureSvgAsPng } from './captureSvgAsPng';
import { DateTimePicker } from './DateTimePicker';
import { files } from './files';
import { haptics } from './haptics';
import { HardwareScannerInput } from './HardwareScannerInput';
import { images } from './images';
import { keepAwake } from './keepAwake';
import { linking } from './linking';
import { location } from './location';
import { mail } from './mail';
import { MapView } from './MapView';
import { createNetworkAdapter } from './network';
import { PdfView } from './PdfView';
import { secureStore } from './secureStore';
import { sharing } from './sharing';
import { sqlite } from './sqlite';

export function createNativeAdapters({
  isHttpsRequired,
}: {
  isHttpsRequired: boolean;
}): PlatformAdapters {
  return {
    sqlite,
    secureStore,
    settings: AsyncStorage,
    network: createNetworkAdapter(),
    appState,
    fetch: (url, init) => fetch(url, init),
    createUuid: randomUUID,
    getCurrentTime: () => new Date(),
    appVersion: Constants.expoConfig?.version ?? '',
    files,
    images,
    location,
    sharing,
    mail,
    linking,
    haptics,
    keepAwake,
    isHttpsRequired,
    camera,
    ScannerView,
    PhotoCameraView,
    HardwareScannerInput,
    isMapAvailable: Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true,
    MapView,
    PdfView,
    DateTimePicker,
    captureSvgAsPng,
    setColorScheme: (scheme) =>
      Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
  };
}
