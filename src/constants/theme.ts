/** Colors of the header, tab bar and rail content, which are dark in both themes. */
const onHeaderColors = {
  onHeader: '#FFFFFF',
  onHeaderMuted: '#A9BFCB',
  onHeaderAccent: '#FFA35C',
  onHeaderSuccess: '#7FDCA2',
  onHeaderWarning: '#F7CB6B',
};

const lightColors = {
  ...onHeaderColors,
  header: '#0C2A3A',
  headerControl: '#294452',
  background: '#F7F2E8',
  surface: '#FFFFFF',
  border: '#E4DED1',
  fieldBorder: '#8F8877',
  focusRing: '#1F84D6',
  backdrop: '#04121A',
  text: '#0C2A3A',
  muted: '#526672',
  accent: '#BC4508',
  onAccent: '#FFFFFF',
  accentTint: '#FDEEE3',
  /** Replaces `accentTint` behind a picture on `background`, where that tint hardly shows. */
  illustration: '#FADFCB',
  success: '#17663A',
  successTint: '#DFF3E5',
  warning: '#855200',
  warningTint: '#FDEFC9',
  danger: '#AE1C28',
  dangerTint: '#FDE4E4',
  info: '#145A92',
  infoTint: '#DFEDFA',
  approved: '#5B3FA3',
  approvedTint: '#ECE6FA',
  neutral: '#485B66',
  neutralTint: '#ECEFF0',
};

const darkColors: typeof lightColors = {
  ...onHeaderColors,
  header: '#061821',
  headerControl: '#1C3644',
  background: '#0A1D28',
  surface: '#132B38',
  border: '#24404F',
  fieldBorder: '#5A7A8B',
  focusRing: '#4DA8F0',
  backdrop: '#000000',
  text: '#F3EFE6',
  muted: '#9FB4C0',
  accent: '#FF9A4D',
  onAccent: '#1F1204',
  accentTint: '#42291A',
  illustration: '#42291A',
  success: '#7FDCA2',
  successTint: '#143D2B',
  warning: '#F7CB6B',
  warningTint: '#43330F',
  danger: '#FF9FA3',
  dangerTint: '#4A1D24',
  info: '#8FC7F7',
  infoTint: '#153A59',
  approved: '#C6B4F7',
  approvedTint: '#322A56',
  neutral: '#BCCAD2',
  neutralTint: '#263D49',
};

export type ColorName = keyof typeof lightColors;

/** A meaning that has a foreground color, `colors[tone]`, and a `Tint` background color. */
export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'info' | 'approved' | 'neutral';

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
}

export const lightTheme: Theme = { isDark: false, colors: lightColors };
export const darkTheme: Theme = { isDark: true, colors: darkColors };

/** Each weight is a family of its own, because Android ignores `fontWeight` for a loaded font. */
export const fonts = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semibold: 'Poppins_600SemiBold',
  bold: 'Poppins_700Bold',
} as const;

export const typography = {
  figure: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: fonts.semibold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 24 },
  cardTitle: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  control: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  sectionLabel: {
    fontFamily: fonts.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const;

export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { tile: 12, field: 16, card: 20, sheet: 28, pill: 999 } as const;

export const sizes = {
  touchTarget: 48,
  control: 52,
  rail: 96,
  listPane: 400,
  dialogMaxWidth: 480,
  formMaxWidth: 720,
} as const;

/** The smallest window width of each breakpoint. */
export const breakpoints = { medium: 600, expanded: 901 } as const;

export const TRANSITION_MS = 200;
