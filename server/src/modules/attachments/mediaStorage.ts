import { createHash, randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** The subdirectory keeps any one directory from holding every file. */
function getMediaPath(mediaDirectory: string, contentHash: string): string {
  return path.join(mediaDirectory, contentHash.slice(0, 2), contentHash);
}

export function hashContent(content: Uint8Array): string {
  return createHash('sha256').update(content).digest('hex');
}

/** Stores `content` under its SHA-256 hash, which it returns. No user's text becomes a path. */
export async function storeMedia(mediaDirectory: string, content: Uint8Array): Promise<string> {
  const contentHash = hashContent(content);
  const mediaPath = getMediaPath(mediaDirectory, contentHash);
  const partialPath = `${mediaPath}.${randomUUID()}.partial`;
  await mkdir(path.dirname(mediaPath), { recursive: true });
  try {
    await writeFile(partialPath, content, { flush: true });
    await rename(partialPath, mediaPath);
  } finally {
    await rm(partialPath, { force: true });
  }
  return contentHash;
}

export function openMedia(mediaDirectory: string, contentHash: string): Promise<Blob> {
  return openAsBlob(getMediaPath(mediaDirectory, contentHash));
}
