/** Geometry of the Keyway mark, a K in a hex nut. Both paths are stroked with round joins. */
export const MARK = {
  viewBox: '0 0 48 48',
  nutPath: 'M24 2.5 42.6 13.25v21.5L24 45.5 5.4 34.75v-21.5Z',
  letterPath: 'M17 15v18M32 15l-8.5 9 8.5 9',
  strokeWidth: 4.6,
} as const;
