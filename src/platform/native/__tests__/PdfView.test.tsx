import { runInNewContext } from 'node:vm';

import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { files } from '../files';
import { PdfView } from '../PdfView';

jest.mock('../../../../assets/generated/pdf-viewer.html', () => 1, { virtual: true });
jest.mock('expo-asset', () => ({ useAssets: () => [[{ localUri: 'file:///cache/viewer.html' }]] }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

/** Loads the viewer in a WebView whose page defines `showPdf`. */
function loadViewer(path: string, showPdf: (base64: string) => Promise<number>) {
  const callbacks = { onLoad: jest.fn(), onError: jest.fn() };
  const ReactNativeWebView = {
    postMessage: (data: string) => fireEvent(screen.root, 'message', { nativeEvent: { data } }),
  };
  render(<PdfView path={path} {...callbacks} />, {
    createNodeMock: () => ({
      injectJavaScript: (script: string) =>
        runInNewContext(script, { showPdf, ReactNativeWebView }),
    }),
  });
  fireEvent(screen.root, 'load');
  return callbacks;
}

beforeAll(() => files.writeFile('backlog.pdf', '%PDF'));

it('passes the file to the viewer and reports its page count', async () => {
  const showPdf = jest.fn().mockResolvedValue(3);

  const { onLoad } = loadViewer('backlog.pdf', showPdf);

  await waitFor(() => expect(onLoad).toHaveBeenCalledWith(3));
  expect(showPdf).toHaveBeenCalledWith('JVBERg==');
});

it('reports a file that the viewer cannot read', async () => {
  const { onError } = loadViewer('backlog.pdf', () => Promise.reject('Invalid PDF structure'));

  await waitFor(() =>
    expect(onError).toHaveBeenCalledWith(
      new Error('Cannot render "backlog.pdf": Invalid PDF structure'),
    ),
  );
});

it('reports a missing file', async () => {
  const { onError } = loadViewer('missing.pdf', async () => 1);

  await waitFor(() => expect(onError).toHaveBeenCalledTimes(1));
});
