import { File, Paths } from 'expo-file-system';

import type { FileAdapter } from '../serviceAdapters';

export function getDocumentFile(path: string): File {
  return new File(Paths.document, path);
}

export const files: FileAdapter = {
  async importFile(sourceUri, path) {
    const destination = getDocumentFile(path);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).move(destination, { overwrite: true });
  },
  async writeFile(path, content) {
    // The final move keeps a full disk or a crash from leaving a truncated file at `path`.
    const partialFile = getDocumentFile(`${path}.partial`);
    partialFile.create({ intermediates: true, overwrite: true });
    partialFile.write(content);
    await partialFile.move(getDocumentFile(path), { overwrite: true });
  },
  readFile: async (path) => getDocumentFile(path).bytes(),
  hasFile: async (path) => getDocumentFile(path).exists,
  // Despite its type, `size` is null on iOS for a missing file.
  getFileSize: async (path) => getDocumentFile(path).size ?? 0,
  async deleteFile(path) {
    const file = getDocumentFile(path);
    if (file.exists) file.delete();
  },
  resolveUri: async (path) => getDocumentFile(path).uri,
  // expo/fetch reads a `File` through `bytes()`, and throws on a `{ uri, name, type }` part.
  createMultipartPart: async (path) => getDocumentFile(path),
};
