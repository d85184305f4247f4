import { noop } from 'es-toolkit/function/noop';

import { version } from '../../../package.json';
import { captureSvgAsPng } from '../../../src/platform/native/captureSvgAsPng';
import { images } from '../../../src/platform/native/images';
import type { PlatformAdapters } from '../../../src/platform/platformAdapters';
import { serverUrl } from '../config';
import { useDeviceConditions } from '../deviceConditions';
import { createPermissionAdapter } from './createPermissionAdapter';
import { DateTimePicker } from './DateTimePicker';
import { HardwareScannerInput } from './HardwareScannerInput';
import { location } from './location';
import { MapView } from './MapView';
import { fetchOverSimulatedNetwork, network } from './network';
import { appState, linking, mail, sharing } from './otherApps';
import { PdfView } from './PdfView';
import { PhotoCameraView } from './PhotoCameraView';
import { ScannerView } from './ScannerView';
import { createKeyValueAdapter, files, sqlite } from './storage';

/** Stand-ins, except where the phone's adapter also runs in a browser. */
export function createPreviewAdapters(): PlatformAdapters {
  return {
    sqlite,
    secureStore: createKeyValueAdapter('secureStore'),
    settings: createKeyValueAdapter('settings'),
    network,
    appState,
    fetch: fetchOverSimulatedNetwork,
    createUuid: () => crypto.randomUUID(),
    getCurrentTime: () => new Date(),
    appVersion: version,
    initialServerUrl: serverUrl,
    files,
    images,
    location,
    sharing,
    mail,
    linking,
    haptics: { playFeedback: noop },
    keepAwake: { acquireLock: () => noop },
    isHttpsRequired: false,
    camera: createPermissionAdapter('cameraPermission'),
    ScannerView,
    PhotoCameraView,
    HardwareScannerInput,
    isMapAvailable: useDeviceConditions.getState().hasMapKey,
    MapView,
    PdfView,
    DateTimePicker,
    captureSvgAsPng,
    setColorScheme(scheme) {
      document.documentElement.style.colorScheme = scheme === 'system' ? '' : scheme;
    },
  };
}
