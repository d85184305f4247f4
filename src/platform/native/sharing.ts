import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { SharingAdapter, StoredFile } from '../serviceAdapters';
import { getDocumentFile } from './files';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

async function shareFile({ path, mimeType }: StoredFile): Promise<void> {
  await shareAsync(getDocumentFile(path).uri, { mimeType });
}

async function openDocument(file: StoredFile): Promise<void> {
  // On iOS the share sheet is what lists the apps that can open a file.
  if (Platform.OS === 'ios') return shareFile(file);
  await startActivityAsync('android.intent.action.VIEW', {
    data: getDocumentFile(file.path).contentUri,
    type: file.mimeType,
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  });
}

export const sharing: SharingAdapter = { shareFile, openDocument };
