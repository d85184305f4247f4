import type { ReactElement } from 'react';

import type { AppStateAdapter } from '../../../src/platform/coreAdapters';
import { appState as pageVisibility } from '../../../src/platform/native/appState';
import type {
  LinkingAdapter,
  MailAdapter,
  SharingAdapter,
  StoredFile,
} from '../../../src/platform/serviceAdapters';
import { useDeviceConditions } from '../deviceConditions';
import { PermissionFields } from '../shell/DeviceFields';
import { showSystemDialog, useSystemDialog } from '../shell/SystemDialog';
import { PdfView } from './PdfView';
import { files, getFile } from './storage';

async function renderDownloadLink(path: string): Promise<ReactElement> {
  const file = await getFile(path);
  return (
    <a key={path} className="preview-file" href={URL.createObjectURL(file)} download={file.name}>
      {file.name}
      <small>{Math.ceil(file.size / 1000)} kB · Download</small>
    </a>
  );
}

async function renderDocument({ path, mimeType }: StoredFile): Promise<ReactElement | null> {
  if (mimeType.startsWith('image/')) return <img alt="" src={await files.resolveUri(path)} />;
  if (mimeType.startsWith('text/')) return <pre>{await (await getFile(path)).text()}</pre>;
  if (mimeType !== 'application/pdf') return null;
  return (
    <div className="preview-document">
      <PdfView path={path} onLoad={() => undefined} onError={reportError} />
    </div>
  );
}

export const sharing: SharingAdapter = {
  shareFile: async ({ path }) => showSystemDialog('Share sheet', await renderDownloadLink(path)),
  openDocument: async (file) =>
    showSystemDialog(
      'Document viewer',
      <>
        {await renderDocument(file)}
        {await renderDownloadLink(file.path)}
      </>,
    ),
};

export const mail: MailAdapter = {
  isAvailable: async () => useDeviceConditions.getState().hasMailAccount,
  composeMessage: async ({ recipients = [], subject, body, attachmentPaths }) =>
    showSystemDialog(
      'Mail app',
      <>
        <dl>
          <dt>To</dt>
          <dd>{recipients.join(', ') || 'Chosen in the mail app'}</dd>
          <dt>Subject</dt>
          <dd>{subject}</dd>
        </dl>
        <pre>{body}</pre>
        {await Promise.all(attachmentPaths.map(renderDownloadLink))}
      </>,
    ),
};

export const linking: LinkingAdapter = {
  openDirections: ({ lat, lon }, label) =>
    showSystemDialog(
      'Maps app',
      <dl>
        <dt>Route to</dt>
        <dd>{label}</dd>
        <dt>Position</dt>
        <dd>{`${lat.toFixed(5)}, ${lon.toFixed(5)}`}</dd>
      </dl>,
    ),
  openAppSettings: () => showSystemDialog('Settings app', <PermissionFields />),
};

/** Closing a dialog that stands for another app counts as a return to the foreground. */
export const appState: AppStateAdapter = {
  isForeground: pageVisibility.isForeground,
  subscribe(listener) {
    const unsubscribeFromPage = pageVisibility.subscribe(listener);
    const unsubscribeFromDialog = useSystemDialog.subscribe(({ dialog }) => {
      if (!dialog) listener(true);
    });
    return () => {
      unsubscribeFromPage();
      unsubscribeFromDialog();
    };
  },
};
