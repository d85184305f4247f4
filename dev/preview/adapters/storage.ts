import type { KeyValueAdapter, SqliteAdapter } from '../../../src/platform/coreAdapters';
import { sqlite as expoSqlite } from '../../../src/platform/native/sqlite';
import type { FileAdapter } from '../../../src/platform/serviceAdapters';
import { useDeviceConditions } from '../deviceConditions';

function assertHasFreeStorage(): void {
  if (!useDeviceConditions.getState().hasFreeStorage) throw new Error('database or disk is full');
}

export function createKeyValueAdapter(prefix: string): KeyValueAdapter {
  return {
    getItem: async (key) => localStorage.getItem(`${prefix}.${key}`),
    setItem: async (key, value) => localStorage.setItem(`${prefix}.${key}`, value),
    removeItem: async (key) => localStorage.removeItem(`${prefix}.${key}`),
  };
}

export const sqlite: SqliteAdapter = {
  async openDatabase(fileName) {
    const connection = await expoSqlite.openDatabase(fileName);
    return {
      ...connection,
      async executeStatement(sql, parameters) {
        if (/^\s*insert/i.test(sql)) assertHasFreeStorage();
        return connection.executeStatement(sql, parameters);
      },
    };
  },
};

const fileCache = caches.open('documents');

function getCacheKey(path: string): string {
  return `/documents/${encodeURIComponent(path)}`;
}

async function findBlob(path: string): Promise<Blob | undefined> {
  const response = await (await fileCache).match(getCacheKey(path));
  return response?.blob();
}

async function putBlob(path: string, blob: Blob): Promise<void> {
  assertHasFreeStorage();
  await (await fileCache).put(getCacheKey(path), new Response(blob));
}

export async function getFile(path: string): Promise<File> {
  const blob = await findBlob(path);
  if (!blob) throw new Error(`No file at path "${path}"`);
  return new File([blob], path.slice(path.lastIndexOf('/') + 1), { type: blob.type });
}

export const files: FileAdapter = {
  importFile: async (sourceUri, path) => putBlob(path, await (await fetch(sourceUri)).blob()),
  writeFile: (path, content) => putBlob(path, new Blob([content.slice()])),
  readFile: async (path) => new Uint8Array(await (await getFile(path)).arrayBuffer()),
  hasFile: async (path) => (await findBlob(path)) !== undefined,
  getFileSize: async (path) => (await findBlob(path))?.size ?? 0,
  async deleteFile(path) {
    await (await fileCache).delete(getCacheKey(path));
  },
  resolveUri: async (path) => URL.createObjectURL(await getFile(path)),
  createMultipartPart: getFile,
};
