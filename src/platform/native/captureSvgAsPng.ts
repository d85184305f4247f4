import { withTimeout } from 'es-toolkit/promise/withTimeout';
import type Svg from 'react-native-svg';

const CAPTURE_TIMEOUT_MS = 5000;

export async function captureSvgAsPng(svg: Svg): Promise<Uint8Array> {
  // `toDataURL` never calls back if the view is unmounted or has not been drawn.
  const base64 = await withTimeout(
    () => new Promise<string>((resolve) => svg.toDataURL(resolve)),
    CAPTURE_TIMEOUT_MS,
  );
  if (!base64) throw new Error('Svg.toDataURL returned no image data');
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}
