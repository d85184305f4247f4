import path from 'node:path';

import { fileTypeFromBuffer } from 'file-type';

import { ApiError } from '../../http/errors.js';
import { MAX_FILE_MEGABYTES } from './schemas.js';

const ACCEPTED_EXTENSIONS = ['jpg', 'png', 'webp', 'pdf', 'docx', 'xlsx', 'pptx', 'dwg', 'mp4'];
const MAX_BASE_NAME_LENGTH = 120;

interface InspectedFile {
  content: Uint8Array;
  mime: string;
  fileName: string;
}

/** Removes directories, control characters and direction overrides, and replaces the extension. */
function buildFileName(suppliedName: string, extension: string): string {
  const characters = [...path.win32.parse(suppliedName).name.replace(/\p{C}/gu, '')];
  const baseName = characters.slice(0, MAX_BASE_NAME_LENGTH).join('').trim();
  return `${baseName || 'attachment'}.${extension}`;
}

/** Checks an uploaded file. Its type comes from its content, whatever its name and header say. */
export async function inspectFile(file: File): Promise<InspectedFile> {
  if (file.size > MAX_FILE_MEGABYTES * 1024 * 1024) {
    throw new ApiError(413, 'bodyTooLarge', `The file is larger than ${MAX_FILE_MEGABYTES} MB.`);
  }
  const content = new Uint8Array(await file.arrayBuffer());
  const fileType = await fileTypeFromBuffer(content);
  if (!fileType || !ACCEPTED_EXTENSIONS.includes(fileType.ext)) {
    throw new ApiError(
      415,
      'unsupportedFileType',
      `The file must be one of these types: ${ACCEPTED_EXTENSIONS.join(', ').toUpperCase()}.`,
    );
  }
  return { content, mime: fileType.mime, fileName: buildFileName(file.name, fileType.ext) };
}
