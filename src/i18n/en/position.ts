export const position = {
  metersAway: '{{meters, number}} m away',
  kilometersAway: '{{kilometers, number}} km away',
  denied: {
    title: 'Location is turned off',
    message: 'Allow Keyway to use your location in Settings, then try again.',
  },
  noFix: {
    title: 'No GPS position',
    message: 'Check that location is on, move outdoors or near a window, and try again.',
  },
  openSettings: 'Open Settings',
} as const;
