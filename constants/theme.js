export const colors = {
  accent: '#FA6205',
  accentTint: '#FDEEE2',
  accentText: '#B8430A',
  ink: '#1C1C1E',
  inkRaised: '#37373A',
  secondary: '#62626B',
  onInk: '#FFFFFF',
  onInkSecondary: '#B9B9C0',
  page: '#F4F4F5',
  card: '#FFFFFF',
  inset: '#FAFAFA',
  track: '#E9E9EC',
  line: '#D9D9DE',
  outline: '#8A8A93',
  good: '#047857',
  goodTint: '#ECFDF5',
  warning: '#B45309',
  warningTint: '#FFFBEB',
  amber: '#F59E0B',
  bad: '#B91C1C',
  badTint: '#FEF2F2',
  emergency: '#DC2626',
  plate: '#FFD60A',
};

/** A state's colours: `text` on `tint`, and `fill` for bars. */
export const tones = {
  neutral: { text: colors.secondary, tint: colors.page, fill: colors.ink },
  accent: { text: colors.accentText, tint: colors.accentTint, fill: colors.accent },
  good: { text: colors.good, tint: colors.goodTint, fill: colors.good },
  warning: { text: colors.warning, tint: colors.warningTint, fill: colors.amber },
  bad: { text: colors.bad, tint: colors.badTint, fill: colors.emergency },
  dark: { text: colors.onInk, tint: colors.inkRaised, fill: colors.ink },
};

export const fonts = { regular: 'Montserrat400', medium: 'Montserrat600', heavy: 'Montserrat800' };

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 };

export const radii = {
  small: 8,
  tile: 14,
  control: 16,
  card: 24,
  header: 30,
  sheet: 32,
  pill: 999,
};

export const sizes = { touch: 48, narrow: 340, column: 560, wideColumn: 1080, table: 1480 };

export const shadows = {
  card: { boxShadow: '0 6px 16px rgba(28, 28, 30, 0.06)' },
  bar: { boxShadow: '0 -4px 16px rgba(28, 28, 30, 0.07)' },
  floating: { boxShadow: '0 8px 24px rgba(28, 28, 30, 0.28)' },
  emergency: { boxShadow: '0 6px 14px rgba(220, 38, 38, 0.35)' },
};
