import { Asset } from 'expo-asset';
import type { ReactElement } from 'react';

import pdfViewerAsset from '../../../assets/generated/pdf-viewer.html';
import type { PdfViewProps } from '../../../src/platform/platformAdapters';
import { files } from './storage';

type ViewerWindow = Window & { showPdf(base64: string): Promise<number> };

/** Loads the phone's pdf.js page in an iframe, in place of a WebView. */
export function PdfView({ path, onLoad, onError }: PdfViewProps): ReactElement {
  async function showDocument(frame: HTMLIFrameElement): Promise<number> {
    const bytes = await files.readFile(path);
    const base64 = btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
    return (frame.contentWindow as ViewerWindow).showPdf(base64);
  }

  return (
    <iframe
      key={path}
      title="PDF viewer"
      className="preview-fill"
      src={Asset.fromModule(pdfViewerAsset).uri}
      onLoad={(event) => void showDocument(event.currentTarget).then(onLoad, onError)}
    />
  );
}
