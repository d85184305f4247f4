import { Linking, Platform } from 'react-native';

import type { Coordinates, LinkingAdapter } from '../serviceAdapters';

function buildDirectionsUrl({ lat, lon }: Coordinates, label: string): string {
  if (Platform.OS === 'ios') return `maps://?daddr=${lat},${lon}`;
  // Parentheses delimit the label of a geo URI, and encodeURIComponent leaves them unescaped.
  const encodedLabel = encodeURIComponent(label.replace(/[()]/g, ''));
  return `geo:0,0?q=${lat},${lon}(${encodedLabel})`;
}

export const linking: LinkingAdapter = {
  openDirections: (destination, label) => Linking.openURL(buildDirectionsUrl(destination, label)),
  openAppSettings: () => Linking.openSettings(),
};
