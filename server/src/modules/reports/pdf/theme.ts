/** The light palette of LOOK.md. */
export const COLORS = {
  header: '#0C2A3A',
  onHeader: '#FFFFFF',
  onHeaderMuted: '#A9BFCB',
  onHeaderAccent: '#FFA35C',
  background: '#F7F2E8',
  border: '#E4DED1',
  text: '#0C2A3A',
  muted: '#526672',
  accent: '#BC4508',
  success: '#17663A',
  warning: '#855200',
  danger: '#AE1C28',
  info: '#145A92',
};

export interface TextStyle {
  size: number;
  isBold?: boolean;
  color?: keyof typeof COLORS;
}

export const TEXT_STYLES = {
  title: { size: 20, isBold: true },
  figure: { size: 15, isBold: true },
  heading: { size: 11.5, isBold: true },
  body: { size: 9 },
  caption: { size: 7.5, color: 'muted' },
} satisfies Record<string, TextStyle>;

/** In points, like every length. They leave room for the running header and the footer. */
export const MARGINS = { top: 66, bottom: 56, left: 40, right: 40 };
export const BLOCK_GAP = 18;
export const CORNER_RADIUS = 8;
