export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADII = {
  input: 10,
  tile: 12,
  button: 14,
  dialog: 16,
  card: 18,
  panel: 22,
  round: 999,
};

export const ICON_SIZES = { sm: 16, md: 18, lg: 22 };

export const MIN_TOUCH_SIZE = 44;

// `large` is where rows stack. The others limit text that is already big, or has little room.
export const FONT_SCALES = { large: 1.3, maxDisplay: 1.2, maxCompact: 1.4 };

export const OPACITY = { pressed: 0.7, disabled: 0.5 };

export const TEXT_VARIANTS = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '800', letterSpacing: -0.6 },
  title: { fontSize: 18, lineHeight: 24, fontWeight: '800', letterSpacing: -0.3 },
  section: { fontSize: 16, lineHeight: 22, fontWeight: '800' },
  strong: { fontSize: 15, lineHeight: 20, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 22 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  small: { fontSize: 13, lineHeight: 18 },
  caption: { fontSize: 12, lineHeight: 16 },
  badge: { fontSize: 11, lineHeight: 15, fontWeight: '700' },
  overline: {
    fontSize: 11,
    lineHeight: 15,
    fontWeight: '800',
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
};
