/** At 3 bytes a character, this stays under the 255 bytes that a file system allows. */
const MAX_FILE_NAME_LENGTH = 80;

/** Returns `fileName` as one path segment that is safe on every platform. */
export function sanitizeFileName(fileName: string): string {
  return fileName.replace(/[^\w.\u00A1-\uD7FF-]+|\.{2,}/g, '-').slice(-MAX_FILE_NAME_LENGTH);
}
