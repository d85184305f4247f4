import { useAssets } from 'expo-asset';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';

import pdfViewerAsset from '../../../assets/generated/pdf-viewer.html';
import type { PdfViewProps } from '../platformAdapters';
import { getDocumentFile } from './files';

type ViewerMessage = { pageCount: number } | { errorMessage: string };

function buildShowPdfScript(base64: string): string {
  return `showPdf(${JSON.stringify(base64)})
    .then((pageCount) => ({ pageCount }), (error) => ({ errorMessage: String(error) }))
    .then((message) => ReactNativeWebView.postMessage(JSON.stringify(message)));
    true;`;
}

/** Android's WebView cannot show a PDF, so both platforms load the bundled pdf.js page. */
export function PdfView({ path, onLoad, onError }: PdfViewProps): ReactElement | null {
  const webViewRef = useRef<WebView>(null);
  const [assets, assetError] = useAssets(pdfViewerAsset);
  const viewerUri = assets?.[0]?.localUri;

  const reportAssetError = useEffectEvent(onError);
  useEffect(() => {
    if (assetError) reportAssetError(assetError);
  }, [assetError]);

  async function sendDocument(): Promise<void> {
    const base64 = await getDocumentFile(path).base64();
    webViewRef.current?.injectJavaScript(buildShowPdfScript(base64));
  }

  function handleMessage({ nativeEvent }: WebViewMessageEvent): void {
    const message = JSON.parse(nativeEvent.data) as ViewerMessage;
    if ('pageCount' in message) onLoad(message.pageCount);
    else onError(new Error(`Cannot render "${path}": ${message.errorMessage}`));
  }

  function reportCrash(): void {
    onError(new Error(`The WebView process exited while showing "${path}"`));
  }

  if (!viewerUri) return null;
  return (
    <WebView
      key={path}
      ref={webViewRef}
      style={styles.webView}
      source={{ uri: viewerUri }}
      originWhitelist={['file://*']}
      allowFileAccess
      onLoad={() => void sendDocument().catch(onError)}
      onMessage={handleMessage}
      onError={({ nativeEvent }) => onError(new Error(nativeEvent.description))}
      onContentProcessDidTerminate={reportCrash}
      onRenderProcessGone={reportCrash}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
