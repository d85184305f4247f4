import { asyncNoop } from 'es-toolkit/function/asyncNoop';
import { noop } from 'es-toolkit/function/noop';

import type {
  DeviceAdapters,
  FileAdapter,
  PermissionAdapter,
  Position,
} from '../../src/platform/serviceAdapters';

const POSITION: Position = { lat: 45.5, lon: -122.6, accuracyMeters: 5 };

/** The start of a JPEG file, which is enough for the server to detect the type. */
const JPEG_BYTES = Buffer.from('ffd8ffe000104a46494600010100000100010000ffd9', 'hex');

export function createGrantedPermission(): PermissionAdapter {
  return { getPermission: async () => 'granted', requestPermission: async () => 'granted' };
}

function createMemoryFiles(): FileAdapter {
  const contentByPath = new Map<string, Buffer>();

  async function readFile(path: string): Promise<Uint8Array<ArrayBuffer>> {
    const content = contentByPath.get(path);
    if (!content) throw new Error(`No file at path "${path}"`);
    return new Uint8Array(content);
  }

  async function writeFile(path: string, content: Uint8Array | string): Promise<void> {
    contentByPath.set(path, Buffer.from(content));
  }

  return {
    importFile: (_sourceUri, path) => writeFile(path, JPEG_BYTES),
    writeFile,
    readFile,
    hasFile: async (path) => contentByPath.has(path),
    getFileSize: async (path) => contentByPath.get(path)?.length ?? 0,
    deleteFile: async (path) => void contentByPath.delete(path),
    resolveUri: async (path) => `file:///documents/${path}`,
    createMultipartPart: async (path) =>
      new File([await readFile(path)], path.slice(path.lastIndexOf('/') + 1)),
  };
}

/** In-memory adapters of a device on which everything works. A test overrides one with a spy. */
export function createDeviceAdapters(): DeviceAdapters {
  return {
    files: createMemoryFiles(),
    images: { compressPhoto: async (uri) => ({ uri, width: 1200, height: 1600 }) },
    location: {
      ...createGrantedPermission(),
      getLastKnownPosition: async () => POSITION,
      getCurrentPosition: async () => POSITION,
    },
    sharing: { shareFile: asyncNoop, openDocument: asyncNoop },
    mail: { isAvailable: async () => true, composeMessage: asyncNoop },
    linking: { openDirections: asyncNoop, openAppSettings: asyncNoop },
    haptics: { playFeedback: noop },
    keepAwake: { acquireLock: () => noop },
    isHttpsRequired: false,
  };
}
