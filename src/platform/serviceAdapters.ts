import type { CoreAdapters } from './coreAdapters';

/**
 * Files that outlive a restart. Every `path` is relative to the document directory, because iOS
 * changes the container path on update. Writing creates parent directories and replaces the file.
 */
export interface FileAdapter {
  /** Moves the temporary file at `sourceUri`, such as a compressed photo, to `path`. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** Writes `content`; a string is encoded as UTF-8. */
  writeFile(path: string, content: Uint8Array | string): Promise<void>;
  readFile(path: string): Promise<Uint8Array>;
  hasFile(path: string): Promise<boolean>;
  /** Returns the size in bytes, or 0 if the file does not exist. */
  getFileSize(path: string): Promise<number>;
  /** Does nothing if the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Returns a URI for expo-image. It is valid until the app exits, so never store it. */
  resolveUri(path: string): Promise<string>;
  /** Returns a value for `FormData.append` that is named after the last segment of `path`. */
  createMultipartPart(path: string): Promise<Blob>;
}

/** An image in a temporary file. */
export interface TemporaryImage {
  uri: string;
  width: number;
  height: number;
}

export interface ImageAdapter {
  /** Returns an upright JPEG whose long edge is at most 1600 px. A smaller image keeps its size. */
  compressPhoto(sourceUri: string): Promise<TemporaryImage>;
}

/** After `denied` the system can prompt again. After `blocked` only the app's settings can grant. */
export type PermissionState = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface PermissionAdapter {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
}

export interface Coordinates {
  lat: number;
  lon: number;
}

export interface Position extends Coordinates {
  accuracyMeters: number | null;
}

/** The position functions reject without permission, or while location services are off. */
export interface LocationAdapter extends PermissionAdapter {
  /** Returns at once: the cached fix, or `null` if none is younger than `maxAgeMs`. */
  getLastKnownPosition(maxAgeMs: number): Promise<Position | null>;
  /** Waits for a new fix. Indoors it may never settle, so the caller sets a timeout. */
  getCurrentPosition(): Promise<Position>;
}

export interface StoredFile {
  /** A `FileAdapter` path. Other apps show its last segment as the file name. */
  path: string;
  mimeType: string;
}

export interface SharingAdapter {
  shareFile(file: StoredFile): Promise<void>;
  /** Shows `file` in another app. Rejects if no installed app handles its `mimeType`. */
  openDocument(file: StoredFile): Promise<void>;
}

export interface MailMessage {
  recipients?: string[];
  subject: string;
  /** Plain text. */
  body: string;
  /** `FileAdapter` paths. */
  attachmentPaths: string[];
}

export interface MailAdapter {
  /** Returns `false` on a device without a mail account or mail app. */
  isAvailable(): Promise<boolean>;
  /** Opens the composer. Android does not report whether the user sent the message. */
  composeMessage(message: MailMessage): Promise<void>;
}

export interface LinkingAdapter {
  /** Opens the device's maps app. Rejects if there is none. */
  openDirections(destination: Coordinates, label: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

export type HapticFeedback = 'selection' | 'impact' | 'success' | 'warning' | 'error';

export interface HapticsAdapter {
  /** Does nothing on a device without a vibration motor. */
  playFeedback(feedback: HapticFeedback): void;
}

export interface KeepAwakeAdapter {
  /** Keeps the screen on until the returned function is called. Locks may overlap. */
  acquireLock(): () => void;
}

/** The device features that have no view. */
export interface DeviceAdapters {
  files: FileAdapter;
  images: ImageAdapter;
  location: LocationAdapter;
  sharing: SharingAdapter;
  mail: MailAdapter;
  linking: LinkingAdapter;
  haptics: HapticsAdapter;
  keepAwake: KeepAwakeAdapter;
  /** True in a release build, where Server setup refuses an `http://` address. */
  isHttpsRequired: boolean;
}

/** All that the services depend on. None of it imports React Native, so they also run in Node. */
export interface ServiceAdapters extends CoreAdapters, DeviceAdapters {}
