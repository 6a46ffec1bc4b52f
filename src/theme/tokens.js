const NAVY = '#0D1B32';
const GOLD = '#E4B84A';
const WHITE = '#FFFFFF';

const SHARED_COLORS = {
  accent: GOLD,
  onAccent: NAVY,
  onBrand: WHITE,
  onBrandSecondary: '#B4C0D4',
  brandControl: '#2D3D5C',
  brandBorder: '#7F8DA8',
  switchOn: '#12875A',
  switchThumb: WHITE,
  scrim: 'rgba(4, 9, 18, 0.6)',
  backdrop: NAVY,
  paper: WHITE,
  artWall: '#16284A',
  artTrim: '#38507F',
  artLamp: '#FFF3CF',
};

export const LIGHT_PALETTE = {
  ...SHARED_COLORS,
  isDark: false,
  page: '#F6F7FA',
  card: WHITE,
  muted: '#EEF1F6',
  border: '#E1E5EC',
  inputBorder: '#8490A5',
  text: NAVY,
  textSecondary: '#526077',
  brand: NAVY,
  primary: NAVY,
  onPrimary: WHITE,
  tones: {
    neutral: { text: '#526077', fill: '#EEF1F6' },
    accent: { text: '#7A5A08', fill: '#FBF3DC' },
    success: { text: '#0B6B47', fill: '#E3F6EC' },
    warning: { text: '#8A4B08', fill: '#FFF1DB' },
    danger: { text: '#A81E1E', fill: '#FDEAEA' },
    info: { text: '#1D49B3', fill: '#E7EFFE' },
    gold: { text: NAVY, fill: GOLD },
    brand: { text: WHITE, fill: SHARED_COLORS.brandControl },
  },
};

export const DARK_PALETTE = {
  ...SHARED_COLORS,
  isDark: true,
  page: '#0A1222',
  card: '#131F36',
  muted: '#1B2A47',
  border: '#263552',
  inputBorder: '#66779A',
  text: '#F1F4F9',
  textSecondary: '#A3B0C6',
  brand: '#16284A',
  primary: GOLD,
  onPrimary: NAVY,
  tones: {
    ...LIGHT_PALETTE.tones,
    neutral: { text: '#A3B0C6', fill: '#1B2A47' },
    accent: { text: '#EBC766', fill: '#2E2A1C' },
    success: { text: '#72DFB0', fill: '#10302A' },
    warning: { text: '#F6C67A', fill: '#35280F' },
    danger: { text: '#FBA7A7', fill: '#3B1A20' },
    info: { text: '#9FC1FF', fill: '#152B55' },
  },
};

export const TYPOGRAPHY = {
  display: { fontSize: 36, lineHeight: 42, fontWeight: '700', fontVariant: ['tabular-nums'] },
  hero: { fontSize: 30, lineHeight: 36, fontWeight: '700' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 23, fontWeight: '700' },
  button: { fontSize: 16, lineHeight: 21, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 21 },
  strong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  amount: { fontSize: 15, lineHeight: 21, fontWeight: '600', fontVariant: ['tabular-nums'] },
  secondary: { fontSize: 13, lineHeight: 18 },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '700', letterSpacing: 0.6, textTransform: 'uppercase' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  tab: { fontSize: 12, lineHeight: 15, fontWeight: '500', letterSpacing: -0.2 },
};

/** Text that is already large, or that sits in a fixed slot, scales less than body text. */
export const MAX_FONT_SCALES = { display: 1.15, hero: 1.3, title: 1.5, heading: 1.6, tab: 1 };
export const DEFAULT_MAX_FONT_SCALE = 2;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };
export const RADII = { tile: 10, card: 12, large: 16, sheet: 20, pill: 999 };
export const SIZES = { touchTarget: 44, button: 50, iconTile: 40, thumbnail: 76 };
export const TRANSITION_MS = 220;
