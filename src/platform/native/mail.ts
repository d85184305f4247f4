import { composeAsync, isAvailableAsync } from 'expo-mail-composer';

import type { MailAdapter } from '../serviceAdapters';
import { getDocumentFile } from './files';

export const mail: MailAdapter = {
  isAvailable: isAvailableAsync,
  async composeMessage({ attachmentPaths, ...message }) {
    const attachments = attachmentPaths.map((path) => getDocumentFile(path).uri);
    await composeAsync({ ...message, attachments });
  },
};
